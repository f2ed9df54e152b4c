import {createSlice, nanoid, original} from '@reduxjs/toolkit';
import {LIMITS} from '../../constants/limits';
import {applyPresetReplacement, presetReplaced} from './history';

const serializeSound = ({params, modSlots, sample}) =>
  JSON.stringify([params, modSlots, sample]);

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
    builder.addCase(presetReplaced, ({entries}, {payload}) => {
      entries.forEach(entry => {
        entry.patch = applyPresetReplacement(entry.patch, payload);
      });
    }),
});

export const {recentEditAdded} = recentEditsSlice.actions;
export default recentEditsSlice.reducer;
