import {LIMITS} from '../../constants/limits';
import {
  InvalidPresetError,
  assertBase64,
  getBase64ByteCount,
  isSampleDataEnd,
  normalizeBase64,
} from '../../formats/preset';
import {createSampleReference} from '../sampleLibrary';

const BUNDLED_NAME_PATTERN = /^\w+\.\w+$/;
const LOOKAHEAD_BYTE_COUNT = 256;

export function rethrowSampleError(error) {
  if (error.code === 'tooLong') {
    throw new InvalidPresetError(
      `Its sample is longer than ${LIMITS.maxSampleSeconds} s.`,
    );
  }
  if (['unreadable', 'unsupported'].includes(error.code)) {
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

/** Puts the samples of imported presets in the sample library. */
export function createPresetSamples({audioEngine, fileSystem, sampleLibrary}) {
  const referencesByHash = new Map();

  /**
   * A native decoder rejects or skips a stray character, so the slow scan in
   * JavaScript runs only after a failure or an unexpected size.
   */
  async function writeBase64(path, text) {
    const base64 = normalizeBase64(text);
    await fileSystem.writeBase64(path, base64).catch(error => {
      assertBase64(base64);
      throw error;
    });
    if ((await fileSystem.getSize(path)) !== getBase64ByteCount(base64)) {
      assertBase64(base64);
    }
  }

  /** `sample` is readPreset's, with `base64` or `bundled`. Returns the hash. */
  async function addParsedSample({base64, bundled}) {
    if (base64) {
      return sampleLibrary.addSample(path => writeBase64(path, base64));
    }
    const error = new InvalidPresetError("Its sample isn't part of this app.");
    if (!BUNDLED_NAME_PATTERN.test(bundled)) {
      throw error;
    }
    return sampleLibrary
      .addSample(path => fileSystem.copyBundledFile(`samples/${bundled}`, path))
      .catch(() => Promise.reject(error));
  }

  /**
   * Has the engine decode the base64 of inspectFile's result. Returns `{sha256,
   * dataEndOffset}`, or null when anything but white space interrupts it.
   */
  async function addPlainSample({path, dataOffset}) {
    try {
      let dataEndOffset;
      const sha256 = await sampleLibrary.addSample(async samplePath => {
        dataEndOffset = await audioEngine.extractBase64(
          path,
          dataOffset,
          samplePath,
        );
      });
      const nextText = await fileSystem.readText(path, {
        position: dataEndOffset,
        length: LOOKAHEAD_BYTE_COUNT,
        encoding: 'latin1',
      });
      return isSampleDataEnd(nextText) ? {sha256, dataEndOffset} : null;
    } catch (error) {
      // The engine rejects a run that ends within a byte.
      return error.code === 'unreadable' ? null : Promise.reject(error);
    }
  }

  /** Returns a patch's `sample`. Presets that share a sample decode it once. */
  async function verifySample(sample, sha256) {
    assertChecksum(sample, sha256);
    const {fileName} = sample;
    if (!referencesByHash.has(sha256)) {
      const decoded = await sampleLibrary
        .decodeSample(sha256)
        .catch(rethrowSampleError);
      referencesByHash.set(sha256, createSampleReference(decoded, fileName));
    }
    return {...referencesByHash.get(sha256), fileName};
  }

  return {addParsedSample, addPlainSample, verifySample};
}
