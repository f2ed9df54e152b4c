import {createSlice} from '@reduxjs/toolkit';
import {DEFAULT_ENGINE_SETTINGS} from '../../constants/parameters';
import {hostStateLoaded} from '../hostActions';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    ...DEFAULT_ENGINE_SETTINGS,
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
