// Raises quiet passages, which a linear scale would draw as a flat line.
const LEVEL_EXPONENT = 0.8;
const AMPLITUDE_FRACTION = 0.47;
// In points. Narrower columns would fall between a low note's cycles.
const COLUMN_WIDTH = 2;
// Silence stays visible as a hairline; in points.
const MIN_AMPLITUDE = 0.4;

/** Returns the highest of `levels` in each of `columnCount` equal spans. */
function reduceToColumns(levels, columnCount) {
  const getStart = column => Math.floor((column * levels.length) / columnCount);
  return Array.from({length: columnCount}, (_, column) =>
    Math.max(...levels.slice(getStart(column), getStart(column + 1))),
  );
}

/** Returns the closed outline of `levels` (0 to 1), mirrored about the middle. */
export function getOutlinePath(levels, {width, height}) {
  if (levels.length === 0) {
    return 'M0 0';
  }
  const columnCount = Math.min(levels.length, Math.ceil(width / COLUMN_WIDTH));
  const amplitudes = reduceToColumns(levels, columnCount).map(level =>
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
