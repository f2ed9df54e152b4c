import {LIMITS} from '../../../src/constants/limits';
import {createStore} from '../../../src/stores/createStore';
import {selectPeaks} from '../../../src/stores/selectors';
import {startInstance} from '../../../src/stores/thunks/instance';
import {
  loadAdjacentPreset,
  loadInitPreset,
  loadPreset,
} from '../../../src/stores/thunks/presets/loading';
import {savePreset} from '../../../src/stores/thunks/presets/saving';
import {pickSample} from '../../../src/stores/thunks/sample';
import {createFakeServices} from '../../fakes/services';
import {waitUntil} from '../support/startStore';
import {createPresetWithSample} from './support/documents';
import {restartLibrary, startLibrary} from './support/library';

let app;
let preset;
let sha256;
let samplePath;

const getPlayingHash = () => app.audioEngine.state.pcm?.sha256;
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

test("Save repairs a damaged copy of the preset's own sample", async () => {
  await damageSample();

  await app.dispatch(savePreset());

  expect(app.getNotice().message).toBe('Saved “Dune”');
  expect(await app.audioEngine.hashFile(samplePath)).toBe(sha256);
});

test('Save never replaces a preset with a damaged copy of a new sample', async () => {
  await app.loadSample(2);
  samplePath = app.sampleLibrary.getPath(app.getPatch().sample.sha256);
  await damageSample();

  await app.dispatch(savePreset());

  expect(await app.listFileNames()).toEqual([`${preset.id}.1.xml`]);
  expect(app.getNotice().message).toBe("Can't find the sample");
});

test('loading a preset repairs a damaged copy of its sample', async () => {
  await app.dispatch(loadInitPreset());
  await damageSample();

  await app.dispatch(loadPreset(preset));

  expect(await app.audioEngine.hashFile(samplePath)).toBe(sha256);
});

test('a sample that is missing at launch is taken from its preset', async () => {
  await app.fileSystem.remove(samplePath);

  app = await restartLibrary(app);
  await waitForWaveform();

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

test('a preset load decodes its sample once, which also hashes it', async () => {
  await app.dispatch(loadInitPreset());
  app.audioEngine.clearCalls();

  await app.dispatch(loadPreset(preset));

  const {getCalls} = app.audioEngine;
  expect([getCalls('decode').length, getCalls('hashFile').length]).toEqual([
    1, 0,
  ]);
});

test('200 quick taps on Next decode only the last choice', async () => {
  for (const seed of [2, 3]) {
    await app.loadSample(seed);
    await app.saveAs(`Erg ${seed}`);
  }
  app.audioEngine.clearCalls();

  await Promise.all(
    Array.from({length: 200}, () => app.dispatch(loadAdjacentPreset(1))),
  );

  const {getCalls} = app.audioEngine;
  expect(app.getPatch().preset.name).toBe('Erg 2');
  expect([getCalls('decode').length, getCalls('hashFile').length]).toEqual([
    1, 0,
  ]);
});

test('a sample with a file name of 300 letters is saved', async () => {
  app.filePicker.queueFiles({[`${'a'.repeat(300)}.wav`]: 'tone'});
  await app.dispatch(pickSample());

  await app.dispatch(savePreset());

  expect(app.getNotice().message).toBe('Saved “Dune”');
});

test('Save names the size limit when the sample takes the preset past it', async () => {
  const {getSize} = app.fileSystem;
  app.fileSystem.getSize = async path =>
    path === samplePath ? LIMITS.maxPresetBytes * 0.75 : getSize(path);

  await app.dispatch(savePreset());

  expect(app.getNotice().detail).toMatch('128 MB');
});

test('imported presets that share a sample decode it once', async () => {
  const {xml} = await createPresetWithSample(3);
  app.audioEngine.clearCalls();

  await app.importFiles({'a.xml': xml, 'b.xml': xml, 'c.xml': xml});

  expect(app.audioEngine.getCalls('decode')).toHaveLength(1);
});

test('an import of several presets keeps no handle but that of the playing sample', async () => {
  const {xml} = await createPresetWithSample(3);

  await app.importFiles({'a.xml': xml, 'b.xml': xml});

  expect([...app.audioEngine.openHandles]).toEqual([app.audioEngine.state.pcm]);
});
