import {useMemo, useRef} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useStableCallback} from '../../../../hooks/useStableCallback';
import {createId} from '../../../../utils/createId';
import {
  dragCurve,
  dragLevel,
  dragLoopPoint,
  drawLevels,
  findLane,
  findLoopTarget,
  findStepIndex,
} from './stepGeometry';

// Below a scroll view's own threshold, so the graph wins the touch.
const DRAG_START_DISTANCE = 5;

// Each of these returns the handler of a drag's movements. It works from the
// geometry and the envelope at the drag's start.
const DRAG_STARTERS = {
  level: options => startFieldDrag(options, 'level', dragLevel),
  curve: options => startFieldDrag(options, 'curve', dragCurve),
  draw({geometry, editor, origin, gestureId}) {
    const stepCount = editor.envelope.steps.length;
    let previous = origin;
    return ({x, y}) => {
      editor.setLevels(
        drawLevels(geometry, stepCount, previous, {x, y}),
        gestureId,
      );
      previous = {x, y};
    };
  },
  loop({geometry, editor, origin, gestureId}) {
    const point = findLoopTarget(geometry, editor.envelope, origin);
    return ({x}) =>
      editor.setLoop(
        dragLoopPoint(geometry, editor.envelope, point, x - origin.x),
        gestureId,
      );
  },
  scroll:
    ({geometry, scroll, origin}) =>
    ({x}) =>
      scroll.scrollTo(geometry.scrollX - (x - origin.x)),
};

function startFieldDrag(
  {geometry, editor, origin, gestureId},
  field,
  getValue,
) {
  const {envelope} = editor;
  const index = findStepIndex(geometry, envelope.steps.length, origin.x);
  editor.selectStep(index);
  return ({y}) =>
    editor.setStepField(
      {index, field},
      getValue(geometry, envelope, index, y - origin.y),
      gestureId,
    );
}

function classifyDrag(geometry, envelope, origin, {x, y}) {
  const lane = findLane(geometry, origin.y);
  if (Math.abs(y - origin.y) > Math.abs(x - origin.x)) {
    return lane === 'footer' ? 'curve' : 'level';
  }
  if (findLoopTarget(geometry, envelope, origin)) {
    return 'loop';
  }
  return lane === 'bars' ? 'draw' : 'scroll';
}

/**
 * A tap selects a step. A vertical drag edits its level, or below the bars its
 * curve. A sideways drag draws levels, or outside the bars moves a loop flag or
 * scrolls.
 */
export function useStepGesture({geometry, editor, scroll}) {
  const touch = useRef(null);

  const beginTouch = useStableCallback(({x, y}) => {
    scroll.stopFling();
    touch.current = {origin: {x, y}};
  });
  const moveTouch = useStableCallback(event => {
    if (touch.current.kind === undefined) {
      const {origin} = touch.current;
      const kind = classifyDrag(geometry, editor.envelope, origin, event);
      const options = {geometry, editor, scroll, origin, gestureId: createId()};
      touch.current = {kind, handleMove: DRAG_STARTERS[kind](options)};
    }
    touch.current.handleMove(event);
  });
  const endTouch = useStableCallback(({velocityX}) => {
    if (touch.current.kind === 'scroll') {
      scroll.fling(-velocityX, geometry.maxScrollX);
    }
  });
  const selectTappedStep = useStableCallback(({x}) =>
    editor.selectStep(findStepIndex(geometry, editor.envelope.steps.length, x)),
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
          .onUpdate(moveTouch)
          .onEnd(endTouch),
        Gesture.Tap()
          .withTestId('step tap')
          .runOnJS(true)
          .onStart(selectTappedStep),
      ),
    [beginTouch, moveTouch, endTouch, selectTappedStep],
  );
}
