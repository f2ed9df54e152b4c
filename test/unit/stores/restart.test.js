import {selectPatch, selectSample} from '../../../src/stores/selectors';
import {paramChanged} from '../../../src/stores/slices/patch';
import {settingsChanged} from '../../../src/stores/slices/settings';
import {pickSample} from '../../../src/stores/thunks/sample';
import {createFakeServices} from '../../fakes/services';
import {startStore, waitUntil} from '../support/startStore';

let store;
let services;

const waitUntilStored = text =>
  waitUntil(() =>
    [...services.keyValueStorage.items.values()].some(item =>
      item.includes(text),
    ),
  );

function restart() {
  const {fileSystem, keyValueStorage} = services;
  return startStore(createFakeServices({fileSystem, keyValueStorage}));
}

async function loadSample(name) {
  services.filePicker.queueFiles({[name]: name});
  await store.dispatch(pickSample());
  await waitUntilStored(name);
  return selectSample(store.getState()).sha256;
}

function ageAllFiles() {
  services.fileSystem.files.forEach(file => {
    file.modifiedAt = 0;
  });
}

beforeEach(async () => {
  ({store, services} = await startStore());
});

test('an unsaved edit returns after a restart', async () => {
  store.dispatch(paramChanged({path: 'pan', value: 0.4321}));
  await waitUntilStored('0.4321');
  const restarted = await restart();
  expect(selectPatch(restarted.store.getState())).toEqual(
    selectPatch(store.getState()),
  );
});

test('the engine gets the stored settings after a restart', async () => {
  store.dispatch(settingsChanged({aRefHz: 432}));
  await waitUntilStored('432');
  const {audioEngine} = (await restart()).services;
  expect(audioEngine.getCalls('setSettings')).toMatchObject([[{aRefHz: 432}]]);
});

test('a launch removes only the old samples that nothing uses', async () => {
  const hashes = [
    await loadSample('replaced.wav'),
    await loadSample('current.wav'),
  ];
  ageAllFiles();
  await restart();
  expect(
    await Promise.all(hashes.map(services.sampleLibrary.hasSample)),
  ).toEqual([false, true]);
});

test('a failed write of the patch is reported', async () => {
  // redux-persist logs the failure too.
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  await waitUntilStored('aRefHz');
  jest
    .spyOn(services.keyValueStorage, 'setItem')
    .mockRejectedValueOnce(new Error('ENOSPC'));
  store.dispatch(paramChanged({path: 'pan', value: 1}));
  await waitUntil(() => store.getState().notice);
  expect(store.getState().notice.message).toBe("Can't keep your changes");
});
