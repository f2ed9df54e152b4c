import {createSlice} from '@reduxjs/toolkit';

const audioSlice = createSlice({
  name: 'audio',
  initialState: {
    /** False until the store holds the stored patch or the host's state. */
    isRestored: false,
    /** 'starting', 'running', 'interrupted' or 'failed' */
    state: 'starting',
  },
  reducers: {
    instanceRestored(audio) {
      audio.isRestored = true;
    },
    audioStateChanged(audio, {payload}) {
      audio.state = payload;
    },
  },
});

export const {instanceRestored, audioStateChanged} = audioSlice.actions;
export default audioSlice.reducer;
