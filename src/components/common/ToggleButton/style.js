import {createStylesHook} from '../../../hooks/useTheme';
import {getPillStyle} from '../pillStyle';

export const useStyles = createStylesHook(theme => ({
  pill: getPillStyle(theme),
  pillOn: {
    backgroundColor: theme.colors.selected,
    borderColor: theme.colors.accentBorder,
  },
}));
