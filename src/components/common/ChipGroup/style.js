import {createStylesHook} from '../../../hooks/useTheme';
import {getPillStyle} from '../pillStyle';

export const useStyles = createStylesHook(theme => {
  const {colors, spacing} = theme;
  return {
    scroller: {flexGrow: 0, flexShrink: 0},
    row: {flexGrow: 1, gap: spacing.xs},
    cell: {flexGrow: 1},
    chip: {
      ...getPillStyle(theme),
      paddingHorizontal: spacing.sm,
      borderColor: colors.border,
    },
    denseScroller: {marginHorizontal: -spacing.xxs},
    denseRow: {gap: 0},
    denseTarget: {paddingHorizontal: spacing.xxs},
    denseChip: {paddingHorizontal: spacing.xxs},
    selectedChip: {
      backgroundColor: colors.textActive,
      borderColor: colors.transparent,
    },
  };
});
