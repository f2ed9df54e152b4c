import {SAMPLE_TAIL} from '../../formats/preset';
import FACTORY_PRESETS from '../../resource/factoryBank.json';
import {UserError} from '../../utils/UserError';
import {readFactoryPreset} from './factoryBank';
import {createPresetDirectory, getFileName} from './presetDirectory';
import {inspectFile, readStoredPreset} from './presetMarkup';
import {assertChecksum, rethrowSampleError} from './presetSamples';

class MissingSampleError extends UserError {
  constructor({fileName}) {
    super(
      "Can't find the sample",
      `Load “${fileName}” again, or remove it from this sound.`,
    );
  }
}

/**
 * Provides a patch's sample. The library's copy may have been pruned or
 * damaged; then it is taken again from the preset that has the original.
 */
export function createPatchSamples(services) {
  const {audioEngine, fileSystem, sampleLibrary} = services;
  const directory = createPresetDirectory(fileSystem);

  /** Returns `{path, base64Range}` for the sample in a user preset's file, or null. */
  async function locateEmbeddedSample(preset) {
    const fileName = preset?.bank === 'user' && getFileName(preset);
    if (!fileName || !(await directory.hasFile(fileName))) {
      return null;
    }
    const path = directory.getPath(fileName);
    const {dataOffset: offset, size} = await inspectFile(fileSystem, path);
    const length = size - SAMPLE_TAIL.length - offset;
    return offset < 0 ? null : {path, base64Range: {offset, length}};
  }

  /** Returns `{path, base64Range?}` for the patch's sample, or null. Copies nothing. */
  async function locateSample({preset, sample, isEdited}) {
    const path = sampleLibrary.getPath(sample.sha256);
    if (await fileSystem.exists(path)) {
      return {path};
    }
    // An edited patch may have another sample than its preset.
    return isEdited ? null : locateEmbeddedSample(preset);
  }

  async function findEmbeddedOriginal(preset, {sha256}) {
    const location = await locateEmbeddedSample(preset);
    if (!location) {
      return null;
    }
    const {path, base64Range} = location;
    // An edit may have replaced the preset's sample.
    if ((await readStoredPreset(fileSystem, path)).sample.sha256 !== sha256) {
      return null;
    }
    const writeFile = target =>
      audioEngine.extractBase64(path, base64Range.offset, target);
    // With the disk full, the sample plays straight from the preset's file.
    const decodeInPlace = () =>
      audioEngine.decode(path, base64Range).then(sampleLibrary.cache.addSample);
    const decode = () =>
      sampleLibrary.addDecodedSample(writeFile).catch(decodeInPlace);
    return {writeFile, decode};
  }

  async function findBundledOriginal({sha256}) {
    const preset = FACTORY_PRESETS.find(
      ({sample}) => sample?.sha256 === sha256,
    );
    if (!preset) {
      return null;
    }
    const {sample} = await readFactoryPreset(fileSystem, preset.id);
    const writeFile = target =>
      fileSystem.copyBundledFile(`samples/${sample.bundled}`, target);
    return {writeFile, decode: () => sampleLibrary.addDecodedSample(writeFile)};
  }

  /** Returns `{writeFile(path), decode()}`. */
  async function findOriginal({preset, sample}) {
    const original =
      (await findEmbeddedOriginal(preset, sample)) ??
      (await findBundledOriginal(sample));
    if (!original) {
      throw new MissingSampleError(sample);
    }
    return original;
  }

  /** Puts the patch's sample in the cache, hashing and decoding it once. */
  async function decodeSample(patch) {
    try {
      await sampleLibrary.decodeSample(patch.sample.sha256);
    } catch (error) {
      if (error.code === 'outOfMemory') {
        throw error;
      }
      const original = await findOriginal(patch);
      const {sha256} = await original.decode().catch(rethrowSampleError);
      assertChecksum(patch.sample, sha256);
    }
  }

  /** Returns the path of an intact file of the patch's sample. */
  async function getSamplePath(patch) {
    const {sha256} = patch.sample;
    if (!(await sampleLibrary.hasSample(sha256))) {
      const {writeFile} = await findOriginal(patch);
      if ((await sampleLibrary.addSample(writeFile)) !== sha256) {
        throw new MissingSampleError(patch.sample);
      }
    }
    return sampleLibrary.getPath(sha256);
  }

  return {decodeSample, getSamplePath, locateSample};
}
