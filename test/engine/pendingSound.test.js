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

/** Loads `preset`, and runs `action` while its sample decodes. */
function loadPresetDuring(action) {
  const {decode} = app.audioEngine;
  app.audioEngine.decode = async (...args) => {
    await action();
    return decode(...args);
  };
  return app.dispatch(loadPreset(preset));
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
  let stateBlob;
  await loadPresetDuring(async () => {
    stateBlob = await app.audioEngine.saveState();
  });

  expect(await reopenProject(stateBlob)).toMatchObject({
    preset: {name: 'Dune'},
    params: {grainRate: 7},
    sample,
    isEdited: false,
  });
});

test('a project saved after a cancelled load holds the sound that plays', async () => {
  await loadPresetDuring(() => app.dispatch(undoLastChange()));

  expect(await reopenProject(await app.audioEngine.saveState())).toMatchObject({
    preset: {name: 'Init'},
    sample: null,
  });
});
