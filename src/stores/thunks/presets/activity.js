import {errorShown} from '../../slices/notice';
import {activityChanged, activityEnded} from '../../slices/presets';

/** Ends an activity with no message. */
export class CancelledError extends Error {}

/**
 * Runs `operation(reportProgress)` as the activity `name` and returns its
 * result. A repeated tap while it runs does nothing, and an error is shown as
 * `failure`; both return undefined.
 */
export const runActivity =
  (name, failure, operation) => async (dispatch, getState) => {
    if (getState().presets.activities[name]) {
      return undefined;
    }
    const reportProgress = progress =>
      dispatch(activityChanged({name, progress}));
    reportProgress();
    try {
      return await operation(reportProgress);
    } catch (error) {
      if (!(error instanceof CancelledError)) {
        dispatch(errorShown(error, failure));
      }
      return undefined;
    } finally {
      dispatch(activityEnded(name));
    }
  };
