import {LIMITS} from '../../constants/limits';
import {UNTITLED_NAME} from '../../utils/presetMetadata';
import {selectPreset} from '../selectors';
import {errorShown, noticeShown} from '../slices/notice';
import {recordingsChanged} from '../slices/recordings';

const IDLE = {status: 'idle', activePath: null};

const STOP_CAUSES = {
  limit: `It reached the limit of ${LIMITS.maxRecordingSeconds / 60} minutes.`,
  writeFailed: 'This device may be full.',
  rateChanged: 'The audio output changed its sample rate.',
};

const START_FAILURE = {
  message: "Can't start recording",
  detail: 'Check that sound is playing and this device has free space.',
};

export const refreshRecordings =
  () =>
  async (dispatch, getState, {recordingLibrary}) => {
    try {
      const recordings = await recordingLibrary.listRecordings();
      const {activePath} = getState().recordings;
      const items = recordings.filter(({path}) => path !== activePath);
      dispatch(recordingsChanged({items}));
    } catch (error) {
      dispatch(errorShown(error, {message: "Can't list your recordings"}));
    }
  };

export const startRecording =
  () =>
  async (dispatch, getState, {audioEngine, recordingLibrary}) => {
    dispatch(recordingsChanged({status: 'starting'}));
    try {
      const title = selectPreset(getState())?.name ?? UNTITLED_NAME;
      const activePath = await recordingLibrary.createPath(title);
      await audioEngine.startRecording(activePath);
      dispatch(recordingsChanged({status: 'recording', activePath}));
    } catch (error) {
      dispatch(recordingsChanged(IDLE));
      dispatch(errorShown(error, START_FAILURE));
    }
  };

/** Handles a stop that the user did not ask for; `reason` is the engine's. */
export const reportRecordingStop = reason => dispatch => {
  dispatch(recordingsChanged(IDLE));
  dispatch(
    noticeShown({
      kind: reason === 'limit' ? 'info' : 'error',
      message: 'Recording stopped',
      detail: `${STOP_CAUSES[reason]} What was recorded is in Settings.`,
    }),
  );
  return dispatch(refreshRecordings());
};

export const stopRecording =
  () =>
  async (dispatch, getState, {audioEngine}) => {
    const finishedPath = getState().recordings.activePath;
    dispatch(recordingsChanged({status: 'stopping'}));
    try {
      await audioEngine.stopRecording();
    } catch {
      await dispatch(reportRecordingStop('writeFailed'));
      return;
    }
    dispatch(recordingsChanged({...IDLE, finishedPath}));
    await dispatch(refreshRecordings());
  };

export const shareRecording =
  ({path}) =>
  (dispatch, _, {share}) =>
    share
      .shareFile({path, mimeType: 'audio/wav'})
      .catch(error =>
        dispatch(errorShown(error, {message: "Can't share this recording"})),
      );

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
