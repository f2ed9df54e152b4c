import {clamp, denormalizeValue, normalizeValue} from './parameterScale';

const COARSE_STEP_COUNT = 200;
const ACCESSIBILITY_STEP_COUNT = 20;
const MIN_STEPS_PER_TRAVEL = 5;
const SIGNIFICANT_DIGITS = 4;
// Sideways distances, as fractions of the vertical travel.
const FINE_START_DISTANCE = 0.15;
const FINE_HALVING_DISTANCE = 0.1;

/**
 * Returns the numeric `range` that a knob turns through, and the conversions
 * between its numbers and the parameter's values. An enum turns through its
 * option indexes, and divisions are ordered by length.
 */
export function createKnobScale(definition) {
  if (definition.type !== 'enum') {
    const identity = value => value;
    return {range: definition, toNumber: identity, toValue: identity};
  }
  const values = [...definition.options]
    .sort((first, second) => (first.beats ?? 0) - (second.beats ?? 0))
    .map(option => option.value);
  return {
    range: {type: 'int', min: 0, max: values.length - 1, scale: 'linear'},
    toNumber: value => values.indexOf(value),
    toValue: index => values[index],
  };
}

function hasWholeSteps({type, unit, scale}) {
  'worklet';
  return type === 'int' || (unit === 'semitones' && scale === 'linear');
}

/** Rounds to round numbers and whole semitones, unless `isFine`. */
function getNumberAt(range, position, isFine) {
  'worklet';
  const coarsePosition =
    Math.round(position * COARSE_STEP_COUNT) / COARSE_STEP_COUNT;
  const number = denormalizeValue(range, isFine ? position : coarsePosition);
  return !isFine && hasWholeSteps(range)
    ? Math.floor(number + 0.5)
    : Number(number.toPrecision(SIGNIFICANT_DIGITS + (isFine ? 1 : 0)));
}

/** A knob with few stops would otherwise need a long drag for each. */
function getSpeed({type, min, max}) {
  'worklet';
  return type === 'int' ? Math.max(1, MIN_STEPS_PER_TRAVEL / (max - min)) : 1;
}

/**
 * Returns the `{position, number}` after one movement. `rise` is the upward
 * step and `sidewaysDistance` the offset from the touch's start, both as
 * fractions of the full travel.
 */
export function advanceDrag(range, position, {rise, sidewaysDistance}) {
  'worklet';
  const excess = Math.max(0, sidewaysDistance - FINE_START_DISTANCE);
  const gain = 1 / (1 + excess / FINE_HALVING_DISTANCE);
  const nextPosition = clamp(position + rise * gain * getSpeed(range), 0, 1);
  return {
    position: nextPosition,
    number: getNumberAt(range, nextPosition, excess > 0),
  };
}

/** Returns the number one screen-reader step away; `direction` is 1 or -1. */
export function stepNumber(range, number, direction) {
  if (hasWholeSteps(range) && range.scale === 'linear') {
    return clamp(Math.round(number) + direction, range.min, range.max);
  }
  const position =
    normalizeValue(range, number) + direction / ACCESSIBILITY_STEP_COUNT;
  const nextNumber = getNumberAt(range, clamp(position, 0, 1), false);
  // Near a logarithmic integer range's minimum, a step rounds to no change.
  return range.type === 'int' && nextNumber === number
    ? clamp(number + direction, range.min, range.max)
    : nextNumber;
}
