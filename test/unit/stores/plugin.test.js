import factoryBank from '../../../src/resource/factoryBank.json';
import {editUndone} from '../../../src/stores/slices/history';
import {PLUGIN_VIEW} from '../../../src/constants/theme';
import {
  selectParam,
  selectRecentEdits,
  selectSample,
} from '../../../src/stores/selectors';
import {paramChanged} from '../../../src/stores/slices/patch';
import {settingsChanged} from '../../../src/stores/slices/settings';
import {closeInstance} from '../../../src/stores/thunks/instance';
import {
  loadInitPreset,
  loadPreset,
} from '../../../src/stores/thunks/presets/loading';
import {pickSample} from '../../../src/stores/thunks/sample';
import {createFakeServices} from '../../fakes/services';
import {startStore, waitUntil} from '../support/startStore';

const ENGINE_WRITES = [
  'setParam',
  'setSound',
  'setSettings',
  'setTuning',
  'setViewState',
];

const SAMPLED_PRESET = factoryBank.find(({sample}) => sample);

let services;
let audioEngine;

const listEngineWrites = () => ENGINE_WRITES.flatMap(audioEngine.getCalls);

const getSavedPresetName = () =>
  JSON.parse(audioEngine.state.instanceState.viewState).preset.name;

beforeEach(() => {
  services = createFakeServices({isPlugin: true});
  ({audioEngine} = services);
});

test('a view that opens fills its store from the engine', async () => {
  audioEngine.state.instanceState.settings.aRefHz = 432;
  audioEngine.state.instanceState.viewState = '{"uiScale":2}';
  const {store} = await startStore(services);
  expect(store.getState().settings).toMatchObject({aRefHz: 432, uiScale: 2});
});

test('a view that opens writes nothing to the engine', async () => {
  await startStore(services);
  expect(listEngineWrites()).toEqual([]);
});

test('a view says why the engine refused its sample', async () => {
  const path = `${services.fileSystem.cacheDirectory}/sample`;
  await services.fileSystem.writeText(path, 'RIFF');
  const error = {message: 'Not enough memory', detail: 'Remove an instance.'};
  audioEngine.state.instanceState.sample = {
    ...(await audioEngine.decode(path)),
    path,
    error,
  };
  const {store} = await startStore(services);
  expect(store.getState().notice).toMatchObject({kind: 'error', ...error});
});

test('host automation reaches the store without an echo', async () => {
  const {store} = await startStore(services);
  audioEngine.emit({type: 'hostParameters', values: {pan: 0.5}});
  store.dispatch({type: 'unrelated'});
  expect([selectParam(store.getState(), 'pan'), listEngineWrites()]).toEqual([
    0.5,
    [],
  ]);
});

test('an edit after host automation sends only that edit', async () => {
  const {store} = await startStore(services);
  audioEngine.emit({type: 'hostParameters', values: {pan: 0.5}});
  store.dispatch(paramChanged({path: 'volume', value: 0.1}));
  expect(audioEngine.getCalls('setParam')).toEqual([['volume', 0.1]]);
});

test('a state restored under an open view replaces the store', async () => {
  const {store} = await startStore(services);
  const {instanceState} = audioEngine.state;
  audioEngine.state.instanceState = {
    ...instanceState,
    params: {...instanceState.params, pan: -1},
  };
  audioEngine.emit({type: 'stateRestored'});
  await waitUntil(() => selectParam(store.getState(), 'pan') !== 0);
  expect(selectParam(store.getState(), 'pan')).toBe(-1);
});

test("the UI scale is saved in the engine's state", async () => {
  const {store} = await startStore(services);
  store.dispatch(settingsChanged({uiScale: 0.5}));
  expect(JSON.parse(audioEngine.getCalls('setViewState')[0][0]).uiScale).toBe(
    0.5,
  );
});

test('the UI scale sets the preferred view size', async () => {
  const {store} = await startStore(services);
  store.dispatch(settingsChanged({uiScale: 2}));
  expect(services.instance.setPreferredViewSize).toHaveBeenLastCalledWith(
    PLUGIN_VIEW.width * 2,
    PLUGIN_VIEW.height * 2,
  );
});

test("launching the app does not remove an open view's sample", async () => {
  const {
    store,
    services: {sampleLibrary, fileSystem},
  } = await startStore(services);
  services.filePicker.queueFiles({'tone.wav': 'tone'});
  await store.dispatch(pickSample());
  fileSystem.files.forEach(file => {
    file.modifiedAt = 0;
  });
  await startStore(createFakeServices({fileSystem}));
  expect(
    await sampleLibrary.hasSample(selectSample(store.getState()).sha256),
  ).toBe(true);
});

test("a damaged view state does not hide the host's patch", async () => {
  audioEngine.state.instanceState.viewState = '{"uiSc';
  const {store} = await startStore(services);
  expect(selectParam(store.getState(), 'oscToGrain')).toBe(1);
});

test("a view that cannot read the host's state does not overwrite it", async () => {
  audioEngine.getInstanceState = () => Promise.reject(new Error('ENOSPC'));
  await startStore(services);
  expect(listEngineWrites()).toEqual([]);
});

test('a view that opens leaves the size of its window to the host', async () => {
  await startStore(services);
  expect(services.instance.setPreferredViewSize).not.toHaveBeenCalled();
});

test("the saved state names a preset only once it holds that preset's sound", async () => {
  const {store} = await startStore(services);
  await store.dispatch(loadPreset(SAMPLED_PRESET));
  await store.dispatch(loadInitPreset());

  store.dispatch(editUndone());
  const nameWhileDecoding = getSavedPresetName();
  await waitUntil(() => audioEngine.state.pcm);

  expect([nameWhileDecoding, getSavedPresetName()]).toEqual([
    'Init',
    SAMPLED_PRESET.name,
  ]);
});

test('a load does not reach the engine after its view has closed', async () => {
  const {store} = await startStore(services);
  const loading = store.dispatch(loadPreset(SAMPLED_PRESET));
  store.dispatch(closeInstance());
  await loading;
  expect(listEngineWrites()).toEqual([]);
});

test('a sample that is decoded after its view has closed is released', async () => {
  const {store} = await startStore(services);
  services.filePicker.queueFiles({'tone.wav': 'tone'});
  const loading = store.dispatch(pickSample());

  store.dispatch(closeInstance());
  await loading;

  expect(audioEngine.openHandles.size).toBe(0);
});

test('recent edits outlast the view', async () => {
  const {store} = await startStore(services);
  store.dispatch(paramChanged({path: 'pan', value: 0.5}));
  await store.dispatch(loadInitPreset());

  const reopened = await startStore(services);

  expect(selectRecentEdits(reopened.store.getState())).toMatchObject([
    {patch: {params: {pan: 0.5}}},
  ]);
});
