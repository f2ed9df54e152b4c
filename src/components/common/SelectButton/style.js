import {createStylesHook} from '../../../hooks/useTheme';
import {getPillStyle} from '../pillStyle';

export const useStyles = createStylesHook(theme => {
  const {radii, sizes} = theme;
  return {
    pill: getPillStyle(theme),
    dot: {width: sizes.dot, height: sizes.dot, borderRadius: radii.pill},
    title: {flexShrink: 1},
  };
});
