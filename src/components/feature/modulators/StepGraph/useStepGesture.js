import {useMemo, useRef} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useStableCallback} from '../../../../hooks/useStableCallback';
import {createId} from '../../../../utils/createId';
import {
  dragLoopPoint,
  dragStepField,
  findLoopTarget,
  findStepTarget,
} from './stepGeometry';

// Below a scroll view's own threshold, so the graph wins the touch.
const DRAG_START_DISTANCE = 5;

/**
 * A tap selects a step. A vertical drag edits its level or curve; a sideways
 * drag moves a loop marker, or else scrolls.
 */
export function useStepGesture({geometry, envelope, editor, onScroll}) {
  const touch = useRef(null);

  // Each drag works from the geometry and the envelope at its start.
  const createDrag = (origin, isVertical) => {
    const gestureId = createId();
    if (isVertical) {
      const target = findStepTarget(geometry, envelope.steps, origin);
      editor.selectStep(target.index);
      return ({y}) =>
        editor.setStepField(
          target,
          dragStepField(geometry, envelope.steps, target, y - origin.y),
          gestureId,
        );
    }
    const point = findLoopTarget(geometry, envelope, origin);
    return ({x}) =>
      point
        ? editor.setLoop(
            dragLoopPoint(geometry, envelope, point, x - origin.x),
            gestureId,
          )
        : onScroll(geometry.scrollX - (x - origin.x));
  };

  const beginTouch = useStableCallback(({x, y}) => {
    touch.current = {origin: {x, y}, drag: null};
  });
  const moveTouch = useStableCallback(event => {
    const {origin} = touch.current;
    const isVertical =
      Math.abs(event.y - origin.y) > Math.abs(event.x - origin.x);
    touch.current.drag ??= createDrag(origin, isVertical);
    touch.current.drag(event);
  });
  const selectTappedStep = useStableCallback(event =>
    editor.selectStep(findStepTarget(geometry, envelope.steps, event).index),
  );

  return useMemo(
    () =>
      Gesture.Race(
        Gesture.Pan()
          .withTestId('step drag')
          .runOnJS(true)
          .minDistance(DRAG_START_DISTANCE)
          .maxPointers(1)
          .onBegin(beginTouch)
          .onUpdate(moveTouch),
        Gesture.Tap()
          .withTestId('step tap')
          .runOnJS(true)
          .onStart(selectTappedStep),
      ),
    [beginTouch, moveTouch, selectTappedStep],
  );
}
