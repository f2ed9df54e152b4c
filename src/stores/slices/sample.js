import {createSlice} from '@reduxjs/toolkit';
import {hostStateLoaded} from '../hostActions';
import {patchLoaded, sampleLoaded, sampleRemoved} from './patch';

const IDLE_IMPORT = {status: 'idle'};

/** Returns what the store keeps of a decode result: no handle, and no path. */
export const createSampleDescription = ({pcm, path, ...description}) =>
  description;

const sampleSlice = createSlice({
  name: 'sample',
  initialState: {
    /** The sample of the engine's patch; a missing one has no `description`. */
    published: {sha256: null, description: null},
    /**
     * The picked file: `status` is 'idle', 'decoding', 'tooLong' or 'failed';
     * with `file`, and with `message` and `detail` after a failure.
     */
    fileImport: IDLE_IMPORT,
  },
  reducers: {
    samplePublished(sample, {payload}) {
      sample.published = payload;
    },
    fileImportChanged(sample, {payload}) {
      sample.fileImport = payload ?? IDLE_IMPORT;
    },
  },
  extraReducers: builder => {
    builder.addCase(hostStateLoaded, (_, {payload}) => ({
      published: {
        sha256: payload.patch.sample?.sha256,
        description: payload.sampleDescription,
      },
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

export const {samplePublished, fileImportChanged} = sampleSlice.actions;
export default sampleSlice.reducer;
