import {createStylesHook} from '../../../hooks/useTheme';
import {getPillStyle} from '../pillStyle';

export const useStyles = createStylesHook(theme => {
  const {colors, radii, sizes, spacing} = theme;
  return {
    options: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
    option: getPillStyle(theme),
    selectedOption: {
      backgroundColor: colors.selected,
      borderColor: colors.accentBorder,
    },
    dot: {width: sizes.dot, height: sizes.dot, borderRadius: radii.pill},
  };
});
