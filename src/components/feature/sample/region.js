import {findParameter} from '../../../constants/parameters';
import {clamp, clampToRange} from '../../../utils/parameterScale';

// A `region` is `{start, end}` and a `grid` is `{origin, interval}`, in seconds.
// An `edge` is 'start' or 'end'.

// The shortest region that the engine plays.
export const MIN_REGION_SECONDS = 0.01;

const BEAT_COUNT = findParameter('beatCount');
const FRACTION_DECIMAL_COUNT = 6;
// Above the error of a stored fraction, and below the distance between onsets.
const SAME_TIME_SECONDS = 0.001;
// In points. Beats reach further, so that only a zoomed view leaves the grid.
const BEAT_SNAP_DISTANCE = 24;
const ONSET_SNAP_DISTANCE = 10;

/** Sorts swapped bounds, as the engine does. */
export function getRegion({durationSeconds}, {regionStart, regionEnd}) {
  return {
    start: Math.min(regionStart, regionEnd) * durationSeconds,
    end: Math.max(regionStart, regionEnd) * durationSeconds,
  };
}

export function getRegionValues({durationSeconds}, {start, end}) {
  const getFraction = seconds =>
    Number((seconds / durationSeconds).toFixed(FRACTION_DECIMAL_COUNT));
  return {regionStart: getFraction(start), regionEnd: getFraction(end)};
}

/** The engine plays a synced region in `beatCount` beats, whatever its length. */
export function countBeats(grid, {start, end}) {
  return clampToRange(BEAT_COUNT, (end - start) / grid.interval);
}

/**
 * Returns the detected grid while `beatCount` agrees with it, so that an edge
 * between beats does not shift the tempo. After a correction, the region's own.
 */
export function getBeatGrid(analysis, region, beatCount) {
  const detectedGrid = {
    origin: analysis.startSeconds,
    interval:
      (analysis.endSeconds - analysis.startSeconds) / analysis.beatCount,
  };
  const regionSeconds = Math.max(region.end - region.start, MIN_REGION_SECONDS);
  return countBeats(detectedGrid, region) === beatCount
    ? detectedGrid
    : {origin: region.start, interval: regionSeconds / beatCount};
}

/** Returns `region` with `edge` as near to `seconds` as `rules` allow. */
export function moveEdge(region, edge, seconds, rules) {
  'worklet';
  const {durationSeconds} = rules;
  const {start, end} = region;
  // A region that is already too short may only grow.
  const minLength = Math.min(rules.minLengthSeconds, end - start);
  return edge === 'start'
    ? {start: clamp(seconds, 0, end - minLength), end}
    : {start, end: clamp(seconds, start + minLength, durationSeconds)};
}

/** Returns the beat or onset that captures a handle at `seconds`, or null. */
export function findSnapSeconds(seconds, {grid, onsets}, pointsPerSecond) {
  'worklet';
  if (grid) {
    const beatIndex = Math.round((seconds - grid.origin) / grid.interval);
    const beat = grid.origin + beatIndex * grid.interval;
    if (Math.abs(beat - seconds) * pointsPerSecond <= BEAT_SNAP_DISTANCE) {
      return beat;
    }
  }
  let nearestOnset = null;
  let minDistance = ONSET_SNAP_DISTANCE / pointsPerSecond;
  for (const onset of onsets) {
    if (Math.abs(onset - seconds) <= minDistance) {
      minDistance = Math.abs(onset - seconds);
      nearestOnset = onset;
    }
  }
  return nearestOnset;
}

/**
 * Returns the next beat in `direction` (1 or -1). With no `grid`, returns the
 * next onset, or `maxStepSeconds` further if that is nearer.
 */
export function findNextStop(seconds, direction, rules, maxStepSeconds) {
  const {grid, onsets} = rules;
  const from = seconds + direction * SAME_TIME_SECONDS;
  if (grid) {
    const round = direction > 0 ? Math.ceil : Math.floor;
    const beatIndex = round((from - grid.origin) / grid.interval);
    return grid.origin + beatIndex * grid.interval;
  }
  const distances = onsets
    .filter(onset => direction * (onset - from) > 0)
    .map(onset => Math.abs(onset - seconds));
  return seconds + direction * Math.min(maxStepSeconds, ...distances);
}
