import {selectTuningTable} from '../../../src/stores/selectors';
import {settingsChanged} from '../../../src/stores/slices/settings';
import {pickTuningTable} from '../../../src/stores/thunks/tuning';
import {createFakeServices} from '../../fakes/services';
import {startStore, waitUntil} from '../support/startStore';

const SCALE = 'Fifths\n2\n3/2\n2/1\n';
const MAPPING = '0\n0\n127\n60\n69\n432\n0\n';

async function startWithScale(deviceServices) {
  const {store, services} = await startStore(deviceServices);
  services.filePicker.queueFiles({'fifths.scl': SCALE});
  await store.dispatch(pickTuningTable());
  await services.flushStoredState();
  return {store, services};
}

async function loadMappingInNewStore(deviceServices) {
  const {store} = await startStore(deviceServices);
  deviceServices.filePicker.queueFiles({'keys.kbm': MAPPING});
  await store.dispatch(pickTuningTable());
  return selectTuningTable(store.getState());
}

test('a tempo change does not store the table again', async () => {
  const {store, services} = await startWithScale();
  const setItem = jest.spyOn(services.keyValueStorage, 'setItem');

  store.dispatch(settingsChanged({tempoBpm: 90}));
  await services.flushStoredState();

  expect(setItem.mock.calls).toEqual([
    [
      'persist:standalone.settings',
      expect.not.stringContaining('centsPerNote'),
    ],
  ]);
});

test('a mapping applies to the scale after a restart', async () => {
  const deviceServices = createFakeServices();
  await startWithScale(deviceServices);

  expect((await loadMappingInNewStore(deviceServices)).name).toBe(
    'fifths + keys',
  );
});

test('a mapping applies to the scale after a project reopens', async () => {
  const deviceServices = createFakeServices({isPlugin: true});
  const {audioEngine} = deviceServices;
  await startWithScale(deviceServices);
  [audioEngine.state.instanceState.tuningCents] = audioEngine
    .getCalls('setTuning')
    .at(-1);

  expect((await loadMappingInNewStore(deviceServices)).name).toBe(
    'fifths + keys',
  );
});

test("the first release's table survives a slow read of its new entry", async () => {
  const deviceServices = createFakeServices();
  const {keyValueStorage} = deviceServices;
  const {items, getItem} = keyValueStorage;
  const settingsKey = 'persist:standalone.settings';
  const table = {name: 'Fifths', centsPerNote: Array(128).fill(2)};
  items.set(settingsKey, JSON.stringify({tuningTable: JSON.stringify(table)}));
  keyValueStorage.getItem = async key => {
    if (key.endsWith('.tuning')) {
      await waitUntil(() => !items.get(settingsKey).includes('Fifths'));
    }
    return getItem(key);
  };

  const {store} = await startStore(deviceServices);

  expect(selectTuningTable(store.getState())).toEqual(table);
});
