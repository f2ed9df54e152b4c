import {createAction} from '@reduxjs/toolkit';
import {LIMITS} from '../../constants/limits';
import {getAtPath} from '../../utils/objectPath';
import {hostParametersChanged, hostStateLoaded} from '../hostActions';
import patchReducer, {isPatchEdit, patchLoaded} from './patch';

// Fingers that drag at once interleave their actions.
const MAX_CONCURRENT_GESTURES = 10;

export const editUndone = createAction('history/editUndone');
export const editRedone = createAction('history/editRedone');

/** Payload: `{preset, patch}`, where `patch` is the one that was written. */
export const presetSaved = createAction('history/presetSaved');

/** Payload: `{id, preset}`: the renamed preset, or null once it is deleted. */
export const presetReplaced = createAction('history/presetReplaced');

function createHistory(current) {
  return {current, past: [], future: [], gestureIds: [], hostValues: {}};
}

function recordStep(state, current, gestureId) {
  if (state.gestureIds.includes(gestureId)) {
    return {...state, current};
  }
  return {
    ...state,
    current,
    past: [...state.past, state.current].slice(-LIMITS.maxUndoSteps),
    future: [],
    gestureIds: gestureId
      ? [...state.gestureIds, gestureId].slice(-MAX_CONCURRENT_GESTURES)
      : state.gestureIds,
  };
}

function recordEdit(state, current, action) {
  // An edit takes each value that it changes back from the host's automation.
  const hostValues = Object.fromEntries(
    Object.entries(state.hostValues).filter(
      ([path, value]) => getAtPath(current.params, path) === value,
    ),
  );
  const edited = {...current, isEdited: true};
  return {...recordStep(state, edited, action.payload?.gestureId), hostValues};
}

/** Automation is not undoable, so its values carry over to the restored patch. */
function restorePatch(state, patch, stacks) {
  const current = patchReducer(patch, hostParametersChanged(state.hostValues));
  return {...state, ...stacks, current, gestureIds: []};
}

function undoEdit(state) {
  return state.past.length === 0
    ? state
    : restorePatch(state, state.past[state.past.length - 1], {
        past: state.past.slice(0, -1),
        future: [state.current, ...state.future],
      });
}

function redoEdit(state) {
  return state.future.length === 0
    ? state
    : restorePatch(state, state.future[0], {
        past: [...state.past, state.current],
        future: state.future.slice(1),
      });
}

function mapPatches(state, transform) {
  return {
    ...state,
    current: transform(state.current),
    past: state.past.map(transform),
    future: state.future.map(transform),
  };
}

/** Every step since the load follows the save, so undoing an edit keeps Save's target. */
function markSaved(state, {preset, patch: savedPatch}) {
  return mapPatches(state, patch =>
    patch.loadId === savedPatch.loadId || patch.preset?.id === preset.id
      ? {...patch, preset, isEdited: patch !== savedPatch}
      : patch,
  );
}

/** Applies presetReplaced's payload to one patch. */
export function applyPresetReplacement(patch, {id, preset}) {
  if (patch.preset?.id !== id) {
    return patch;
  }
  if (preset === null) {
    return {...patch, preset};
  }
  // A patch from before another save keeps its revision, so Save still sees the conflict.
  const {revision} = patch.preset;
  const isStale = revision < preset.revision - 1;
  return {...patch, preset: isStale ? {...preset, revision} : preset};
}

/** Wraps the patch slice as `current`, with its undo and redo stacks. */
export default function historyReducer(state, action) {
  const current = patchReducer(state?.current, action);
  if (state === undefined || hostStateLoaded.match(action)) {
    return createHistory(current);
  }
  switch (action.type) {
    case editUndone.type:
      return undoEdit(state);
    case editRedone.type:
      return redoEdit(state);
    case presetSaved.type:
      return markSaved(state, action.payload);
    case presetReplaced.type:
      return mapPatches(state, patch =>
        applyPresetReplacement(patch, action.payload),
      );
    case patchLoaded.type:
      return action.payload.isInitial
        ? createHistory(current)
        : {...recordStep(state, current), gestureIds: [], hostValues: {}};
    case hostParametersChanged.type:
      return {
        ...state,
        current,
        hostValues: {...state.hostValues, ...action.payload},
      };
    default:
      return isPatchEdit(action) && current !== state.current
        ? recordEdit(state, current, action)
        : state;
  }
}
