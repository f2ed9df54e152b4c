import {createSlice} from '@reduxjs/toolkit';

const recordingsSlice = createSlice({
  name: 'recordings',
  initialState: {
    /** Of the output recorder: 'idle', 'starting', 'recording' or 'stopping'. */
    status: 'idle',
    /** The file of the current or last output recording. */
    path: null,
    /** Leaves out a file that is being written. */
    items: [],
    /** The recording that the user has just stopped, while its sheet is open. */
    finishedRecording: null,
  },
  reducers: {
    recordingsChanged(recordings, {payload}) {
      Object.assign(recordings, payload);
    },
  },
});

export const {recordingsChanged} = recordingsSlice.actions;
export default recordingsSlice.reducer;
