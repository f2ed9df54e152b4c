import {useEffect, useMemo, useRef, useState} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {shallowEqual, useSelector} from 'react-redux';
import {useServices} from '../../../../hooks/useServices';
import {useStableCallback} from '../../../../hooks/useStableCallback';
import {selectParams, selectSampleKind} from '../../../../stores/selectors';
import {createId} from '../../../../utils/createId';
import {getRegion, getRegionValues, MIN_REGION_SECONDS} from '../region';
import {selectBeatGrid, useRegionEdit} from '../useRegionEdit';

// The handles follow a drag without React; the sound follows at this interval.
const DISPATCH_INTERVAL_MS = 80;

const selectLoopGrid = state =>
  selectSampleKind(state) === 'loop' ? selectBeatGrid(state) : null;

/** Returns the limits and snap targets of a handle. */
function useRules({durationSeconds, onsets}, grid) {
  const isSynced = useSelector(state => selectParams(state).scanSync);
  return useMemo(
    () => ({
      durationSeconds,
      onsets,
      grid,
      minLengthSeconds: isSynced && grid ? grid.interval : MIN_REGION_SECONDS,
    }),
    [durationSeconds, grid, isSynced, onsets],
  );
}

/** Connects the handles' `sharedRegion` to the store, one undo step a drag. */
export function useRegionDrag(analysis) {
  const {haptics} = useServices();
  const editRegion = useRegionEdit();
  const region = useSelector(
    state => getRegion(analysis, selectParams(state)),
    shallowEqual,
  );
  const sharedRegion = useSharedValue(region);
  const grid = useSelector(selectLoopGrid, shallowEqual);
  // `{grid}` from before the drag, which the drag's own edits must not move.
  const [dragOrigin, setDragOrigin] = useState(null);
  const rules = useRules(analysis, dragOrigin ? dragOrigin.grid : grid);
  const drag = useRef(null);

  useEffect(() => {
    if (drag.current === null) {
      sharedRegion.set(region);
    }
  }, [region, sharedRegion]);
  useEffect(() => () => clearTimeout(drag.current?.timer), []);

  const setRegion = (nextRegion, gestureId) =>
    editRegion(getRegionValues(analysis, nextRegion), gestureId);

  const dispatchDrag = useStableCallback(() => {
    drag.current.timer = null;
    setRegion(drag.current.region, drag.current.gestureId);
  });

  function continueDrag(nextRegion, isSnapped) {
    if (drag.current === null) {
      drag.current = {gestureId: createId(), timer: null};
      setDragOrigin({grid});
    }
    drag.current.region = nextRegion;
    drag.current.timer ??= setTimeout(dispatchDrag, DISPATCH_INTERVAL_MS);
    if (isSnapped) {
      haptics.tick();
    }
  }

  function endDrag() {
    if (drag.current?.timer) {
      clearTimeout(drag.current.timer);
      dispatchDrag();
    }
    drag.current = null;
    setDragOrigin(null);
  }

  return {region, sharedRegion, rules, setRegion, continueDrag, endDrag};
}
