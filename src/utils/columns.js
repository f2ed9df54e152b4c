import {clamp} from './parameterScale';

const MAX_COLUMN_COUNT = 3;

/** Divides `width` into as many equal columns as the theme allows. */
export function getColumns(width, {sizes, spacing}) {
  const gap = spacing.sm;
  const count = clamp(
    Math.floor((width + gap) / (sizes.minColumnWidth + gap)),
    1,
    MAX_COLUMN_COUNT,
  );
  return {count, width: (width + gap) / count - gap};
}
