import {createStylesHook} from '../../../hooks/useTheme';
import {getPillStyle} from '../pillStyle';

export const useStyles = createStylesHook(theme => {
  const {colors, layout, radii, sizes, spacing} = theme;
  return {
    options: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
    grid: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      marginHorizontal: -spacing.xxs,
    },
    gridCell: {
      width: layout.isWide ? '20%' : '25%',
      paddingHorizontal: spacing.xxs,
    },
    option: getPillStyle(theme),
    gridOption: {paddingHorizontal: 0},
    selectedOption: {
      backgroundColor: colors.selected,
      borderColor: colors.accentBorder,
    },
    dot: {width: sizes.dot, height: sizes.dot, borderRadius: radii.pill},
  };
});
