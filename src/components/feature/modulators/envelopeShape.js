import {getDivisionBeats} from '../../../utils/divisions';
import {clamp} from '../../../utils/parameterScale';

// The engine's envelope uses the same constant.
const CURVE_STEEPNESS = 8;
const LINEAR_CURVE_THRESHOLD = 1e-3;

/** Returns how far a step has moved, 0 to 1, after `time` (0 to 1) of it. */
export function getCurveProgress(curve, time) {
  'worklet';
  if (Math.abs(curve) < LINEAR_CURVE_THRESHOLD) {
    return time;
  }
  const steepness = CURVE_STEEPNESS * curve;
  return Math.expm1(-steepness * time) / Math.expm1(-steepness);
}

/** Returns the curve whose progress is `progress` halfway through the step. */
export function getCurveFromMidpoint(progress) {
  const limited = clamp(progress, 0, 1);
  const steepness = 2 * Math.log(limited / (1 - limited));
  return clamp(steepness / CURVE_STEEPNESS, -1, 1);
}

function isRepeatedStart({loopStart, loopEnd}, index) {
  'worklet';
  return index === loopStart && loopEnd > loopStart;
}

/** A loop's first step starts, on every repeat, from the loop's last level. */
export function getStartLevel(envelope, index) {
  'worklet';
  const previousIndex = isRepeatedStart(envelope, index)
    ? envelope.loopEnd
    : index - 1;
  return previousIndex < 0 ? 0 : envelope.steps[previousIndex].level;
}

/** Returns the level at `time` (0 to 1) into the step at `index`. */
export function getStepLevel(envelope, index, time) {
  'worklet';
  const {level, curve} = envelope.steps[index];
  const startLevel = getStartLevel(envelope, index);
  return startLevel + (level - startLevel) * getCurveProgress(curve, time);
}

/** Splits the engine's position (step index + fraction); null when idle. */
export function splitPosition(position, stepCount) {
  'worklet';
  if (position < 0) {
    return null;
  }
  const index = Math.min(Math.floor(position), stepCount - 1);
  return {index, time: Math.min(position - index, 1)};
}

/**
 * Returns the steps' boundaries from 0 to 1. Widths follow the square root of
 * the duration, so that a 5 ms attack stays visible beside a 5 s release.
 */
export function getStepEdges({steps, sync}) {
  const weights = steps.map(({durationMs, division}) =>
    Math.sqrt(sync ? getDivisionBeats(division) : durationMs),
  );
  const edges = [0];
  weights.forEach((weight, index) => edges.push(edges[index] + weight));
  return edges.map(edge => edge / edges[steps.length]);
}

/** Returns points `[x, y]` along one step, mapped by `getX` and `getY`. */
export function getStepPoints(envelope, index, {getX, getY, segmentCount}) {
  const count = envelope.steps[index].curve === 0 ? 1 : segmentCount;
  return Array.from({length: count + 1}, (_, pointIndex) => {
    const time = pointIndex / count;
    return [getX(index, time), getY(getStepLevel(envelope, index, time))];
  });
}
