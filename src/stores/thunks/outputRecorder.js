import {LIMITS} from '../../constants/limits';
import {STORAGE_ADVICE} from '../../constants/messages';
import {UNTITLED_NAME} from '../../utils/presetMetadata';
import {selectIsRecording, selectPreset} from '../selectors';
import {errorShown, noticeShown} from '../slices/notice';
import {recordingsChanged} from '../slices/recordings';
import {refreshRecordings} from './recordings';

const STOP_CAUSES = {
  limit: `It reached the limit of ${LIMITS.maxRecordingSeconds / 60} minutes.`,
  writeFailed: 'This device may be full.',
  rateChanged: 'The audio output changed its sample rate.',
};

const START_FAILURE = {
  message: "Can't start recording",
  detail: 'Check that sound is playing and this device has free space.',
};

/** `recording` is what reached storage, or null. */
function createStopNotice(reason, recording) {
  if (recording) {
    return {
      kind: reason === 'limit' ? 'info' : 'error',
      message: 'Recording stopped',
      detail: `${STOP_CAUSES[reason]} What was recorded is in Settings.`,
    };
  }
  return reason === 'writeFailed'
    ? {
        kind: 'error',
        message: "Can't save this recording",
        detail: STORAGE_ADVICE,
      }
    : {message: 'Nothing was recorded', detail: STOP_CAUSES[reason]};
}

export const startRecording =
  () =>
  async (dispatch, getState, {audioEngine, recordingLibrary}) => {
    // Stop has turned into Record before the sheet covers it.
    const {status, finishedRecording} = getState().recordings;
    if (status !== 'idle' || finishedRecording) {
      return;
    }
    dispatch(recordingsChanged({status: 'starting', path: null}));
    try {
      const title = selectPreset(getState())?.name ?? UNTITLED_NAME;
      const path = await recordingLibrary.createPath(title);
      await audioEngine.startRecording(path);
      dispatch(recordingsChanged({status: 'recording', path}));
    } catch (error) {
      dispatch(recordingsChanged({status: 'idle'}));
      dispatch(errorShown(error, START_FAILURE));
    }
  };

/** Reports what was saved. `reason` is the engine's, and absent for the user's Stop. */
export const reportRecordingStop =
  reason =>
  async (dispatch, getState, {recordingLibrary}) => {
    dispatch(recordingsChanged({status: 'stopping'}));
    const recording = await recordingLibrary
      .finishRecording(getState().recordings.path)
      .catch(() => null);
    dispatch(recordingsChanged({status: 'idle'}));
    dispatch(
      recording && !reason
        ? recordingsChanged({finishedRecording: recording})
        : noticeShown(createStopNotice(reason, recording)),
    );
    await dispatch(refreshRecordings());
  };

export const stopRecording =
  () =>
  async (dispatch, getState, {audioEngine}) => {
    if (!selectIsRecording(getState())) {
      return;
    }
    dispatch(recordingsChanged({status: 'stopping'}));
    const reason = await audioEngine.stopRecording().then(
      () => undefined,
      () => 'writeFailed',
    );
    await dispatch(reportRecordingStop(reason));
  };
