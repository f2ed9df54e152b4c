import {LIMITS} from '../../constants/limits';
import {
  InvalidPresetError,
  assertBase64,
  getBase64ByteCount,
} from '../../formats/preset';
import {describeSample} from '../sampleLibrary';

const BUNDLED_NAME_PATTERN = /^\w+\.\w+$/;

function rethrowSampleError(error) {
  if (error.code === 'tooLong') {
    throw new InvalidPresetError(
      `Its sample is longer than ${LIMITS.maxSampleSeconds} s.`,
    );
  }
  if (error.code === 'unreadable') {
    throw new InvalidPresetError(
      `Its sample can't be played. ${error.detail ?? ''}`.trim(),
    );
  }
  throw error;
}

/** `sample` is what the XML claims, and `sha256` the hash of its data. */
export function assertChecksum(sample, sha256) {
  if (sample.sha256 && sample.sha256 !== sha256) {
    throw new InvalidPresetError(
      "Its sample is damaged: it doesn't match its sha256 checksum.",
    );
  }
}

/** Puts presets' samples in the sample library; `add` functions return the hash. */
export function createPresetSamples({audioEngine, fileSystem, sampleLibrary}) {
  const descriptionsByHash = new Map();

  function addBundledSample(name) {
    return sampleLibrary.addSample(path =>
      fileSystem.copyBundledFile(`samples/${name}`, path),
    );
  }

  /**
   * A native decoder rejects or skips a stray character, so the slow scan in
   * JavaScript runs only after a failure or an unexpected size.
   */
  async function writeBase64(path, base64) {
    await fileSystem.writeBase64(path, base64).catch(error => {
      assertBase64(base64);
      throw error;
    });
    if ((await fileSystem.getSize(path)) !== getBase64ByteCount(base64)) {
      assertBase64(base64);
    }
  }

  /** `sample` is readPreset's, with `base64` or `bundled`. */
  async function addParsedSample({base64, bundled}) {
    if (base64) {
      return sampleLibrary.addSample(path => writeBase64(path, base64));
    }
    const error = new InvalidPresetError("Its sample isn't part of this app.");
    if (!BUNDLED_NAME_PATTERN.test(bundled)) {
      throw error;
    }
    return addBundledSample(bundled).catch(() => Promise.reject(error));
  }

  /** `file` is inspectFile's. Returns `{sha256, dataEndOffset}`. */
  async function extractSample({path, dataOffset}) {
    let dataEndOffset;
    const sha256 = await sampleLibrary.addSample(async samplePath => {
      dataEndOffset = await audioEngine
        .extractBase64(path, dataOffset, samplePath)
        .catch(rethrowSampleError);
    });
    return {sha256, dataEndOffset};
  }

  /** Returns a patch's `sample`. Presets that share a sample decode it once. */
  async function verifySample(sample, sha256) {
    assertChecksum(sample, sha256);
    if (!descriptionsByHash.has(sha256)) {
      const decoded = await sampleLibrary
        .decodeSample(sha256)
        .catch(rethrowSampleError);
      audioEngine.releaseSample(decoded.pcm);
      descriptionsByHash.set(sha256, describeSample(decoded));
    }
    return {...descriptionsByHash.get(sha256), fileName: sample.fileName};
  }

  return {addBundledSample, addParsedSample, extractSample, verifySample};
}
