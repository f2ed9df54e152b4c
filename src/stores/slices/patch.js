import {createSlice, isAnyOf, original} from '@reduxjs/toolkit';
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

// Each of these is one undo step; payloads with one `gestureId` share a step.
const editReducers = {
  paramChanged(patch, {payload: {path, value}}) {
    setAtPath(patch.params, path, value);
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
  /** `decoded` is not stored: the engine listener plays it and releases it. */
  sampleLoaded(patch, {payload: {sample, params}}) {
    patch.sample = sample;
    Object.assign(patch.params, params);
  },
  sampleRemoved(patch) {
    patch.sample = null;
  },
};

/**
 * The sound being edited. `preset` is the metadata of the preset that Save
 * would write, or null for a patch that was never saved.
 */
const patchSlice = createSlice({
  name: 'patch',
  initialState: () => ({
    ...createDefaultPatch(),
    preset: null,
    isEdited: false,
  }),
  reducers: {
    ...editReducers,
    patchLoaded(_, {payload}) {
      const {params, modSlots, sample, preset, isEdited = false} = payload;
      return {params, modSlots, sample, preset, isEdited};
    },
  },
  extraReducers: builder =>
    builder
      .addCase(hostStateLoaded, (_, {payload}) => payload.patch)
      .addCase(hostParametersChanged, (patch, {payload}) => {
        Object.entries(payload).forEach(([path, value]) =>
          setAtPath(patch.params, path, value),
        );
      }),
});

export const {
  paramChanged,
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
