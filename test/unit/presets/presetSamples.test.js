import {createStore} from '../../../src/stores/createStore';
import {selectPeaks} from '../../../src/stores/selectors';
import {startInstance} from '../../../src/stores/thunks/instance';
import {
  loadInitPreset,
  loadPreset,
} from '../../../src/stores/thunks/presets/loading';
import {savePreset} from '../../../src/stores/thunks/presets/saving';
import {createFakeServices} from '../../fakes/services';
import {waitUntil} from '../support/startStore';
import {createPresetWithSample} from './support/documents';
import {restartLibrary, startLibrary} from './support/library';

let app;
let preset;
let sha256;
let samplePath;

const getPlayingHash = () =>
  app.audioEngine.getCalls('setSample').at(-1)[0]?.sha256;
const waitForWaveform = () => waitUntil(() => selectPeaks(app.getState()));
const damageSample = () => app.fileSystem.writeText(samplePath, 'RIFF, cut');

function waitUntilPatchIsStored(text) {
  const {items} = app.keyValueStorage;
  return waitUntil(() => items.get('persist:standalone.patch').includes(text));
}

beforeEach(async () => {
  app = await startLibrary();
  await app.loadSample(1);
  preset = await app.saveAs('Dune');
  ({sha256} = app.getPatch().sample);
  samplePath = app.sampleLibrary.getPath(sha256);
});

test('Save never replaces a preset with a damaged copy of its sample', async () => {
  await damageSample();

  await app.dispatch(savePreset());

  expect(await app.listFileNames()).toEqual([`${preset.id}.1.xml`]);
  expect(app.getNotice().message).toBe("Can't find the sample");
});

test('loading a preset repairs a damaged copy of its sample', async () => {
  await damageSample();

  await app.dispatch(loadPreset(preset));

  expect(await app.audioEngine.hashFile(samplePath)).toBe(sha256);
});

test('loading a preset again brings back the sample that was missing at launch', async () => {
  await waitUntilPatchIsStored(preset.id);
  await app.fileSystem.remove(samplePath);
  app = await restartLibrary(app);
  await waitForWaveform();

  await app.dispatch(loadPreset(preset));
  await waitUntil(() => selectPeaks(app.getState()).length > 0);

  expect(getPlayingHash()).toBe(sha256);
});

test('a launch removes unused samples before the user can choose one', async () => {
  await app.dispatch(loadInitPreset());
  await waitUntilPatchIsStored('Init');
  app.fileSystem.files.get(samplePath).modifiedAt = 0;
  const {store, rehydration} = createStore(createFakeServices(app));
  const {remove} = app.fileSystem;
  const restoredFlags = [];
  app.fileSystem.remove = path => {
    restoredFlags.push(store.getState().audio.isRestored);
    return remove(path);
  };

  await rehydration;
  await store.dispatch(startInstance());

  expect(restoredFlags).toEqual([false]);
});

test('a preset whose sample was pruned decodes it once', async () => {
  await app.dispatch(loadInitPreset());
  await app.fileSystem.remove(samplePath);
  app = await restartLibrary(app);
  await app.dispatch(loadInitPreset());
  app.audioEngine.clearCalls();

  await app.dispatch(loadPreset(preset));
  await waitForWaveform();

  expect(app.audioEngine.getCalls('decode')).toHaveLength(1);
});

test('imported presets that share a sample decode it once', async () => {
  const {xml} = await createPresetWithSample(3);
  app.audioEngine.clearCalls();

  await app.importFiles({'a.xml': xml, 'b.xml': xml, 'c.xml': xml});

  expect(app.audioEngine.getCalls('decode')).toHaveLength(1);
});
