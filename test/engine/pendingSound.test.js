import {createLibraryDriver} from '../unit/presets/support/library';
import {
  loadInitPreset,
  loadPreset,
  undoLastChange,
} from '../../src/stores/thunks/presets/loading';
import {loadSampleFile} from '../../src/stores/thunks/sample';
import {createFakeServices} from '../fakes/services';
import {startStore} from '../unit/support/startStore';
import {
  createOfflineEngine,
  createSine,
  createWavBytes,
  fileSystem,
  writeTemporaryFile,
} from './harness';

let app;
let preset;
let sample;

async function openView(audioEngine) {
  const services = createFakeServices({fileSystem, isPlugin: true});
  return createLibraryDriver(await startStore({...services, audioEngine}));
}

async function reopenProject(stateBlob) {
  const audioEngine = createOfflineEngine({isPlugin: true});
  await audioEngine.restoreState(stateBlob);
  return (await openView(audioEngine)).getPatch();
}

/** Runs `action` when the next decode starts, and resolves with its result. */
function runDuringDecode(action) {
  const {decode} = app.audioEngine;
  return new Promise(resolve => {
    app.audioEngine.decode = async (...args) => {
      resolve(await action());
      return decode(...args);
    };
  });
}

/** Returns the patch of a project that is saved while the load of `action` decodes. */
async function saveProjectDuring(action) {
  const [stateBlob] = await Promise.all([
    runDuringDecode(app.audioEngine.saveState),
    app.dispatch(action),
  ]);
  return reopenProject(stateBlob);
}

beforeEach(async () => {
  app = await openView(createOfflineEngine({isPlugin: true}));
  const path = writeTemporaryFile(createWavBytes(createSine(440)));
  await app.dispatch(loadSampleFile({path, name: 'tone.wav'}));
  app.setGrainRate(7);
  preset = await app.saveAs('Dune');
  ({sample} = app.getPatch());
  await app.dispatch(loadInitPreset());
});

test('a project saved while a preset loads holds that preset whole', async () => {
  expect(await saveProjectDuring(loadPreset(preset))).toMatchObject({
    preset: {name: 'Dune'},
    params: {grainRate: 7},
    sample,
    isEdited: false,
  });
});

test('a project saved while a preset is extracted holds its embedded sample', async () => {
  await fileSystem.remove(app.sampleLibrary.getPath(sample.sha256));

  expect(await saveProjectDuring(loadPreset(preset))).toMatchObject({sample});
});

test('a project saved while an Undo decodes holds the restored sound', async () => {
  expect(await saveProjectDuring(undoLastChange())).toMatchObject({
    params: {grainRate: 7},
    sample,
  });
});

test('a project saved after a cancelled load holds the sound that plays', async () => {
  runDuringDecode(() => app.dispatch(undoLastChange()));
  await app.dispatch(loadPreset(preset));

  expect(await reopenProject(await app.audioEngine.saveState())).toMatchObject({
    preset: {name: 'Init'},
    sample: null,
  });
});
