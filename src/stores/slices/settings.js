import {createSlice} from '@reduxjs/toolkit';
import {DEFAULT_ENGINE_SETTINGS} from '../../constants/parameters';
import {DEFAULT_VIEW_SETTINGS} from '../../constants/viewSettings';
import {hostStateLoaded} from '../hostActions';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    ...DEFAULT_ENGINE_SETTINGS,
    ...DEFAULT_VIEW_SETTINGS,
    disabledMidiInputIds: [],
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
