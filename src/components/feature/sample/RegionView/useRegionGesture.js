import {useMemo} from 'react';
import {Gesture, State} from 'react-native-gesture-handler';
import {cancelAnimation, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useTheme} from '../../../../hooks/useTheme';
import {findSnapSeconds, moveEdge} from '../region';
import {convertSecondsToX, fitViewport} from '../viewport';

// In points. The first finger of a pinch must not move a handle under it.
const DRAG_START_DISTANCE = 4;
// In points. Below the distance at which the sheet starts to follow a finger.
const SECOND_FINGER_DISTANCE = 2;
// In points. Keeps the zoom finite when the fingers meet.
const MIN_PINCH_SPAN = 24;

/** Returns the centre's `x` and the `span` of the first two touches. */
function measureTouches([first, second = first], inset) {
  'worklet';
  const span = Math.hypot(first.x - second.x, first.y - second.y);
  return {
    x: (first.x + second.x) / 2 - inset,
    span: Math.max(MIN_PINCH_SPAN, span),
  };
}

/** Returns the edge whose handle is within `reach` of `x`, or null. */
function findEdge(x, startX, endX, reach) {
  'worklet';
  if (x < (startX + endX) / 2) {
    return Math.abs(x - startX) <= reach ? 'start' : null;
  }
  return Math.abs(x - endX) <= reach ? 'end' : null;
}

/**
 * One finger drags a handle or pans, and two zoom. It sets the shared `region`
 * and `viewport` on the UI thread, and calls `onDrag(region, edge, isSnapped)`
 * for each new region and `onRest(viewport)` when the last finger lifts.
 */
export function useRegionGesture({
  region,
  viewport,
  rules,
  width,
  onDrag,
  onRest,
}) {
  const {regionInset, touchTarget} = useTheme().sizes;
  // The state when the number of fingers last changed.
  const anchor = useSharedValue(null);
  const isDragging = useSharedValue(false);

  return useMemo(() => {
    function setAnchor(touches, canGrabHandle) {
      'worklet';
      const {x, span} = measureTouches(touches, regionInset);
      const startX = convertSecondsToX(
        region.get().start,
        viewport.get(),
        width,
      );
      const endX = convertSecondsToX(region.get().end, viewport.get(), width);
      const edge = findEdge(x, startX, endX, touchTarget / 2);
      isDragging.set(false);
      anchor.set({
        x,
        span,
        touchCount: touches.length,
        edge: canGrabHandle ? edge : null,
        region: region.get(),
        viewport: viewport.get(),
      });
    }

    function dragHandle(origin, x) {
      'worklet';
      if (!isDragging.get() && Math.abs(x - origin.x) < DRAG_START_DISTANCE) {
        return;
      }
      isDragging.set(true);
      const {edge} = origin;
      const pointsPerSecond = width / origin.viewport.length;
      const seconds = origin.region[edge] + (x - origin.x) / pointsPerSecond;
      const snapSeconds = findSnapSeconds(seconds, rules, pointsPerSecond);
      const next = moveEdge(origin.region, edge, snapSeconds ?? seconds, rules);
      if (next[edge] !== region.get()[edge]) {
        region.set(next);
        scheduleOnRN(onDrag, next, edge, snapSeconds !== null);
      }
    }

    function moveViewport(origin, x, span) {
      'worklet';
      const {start, length} = origin.viewport;
      const placement = {
        seconds: start + (origin.x / width) * length,
        fraction: x / width,
        length: length * (origin.span / span),
      };
      viewport.set(fitViewport(placement, rules.durationSeconds));
    }

    const touchGesture = Gesture.Manual()
      .withTestId('region')
      .onTouchesDown(({allTouches}) => {
        cancelAnimation(viewport);
        setAnchor(allTouches, allTouches.length === 1);
      })
      .onTouchesMove(({allTouches, state}, manager) => {
        // By now the sheet's own pan has begun too, so this cancels it.
        if (state === State.BEGAN) {
          manager.activate();
        }
        const origin = anchor.get();
        const {x, span} = measureTouches(allTouches, regionInset);
        if (allTouches.length !== origin.touchCount) {
          setAnchor(allTouches, false);
        } else if (origin.edge) {
          dragHandle(origin, x);
        } else {
          moveViewport(origin, x, span);
        }
      })
      .onTouchesUp(({numberOfTouches}, manager) => {
        if (numberOfTouches === 0) {
          manager.end();
        }
      })
      .onFinalize(() => scheduleOnRN(onRest, viewport.get()));
    // A later finger restarts the sheet's pan, which only a new activation cancels.
    const secondFingerPan = Gesture.Pan()
      .minPointers(2)
      .minDistance(SECOND_FINGER_DISTANCE);
    return Gesture.Simultaneous(touchGesture, secondFingerPan);
  }, [
    anchor,
    isDragging,
    onDrag,
    onRest,
    region,
    regionInset,
    rules,
    touchTarget,
    viewport,
    width,
  ]);
}
