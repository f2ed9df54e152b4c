import {moveLoopPoint} from '../../../../utils/envelopeEdits';
import {
  getCurveFromMidpoint,
  getCurveProgress,
  getStartLevel,
  getStepLevel,
} from '../envelopeShape';
import {clamp} from '../../../../utils/parameterScale';

const roundToHundredths = value => Math.round(value * 100) / 100;

/**
 * Lays equal steps out in a view of `size`, scrolled by `scrollX` where they
 * overflow. The result holds only numbers, so a worklet can capture it.
 */
export function createStepGeometry({size, sizes, stepCount, scrollX}) {
  const viewportWidth = size.width - 2 * sizes.graphInset;
  const stepWidth = Math.max(sizes.minStepWidth, viewportWidth / stepCount);
  const overflowWidth = sizes.minStepWidth * stepCount - viewportWidth;
  const maxScrollX = Math.max(0, overflowWidth);
  const offset = clamp(scrollX, 0, maxScrollX);
  const left = sizes.graphInset - offset;
  const top = sizes.stepHeaderHeight;
  return {
    viewportWidth,
    stepWidth,
    scrollX: offset,
    maxScrollX,
    left,
    top,
    height: Math.max(1, size.height - top - sizes.stepFooterHeight),
    touchRadius: sizes.touchTarget / 2,
    firstIndex: Math.max(0, Math.floor(-left / stepWidth)),
    lastIndex: Math.min(
      stepCount - 1,
      Math.floor((size.width - left) / stepWidth),
    ),
  };
}

/** `position` is a step index plus the fraction of that step. */
export function getPositionX({left, stepWidth}, position) {
  'worklet';
  return left + position * stepWidth;
}

export function getLevelY({top, height}, level) {
  'worklet';
  return top + (1 - level) * height;
}

export function getHandlePoints(geometry, steps, index) {
  const getPoint = time => ({
    x: getPositionX(geometry, index + time),
    y: getLevelY(geometry, getStepLevel(steps, index, time)),
  });
  return {level: getPoint(1), curve: getPoint(0.5)};
}

/** A flat step looks and sounds the same with any curve. */
export function isFlatStep(steps, index) {
  return steps[index].level === getStartLevel(steps, index);
}

/** Returns the nearest scroll offset that shows the whole step at `index`. */
export function getRevealingScrollX(geometry, index) {
  const {scrollX, stepWidth, viewportWidth} = geometry;
  const stepLeft = index * stepWidth;
  return clamp(scrollX, stepLeft + stepWidth - viewportWidth, stepLeft);
}

function findNearest(candidates, maxDistance) {
  return candidates
    .filter(({distance}) => distance <= maxDistance)
    .sort((first, second) => first.distance - second.distance)[0];
}

/** Returns the `{index, field}` that a touch edits: a handle, else its bar. */
export function findStepTarget(geometry, steps, {x, y}) {
  const position = (x - geometry.left) / geometry.stepWidth;
  const barIndex = clamp(Math.floor(position), 0, steps.length - 1);
  const handles = [
    {index: barIndex, field: 'level'},
    {index: Math.max(0, barIndex - 1), field: 'level'},
    ...(isFlatStep(steps, barIndex) ? [] : [{index: barIndex, field: 'curve'}]),
  ].map(target => {
    const point = getHandlePoints(geometry, steps, target.index)[target.field];
    return {target, distance: Math.hypot(point.x - x, point.y - y)};
  });
  return (findNearest(handles, geometry.touchRadius) ?? handles[0]).target;
}

/** Returns the loop point ('loopStart' or 'loopEnd') at a touch, if any. */
export function findLoopTarget(geometry, {loopStart, loopEnd}, {x, y}) {
  // Below the flags, a sideways drag scrolls a graph that overflows.
  const isScroll = geometry.maxScrollX > 0 && y > 2 * geometry.touchRadius;
  if (loopStart === null || isScroll) {
    return undefined;
  }
  const markers = Object.entries({loopStart, loopEnd: loopEnd + 1}).map(
    ([point, position]) => ({
      point,
      distance: Math.abs(getPositionX(geometry, position) - x),
    }),
  );
  return findNearest(markers, geometry.touchRadius)?.point;
}

/** Returns the target field's value after a drag of `distanceY` downwards. */
export function dragStepField(geometry, steps, {index, field}, distanceY) {
  const {level, curve} = steps[index];
  if (field === 'level') {
    return roundToHundredths(clamp(level - distanceY / geometry.height, 0, 1));
  }
  const rise = (level - getStartLevel(steps, index)) * geometry.height;
  // A shallow step would otherwise cross its whole range in a few points.
  const travel = Math.max(Math.abs(rise), 4 * geometry.touchRadius);
  const progress =
    getCurveProgress(curve, 0.5) - (Math.sign(rise) * distanceY) / travel;
  return roundToHundredths(getCurveFromMidpoint(progress));
}

/** Returns the loop after `point` is dragged `distanceX` to the right. */
export function dragLoopPoint(geometry, envelope, point, distanceX) {
  const stepOffset = Math.round(distanceX / geometry.stepWidth);
  return moveLoopPoint(envelope, point, envelope[point] + stepOffset);
}
