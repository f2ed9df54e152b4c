import {TABLET_ROWS} from '../../constants/panelSections';
import {clamp} from '../../utils/parameterScale';

// In scaled points, of the whole view.
const LARGE_TABLET = {width: 1000, height: 900};
const PORTRAIT_TABLET = {width: 740, height: 900};
const LANDSCAPE_TABLET = {width: 980, height: 680};
// In scaled points, of the Panel.
const SPLIT_MIN_WIDTH = 594;
const SPLIT_DISPLAY_MIN_WIDTH = 296;
const SINGLE_ROW_MIN_WIDTH = 540;
const TWO_ROWS_MIN_HEIGHT = 196;
const CARD_HEADER_MIN_HEIGHT = 262;
const STACKED_CARD_HEADER_MIN_HEIGHT = 362;
const DENSE_CELL_WIDTH = 64;
const DENSE_CHIPS_WIDTH = 366;

const SPLIT_DISPLAY_FRACTION = 0.44;
const LANDSCAPE_CARD_FRACTION = 0.37;

// A card's columns: five controls, and without a header one more for its title.
const HEADER_COLUMN_COUNT = 5;
const HEADERLESS_COLUMN_COUNT = 6;

// The most that one card takes of the Panel: `[width, height]` as fractions.
const TABLET_CARD_SHARES = {
  landscape: {
    primary: [LANDSCAPE_CARD_FRACTION, 0.56],
    secondary: [0.31, 0.39],
  },
  portrait: {primary: [0.54, 0.3], secondary: [0.44, 0.25]},
  large: {primary: [0.44, 0.3], secondary: [0.3, 0.23]},
};
const STACKED_CARD_FRACTION = 0.47;

function chooseArrangement({layout, scale}, size) {
  const canHold = view =>
    layout.width >= view.width * scale && layout.height >= view.height * scale;
  if (layout.isLandscape && canHold(LANDSCAPE_TABLET)) {
    return 'landscape';
  }
  if (canHold(LARGE_TABLET)) {
    return 'large';
  }
  if (canHold(PORTRAIT_TABLET)) {
    return 'portrait';
  }
  const canSplit =
    layout.isLandscape &&
    size.width >= SPLIT_MIN_WIDTH * scale &&
    size.height >= TWO_ROWS_MIN_HEIGHT * scale;
  if (canSplit) {
    return 'split';
  }
  return layout.isCompact ? 'paged' : 'stacked';
}

/** Returns a ControlCard's `grid`, with the largest dial that fits the card. */
function getGrid(
  theme,
  {
    width,
    height,
    hasHeader = true,
    rowCount = 2,
    maxDialSize = theme.sizes.knobMax,
  },
) {
  const {scale, sizes, spacing, text} = theme;
  const columnCount = hasHeader
    ? HEADER_COLUMN_COUNT
    : (2 * HEADERLESS_COLUMN_COUNT) / rowCount;
  const cellWidth = width / columnCount;
  const headerHeight = hasHeader ? sizes.touchTarget : 0;
  const rowHeight = (height - headerHeight - spacing.lg) / rowCount;
  const captionHeight = text.label.lineHeight + text.value.lineHeight;
  const dialSize = clamp(
    Math.min(cellWidth - spacing.sm, rowHeight - captionHeight),
    sizes.knobMin,
    maxDialSize,
  );
  return {
    hasHeader,
    rowCount,
    dialSize: Math.floor(dialSize),
    isDense: cellWidth < DENSE_CELL_WIDTH * scale,
  };
}

function getTabletLayout(theme, size, arrangement) {
  const {primary, secondary} = TABLET_CARD_SHARES[arrangement];
  const getSharedGrid = ([widthFraction, heightFraction], maxDialSize) =>
    getGrid(theme, {
      width: size.width * widthFraction,
      height: size.height * heightFraction,
      maxDialSize,
    });
  return {
    cardsWidth: size.width * LANDSCAPE_CARD_FRACTION,
    grid: getSharedGrid(primary),
    secondaryGrid: {
      ...getSharedGrid(secondary, theme.sizes.knob),
      isSecondary: true,
    },
  };
}

function getSectionedLayout(theme, size, arrangement) {
  const {scale, sizes, spacing} = theme;
  const isStacked = arrangement === 'stacked';
  const splitDisplayWidth = Math.max(
    SPLIT_DISPLAY_MIN_WIDTH * scale,
    size.width * SPLIT_DISPLAY_FRACTION,
  );
  const cardsWidth =
    size.width - (arrangement === 'split' ? splitDisplayWidth + spacing.sm : 0);
  const headerMinHeight = isStacked
    ? STACKED_CARD_HEADER_MIN_HEIGHT
    : CARD_HEADER_MIN_HEIGHT;
  const isSingleRow =
    size.height < TWO_ROWS_MIN_HEIGHT * scale &&
    cardsWidth >= SINGLE_ROW_MIN_WIDTH * scale;
  return {
    cardsWidth,
    hasDenseChips: cardsWidth < DENSE_CHIPS_WIDTH * scale,
    grid: getGrid(theme, {
      width: cardsWidth,
      height:
        (size.height - sizes.touchTarget) *
        (isStacked ? STACKED_CARD_FRACTION : 1),
      hasHeader: size.height >= headerMinHeight * scale,
      rowCount: isSingleRow ? 1 : 2,
    }),
  };
}

/**
 * Returns the `arrangement` for a Panel of the measured `size`, the cards'
 * `grid`, and their `cardsWidth` where they are beside the display.
 */
export function getPanelLayout(theme, size) {
  const arrangement = chooseArrangement(theme, size);
  const hasSections = !(arrangement in TABLET_ROWS);
  const getLayout = hasSections ? getSectionedLayout : getTabletLayout;
  return {arrangement, hasSections, ...getLayout(theme, size, arrangement)};
}
