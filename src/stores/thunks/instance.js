import {readInstanceState} from '../engine/viewState';
import {hostParametersChanged, hostStateLoaded} from '../hostActions';
import {selectUsedSampleHashes} from '../selectors';
import {audioStateChanged, instanceRestored} from '../slices/audio';
import {errorShown, noticeShown} from '../slices/notice';
import {settingsChanged} from '../slices/settings';
import {refreshUserBank} from './presets/listing';
import {loadFirstLaunchPreset} from './presets/loading';
import {reportRecordingStop} from './recordings';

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

const loadHostState =
  () =>
  async (dispatch, _, {audioEngine, sampleLibrary}) => {
    const instanceState = await audioEngine.getInstanceState();
    dispatch(hostStateLoaded(readInstanceState(instanceState)));
    const {sample} = instanceState;
    // Undo and Save read the sample from the library.
    if (sample && !(await sampleLibrary.hasSample(sample.sha256))) {
      await sampleLibrary.addCopy(sample.path);
    }
  };

const reloadHostState = () => dispatch =>
  dispatch(loadHostState()).catch(error =>
    dispatch(
      errorShown(error, {
        message: "Can't store this project's sample",
        detail: 'Free some space, then reopen the project.',
      }),
    ),
  );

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
  stateRestored: reloadHostState,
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

/** Runs once, after the persisted state is read. */
export const startInstance =
  () =>
  async (dispatch, getState, {instance, sampleLibrary}) => {
    await dispatch(
      instance.isPlugin ? reloadHostState() : loadFirstLaunchPreset(),
    );
    dispatch(instanceRestored());
    await Promise.all([dispatch(startAudio()), dispatch(refreshUserBank())]);
    if (!instance.isPlugin) {
      // A file that cannot be removed now is tried again at the next launch.
      await sampleLibrary
        .removeUnusedSamples(selectUsedSampleHashes(getState()))
        .catch(() => {});
    }
  };
