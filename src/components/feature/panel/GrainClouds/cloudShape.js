/** A cloud's paths are in whole numbers from 0 to this, on both axes. */
export const CLOUD_UNITS = 1000;
export const EMPTY_PATH = 'M0 0';

// A smaller pitch offset, in semitones, has the colour of the note itself.
const UNISON_TOLERANCE = 0.4;
const MAX_DRAWN_OCTAVES = 2;
// In head radii at full level.
const MAX_LENGTH = 18;
// In streak lengths: it centres a cloud on its finger.
const HEAD_START_LEAD = 0.5;
const QUIETEST_RADIUS = 0.55;
const TAIL_THICKNESS = 0.5;

/** Returns a steady number from 0 to 1, unrelated to the grain's height. */
export function scatterGrain({id}) {
  return (id * 97) % 1;
}

/** Returns an index into the theme's `colors.grains`. */
function getColorIndex(pitch) {
  return Math.abs(pitch) < UNISON_TOLERANCE ? 1 : 1 - Math.sign(pitch);
}

function createStreak(grain, maxLevel, projection, metrics) {
  const {headRadius, minLength, scatterHeight, octaveHeight} = metrics;
  // The square root keeps a small detune apart from the unison.
  const octaves = Math.min(Math.abs(grain.pitch) / 12, MAX_DRAWN_OCTAVES);
  const rise = Math.sign(grain.pitch) * Math.sqrt(octaves) * octaveHeight;
  // A short grain's varies, so that equal grains do not merge into a block.
  const fullLength = Math.max(
    Math.min(projection.getSpan(grain), MAX_LENGTH * headRadius),
    minLength * (1 + scatterGrain(grain)),
  );
  // The head passes where the grain began, and drifts on while it fades.
  const travel = (grain.progress + grain.fade - HEAD_START_LEAD) * fullLength;
  const x = projection.getStartX(grain) + grain.direction * travel;
  const length = fullLength * (1 - grain.fade);
  const loudness = grain.level / maxLevel;
  const radius = QUIETEST_RADIUS + (1 - QUIETEST_RADIUS) * loudness;
  return {
    x,
    tailX: x - grain.direction * length,
    y: projection.getY(grain) - rise + (2 * grain.id - 1) * scatterHeight,
    radius: headRadius * radius * (1 - grain.fade ** 2),
    direction: grain.direction,
    colorIndex: getColorIndex(grain.pitch),
  };
}

/** Returns `{center, length}` of an interval that holds `values` with a margin. */
function getExtent(values, margin, minLength) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return {
    center: (min + max) / 2,
    length: Math.max(minLength, max - min + 2 * margin),
  };
}

/** A tapering tail and a round head, clockwise in both directions so that overlaps fill. */
function getStreakPath(streak, horizontal, vertical) {
  const toUnits = (distance, {length}) =>
    Math.round((CLOUD_UNITS * distance) / length);
  const toCoordinate = (value, extent) =>
    CLOUD_UNITS / 2 + toUnits(value - extent.center, extent);
  const x = toCoordinate(streak.x, horizontal);
  const y = toCoordinate(streak.y, vertical);
  const radiusX = toUnits(streak.radius, horizontal);
  const radiusY = toUnits(streak.radius, vertical);
  const tailOffset = streak.direction * Math.ceil(radiusY * TAIL_THICKNESS);
  return (
    `M${toCoordinate(streak.tailX, horizontal)} ${y}L${x} ${y - tailOffset}` +
    `a${radiusX} ${radiusY} 0 1 1 0 ${2 * tailOffset}Z`
  );
}

/**
 * Returns one voice's `paths`, by colour, and the `transform` that stretches a
 * square of `metrics.side` points, centred on the origin, over its grains.
 * `projection` gives each grain's `getStartX`, `getY` and `getSpan` in points.
 */
export function createCloud(grains, projection, metrics) {
  const {headRadius, side} = metrics;
  const maxLevel = Math.max(...grains.map(({level}) => level)) || 1;
  const streaks = grains.map(grain =>
    createStreak(grain, maxLevel, projection, metrics),
  );
  const xs = streaks.flatMap(({x, tailX}) => [x, tailX]);
  const ys = streaks.map(({y}) => y);
  const horizontal = getExtent(xs, 2 * headRadius, side);
  const vertical = getExtent(ys, headRadius, side);
  const paths = [EMPTY_PATH, EMPTY_PATH, EMPTY_PATH];
  streaks.forEach(streak => {
    paths[streak.colorIndex] += getStreakPath(streak, horizontal, vertical);
  });
  return {
    paths,
    transform: [
      {translateX: horizontal.center},
      {translateY: vertical.center},
      {scaleX: horizontal.length / side},
      {scaleY: vertical.length / side},
    ],
  };
}
