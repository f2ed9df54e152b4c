const BEATS_PER_BAR = 4;
// In beats. Absorbs the rounding of the region's bounds.
const BEAT_TOLERANCE = 0.01;
// In scaled points.
const MIN_LINE_SPACING = 12;
const MIN_BAR_LABEL_SPACING = 36;
const MIN_TIME_LABEL_SPACING = 56;
const MAX_LABEL_WIDTH = 40;
const BEAT_STRIDES = [1, 4, 16, 64, 256, 1024, 4096];
const TIME_STEPS = [0.01, 0.02, 0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 20];

const findStep = (steps, minStep) =>
  steps.find(step => step >= minStep) ?? steps.at(-1);

/** Returns the multiples of `step` from `first` to before `last`. */
function listMultiples(step, first, last) {
  const firstIndex = Math.ceil(first / step);
  const count = Math.max(0, Math.ceil(last / step) - firstIndex);
  return Array.from({length: count}, (_, index) => (firstIndex + index) * step);
}

function listBeatMarks({start, length}, pointsPerSecond, {origin, interval}) {
  const beatWidth = interval * pointsPerSecond;
  const lineStride = findStep(BEAT_STRIDES, MIN_LINE_SPACING / beatWidth);
  const labelStride = findStep(BEAT_STRIDES, MIN_BAR_LABEL_SPACING / beatWidth);
  // Bars count from the sample's first beat, wherever the grid has its origin.
  const firstBeatSeconds =
    origin - Math.floor(origin / interval + BEAT_TOLERANCE) * interval;
  const getBeat = seconds => (seconds - firstBeatSeconds) / interval;
  const formatBeat = beat => {
    const bar = Math.floor(beat / BEATS_PER_BAR) + 1;
    const beatInBar = beat % BEATS_PER_BAR;
    return beatInBar === 0 ? `${bar}` : `${bar}.${beatInBar + 1}`;
  };
  return listMultiples(
    lineStride,
    Math.max(0, getBeat(start) - BEAT_TOLERANCE),
    getBeat(start + length) - BEAT_TOLERANCE,
  ).map(beat => ({
    seconds: firstBeatSeconds + beat * interval,
    label: beat % labelStride === 0 ? formatBeat(beat) : null,
    isStrong: beat % (lineStride * BEATS_PER_BAR) === 0,
  }));
}

function listTimeMarks({start, length}, pointsPerSecond) {
  const step = findStep(TIME_STEPS, MIN_TIME_LABEL_SPACING / pointsPerSecond);
  return listMultiples(step, start, start + length).map(seconds => ({
    seconds,
    label: `${Number(seconds.toFixed(2))} s`,
    isStrong: false,
  }));
}

/** Returns `{seconds, label, isStrong}` in `range`: beats on a `grid`, else times. */
export function listRulerMarks(range, pointsPerSecond, grid) {
  const marks = grid
    ? listBeatMarks(range, pointsPerSecond, grid)
    : listTimeMarks(range, pointsPerSecond);
  // A later label would run past the end of the sample.
  const lastLabelSeconds =
    range.start + range.length - MAX_LABEL_WIDTH / pointsPerSecond;
  return marks.map(mark =>
    mark.seconds > lastLabelSeconds ? {...mark, label: null} : mark,
  );
}
