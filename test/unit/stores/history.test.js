import {LIMITS} from '../../../src/constants/limits';
import {hostParametersChanged} from '../../../src/stores/hostActions';
import historyReducer, {
  editRedone,
  editUndone,
  presetReplaced,
  presetSaved,
} from '../../../src/stores/slices/history';
import {paramChanged, patchLoaded} from '../../../src/stores/slices/patch';
import {createDefaultPatch} from '../../../src/utils/defaultPatch';

const reduceActions = (
  actions,
  state = historyReducer(undefined, {type: 'init'}),
) => actions.reduce(historyReducer, state);
const setPan = (value, gestureId) =>
  paramChanged({path: 'pan', value, gestureId});
const loadPreset = preset => patchLoaded({...createDefaultPatch(), preset});

test('a gesture is one undo step', () => {
  const state = reduceActions([
    setPan(0.1, 'a'),
    setPan(0.2, 'a'),
    editUndone(),
  ]);
  expect(state.current.params.pan).toBe(0);
});

test('two interleaved gestures are two undo steps', () => {
  const setShape = value =>
    paramChanged({path: 'shape', value, gestureId: 'b'});
  const state = reduceActions([
    setPan(0.1, 'a'),
    setShape(0.1),
    setPan(0.2, 'a'),
    setShape(0.2),
  ]);
  expect(state.past).toHaveLength(2);
});

test('setting a parameter to its own value is not an edit', () => {
  expect(reduceActions([setPan(0)])).toMatchObject({
    past: [],
    current: {isEdited: false},
  });
});

test('redo restores an undone edit', () => {
  expect(
    reduceActions([setPan(0.5), editUndone(), editRedone()]).current.params.pan,
  ).toBe(0.5);
});

test('an edit discards the redo stack', () => {
  expect(
    reduceActions([setPan(0.5), editUndone(), setPan(0.3)]).future,
  ).toEqual([]);
});

test('the undo stack keeps the newest steps up to its limit', () => {
  const edits = Array.from({length: LIMITS.maxUndoSteps + 5}, (_, index) =>
    setPan((index + 1) / 1000),
  );
  const {past} = reduceActions(edits);
  expect([past.length, past[0].params.pan]).toEqual([
    LIMITS.maxUndoSteps,
    0.005,
  ]);
});

test('undoing a preset load restores which preset Save would write', () => {
  const state = reduceActions([
    loadPreset({id: 'a'}),
    setPan(0.5),
    loadPreset({id: 'b'}),
    editUndone(),
  ]);
  expect(state.current).toMatchObject({
    preset: {id: 'a'},
    isEdited: true,
    params: {pan: 0.5},
  });
});

test('undoing past a save marks the patch edited against the new revision', () => {
  const edited = reduceActions([
    loadPreset({id: 'a', revision: 1}),
    setPan(0.5),
  ]);
  const saved = presetSaved({
    preset: {id: 'a', revision: 2},
    patch: edited.current,
  });
  expect(reduceActions([saved, editUndone()], edited).current).toMatchObject({
    preset: {revision: 2},
    isEdited: true,
  });
});

test('an edit made while a save is in progress stays unsaved', () => {
  const edited = reduceActions([loadPreset({id: 'a'}), setPan(0.5)]);
  const saved = presetSaved({preset: {id: 'a'}, patch: edited.current});
  expect(reduceActions([setPan(0.6), saved], edited).current.isEdited).toBe(
    true,
  );
});

test("undoing an edit after Save as keeps the new preset as Save's target", () => {
  const edited = reduceActions([loadPreset({id: 'original'}), setPan(0.5)]);
  const saved = presetSaved({preset: {id: 'variation'}, patch: edited.current});
  expect(reduceActions([saved, editUndone()], edited).current).toMatchObject({
    preset: {id: 'variation'},
    isEdited: true,
  });
});

test('Save as does not change the target of an earlier load', () => {
  const loaded = reduceActions([loadPreset({id: 'a'}), loadPreset({id: 'a'})]);
  const saved = presetSaved({preset: {id: 'b'}, patch: loaded.current});
  expect(reduceActions([saved, editUndone()], loaded).current.preset.id).toBe(
    'a',
  );
});

test('deleting the open preset leaves its edits as an unsaved patch', () => {
  const state = reduceActions([
    loadPreset({id: 'a'}),
    setPan(0.5),
    presetReplaced({id: 'a', preset: null}),
  ]);
  expect(state.current).toMatchObject({preset: null, isEdited: true});
});

test('host automation adds no undo step', () => {
  expect(reduceActions([hostParametersChanged({volume: 0.1})]).past).toEqual(
    [],
  );
});

test('undo keeps a value that the host automated', () => {
  const state = reduceActions([
    setPan(0.5),
    hostParametersChanged({volume: 0.1}),
    editUndone(),
  ]);
  expect(state.current.params).toMatchObject({pan: 0, volume: 0.1});
});
