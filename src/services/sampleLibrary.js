import {LIMITS} from '../constants/limits';
import {createId} from '../utils/createId';

// A newer file may belong to a load that is in progress.
const MIN_UNUSED_AGE_MS = 60 * 60 * 1000;

/** Returns the fields of a decode result that a patch stores. */
export function describeSample(decoded, fileName) {
  const {sha256, format, rate, channels, frames} = decoded;
  return {sha256, fileName, format, sampleRate: rate, channels, frames};
}

/** Encoded sample files, named by their SHA-256. */
export function createSampleLibrary({audioEngine, fileSystem, instance}) {
  // A plug-in's lasting copy is in the host's project. Its working files stay
  // out of the directory that the app prunes.
  const parentDirectory = instance?.isPlugin
    ? fileSystem.cacheDirectory
    : fileSystem.documentDirectory;
  const directory = `${parentDirectory}/samples`;
  const getPath = sha256 => `${directory}/${sha256}`;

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
   * Stores the file that `writeFile(path)` creates and returns its hash. The
   * file gets its final name only when complete, so a kill leaves no half file.
   */
  async function addSample(writeFile) {
    await fileSystem.makeDirectory(directory);
    const temporaryPath = `${directory}/${createId()}.tmp`;
    try {
      await writeFile(temporaryPath);
      const sha256 = await audioEngine.hashFile(temporaryPath);
      await moveIntoLibrary(temporaryPath, sha256);
      return sha256;
    } finally {
      await removeIfPresent(temporaryPath);
    }
  }

  const addCopy = path => addSample(target => fileSystem.copy(path, target));

  /** The caller releases the result's `pcm`. */
  const decodeSample = sha256 => audioEngine.decode(getPath(sha256));

  /**
   * Stores a user's audio file, as a WAV if trimmed or large. The result is the
   * audio that a preset will embed. Rejects as `audioEngine.decode`.
   */
  async function importFile(path, {shouldTrim = false} = {}) {
    if (!shouldTrim) {
      const decoded = await audioEngine.decode(path);
      if ((await fileSystem.getSize(path)) <= LIMITS.maxStoredSampleBytes) {
        await addCopy(path).catch(error => {
          audioEngine.releaseSample(decoded.pcm);
          throw error;
        });
        return decoded;
      }
      audioEngine.releaseSample(decoded.pcm);
    }
    return decodeSample(
      await addSample(target => audioEngine.convertToWav(path, target)),
    );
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
    getPath,
    hasSample,
    addSample,
    addCopy,
    decodeSample,
    importFile,
    removeUnusedSamples,
  };
}
