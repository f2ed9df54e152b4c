import {
  getSampleAndSuggestedValues,
  getSampleValues,
  getSuggestedValues,
  getValuesOverInit,
  hasValues,
  isUneditedInit,
} from '../../utils/suggestedSettings';
import {selectParams, selectPatch, selectSampleDescription} from '../selectors';
import {noticeShown} from '../slices/notice';
import {paramsChanged, sampleLoaded} from '../slices/patch';

/** Sets the values that suit the sample's kind, or `sampleKind`, in one undo step. */
export const applySuggestedSettings = () => (dispatch, getState) => {
  const description = selectSampleDescription(getState());
  if (description?.analysis) {
    const values = getSuggestedValues(description, selectParams(getState()));
    dispatch(paramsChanged({values}));
  }
};

/**
 * Makes `sample` the patch's, with the values that belong to it. Its suggested
 * settings are only offered over a designed sound, unless `appliesSuggestions`.
 */
export const setDecodedSample =
  (sample, description, {appliesSuggestions}) =>
  (dispatch, getState, {instance}) => {
    const suggestedValues = getSampleAndSuggestedValues(description);
    const isInit = isUneditedInit(
      selectPatch(getState()),
      selectSampleDescription(getState()),
      instance,
    );
    const valuesOverDesign = appliesSuggestions
      ? suggestedValues
      : getSampleValues(description);
    const params = isInit ? getValuesOverInit(description) : valuesOverDesign;
    dispatch(sampleLoaded({sample, params}));
    if (!hasValues(selectParams(getState()), suggestedValues)) {
      dispatch(
        noticeShown({
          message: `This sample is a ${description.analysis.kind}`,
          detail: 'Use grain settings that suit it?',
          button: {title: 'Use', action: applySuggestedSettings()},
        }),
      );
    }
  };
