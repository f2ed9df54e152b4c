import {
  selectParam,
  selectParams,
  selectPatch,
} from '../../../src/stores/selectors';
import {editUndone} from '../../../src/stores/slices/history';
import {paramChanged, patchLoaded} from '../../../src/stores/slices/patch';
import {loadSampleFile} from '../../../src/stores/thunks/sample';
import {applySuggestedSettings} from '../../../src/stores/thunks/suggestedSettings';
import {createDefaultPatch} from '../../../src/utils/defaultPatch';
import {createFakeServices} from '../../fakes/services';
import {startStore} from '../support/startStore';

let store;
let services;

/** The fake engine takes a sample's kind from its contents. */
async function loadSample(kind, options) {
  const path = `${services.fileSystem.cacheDirectory}/sample.wav`;
  await services.fileSystem.writeText(path, kind);
  await store.dispatch(loadSampleFile({path, name: 'sample.wav', ...options}));
}

const getParam = path => selectParam(store.getState(), path);
const setParam = (path, value) => store.dispatch(paramChanged({path, value}));
const getOffer = () => store.getState().notice?.button;

beforeEach(async () => {
  ({store, services} = await startStore());
  store.dispatch(patchLoaded({...createDefaultPatch(), preset: null}));
});

describe('over Init', () => {
  test('a loop plays in tempo from its start', async () => {
    await loadSample('loop');
    expect(selectParams(store.getState())).toMatchObject({
      scanSync: true,
      scanSpeed: 1,
      position: 0,
      beatCount: 1,
    });
  });

  test('only an unpitched sample shortens the attack', async () => {
    const getAttackMs = () => getParam('envelopes.0.steps.0.durationMs');
    await loadSample('loop');
    const loopAttackMs = getAttackMs();
    await loadSample('note');
    expect([loopAttackMs, getAttackMs()]).toEqual([1, 5]);
  });

  test('nothing is offered', async () => {
    await loadSample('loop');
    expect(getOffer()).toBeUndefined();
  });

  test("a second sample's suggestions replace the first's", async () => {
    await loadSample('loop');
    await loadSample('note');
    expect(selectParams(store.getState())).toMatchObject({
      scanSync: false,
      scanSpeed: 0,
    });
  });

  test('an edit after the first sample makes the sound a designed one', async () => {
    await loadSample('note');
    setParam('positionRandom', 0.1);
    await loadSample('loop');
    expect(getParam('positionRandom')).toBe(0.1);
  });

  test('the sample and its suggestions are one undo step', async () => {
    const init = selectPatch(store.getState());
    await loadSample('loop');
    store.dispatch(editUndone());
    expect(selectPatch(store.getState())).toEqual(init);
  });
});

describe('over Init with the oscillator injected', () => {
  test("a new plug-in's first sample replaces the oscillator", async () => {
    ({store, services} = await startStore(
      createFakeServices({isPlugin: true}),
    ));
    setParam('oscToGrain', 1);
    await loadSample('loop');
    expect(selectParams(store.getState())).toMatchObject({
      oscToGrain: 0,
      scanSync: true,
    });
  });

  test('the app keeps the oscillator, which its user chose', async () => {
    setParam('oscToGrain', 1);
    await loadSample('loop');
    expect(getParam('oscToGrain')).toBe(1);
  });
});

describe('over a designed sound', () => {
  beforeEach(() => setParam('length', 333));

  test('the grain values stay', async () => {
    await loadSample('voice');
    expect(selectParams(store.getState())).toMatchObject({
      length: 333,
      scanSpeed: 0,
    });
  });

  test('what belongs to the sample is set', async () => {
    setParam('regionEnd', 0.5);
    setParam('sampleKind', 'texture');
    await loadSample('voice');
    expect(selectParams(store.getState())).toMatchObject({
      retune: 1,
      regionEnd: 1,
      sampleKind: 'auto',
      rootNote: 69,
    });
  });

  test("the offer's button applies the suggestions", async () => {
    await loadSample('voice');
    store.dispatch(getOffer().action);
    expect(getParam('scanSpeed')).toBe(1);
  });

  test('appliesSuggestions applies them at once', async () => {
    await loadSample('voice', {appliesSuggestions: true});
    expect(getParam('scanSpeed')).toBe(1);
  });

  test.each(['voice', 'loop'])(
    "a %s's suggestions end the random pan",
    async kind => {
      setParam('panRandom', 0.85);
      await loadSample(kind, {appliesSuggestions: true});
      expect(getParam('panRandom')).toBe(0);
    },
  );

  test('the suggestions leave the effects alone', async () => {
    setParam('reverbMix', 0.4);
    await loadSample('voice', {appliesSuggestions: true});
    expect(getParam('reverbMix')).toBe(0.4);
  });
});

describe('after a note is corrected to a loop', () => {
  beforeEach(async () => {
    await loadSample('note');
    setParam('sampleKind', 'loop');
  });

  test("the suggestions are a loop's, at its own pitch", () => {
    store.dispatch(applySuggestedSettings());
    expect(selectParams(store.getState())).toMatchObject({
      scanSync: true,
      rootNote: 60,
      sampleKind: 'loop',
    });
  });

  test('correcting it back restores the root', () => {
    store.dispatch(applySuggestedSettings());
    setParam('sampleKind', 'note');
    store.dispatch(applySuggestedSettings());
    expect(getParam('rootNote')).toBe(69);
  });

  test.each([
    ['rootNote', 50],
    ['beatCount', 7],
    ['regionStart', 0.2],
  ])('the suggestions keep a corrected %s', (path, value) => {
    setParam(path, value);
    store.dispatch(applySuggestedSettings());
    expect(getParam(path)).toBe(value);
  });
});
