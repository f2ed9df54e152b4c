import {hostParametersChanged} from '../hostActions';
import {selectPreset, selectUsedSampleHashes} from '../selectors';
import {
  audioStateChanged,
  instanceClosed,
  instanceRestored,
} from '../slices/audio';
import {noticeShown} from '../slices/notice';
import {filterChanged} from '../slices/presets';
import {settingsChanged} from '../slices/settings';
import {loadHostState} from './hostState';
import {refreshUserBank} from './presets/listing';
import {loadFirstLaunchPreset} from './presets/loading';
import {reportRecordingStop} from './outputRecorder';

const RESTORE_FAILURE = {
  kind: 'error',
  message: "Can't restore your last session",
  detail:
    'Your presets are safe. Restart Sirocco to try again. Until then, save what you want to keep.',
};

export const startAudio =
  () =>
  async (dispatch, _, {audioEngine}) => {
    dispatch(audioStateChanged('starting'));
    const state = await audioEngine.startAudio().then(
      () => 'running',
      () => 'failed',
    );
    dispatch(audioStateChanged(state));
  };

const applyMpeConfiguration = isEnabled => (dispatch, getState) => {
  if (getState().settings.mpe !== isEnabled) {
    dispatch(settingsChanged({mpe: isEnabled}));
    const message = `Your controller turned MPE ${isEnabled ? 'on' : 'off'}`;
    dispatch(noticeShown({message}));
  }
};

const ENGINE_EVENT_ACTIONS = {
  audioState: ({state}) => audioStateChanged(state),
  hostParameters: ({values}) => hostParametersChanged(values),
  stateRestored: loadHostState,
  recordingStopped: ({reason}) => reportRecordingStop(reason),
  mpeConfigured: ({isEnabled}) => applyMpeConfiguration(isEnabled),
};

/** Returns a function that ends the subscription. */
export const subscribeToEngine =
  () =>
  (dispatch, _, {audioEngine}) =>
    audioEngine.addListener(event => {
      const createAction = ENGINE_EVENT_ACTIONS[event.type];
      if (createAction) {
        dispatch(createAction(event));
      }
    });

/** Runs before the screens show, so no load can choose a sample that it removes. */
const restoreAppState =
  () =>
  async (dispatch, getState, {sampleLibrary}) => {
    if (getState().audio.hasRestoreFailed) {
      // The unread entry may use any of the samples.
      dispatch(noticeShown(RESTORE_FAILURE));
    } else {
      // A file that cannot be removed now is tried again at the next launch.
      await sampleLibrary
        .removeUnusedSamples(selectUsedSampleHashes(getState()))
        .catch(() => {});
    }
    await dispatch(loadFirstLaunchPreset());
  };

/** Runs once, after the persisted state is read. */
export const startInstance =
  () =>
  async (dispatch, getState, {instance}) => {
    await dispatch(instance.isPlugin ? loadHostState() : restoreAppState());
    // Previous and Next follow the list, so it starts on the sound's own bank.
    dispatch(
      filterChanged({bank: selectPreset(getState())?.bank ?? 'factory'}),
    );
    dispatch(instanceRestored());
    await Promise.all([dispatch(startAudio()), dispatch(refreshUserBank())]);
  };

/** The engine plays on, but a load that is still running no longer reaches it. */
export const closeInstance =
  () =>
  (dispatch, _, {sampleLibrary}) => {
    dispatch(instanceClosed());
    sampleLibrary.cache.setPlayingHash(null);
  };
