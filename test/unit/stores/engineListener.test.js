import {selectPeaks} from '../../../src/stores/selectors';
import {editUndone} from '../../../src/stores/slices/history';
import {
  modSlotAdded,
  paramChanged,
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

test('a patch with another sample is sent only once that sample is decoded', async () => {
  const patch = await createPatchWithSample('other');
  patch.params.pan = 1;
  store.dispatch(patchLoaded(patch));
  expect(audioEngine.getCalls('setPatch')).toEqual([]);
  await waitForSample();
  expect(audioEngine.getCalls('setPatch')[0][0].params.pan).toBe(1);
});

test('overlapping patch loads play only the last one', async () => {
  const patches = await Promise.all(['a', 'b', 'c'].map(createPatchWithSample));
  patches.forEach(patch => store.dispatch(patchLoaded(patch)));
  await waitForSample();
  expect(audioEngine.getCalls('setSample').map(([pcm]) => pcm.sha256)).toEqual([
    patches[2].sample.sha256,
  ]);
});

test('overlapping patch loads release every decoded sample', async () => {
  const patches = await Promise.all(['a', 'b'].map(createPatchWithSample));
  patches.forEach(patch => store.dispatch(patchLoaded(patch)));
  await waitForSample();
  expect(audioEngine.openHandles.size).toBe(0);
});

test('removing the sample clears it in the engine', () => {
  store.dispatch(sampleRemoved());
  expect(audioEngine.getCalls('setSample')[0][0]).toBeNull();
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
