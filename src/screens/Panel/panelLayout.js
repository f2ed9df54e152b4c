import {TABLET_ROWS} from '../../constants/panelSections';
import {clamp} from '../../utils/parameterScale';

// In scaled points, of the whole view.
const TALL_TABLET = {width: 740, height: 1300};
const PORTRAIT_TABLET = {width: 740, height: 900};
const LANDSCAPE_TABLET = {width: 980, height: 680};
const SPLIT_MIN_WIDTH = 640;
// In scaled points, of the Panel.
const CARD_HEADER_MIN_HEIGHT = 262;
const STACKED_CARD_HEADER_MIN_HEIGHT = 354;
const DENSE_CELL_WIDTH = 64;

/** The share of a split Panel's width that its cards take. */
export const SPLIT_CARDS_SHARE = 0.56;

// `columnCount` is the widest row's, and `heightShare` one card's at most.
const ARRANGEMENTS = {
  stacked: {columnCount: 5, widthShare: 1, heightShare: 0.52},
  paged: {columnCount: 6, widthShare: 1, heightShare: 1},
  split: {columnCount: 6, widthShare: SPLIT_CARDS_SHARE, heightShare: 1},
  tall: {columnCount: 10, widthShare: 1, heightShare: 0.23},
  portrait: {columnCount: 13, widthShare: 1, heightShare: 0.32},
  landscape: {columnCount: 17, widthShare: 1, heightShare: 0.47},
};

function chooseArrangement({layout, scale}) {
  const width = layout.width / scale;
  const height = layout.height / scale;
  const canHold = view => width >= view.width && height >= view.height;
  if (canHold(TALL_TABLET) && height > width) {
    return 'tall';
  }
  if (canHold(PORTRAIT_TABLET)) {
    return 'portrait';
  }
  if (canHold(LANDSCAPE_TABLET)) {
    return 'landscape';
  }
  if (width >= SPLIT_MIN_WIDTH && width > height) {
    return 'split';
  }
  return layout.isCompact ? 'paged' : 'stacked';
}

/**
 * Returns the Panel's `arrangement`, and the largest `dialSize` at which its
 * two-row cards fit the measured `size`.
 */
export function getPanelLayout(theme, size) {
  const {scale, sizes, spacing, text} = theme;
  const arrangement = chooseArrangement(theme);
  const {columnCount, widthShare, heightShare} = ARRANGEMENTS[arrangement];
  const hasSections = !(arrangement in TABLET_ROWS);
  const headerMinHeight =
    arrangement === 'stacked'
      ? STACKED_CARD_HEADER_MIN_HEIGHT
      : CARD_HEADER_MIN_HEIGHT;
  const hasHeaders = size.height >= headerMinHeight * scale;

  const cardHeight =
    (size.height - (hasSections ? sizes.touchTarget : 0)) * heightShare;
  const headerHeight = hasHeaders ? sizes.touchTarget : 0;
  const captionHeight = text.label.lineHeight + text.value.lineHeight;
  const rowHeight = (cardHeight - headerHeight - spacing.lg) / 2;
  const cellWidth = (size.width * widthShare) / columnCount;
  const dialSize = clamp(
    Math.min(cellWidth - spacing.sm, rowHeight - captionHeight),
    sizes.knobMin,
    sizes.knobMax,
  );
  return {
    arrangement,
    hasSections,
    hasHeaders,
    dialSize: Math.floor(dialSize),
    isDense: cellWidth < DENSE_CELL_WIDTH * scale,
  };
}
