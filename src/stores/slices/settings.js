import {createSlice} from '@reduxjs/toolkit';
import {ENGINE_SETTINGS} from '../../constants/parameters';
import {hostStateLoaded} from '../hostActions';

const engineDefaults = Object.fromEntries(
  Object.values(ENGINE_SETTINGS).map(entry => [entry.path, entry.default]),
);

const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    ...engineDefaults,
    /** `{id, name, centsPerNote, sourceText}` */
    tuningTable: null,
    disabledMidiInputIds: [],
    uiScale: 1,
    mainDisplay: 'wave',
  },
  reducers: {
    settingsChanged(settings, {payload}) {
      Object.assign(settings, payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(hostStateLoaded, (_, {payload}) => ({
      ...settingsSlice.getInitialState(),
      ...payload.settings,
    })),
});

export const {settingsChanged} = settingsSlice.actions;
export default settingsSlice.reducer;
