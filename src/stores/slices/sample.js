import {createSlice} from '@reduxjs/toolkit';
import {hostStateLoaded} from '../hostActions';
import {patchLoaded, sampleLoaded, sampleRemoved} from './patch';

const IDLE_IMPORT = {status: 'idle'};

const sampleSlice = createSlice({
  name: 'sample',
  initialState: {
    /** The sample that the engine plays: `{sha256, peaks}`, or null. */
    waveform: null,
    /**
     * The picked file: `status` is 'idle', 'decoding', 'tooLong' or 'failed';
     * with `file`, and with `message` and `detail` after a failure.
     */
    fileImport: IDLE_IMPORT,
  },
  reducers: {
    waveformChanged(sample, {payload}) {
      sample.waveform = payload;
    },
    fileImportChanged(sample, {payload}) {
      sample.fileImport = payload ?? IDLE_IMPORT;
    },
  },
  extraReducers: builder => {
    builder.addCase(hostStateLoaded, (_, {payload: {patch, peaks}}) => ({
      waveform: patch.sample && {sha256: patch.sample.sha256, peaks},
      fileImport: IDLE_IMPORT,
    }));
    // The user's last choice wins over an import that is still decoding.
    [patchLoaded, sampleLoaded, sampleRemoved].forEach(action =>
      builder.addCase(action, sample => {
        sample.fileImport = IDLE_IMPORT;
      }),
    );
  },
});

export const {waveformChanged, fileImportChanged} = sampleSlice.actions;
export default sampleSlice.reducer;
