import {selectPeaks} from '../../../src/stores/selectors';
import {editUndone} from '../../../src/stores/slices/history';
import {
  modSlotAdded,
  paramChanged,
  paramsChanged,
  patchLoaded,
  sampleRemoved,
} from '../../../src/stores/slices/patch';
import {settingsChanged} from '../../../src/stores/slices/settings';
import {createDefaultPatch} from '../../../src/utils/defaultPatch';
import {startStore, waitUntil} from '../support/startStore';

let store;
let services;
let audioEngine;

const waitForSample = () => waitUntil(() => selectPeaks(store.getState()));

async function createPatchWithSample(contents) {
  const sha256 = await services.sampleLibrary.addSample(path =>
    services.fileSystem.writeText(path, contents),
  );
  return {
    ...createDefaultPatch(),
    sample: {sha256, fileName: contents},
    preset: null,
  };
}

beforeEach(async () => {
  ({store, services} = await startStore());
  ({audioEngine} = services);
  store.dispatch(patchLoaded(await createPatchWithSample('initial')));
  await waitForSample();
  audioEngine.clearCalls();
});

test('a parameter edit reaches the engine as one setParam call', () => {
  store.dispatch(paramChanged({path: 'filters.1.cutoff', value: 900}));
  expect(audioEngine.getCalls('setParam')).toEqual([['filters.1.cutoff', 900]]);
});

test('an envelope step edit sends that envelope', () => {
  store.dispatch(paramChanged({path: 'envelopes.2.steps.0.level', value: 0.5}));
  const [[index, envelope]] = audioEngine.getCalls('setEnvelope');
  expect([index, envelope.steps[0].level]).toEqual([2, 0.5]);
});

test('a matrix edit sends the slots', () => {
  const slot = {id: 'a', source: 'lfo1', destination: 'pan', amount: 50};
  store.dispatch(modSlotAdded({slot}));
  expect(audioEngine.getCalls('setModSlots')).toEqual([[[slot]]]);
});

test('undo sends the previous value', () => {
  store.dispatch(paramChanged({path: 'pan', value: 1}));
  store.dispatch(editUndone());
  expect(audioEngine.getCalls('setParam').at(-1)).toEqual(['pan', 0]);
});

test('a setting that only the view uses does not reach the engine', () => {
  store.dispatch(settingsChanged({mainDisplay: 'env'}));
  expect(audioEngine.getCalls('setSettings')).toEqual([]);
});

test('two parameters in one action do not restart held notes', () => {
  store.dispatch(paramsChanged({values: {pan: 1, volume: 0.1}}));
  const [[sound]] = audioEngine.getCalls('setSound');
  expect(sound.params).toMatchObject({pan: 1, volume: 0.1});
  expect(sound.restartsNotes).toBeFalsy();
});

test('a patch and its sample arrive in one call that restarts held notes', async () => {
  const patch = await createPatchWithSample('other');
  patch.params.pan = 1;
  store.dispatch(patchLoaded(patch));
  await waitForSample();
  expect(audioEngine.getCalls('setSound')).toMatchObject([
    [
      {
        params: {pan: 1},
        pcm: {sha256: patch.sample.sha256},
        restartsNotes: true,
      },
    ],
  ]);
});

test('an edit made while the sample decodes arrives with the sample', async () => {
  store.dispatch(patchLoaded(await createPatchWithSample('other')));
  store.dispatch(paramChanged({path: 'pan', value: 1}));
  await waitForSample();
  expect(audioEngine.getCalls('setParam')).toEqual([]);
  expect(audioEngine.state.instanceState.params.pan).toBe(1);
});

test('overlapping patch loads decode only the last one', async () => {
  const patches = await Promise.all(['a', 'b', 'c'].map(createPatchWithSample));
  patches.forEach(patch => store.dispatch(patchLoaded(patch)));
  await waitForSample();
  expect(audioEngine.getCalls('decode')).toHaveLength(1);
  expect(audioEngine.state.pcm.sha256).toBe(patches[2].sample.sha256);
});

test('only the sample that plays keeps a handle', async () => {
  store.dispatch(patchLoaded(await createPatchWithSample('other')));
  await waitForSample();
  expect([...audioEngine.openHandles]).toEqual([audioEngine.state.pcm]);
});

test('removing the sample clears it in the engine', () => {
  store.dispatch(sampleRemoved());
  expect(audioEngine.state.pcm).toBeNull();
});

test('a missing sample file is reported', async () => {
  store.dispatch(
    patchLoaded({
      ...createDefaultPatch(),
      sample: {sha256: 'missing', fileName: 'a.wav'},
      preset: null,
    }),
  );
  await waitForSample();
  expect(store.getState().notice.message).toBe("Can't find the sample");
});

test('an MPE configuration message turns the setting on with a notice', () => {
  audioEngine.emit({type: 'mpeConfigured', isEnabled: true});
  expect(store.getState()).toMatchObject({
    settings: {mpe: true},
    notice: {message: 'Your controller turned MPE on'},
  });
});
