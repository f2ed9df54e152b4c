import {shallowEqual, useSelector} from 'react-redux';
import {selectParams} from '../stores/selectors';

// Keeps a mapping onto an empty region finite.
const MIN_REGION_LENGTH = 0.001;

function selectRegion(state) {
  const {regionStart, regionEnd} = selectParams(state);
  const length = Math.max(MIN_REGION_LENGTH, Math.abs(regionEnd - regionStart));
  return {start: Math.min(regionStart, regionEnd, 1 - length), length};
}

/** Returns `{start, length}` in fractions of the sample; swapped bounds are sorted. */
export function useRegion() {
  return useSelector(selectRegion, shallowEqual);
}
