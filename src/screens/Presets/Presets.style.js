import {createStylesHook} from '../../hooks/useTheme';

export const useStyles = createStylesHook(({spacing}) => ({
  screen: {flex: 1, gap: spacing.xs},
}));
