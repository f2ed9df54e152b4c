import {createSlice, isAnyOf, nanoid, original} from '@reduxjs/toolkit';
import {LIMITS} from '../../constants/limits';
import {createDefaultPatch} from '../../utils/defaultPatch';
import {setAtPath} from '../../utils/objectPath';
import {hostParametersChanged, hostStateLoaded} from '../hostActions';

/** Searches the original, since each slot read from a draft becomes a draft. */
function findSlot(patch, id) {
  return patch.modSlots[
    original(patch).modSlots.findIndex(slot => slot.id === id)
  ];
}

function setParams(patch, valuesByPath) {
  Object.entries(valuesByPath).forEach(([path, value]) =>
    setAtPath(patch.params, path, value),
  );
}

// Each of these is one undo step; payloads with one `gestureId` share a step.
const editReducers = {
  paramChanged(patch, {payload: {path, value}}) {
    setAtPath(patch.params, path, value);
  },
  paramsChanged(patch, {payload: {values}}) {
    setParams(patch, values);
  },
  envelopeChanged(patch, {payload: {index, envelope}}) {
    patch.params.envelopes[index] = envelope;
  },
  modSlotAdded(patch, {payload: {slot}}) {
    if (patch.modSlots.length < LIMITS.maxModSlots) {
      patch.modSlots.push(slot);
    }
  },
  modSlotChanged(patch, {payload: {id, changes}}) {
    Object.assign(findSlot(patch, id) ?? {}, changes);
  },
  modSlotRemoved(patch, {payload: {id}}) {
    patch.modSlots = patch.modSlots.filter(slot => slot.id !== id);
  },
  sampleLoaded(patch, {payload: {sample, params}}) {
    patch.sample = sample;
    setParams(patch, params);
  },
  sampleRemoved(patch) {
    patch.sample = null;
  },
};

/**
 * The sound being edited. `preset` is the metadata of the preset that Save
 * would write, or null for a patch that was never saved. A patch and its edits
 * share a `loadId`, which is null until the first load.
 */
const patchSlice = createSlice({
  name: 'patch',
  initialState: () => ({
    ...createDefaultPatch(),
    preset: null,
    isEdited: false,
    loadId: null,
  }),
  reducers: {
    ...editReducers,
    patchLoaded: {
      prepare: patch => ({payload: {...patch, loadId: nanoid()}}),
      reducer(_, {payload}) {
        const {
          params,
          modSlots,
          sample,
          preset,
          isEdited = false,
          loadId,
        } = payload;
        return {params, modSlots, sample, preset, isEdited, loadId};
      },
    },
  },
  extraReducers: builder =>
    builder
      .addCase(hostStateLoaded, (_, {payload}) => payload.patch)
      .addCase(hostParametersChanged, (patch, {payload}) => {
        setParams(patch, payload);
      }),
});

export const {
  paramChanged,
  paramsChanged,
  envelopeChanged,
  modSlotAdded,
  modSlotChanged,
  modSlotRemoved,
  sampleLoaded,
  sampleRemoved,
  patchLoaded,
} = patchSlice.actions;

export const isPatchEdit = isAnyOf(
  ...Object.keys(editReducers).map(name => patchSlice.actions[name]),
);

export default patchSlice.reducer;
