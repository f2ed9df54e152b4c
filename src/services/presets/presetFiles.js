import {
  SAMPLE_PLACEHOLDER,
  SAMPLE_TAIL,
  readPreset,
  splitSampleData,
  writePreset,
} from '../../formats/preset';
import {UserError} from '../../utils/UserError';
import {describeSample} from '../sampleLibrary';
import {inspectFile, readMarkup} from './presetMarkup';
import {assertChecksum, createPresetSamples} from './presetSamples';

/**
 * Reads and writes presets with their samples. A document is `{metadata,
 * patch}`; reading one puts its sample in the sample library, and adds
 * `warnings`. A defect in the input rejects with a UserError.
 */
export function createPresetFiles(services) {
  const {audioEngine, fileSystem, sampleLibrary} = services;
  const {addBundledSample, addParsedSample, extractSample, verifySample} =
    createPresetSamples(services);

  /** `addRemovedData()` stores the base64 that was cut out of `xml`, if any. */
  async function readDocument(xml, addRemovedData) {
    const {metadata, params, modSlots, sample, warnings} = readPreset(xml);
    const patch = {params, modSlots, sample: null};
    if (sample) {
      const isRemoved = addRemovedData && sample.base64 === SAMPLE_PLACEHOLDER;
      const sha256 = await (isRemoved
        ? addRemovedData()
        : addParsedSample(sample));
      patch.sample = await verifySample(sample, sha256);
    }
    return {metadata, patch, warnings};
  }

  async function readText(text) {
    const {xml, base64} = splitSampleData(text);
    return readDocument(xml, base64 ? () => addParsedSample({base64}) : null);
  }

  async function readFile(path) {
    const file = await inspectFile(fileSystem, path);
    const data = file.dataOffset < 0 ? null : await extractSample(file);
    const xml = await readMarkup(fileSystem, file, data?.dataEndOffset);
    return readDocument(xml, data && (() => data.sha256));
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

  /** Stores the `sample` of readHeader's patch, which needs no decode to describe. */
  async function restoreSample(path, sample) {
    const file = await inspectFile(fileSystem, path);
    if (file.dataOffset < 0) {
      await readFile(path);
    } else {
      assertChecksum(sample, (await extractSample(file)).sha256);
    }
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
    restoreSample,
    writeFile,
    writeText,
  };
}
