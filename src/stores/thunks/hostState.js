import {readInstanceState} from '../engine/viewState';
import {hostStateLoaded} from '../hostActions';
import {
  selectPatch,
  selectRecentEdits,
  selectSampleDescription,
  selectTuningTable,
} from '../selectors';
import {errorShown, noticeShown} from '../slices/notice';

const READ_FAILURE = {
  kind: 'error',
  message: "Can't show this project's sound",
  detail: 'It still plays. Free some space, then reopen this view.',
};
const SAMPLE_FAILURE = {
  message: "Can't store this project's sample",
  detail: 'Free some space, then reopen the project.',
};

/** Declares the store's state to be the host's, so that it is not sent over it. */
const keepHostState = () => (dispatch, getState) => {
  const state = getState();
  dispatch(
    hostStateLoaded({
      patch: selectPatch(state),
      sampleDescription: selectSampleDescription(state),
      recentEdits: selectRecentEdits(state),
      settings: state.settings,
      tuningTable: selectTuningTable(state),
    }),
  );
};

/** Undo and Save read the sample from the library. */
async function storeSample(sampleLibrary, sample) {
  if (sample && !(await sampleLibrary.hasSample(sample.sha256))) {
    await sampleLibrary.addCopy(sample.path);
  }
}

/** Fills a plug-in view's store from its engine. */
export const loadHostState =
  () =>
  async (dispatch, _, {audioEngine, sampleLibrary}) => {
    const instanceState = await audioEngine
      .getInstanceState()
      .catch(() => null);
    if (instanceState === null) {
      dispatch(keepHostState());
      dispatch(noticeShown(READ_FAILURE));
      return;
    }
    dispatch(hostStateLoaded(readInstanceState(instanceState)));
    if (instanceState.sample?.error) {
      dispatch(noticeShown({kind: 'error', ...instanceState.sample.error}));
    }
    await storeSample(sampleLibrary, instanceState.sample).catch(error =>
      dispatch(errorShown(error, SAMPLE_FAILURE)),
    );
  };
