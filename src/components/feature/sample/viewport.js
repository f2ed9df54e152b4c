import {clamp} from '../../../utils/parameterScale';

// A `viewport` is the visible part of the sample: `{start, length}` in seconds.

// One drum hit's attack fills the view.
const MIN_VIEWPORT_SECONDS = 0.05;

/** Returns a viewport of about `length` that has `seconds` at `fraction` of its width. */
export function fitViewport({seconds, fraction, length}, durationSeconds) {
  'worklet';
  const fittedLength = Math.min(
    Math.max(length, MIN_VIEWPORT_SECONDS),
    durationSeconds,
  );
  const start = seconds - fraction * fittedLength;
  return {
    start: clamp(start, 0, durationSeconds - fittedLength),
    length: fittedLength,
  };
}

export function convertSecondsToX(seconds, viewport, width) {
  'worklet';
  return ((seconds - viewport.start) / viewport.length) * width;
}

/** Adds half a view on each side, which a pan reveals before the next drawing. */
export function addOverscan({start, length}, durationSeconds) {
  const first = Math.max(0, start - length / 2);
  const last = Math.min(durationSeconds, start + 1.5 * length);
  return {start: first, length: last - first};
}
