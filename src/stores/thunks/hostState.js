import {readInstanceState} from '../engine/viewState';
import {hostStateLoaded} from '../hostActions';
import {
  selectPatch,
  selectRecentEdits,
  selectSampleDescription,
  selectTuningTable,
} from '../selectors';
import {noticeShown} from '../slices/notice';

const READ_FAILURE = {
  kind: 'error',
  message: "Can't show this project's sound",
  detail: 'It still plays. Free some space, then reopen this view.',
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

/**
 * Fills a plug-in view's store from its engine, which puts the sample's file in
 * the library's directory for Undo and Save.
 */
export const loadHostState =
  () =>
  async (dispatch, _, {audioEngine}) => {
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
  };
