import {createStylesHook} from '../../../hooks/useTheme';
import {getPillStyle} from '../pillStyle';

export const useStyles = createStylesHook(theme => {
  const {colors, sizes, spacing} = theme;
  return {
    pill: getPillStyle(theme),
    large: {height: sizes.touchTarget, paddingHorizontal: spacing.lg},
    primary: {
      borderWidth: 0,
      overflow: 'hidden',
      paddingHorizontal: spacing.lg,
    },
    title: {flexShrink: 1},
    danger: {backgroundColor: colors.dangerSurface, borderColor: colors.danger},
  };
});
