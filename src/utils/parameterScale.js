export function clamp(value, min, max) {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Limits a number to the definition's range, and rounds it for type `int`. */
export function clampToRange({type, min, max}, value) {
  'worklet';
  return clamp(type === 'int' ? Math.round(value) : value, min, max);
}

/** Maps a value to its knob position, 0 to 1. */
export function normalizeValue({min, max, scale}, value) {
  'worklet';
  if (scale === 'log') {
    return Math.log(value / min) / Math.log(max / min);
  }
  const fraction = (value - min) / (max - min);
  return scale === 'cubic' ? Math.cbrt(fraction) : fraction;
}

/** The inverse of normalizeValue. */
export function denormalizeValue(definition, position) {
  'worklet';
  const {min, max, scale} = definition;
  const fraction = scale === 'cubic' ? position ** 3 : position;
  const value =
    scale === 'log'
      ? min * (max / min) ** position
      : min + (max - min) * fraction;
  return clampToRange(definition, value);
}
