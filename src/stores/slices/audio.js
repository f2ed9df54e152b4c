import {createSlice} from '@reduxjs/toolkit';
import {REHYDRATE} from 'redux-persist';

const audioSlice = createSlice({
  name: 'audio',
  initialState: {
    /** True from when the store holds the stored patch or the host's state until its view closes. */
    isRestored: false,
    /** True when a stored entry was unreadable, so the store lacks its state. */
    hasRestoreFailed: false,
    /** 'starting', 'running', 'interrupted' or 'failed' */
    state: 'starting',
  },
  reducers: {
    instanceRestored(audio) {
      audio.isRestored = true;
    },
    instanceClosed(audio) {
      audio.isRestored = false;
    },
    audioStateChanged(audio, {payload}) {
      audio.state = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(REHYDRATE, (audio, {err: error}) => {
      audio.hasRestoreFailed ||= Boolean(error);
    }),
});

export const {instanceRestored, instanceClosed, audioStateChanged} =
  audioSlice.actions;
export default audioSlice.reducer;
