import {createStylesHook} from '../../../hooks/useTheme';
import {getPillStyle} from '../pillStyle';

export const useStyles = createStylesHook(theme => {
  const {radii, sizes, spacing} = theme;
  return {
    pill: getPillStyle(theme),
    pillWithChevron: {paddingRight: spacing.sm},
    dot: {width: sizes.dot, height: sizes.dot, borderRadius: radii.pill},
    title: {flexShrink: 1},
  };
});
