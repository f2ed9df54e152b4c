import {FIRST_LAUNCH_PRESET_ID} from '../../../src/constants/presets';
import {
  selectPatch,
  selectRecentEdits,
  selectSample,
} from '../../../src/stores/selectors';
import {paramChanged} from '../../../src/stores/slices/patch';
import {settingsChanged} from '../../../src/stores/slices/settings';
import {createDefaultPatch} from '../../../src/utils/defaultPatch';
import {createFakeServices} from '../../fakes/services';
import {startStore, waitUntil} from '../support/startStore';

const RESTORE_FAILURE = "Can't restore your last session";

let services;

const getKey = name => `persist:standalone.${name}`;
const getStoredText = name => services.keyValueStorage.items.get(getKey(name));
const launchApp = async () => (await startStore(services)).store;

/** Writes an entry in redux-persist's format. */
function storeFields(name, fields) {
  const texts = Object.entries(fields).map(([field, value]) => [
    field,
    JSON.stringify(value),
  ]);
  services.keyValueStorage.items.set(
    getKey(name),
    JSON.stringify(Object.fromEntries(texts)),
  );
}

function createEditedPatch(changePatch = () => {}) {
  const patch = {...createDefaultPatch(), preset: null, isEdited: true};
  patch.params.grainRate = 7;
  changePatch(patch);
  return patch;
}

async function storePatchWithOldSample() {
  const {fileSystem} = services;
  const path = '/documents/samples/abc';
  await fileSystem.makeDirectory('/documents/samples');
  fileSystem.files.set(path, {bytes: Buffer.from('RIFF'), modifiedAt: 0});
  const sample = {sha256: 'abc', fileName: 'take.wav'};
  storeFields('patch', {current: {...createEditedPatch(), sample}});
  return path;
}

function failNextRead(name) {
  const {keyValueStorage} = services;
  const {getItem} = keyValueStorage;
  keyValueStorage.getItem = async key => {
    if (key !== getKey(name)) {
      return getItem(key);
    }
    keyValueStorage.getItem = getItem;
    throw new Error('SQLITE_BUSY');
  };
}

beforeEach(() => {
  services = createFakeServices();
});

describe.each([
  ['lacks a parameter', ({params}) => delete params.pan],
  ['lacks a group of parameters', ({params}) => delete params.sh],
  ['lacks an envelope', ({params}) => params.envelopes.pop()],
  [
    'lacks a step field',
    ({params}) => delete params.envelopes[0].steps[0].curve,
  ],
  ['has an unknown parameter', ({params}) => (params.wobble = 1)],
  ['has an unknown option', ({params}) => (params.filters[0].type = 'comb')],
  [
    'has an unknown matrix route',
    ({modSlots}) =>
      modSlots.push({id: 'a', source: 'lfo9', destination: 'pan', amount: 9}),
  ],
])('a patch from a release that %s', (_, changePatch) => {
  test('opens with its other values', async () => {
    storeFields('patch', {current: createEditedPatch(changePatch)});

    const patch = selectPatch((await launchApp()).getState());

    expect(patch).toEqual(createEditedPatch());
  });

  test('is a recent edit that the engine accepts', async () => {
    const entry = {id: 'a', keptAt: 0, patch: createEditedPatch(changePatch)};
    storeFields('recentEdits', {entries: [entry]});

    const [{patch}] = selectRecentEdits((await launchApp()).getState());

    expect(patch.params).toEqual(createEditedPatch().params);
  });
});

describe('stored settings', () => {
  test('a missing setting takes its default', async () => {
    storeFields('settings', {aRefHz: 432});

    expect((await launchApp()).getState().settings).toMatchObject({
      aRefHz: 432,
      uiScale: 1,
    });
  });

  test('a value that the engine rejects takes its default', async () => {
    const {settings} = (await startStore()).store.getState();
    storeFields('settings', {tempoBpm: 1e6});

    expect((await launchApp()).getState().settings).toEqual(settings);
  });
});

describe('an entry whose read fails', () => {
  test('is reported', async () => {
    failNextRead('patch');

    expect((await launchApp()).getState().notice.message).toBe(RESTORE_FAILURE);
  });

  test('is not overwritten', async () => {
    storeFields('recentEdits', {
      entries: [{id: 'a', keptAt: 0, patch: createEditedPatch()}],
    });
    const text = getStoredText('recentEdits');
    failNextRead('recentEdits');

    (await launchApp()).dispatch(settingsChanged({aRefHz: 432}));
    await waitUntil(() => getStoredText('settings')?.includes('432'));

    expect(getStoredText('recentEdits')).toBe(text);
  });

  test('has its sample at the next launch', async () => {
    const path = await storePatchWithOldSample();
    failNextRead('patch');
    await launchApp();

    const sample = selectSample((await launchApp()).getState());

    expect(sample.sha256).toBe('abc');
    expect(await services.fileSystem.exists(path)).toBe(true);
  });
});

describe.each(['{"current":"{\\"par', '{"current":"null"}'])(
  'the damaged entry %s',
  text => {
    beforeEach(() => {
      // redux-persist logs the failure too.
      jest.spyOn(console, 'error').mockImplementation(() => {});
      services.keyValueStorage.items.set(getKey('patch'), text);
    });
    afterEach(() => jest.restoreAllMocks());

    test('is reported, and the first-launch preset opens', async () => {
      const state = (await launchApp()).getState();

      expect(state.notice.message).toBe(RESTORE_FAILURE);
      expect(selectPatch(state).preset.id).toBe(FIRST_LAUNCH_PRESET_ID);
    });

    test('is replaced by the next edit', async () => {
      (await launchApp()).dispatch(paramChanged({path: 'pan', value: 0.4321}));
      await waitUntil(() => getStoredText('patch').includes('0.4321'));

      expect(selectPatch((await launchApp()).getState()).params.pan).toBe(
        0.4321,
      );
    });
  },
);
