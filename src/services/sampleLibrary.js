import {LIMITS} from '../constants/limits';
import {createId} from '../utils/createId';
import {normalizeText} from '../utils/text';
import {createAudioFileReader} from './audioFileReader';
import {createSampleCache} from './sampleCache';

// A newer file may belong to a load that is in progress.
const MIN_UNUSED_AGE_MS = 60 * 60 * 1000;

/** Returns a patch's `sample`: the fields of a decode result that it stores. */
export function createSampleReference(decoded, fileName) {
  const {sha256, format, rate, channels, frames} = decoded;
  return {
    sha256,
    fileName: normalizeText(fileName, LIMITS.maxSampleNameLength),
    format,
    sampleRate: rate,
    channels,
    frames,
  };
}

/**
 * Encoded sample files, named by their SHA-256. The `pcm` of each decode result
 * belongs to `cache`.
 */
export function createSampleLibrary(services) {
  const {audioEngine, fileSystem, instance} = services;
  // A plug-in's lasting copy is in the host's project. Its working files stay
  // out of the directory that the app prunes.
  const parentDirectory = instance?.isPlugin
    ? fileSystem.cacheDirectory
    : fileSystem.documentDirectory;
  const directory = `${parentDirectory}/samples`;
  const getPath = sha256 => `${directory}/${sha256}`;
  const cache = createSampleCache(audioEngine);
  const reader = createAudioFileReader(services);
  const decodeFile = path => audioEngine.decode(path).then(cache.addSample);
  const hashFile = async path => ({sha256: await audioEngine.hashFile(path)});

  /** False for a damaged file too, such as one that a power failure cut short. */
  async function hasSample(sha256) {
    const path = getPath(sha256);
    return (
      (await fileSystem.exists(path)) &&
      (await audioEngine.hashFile(path)) === sha256
    );
  }

  async function removeIfPresent(path) {
    if (await fileSystem.exists(path)) {
      await fileSystem.remove(path);
    }
  }

  /** Leaves `path` in place when the library has the sample already. */
  async function moveIntoLibrary(path, sha256) {
    try {
      await fileSystem.move(path, getPath(sha256));
    } catch {
      if (!(await hasSample(sha256))) {
        await removeIfPresent(getPath(sha256));
        await fileSystem.move(path, getPath(sha256));
      }
    }
  }

  /**
   * Stores the file that `writeFile(path)` creates, and returns the result of
   * `identifyFile(path)`, which has its `sha256`. The file gets its final name
   * only when complete, so a kill leaves no half file.
   */
  async function storeFile(writeFile, identifyFile) {
    await fileSystem.makeDirectory(directory);
    const temporaryPath = `${directory}/${createId()}.tmp`;
    try {
      await writeFile(temporaryPath);
      const identity = await identifyFile(temporaryPath);
      await moveIntoLibrary(temporaryPath, identity.sha256);
      return identity;
    } finally {
      await removeIfPresent(temporaryPath);
    }
  }

  /** Stores the file that `writeFile(path)` creates, and returns its hash. */
  const addSample = async writeFile =>
    (await storeFile(writeFile, hashFile)).sha256;

  /** Stores the file that `writeFile(path)` creates, and returns it decoded. */
  const addDecodedSample = writeFile => storeFile(writeFile, decodeFile);

  const addCopy = path => addSample(target => fileSystem.copy(path, target));

  /** Rejects when the sample is not cached and its file is missing or damaged. */
  async function decodeSample(sha256) {
    const decoded =
      cache.findSample(sha256) ?? (await decodeFile(getPath(sha256)));
    if (decoded.sha256 !== sha256) {
      throw new Error(`Sample file ${sha256} has the hash ${decoded.sha256}`);
    }
    return decoded;
  }

  /** Resolves with null for a file that must be converted. */
  async function importUnchanged(path) {
    // The decoder words the error for a missing file.
    const size = await fileSystem.getSize(path).catch(() => 0);
    if (size > LIMITS.maxStoredSampleBytes) {
      return null;
    }
    try {
      const decoded = await decodeFile(path);
      return await storeFile(
        target => fileSystem.copy(path, target),
        () => decoded,
      );
    } catch (error) {
      return error.code === 'unsupported' ? null : Promise.reject(error);
    }
  }

  async function importConverted(path, startSeconds) {
    let source;
    const decoded = await addDecodedSample(async target => {
      source = await reader.convertToWav(path, target, startSeconds);
    });
    return {...decoded, source};
  }

  /**
   * Stores a user's audio file, or its 60 s from `startSeconds`. The result is
   * the audio that a preset will embed. A section, a large file, a format of
   * the system's and a file with `needsConversion` become WAV of up to 24 bits,
   * and `source` then describes what was converted. Rejects as `audioEngine.decode`.
   */
  async function importFile(
    path,
    {startSeconds, needsConversion = startSeconds !== undefined} = {},
  ) {
    const decoded = needsConversion ? null : await importUnchanged(path);
    return decoded ?? importConverted(path, startSeconds);
  }

  async function removeUnusedSamples(usedHashes) {
    await fileSystem.makeDirectory(directory);
    const files = await fileSystem.listDirectory(directory);
    const unusedFiles = files.filter(
      ({name, modifiedAt}) =>
        !usedHashes.includes(name) &&
        Date.now() - modifiedAt > MIN_UNUSED_AGE_MS,
    );
    await Promise.all(
      unusedFiles.map(({name}) => removeIfPresent(getPath(name))),
    );
  }

  return {
    cache,
    reader,
    getPath,
    hasSample,
    addSample,
    addDecodedSample,
    addCopy,
    decodeSample,
    importFile,
    removeUnusedSamples,
  };
}
