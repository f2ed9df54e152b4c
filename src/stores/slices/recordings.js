import {createSlice} from '@reduxjs/toolkit';

const recordingsSlice = createSlice({
  name: 'recordings',
  initialState: {
    /** 'idle', 'starting', 'recording' or 'stopping' */
    status: 'idle',
    /** The file being written, which `items` leaves out. */
    activePath: null,
    items: [],
    /** The recording that the user has just stopped, while its sheet is open. */
    finishedPath: null,
  },
  reducers: {
    recordingsChanged(recordings, {payload}) {
      Object.assign(recordings, payload);
    },
  },
});

export const {recordingsChanged} = recordingsSlice.actions;
export default recordingsSlice.reducer;
