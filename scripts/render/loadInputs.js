import {readFileSync} from 'node:fs';
import {basename, parse} from 'node:path';
import {findParameter} from '../../src/constants/parameters';
import {readTuningTable} from '../../src/services/readTuningTable';
import {createSampleReference} from '../../src/services/sampleLibrary';
import {createDefaultPatch} from '../../src/utils/defaultPatch';
import {getAtPath, setAtPath} from '../../src/utils/objectPath';
import {
  getValuesOverInit,
  getSampleValues,
  isUneditedInit,
} from '../../src/utils/suggestedSettings';

/** Resolves with what the engine holds before the other options apply. */
async function restoreState({audioEngine}, {statePath}) {
  if (statePath) {
    await audioEngine.restoreState(readFileSync(statePath));
  }
  return audioEngine.getInstanceState();
}

async function readDocument({presetFiles, sampleLibrary}, options, state) {
  if (options.presetPath) {
    return presetFiles.readFile(options.presetPath);
  }
  const {params, modSlots, sample} = state;
  const patch = {...createDefaultPatch(), params, modSlots};
  if (sample) {
    await sampleLibrary.addCopy(sample.path);
    patch.sample = createSampleReference(sample, 'Sample');
  }
  const {name} = parse(options.savedPresetPath ?? '');
  return {metadata: {name}, patch, warnings: []};
}

/** Resolves with the decode results of the stored sample and of its source. */
async function importSample({sampleLibrary}, {samplePath, shouldTrim}) {
  try {
    const stored = await sampleLibrary.importFile(samplePath);
    return {stored, source: stored.source ?? stored};
  } catch (error) {
    if (error.code !== 'tooLong' || !shouldTrim) {
      throw error;
    }
    const stored = await sampleLibrary.importFile(samplePath, {
      startSeconds: 0,
    });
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
    const getValues = isUneditedInit(patch, null)
      ? getValuesOverInit
      : getSampleValues;
    Object.entries(getValues(sample.stored)).forEach(entry =>
      setAtPath(patch.params, ...entry),
    );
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

/** Writes each assignment to `params` or `settings`. The engine checks the values. */
function applyAssignments(assignments, params, settings) {
  for (const {path, value} of assignments) {
    if (Object.hasOwn(settings, path)) {
      settings[path] = value;
      continue;
    }
    if (!findParameter(path)) {
      throw new RangeError(`Unknown parameter path: ${path}`);
    }
    if (getAtPath(params, path) === undefined) {
      throw new RangeError(`${path} names a step that the patch lacks`);
    }
    setAtPath(params, path, value);
  }
}

/** Reads the options' files with the app's own services. */
export async function loadInputs(services, options) {
  const state = await restoreState(services, options);
  const document = await readDocument(services, options, state);
  const sample = await loadSample(services, options, document.patch);
  const tuningCents =
    (await readTuningCents(services, options)) ?? state.tuningCents;
  const {settings} = state;
  applyAssignments(options.assignments, document.patch.params, settings);
  // A view state names the preset that its sound came from.
  const isStateSound =
    !options.presetPath &&
    !options.samplePath &&
    options.assignments.length === 0;
  const viewState = isStateSound ? state.viewState : '';
  return {document, sample, tuningCents, settings, viewState};
}
