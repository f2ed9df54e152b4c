import {useRef} from 'react';
import {useStore} from 'react-redux';
import {
  selectParams,
  selectSampleDescription,
  selectSampleKind,
} from '../../../stores/selectors';
import {paramsChanged} from '../../../stores/slices/patch';
import {countBeats, getBeatGrid, getRegion} from './region';

/** Returns the grid that `beatCount` follows, or null when it is to stay. */
export function selectBeatGrid(state) {
  const params = selectParams(state);
  const kind = selectSampleKind(state);
  // For a synced sound that is no loop, `beatCount` is the user's scan time.
  if (kind === null || (params.scanSync && kind !== 'loop')) {
    return null;
  }
  const {analysis} = selectSampleDescription(state);
  return getBeatGrid(analysis, getRegion(analysis, params), params.beatCount);
}

/**
 * Returns `editRegion(values, gestureId)`, which sets `regionStart` or
 * `regionEnd` and keeps `beatCount` at the tempo from before the gesture.
 */
export function useRegionEdit() {
  const store = useStore();
  const gesture = useRef({});
  return function editRegion(regionValues, gestureId) {
    const state = store.getState();
    if (!gestureId || gestureId !== gesture.current.gestureId) {
      gesture.current = {gestureId, grid: selectBeatGrid(state)};
    }
    const {grid} = gesture.current;
    const values = {...regionValues};
    const analysis = selectSampleDescription(state)?.analysis;
    if (grid && analysis) {
      const region = getRegion(analysis, {...selectParams(state), ...values});
      values.beatCount = countBeats(grid, region);
    }
    store.dispatch(paramsChanged({values, gestureId}));
  };
}
