import {createStylesHook} from '../../../../hooks/useTheme';
import {getRowGap, getRowHeight} from '../presetLayout';

export const useStyles = createStylesHook(theme => {
  const {colors, radii, sizes, spacing} = theme;
  return {
    row: {
      height: getRowHeight(theme),
      flexDirection: 'row',
      marginBottom: getRowGap(theme),
      backgroundColor: colors.card,
      borderColor: colors.border,
      borderWidth: sizes.border,
      borderRadius: radii.card,
    },
    chosenRow: {
      backgroundColor: colors.selected,
      borderColor: colors.accentBorder,
    },
    loadTarget: {flex: 1, paddingLeft: spacing.sm - sizes.border},
  };
});
