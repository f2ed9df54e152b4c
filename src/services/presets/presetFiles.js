import {LIMITS} from '../../constants/limits';
import {
  SAMPLE_PLACEHOLDER,
  readPreset,
  splitSampleData,
  writePreset,
} from '../../formats/preset';
import {UserError} from '../../utils/UserError';
import {createSampleReference} from '../sampleLibrary';
import {createPatchSamples} from './patchSamples';
import {inspectFile, readMarkup, readStoredPreset} from './presetMarkup';
import {createPresetSamples} from './presetSamples';

const countBytes = text => new TextEncoder().encode(text).length;
const getBase64Length = byteCount => 4 * Math.ceil(byteCount / 3);

/**
 * Reads and writes presets with their samples. A document is `{metadata,
 * patch}`; reading one puts its sample in the sample library, and adds
 * `warnings`. A defect in the input rejects with a UserError.
 */
export function createPresetFiles(services) {
  const {audioEngine, fileSystem} = services;
  const {addParsedSample, addPlainSample, verifySample} =
    createPresetSamples(services);
  const {getSamplePath} = createPatchSamples(services);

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

  /** Base64 that is not one plain run is read as pasted text is, only slower. */
  async function readFile(path) {
    const file = await inspectFile(fileSystem, path);
    if (file.dataOffset < 0) {
      return readDocument(await readMarkup(fileSystem, file));
    }
    const data = await addPlainSample(file);
    if (!data) {
      const {encoding} = file;
      return readText(await fileSystem.readText(path, {encoding}));
    }
    const xml = await readMarkup(fileSystem, file, data.dataEndOffset);
    return readDocument(xml, () => data.sha256);
  }

  /**
   * Reads a file that `writeFile` wrote, without reading or storing its sample:
   * the patch describes the sample by the attributes in the file.
   */
  async function readHeader(path) {
    const {metadata, params, modSlots, sample} = await readStoredPreset(
      fileSystem,
      path,
    );
    const reference =
      sample &&
      createSampleReference(
        {...sample, rate: sample.sampleRate},
        sample.fileName,
      );
    return {metadata, patch: {params, modSlots, sample: reference}};
  }

  /** Returns `{head, samplePath, tail, size}`, with the document's size in bytes. */
  async function prepareWrite(document) {
    const {head, tail} = writePreset(document);
    const {patch} = document;
    const samplePath = patch.sample && (await getSamplePath(patch));
    const sampleSize = samplePath ? await fileSystem.getSize(samplePath) : 0;
    const size = countBytes(head + tail) + getBase64Length(sampleSize);
    if (size > LIMITS.maxPresetBytes) {
      throw new UserError(
        'This preset is too large',
        `With its sample it would be over ${LIMITS.maxPresetBytes / 2 ** 20} MB. Use a smaller sample.`,
      );
    }
    return {head, samplePath, tail, size};
  }

  /** Replaces the file at `path`. Not atomic. */
  async function writeFile(path, document) {
    const {head, samplePath, tail, size} = await prepareWrite(document);
    await fileSystem.writeText(path, head);
    if (samplePath) {
      await audioEngine.appendBase64(samplePath, path);
      await fileSystem.appendText(path, tail);
    }
    const writtenSize = await fileSystem.getSize(path);
    if (writtenSize !== size) {
      throw new Error(`${path} has ${writtenSize} bytes instead of ${size}`);
    }
  }

  async function writeText(document) {
    const {head, samplePath, tail} = await prepareWrite(document);
    const base64 = samplePath ? await fileSystem.readBase64(samplePath) : '';
    return head + base64 + tail;
  }

  return {readFile, readHeader, readText, writeFile, writeText};
}
