import {createSlice} from '@reduxjs/toolkit';
import {hostStateLoaded} from '../hostActions';

/** Apart from the settings, so that a tempo change does not store it again. */
const tuningSlice = createSlice({
  name: 'tuning',
  initialState: {
    /** readTuningTable's result, or null for equal temperament. */
    table: null,
  },
  reducers: {
    tuningTableChanged: (_, {payload}) => ({table: payload}),
  },
  extraReducers: builder =>
    builder.addCase(hostStateLoaded, (_, {payload}) => ({
      table: payload.tuningTable,
    })),
});

export const {tuningTableChanged} = tuningSlice.actions;
export default tuningSlice.reducer;
