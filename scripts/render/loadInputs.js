import {basename, parse} from 'node:path';
import {LIMITS} from '../../src/constants/limits';
import {DEFAULT_ENGINE_SETTINGS} from '../../src/constants/parameters';
import {encodeParam} from '../../src/services/audioEngine/patchMessages';
import {readTuningTable} from '../../src/services/readTuningTable';
import {createSampleReference} from '../../src/services/sampleLibrary';
import {createDefaultPatch} from '../../src/utils/defaultPatch';
import {getAtPath, setAtPath} from '../../src/utils/objectPath';
import {getSampleParams} from '../../src/utils/sampleParams';

async function readDocument({presetFiles}, {presetPath, savedPresetPath}) {
  if (presetPath) {
    return presetFiles.readFile(presetPath);
  }
  const {name} = parse(savedPresetPath ?? '');
  return {metadata: {name}, patch: createDefaultPatch(), warnings: []};
}

/** Resolves with the decode results of the stored sample and of its source. */
async function importSample(services, {samplePath, shouldTrim}) {
  const {audioEngine, fileSystem, sampleLibrary} = services;
  try {
    const stored = await sampleLibrary.importFile(samplePath);
    const isConverted =
      (await fileSystem.getSize(samplePath)) > LIMITS.maxStoredSampleBytes;
    const source = isConverted ? await audioEngine.decode(samplePath) : stored;
    return {stored, source};
  } catch (error) {
    if (error.code !== 'tooLong' || !shouldTrim) {
      throw error;
    }
    const stored = await sampleLibrary.importFile(samplePath, {shouldTrim});
    return {stored, source: stored};
  }
}

async function loadSample(services, options, patch) {
  if (options.samplePath) {
    const sample = await importSample(services, options);
    patch.sample = createSampleReference(
      sample.stored,
      basename(options.samplePath),
    );
    Object.assign(patch.params, getSampleParams(sample.stored));
    return sample;
  }
  if (patch.sample) {
    const {sha256} = patch.sample;
    const stored = await services.sampleLibrary.decodeSample(sha256);
    return {stored, source: stored};
  }
  return null;
}

async function readTuningCents({fileSystem}, {tuningPaths}) {
  const files = tuningPaths.map(path => ({path, name: basename(path)}));
  return files.length > 0
    ? (await readTuningTable(fileSystem, files)).centsPerNote
    : null;
}

/** Writes each assignment to `params` or to the returned settings. */
function applyAssignments(assignments, params) {
  const settings = {...DEFAULT_ENGINE_SETTINGS};
  for (const {path, value} of assignments) {
    if (Object.hasOwn(settings, path)) {
      settings[path] = value;
      continue;
    }
    encodeParam(path, value);
    if (getAtPath(params, path) === undefined) {
      throw new RangeError(`${path} names a step that the patch lacks`);
    }
    setAtPath(params, path, value);
  }
  return settings;
}

/** Reads the options' files with the app's own services. */
export async function loadInputs(services, options) {
  const document = await readDocument(services, options);
  const sample = await loadSample(services, options, document.patch);
  const tuningCents = await readTuningCents(services, options);
  const settings = applyAssignments(options.assignments, document.patch.params);
  return {document, sample, tuningCents, settings};
}
