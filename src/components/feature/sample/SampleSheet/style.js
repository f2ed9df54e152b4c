import {createStylesHook} from '../../../../hooks/useTheme';

/** A short, wide view has the settings beside the waveform. */
export const hasTwoColumns = ({layout, sizes}) =>
  layout.isCompact && layout.width >= 2 * sizes.sampleColumnWidth;

/** Returns the width, in scaled points, of a phone whose sheet is as wide as a column. */
export function getColumnWidth(theme) {
  const {layout, scale, sizes, spacing} = theme;
  const sheetWidth = Math.min(layout.width, sizes.wideSheetWidth);
  const width = hasTwoColumns(theme)
    ? (sheetWidth + spacing.lg) / 2
    : sheetWidth;
  return width / scale;
}

export const useStyles = createStylesHook(theme => {
  const {layout, sizes, spacing} = theme;
  const gap = layout.isShort ? spacing.xxs : spacing.sm;
  return {
    columns: hasTwoColumns(theme)
      ? {flexDirection: 'row', gap: spacing.lg}
      : {gap: spacing.xxs},
    column: hasTwoColumns(theme) ? {flex: 1, gap} : {gap},
    rows: {flexGrow: 1},
    kindCaption: {flexDirection: 'row', justifyContent: 'space-between'},
    beatCount: {alignItems: 'center'},
    buttons: {flexDirection: 'row', gap: spacing.sm},
    browseButton: {flexGrow: 1},
    setUpButton: {flexGrow: 1, flexShrink: 1},
    rootTools: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
    },
    octave: {textAlign: 'center'},
    spinner: {height: sizes.tallRegionView},
  };
});
