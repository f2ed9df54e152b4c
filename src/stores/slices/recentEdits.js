import {createSlice, nanoid, original} from '@reduxjs/toolkit';
import {LIMITS} from '../../constants/limits';
import {hostStateLoaded} from '../hostActions';
import {applyPresetReplacement, presetReplaced, presetSaved} from './history';

const serializeSound = ({params, modSlots, sample}) =>
  JSON.stringify([params, modSlots, sample]);

function updatePresets({entries}, replacement) {
  entries.forEach(entry => {
    entry.patch = applyPresetReplacement(entry.patch, replacement);
  });
}

/** Unsaved patches that a load replaced: `{id, keptAt, patch}`, newest first. */
const recentEditsSlice = createSlice({
  name: 'recentEdits',
  initialState: {entries: []},
  reducers: {
    recentEditAdded: {
      prepare: patch => ({payload: {id: nanoid(), keptAt: Date.now(), patch}}),
      reducer(state, {payload}) {
        const sound = serializeSound(payload.patch);
        // Reading whole patches through their drafts is slow.
        const otherEntries = original(state).entries.filter(
          ({patch}) => serializeSound(patch) !== sound,
        );
        state.entries = [payload, ...otherEntries].slice(
          0,
          LIMITS.maxRecentEdits,
        );
      },
    },
  },
  extraReducers: builder =>
    builder
      .addCase(presetReplaced, (state, {payload}) =>
        updatePresets(state, payload),
      )
      .addCase(presetSaved, (state, {payload: {preset}}) =>
        updatePresets(state, {id: preset.id, preset}),
      )
      .addCase(hostStateLoaded, (_, {payload}) => ({
        entries: payload.recentEdits,
      })),
});

export const {recentEditAdded} = recentEditsSlice.actions;
export default recentEditsSlice.reducer;
