import {getRootValues, hasValues} from '../../utils/suggestedSettings';
import {
  selectParams,
  selectSampleDescription,
  selectSampleKind,
} from '../selectors';
import {noticeHidden} from '../slices/notice';
import {paramsChanged} from '../slices/patch';

/** Sets the sample's kind, and that kind's root unless the user corrected the root. */
export const correctSampleKind = kind => (dispatch, getState) => {
  const description = selectSampleDescription(getState());
  const previousKind = selectSampleKind(getState());
  if (previousKind === null || previousKind === kind) {
    return;
  }
  const isRootDetected = hasValues(
    selectParams(getState()),
    getRootValues(description, previousKind),
  );
  const values = {
    sampleKind: kind === description.analysis.kind ? 'auto' : kind,
    ...(isRootDetected && getRootValues(description, kind)),
  };
  dispatch(paramsChanged({values}));
};

/** Hides a notice that has a button, such as the offer of suggested settings. */
export const dismissOffer = () => (dispatch, getState) => {
  const {notice} = getState();
  if (notice?.button) {
    dispatch(noticeHidden(notice.id));
  }
};
