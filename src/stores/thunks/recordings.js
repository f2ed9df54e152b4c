import {errorShown} from '../slices/notice';
import {recordingsChanged} from '../slices/recordings';
import {loadSampleFile} from './sample';

// A recording of the output is 32-bit float, which would enlarge its preset by a third.
const MAX_SAMPLE_BIT_DEPTH = 24;

export const refreshRecordings =
  () =>
  async (dispatch, getState, {recordingLibrary}) => {
    try {
      const recordings = await recordingLibrary.listRecordings();
      const {status, path} = getState().recordings;
      const items = recordings.filter(
        recording => status === 'idle' || recording.path !== path,
      );
      dispatch(recordingsChanged({items}));
    } catch (error) {
      dispatch(errorShown(error, {message: "Can't list your recordings"}));
    }
  };

export const loadRecordingAsSample = (
  {path, title, bitDepth},
  {appliesSuggestions} = {},
) =>
  loadSampleFile(
    {path, name: title, appliesSuggestions},
    {needsConversion: bitDepth > MAX_SAMPLE_BIT_DEPTH},
  );

export const shareRecording =
  ({path}) =>
  (dispatch, _, {share}) =>
    share
      .shareFile({path, mimeType: 'audio/wav'})
      .catch(error =>
        dispatch(errorShown(error, {message: "Can't share this recording"})),
      );

/** Resolves with whether the recording was renamed. */
export const renameRecording =
  (recording, title) =>
  async (dispatch, _, {recordingLibrary}) => {
    try {
      await recordingLibrary.renameRecording(recording, title);
      return true;
    } catch (error) {
      dispatch(errorShown(error, {message: "Can't rename this recording"}));
      return false;
    } finally {
      await dispatch(refreshRecordings());
    }
  };

export const deleteRecording =
  ({path}) =>
  async (dispatch, _, {fileSystem}) => {
    await fileSystem
      .remove(path)
      .catch(error =>
        dispatch(errorShown(error, {message: "Can't delete this recording"})),
      );
    await dispatch(refreshRecordings());
  };
