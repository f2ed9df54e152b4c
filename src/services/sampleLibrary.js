import {LIMITS} from '../constants/limits';
import {createId} from '../utils/createId';
import {normalizeText} from '../utils/text';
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
export function createSampleLibrary({audioEngine, fileSystem, instance}) {
  // A plug-in's lasting copy is in the host's project. Its working files stay
  // out of the directory that the app prunes.
  const parentDirectory = instance?.isPlugin
    ? fileSystem.cacheDirectory
    : fileSystem.documentDirectory;
  const directory = `${parentDirectory}/samples`;
  const getPath = sha256 => `${directory}/${sha256}`;
  const cache = createSampleCache(audioEngine);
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

  /**
   * Stores a user's audio file, as a WAV if trimmed or large. The result is the
   * audio that a preset will embed. Rejects as `audioEngine.decode`.
   */
  async function importFile(path, {shouldTrim = false} = {}) {
    if (!shouldTrim) {
      const decoded = await decodeFile(path);
      if ((await fileSystem.getSize(path)) <= LIMITS.maxStoredSampleBytes) {
        return storeFile(
          target => fileSystem.copy(path, target),
          () => decoded,
        );
      }
      cache.releaseUnused();
    }
    return addDecodedSample(target => audioEngine.convertToWav(path, target));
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
