// Raises quiet passages, which a linear scale would draw as a flat line.
const LEVEL_EXPONENT = 0.8;
const AMPLITUDE_FRACTION = 0.47;
// In points.
const COLUMN_WIDTH = 2;
// Silence stays visible as a hairline; in points.
const MIN_AMPLITUDE = 0.4;
// A shorter dip lies between two cycles of a low note, and would draw a comb.
const MAX_DIP_SECONDS = 0.02;
// In columns. A view that is zoomed further shows the cycles themselves.
const MAX_DIP_RADIUS = 4;

/** Returns the highest of `levels` in each of `columnCount` equal spans. */
function reduceToColumns(levels, columnCount) {
  const getStart = column => Math.floor((column * levels.length) / columnCount);
  return Array.from({length: columnCount}, (_, column) =>
    Math.max(...levels.slice(getStart(column), getStart(column + 1))),
  );
}

/** A morphological closing: fills the dips between cycles, and widens no transient. */
function fillDips(levels, durationSeconds) {
  const columnSeconds = durationSeconds / levels.length;
  const radius = Math.round(MAX_DIP_SECONDS / 2 / columnSeconds);
  if (radius === 0 || radius > MAX_DIP_RADIUS) {
    return levels;
  }
  const filterLevels = (values, select) =>
    values
      .slice(2 * radius)
      .map((_, column) =>
        select(...values.slice(column, column + 2 * radius + 1)),
      );
  const padding = Array(2 * radius).fill(0);
  const dilated = filterLevels([...padding, ...levels, ...padding], Math.max);
  return filterLevels(dilated, Math.min);
}

/** Returns the closed outline of `levels` (0 to 1), mirrored about the middle. */
export function getOutlinePath(
  levels,
  {width, height},
  durationSeconds = Infinity,
) {
  if (levels.length === 0) {
    return 'M0 0';
  }
  const columnCount = Math.min(levels.length, Math.ceil(width / COLUMN_WIDTH));
  const columns = reduceToColumns(levels, columnCount);
  const amplitudes = fillDips(columns, durationSeconds).map(level =>
    Math.max(
      MIN_AMPLITUDE,
      level ** LEVEL_EXPONENT * AMPLITUDE_FRACTION * height,
    ),
  );
  const getEdge = sign =>
    amplitudes.map((amplitude, column) => {
      const x = (column * width) / Math.max(1, columnCount - 1);
      return `${x.toFixed(1)} ${(height / 2 + sign * amplitude).toFixed(1)}`;
    });
  return `M${[...getEdge(-1), ...getEdge(1).reverse()].join('L')}Z`;
}
