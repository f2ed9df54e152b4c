import {createSlice} from '@reduxjs/toolkit';

const sampleRecorderSlice = createSlice({
  name: 'sampleRecorder',
  initialState: {
    isOpen: false,
    /** 'undetermined', 'granted' or 'denied'; null until it has been read. */
    permission: null,
    /** 'idle', 'starting', 'recording' or 'stopping' */
    status: 'idle',
    /** The file of the current or last take. */
    path: null,
    /**
     * Why the last take was not loaded: `{reason, recording}`, where `reason` is
     * 'silent', 'interrupted' or 'writeFailed' and `recording` is what was saved.
     */
    failure: null,
  },
  reducers: {
    sampleRecorderOpened(recorder) {
      Object.assign(recorder, {isOpen: true, permission: null, failure: null});
    },
    sampleRecorderClosed(recorder) {
      recorder.isOpen = false;
    },
    sampleRecorderChanged(recorder, {payload}) {
      Object.assign(recorder, payload);
    },
  },
});

export const {
  sampleRecorderOpened,
  sampleRecorderClosed,
  sampleRecorderChanged,
} = sampleRecorderSlice.actions;
export default sampleRecorderSlice.reducer;
