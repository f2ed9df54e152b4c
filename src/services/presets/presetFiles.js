import {LIMITS} from '../../constants/limits';
import {
  InvalidPresetError,
  SAMPLE_PLACEHOLDER,
  SAMPLE_TAIL,
  assertBase64,
  readPreset,
  splitSampleData,
  writePreset,
} from '../../formats/preset';
import {UserError} from '../../utils/UserError';
import {describeSample} from '../sampleLibrary';
import {inspectFile, readMarkup} from './presetMarkup';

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

function assertChecksum(sample, sha256) {
  if (sample.sha256 && sample.sha256 !== sha256) {
    throw new InvalidPresetError(
      "Its sample is damaged: it doesn't match its sha256 checksum.",
    );
  }
}

/**
 * Reads and writes presets with their samples. A document is `{metadata,
 * patch}`; reading one puts its sample in the sample library, and adds
 * `warnings`. A defect in the input rejects with a UserError.
 */
export function createPresetFiles({audioEngine, fileSystem, sampleLibrary}) {
  function addBundledSample(name) {
    return sampleLibrary.addSample(path =>
      fileSystem.copyBundledFile(`samples/${name}`, path),
    );
  }

  function addBase64Sample(base64) {
    return sampleLibrary.addSample(path =>
      fileSystem.writeBase64(path, base64),
    );
  }

  /** Stores the sample that the parsed XML holds or names; returns its hash. */
  async function addParsedSample({base64, bundled}) {
    if (base64) {
      assertBase64(base64);
      return addBase64Sample(base64);
    }
    const error = new InvalidPresetError("Its sample isn't part of this app.");
    if (!BUNDLED_NAME_PATTERN.test(bundled)) {
      throw error;
    }
    return addBundledSample(bundled).catch(() => Promise.reject(error));
  }

  async function verifySample(sample, sha256) {
    assertChecksum(sample, sha256);
    const decoded = await sampleLibrary
      .decodeSample(sha256)
      .catch(rethrowSampleError);
    audioEngine.releaseSample(decoded.pcm);
    return describeSample(decoded, sample.fileName);
  }

  /** `addRemovedData(sample)` stores the base64 that was cut out of `xml`, if any. */
  async function readDocument(xml, addRemovedData) {
    const {metadata, params, modSlots, sample, warnings} = readPreset(xml);
    const patch = {params, modSlots, sample: null};
    if (sample) {
      const isRemoved = addRemovedData && sample.base64 === SAMPLE_PLACEHOLDER;
      const addData = isRemoved ? addRemovedData : addParsedSample;
      patch.sample = await verifySample(sample, await addData(sample));
    }
    return {metadata, patch, warnings};
  }

  async function readText(text) {
    const {xml, base64} = splitSampleData(text);
    function addRemovedData({sha256}) {
      // A checksum finds the same damage without a slow scan in JavaScript.
      if (!sha256) {
        assertBase64(base64);
      }
      return addBase64Sample(base64);
    }
    return readDocument(xml, base64 ? addRemovedData : null);
  }

  async function readFile(path) {
    const file = await inspectFile(fileSystem, path);
    let dataEndOffset;
    const extractSample = async samplePath => {
      dataEndOffset = await audioEngine
        .extractBase64(path, file.dataOffset, samplePath)
        .catch(rethrowSampleError);
    };
    const sha256 =
      file.dataOffset < 0 ? null : await sampleLibrary.addSample(extractSample);
    const xml = await readMarkup(fileSystem, file, dataEndOffset);
    return readDocument(xml, file.dataOffset < 0 ? null : () => sha256);
  }

  /**
   * Reads a file that `writeFile` wrote, without reading or storing its sample:
   * the patch describes the sample by the attributes in the file.
   */
  async function readHeader(path) {
    const file = await inspectFile(fileSystem, path);
    const dataEndOffset = file.size - SAMPLE_TAIL.length;
    const {metadata, params, modSlots, sample} = readPreset(
      await readMarkup(fileSystem, file, dataEndOffset),
    );
    const description =
      sample &&
      describeSample({...sample, rate: sample.sampleRate}, sample.fileName);
    return {metadata, patch: {params, modSlots, sample: description}};
  }

  async function getSamplePath({sha256, fileName}) {
    if (!(await sampleLibrary.hasSample(sha256))) {
      throw new UserError(
        "Can't find the sample",
        `Load “${fileName}” again, or remove it from this sound.`,
      );
    }
    return sampleLibrary.getPath(sha256);
  }

  /** Replaces the file at `path`. Not atomic. */
  async function writeFile(path, document) {
    const {head, tail} = writePreset(document);
    const {sample} = document.patch;
    const samplePath = sample && (await getSamplePath(sample));
    await fileSystem.writeText(path, head);
    if (sample) {
      await audioEngine.appendBase64(samplePath, path);
      await fileSystem.appendText(path, tail);
    }
  }

  async function writeText(document) {
    const {head, tail} = writePreset(document);
    const {sample} = document.patch;
    const base64 = sample
      ? await fileSystem.readBase64(await getSamplePath(sample))
      : '';
    return head + base64 + tail;
  }

  return {
    addBundledSample,
    readFile,
    readHeader,
    readText,
    writeFile,
    writeText,
  };
}
