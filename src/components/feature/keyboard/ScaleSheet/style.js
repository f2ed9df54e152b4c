import {createStylesHook} from '../../../../hooks/useTheme';
import {getPillStyle} from '../../../common/pillStyle';

export const useStyles = createStylesHook(theme => {
  const {colors, layout, spacing} = theme;
  const getCellStyle = columnCount => ({
    width: `${Math.floor(1000 / columnCount) / 10}%`,
    paddingHorizontal: spacing.xxs,
  });
  return {
    group: {gap: spacing.xxs},
    grid: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      marginHorizontal: -spacing.xxs,
    },
    keyCell: getCellStyle(6),
    scaleCell: getCellStyle(layout.isWide ? 3 : 2),
    option: {...getPillStyle(theme), paddingHorizontal: 0},
    selected: {
      backgroundColor: colors.selected,
      borderColor: colors.accentBorder,
    },
  };
});
