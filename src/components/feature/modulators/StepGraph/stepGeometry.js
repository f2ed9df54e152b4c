import {moveLoopPoint} from '../../../../utils/envelopeEdits';
import {
  getCurveFromMidpoint,
  getCurveProgress,
  getStartLevel,
} from '../envelopeShape';
import {clamp} from '../../../../utils/parameterScale';

const roundToHundredths = value => Math.round(value * 100) / 100;

/**
 * Lays equal steps out in a view of `size`, scrolled by `scrollX` where they
 * overflow. From the top: the numbers and loop flags, the bars, the times and
 * the curve handle, and an overview if the steps overflow. The result holds
 * only numbers, so a worklet can capture it.
 */
export function createStepGeometry({size, sizes, stepCount, scrollX}) {
  const viewportWidth = size.width - 2 * sizes.graphInset;
  const stepWidth = Math.max(sizes.minStepWidth, viewportWidth / stepCount);
  const overflowWidth = sizes.minStepWidth * stepCount - viewportWidth;
  const maxScrollX = Math.max(0, overflowWidth);
  const offset = clamp(scrollX, 0, maxScrollX);
  const left = sizes.graphInset - offset;
  const isTall = size.height >= sizes.tallStepGraphHeight;
  const top = isTall ? sizes.stepHeaderHeight : sizes.shortStepHeaderHeight;
  const footerHeight = isTall
    ? sizes.stepFooterHeight
    : sizes.shortStepFooterHeight;
  const overviewHeight = isTall
    ? sizes.overviewTargetHeight
    : sizes.shortOverviewHeight;
  const canvasHeight = size.height - (maxScrollX > 0 ? overviewHeight : 0);
  return {
    viewportWidth,
    stepWidth,
    scrollX: offset,
    maxScrollX,
    left,
    top,
    height: Math.max(1, canvasHeight - top - footerHeight),
    footerHeight,
    canvasHeight,
    overviewHeight,
    barMargin: sizes.levelHandle / 2,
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

/** A flat step looks and sounds the same with any curve. */
export function isFlatStep(envelope, index) {
  return envelope.steps[index].level === getStartLevel(envelope, index);
}

/** Returns the nearest scroll offset that shows the whole step at `index`. */
export function getRevealingScrollX(geometry, index) {
  const {scrollX, stepWidth, viewportWidth} = geometry;
  const stepLeft = index * stepWidth;
  return clamp(scrollX, stepLeft + stepWidth - viewportWidth, stepLeft);
}

export function findStepIndex({left, stepWidth}, stepCount, x) {
  return clamp(Math.floor((x - left) / stepWidth), 0, stepCount - 1);
}

/** Returns 'header', 'bars' or 'footer'. The bars include their level handles. */
export function findLane({top, height, barMargin}, y) {
  if (y < top - barMargin) {
    return 'header';
  }
  return y > top + height + barMargin ? 'footer' : 'bars';
}

/** Returns the loop point ('loopStart' or 'loopEnd') whose flag is at a touch, if any. */
export function findLoopTarget(geometry, {loopStart, loopEnd}, {x, y}) {
  if (loopStart === null || y >= geometry.top) {
    return undefined;
  }
  const [startDistance, endDistance] = [loopStart, loopEnd + 1].map(position =>
    Math.abs(getPositionX(geometry, position) - x),
  );
  if (Math.min(startDistance, endDistance) > geometry.touchRadius) {
    return undefined;
  }
  return startDistance <= endDistance ? 'loopStart' : 'loopEnd';
}

const roundLevel = level => roundToHundredths(clamp(level, 0, 1));

/** Returns the level of the step at `index` after a drag of `distanceY` downwards. */
export function dragLevel(geometry, {steps}, index, distanceY) {
  return roundLevel(steps[index].level - distanceY / geometry.height);
}

/** Returns its curve after such a drag: the middle of its line moves with the finger. */
export function dragCurve(geometry, envelope, index, distanceY) {
  const {level, curve} = envelope.steps[index];
  const rise = (level - getStartLevel(envelope, index)) * geometry.height;
  // A shallow step would otherwise cross its whole range in a few points.
  const travel = Math.max(Math.abs(rise), 4 * geometry.touchRadius);
  const progress =
    getCurveProgress(curve, 0.5) - (Math.sign(rise) * distanceY) / travel;
  return roundToHundredths(getCurveFromMidpoint(progress));
}

/** Returns `{[index]: level}` for the steps that the line between two points crosses. */
export function drawLevels(geometry, stepCount, from, to) {
  const [fromIndex, toIndex] = [from, to].map(({x}) =>
    findStepIndex(geometry, stepCount, x),
  );
  const levels = {};
  for (
    let index = Math.min(fromIndex, toIndex);
    index <= Math.max(fromIndex, toIndex);
    index++
  ) {
    const fraction =
      index === toIndex ? 1 : (index - fromIndex) / (toIndex - fromIndex);
    const y = from.y + fraction * (to.y - from.y);
    levels[index] = roundLevel(1 - (y - geometry.top) / geometry.height);
  }
  return levels;
}

/** Returns the loop after `point` is dragged `distanceX` to the right. */
export function dragLoopPoint(geometry, envelope, point, distanceX) {
  const stepOffset = Math.round(distanceX / geometry.stepWidth);
  return moveLoopPoint(envelope, point, envelope[point] + stepOffset);
}
