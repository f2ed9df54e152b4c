import {errorShown, noticeShown} from '../slices/notice';
import {
  sampleRecorderChanged,
  sampleRecorderClosed,
} from '../slices/sampleRecorder';
import {loadRecordingAsSample, refreshRecordings} from './recordings';

const TAKE_TITLE = 'Recording';
const MICROPHONE_FAILURE = {message: "Can't use the microphone"};

const getRecorder = getState => getState().sampleRecorder;

const openPermittedInput =
  permission =>
  async (dispatch, getState, {audioEngine}) => {
    dispatch(sampleRecorderChanged({permission}));
    if (permission === 'granted' && getRecorder(getState).isOpen) {
      await audioEngine.openInput();
    }
  };

/** Opens the input if that needs no question. Safe to repeat. */
export const refreshInput =
  () =>
  async (dispatch, getState, {microphonePermission}) => {
    try {
      const permission = await microphonePermission.getStatus();
      // Android tells a refusal from an open question only in answer to a request.
      const isStillDenied =
        permission === 'undetermined' &&
        getRecorder(getState).permission === 'denied';
      await dispatch(openPermittedInput(isStillDenied ? 'denied' : permission));
    } catch (error) {
      dispatch(errorShown(error, MICROPHONE_FAILURE));
    }
  };

export const openMicrophoneSettings =
  () =>
  (dispatch, _, {microphonePermission}) =>
    microphonePermission
      .openSettings()
      .catch(error =>
        dispatch(errorShown(error, {message: "Can't open the settings"})),
      );

/** Ends the take and trims it. Resolves with `{reason, recording}`; a whole take has no `reason`. */
const saveTake =
  () =>
  async (dispatch, getState, {audioEngine, recordingLibrary}) => {
    dispatch(sampleRecorderChanged({status: 'stopping'}));
    const {path} = getRecorder(getState);
    const stopReason = await audioEngine.stopTake().catch(() => 'writeFailed');
    // Trimming needs free space, and a take is better untrimmed than lost.
    await audioEngine.trimTake(path).catch(() => {});
    const recording = await recordingLibrary
      .finishRecording(path)
      .catch(() => null);
    dispatch(sampleRecorderChanged({status: 'idle'}));
    if (stopReason === 'interrupted' || stopReason === 'writeFailed') {
      return {reason: stopReason, recording};
    }
    return {reason: recording ? null : 'silent', recording};
  };

function createSavedNotice({title}) {
  return {
    message: `${title} is saved`,
    detail: 'It is in Settings, under Recordings.',
  };
}

/** Follows the closing of the sheet. A take in progress is saved, but not loaded. */
export const releaseInput =
  () =>
  async (dispatch, getState, {audioEngine}) => {
    const isRecording = getRecorder(getState).status === 'recording';
    const [take] = await Promise.all([
      isRecording ? dispatch(saveTake()) : null,
      audioEngine.closeInput(),
    ]);
    if (take?.recording) {
      dispatch(noticeShown(createSavedNotice(take.recording)));
      await dispatch(refreshRecordings());
    }
  };

export const loadTake = recording => dispatch => {
  dispatch(sampleRecorderClosed());
  return dispatch(loadRecordingAsSample(recording, {appliesSuggestions: true}));
};

/** Loads the take and closes, or says why not. Also follows a stop by the engine. */
export const finishTake = () => async (dispatch, getState) => {
  if (getRecorder(getState).status !== 'recording') {
    return;
  }
  const take = await dispatch(saveTake());
  await dispatch(
    take.reason
      ? sampleRecorderChanged({failure: take})
      : loadTake(take.recording),
  );
  // Last, since reading every recording's header would delay the load.
  await dispatch(refreshRecordings());
};

/** Resolves with the take's path, or with null if the input is not open. */
const beginTake = () => async (dispatch, getState, services) => {
  const {audioEngine, microphonePermission, recordingLibrary} = services;
  if (getRecorder(getState).permission !== 'granted') {
    await dispatch(openPermittedInput(await microphonePermission.request()));
  }
  if (audioEngine.getInputStatus().state !== 'open') {
    return null;
  }
  const path = await recordingLibrary.createPath(TAKE_TITLE);
  await audioEngine.startTake(path);
  return path;
};

export const startTake = () => async (dispatch, getState) => {
  if (getRecorder(getState).status !== 'idle') {
    return;
  }
  dispatch(sampleRecorderChanged({status: 'starting', failure: null}));
  try {
    const path = await dispatch(beginTake());
    const status = path ? 'recording' : 'idle';
    dispatch(sampleRecorderChanged({status, path}));
  } catch (error) {
    dispatch(sampleRecorderChanged({status: 'idle'}));
    dispatch(
      error.code === 'writeFailed'
        ? sampleRecorderChanged({
            failure: {reason: error.code, recording: null},
          })
        : errorShown(error, MICROPHONE_FAILURE),
    );
  }
  // The sheet may have closed meanwhile.
  if (!getRecorder(getState).isOpen) {
    await dispatch(releaseInput());
  }
};
