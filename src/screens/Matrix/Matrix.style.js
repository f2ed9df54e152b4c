import {createStylesHook} from '../../hooks/useTheme';

export const useStyles = createStylesHook(({layout, spacing}) => ({
  screen: {flex: 1, gap: spacing.xs},
  body: {
    flex: 1,
    flexDirection: layout.isLandscape ? 'row-reverse' : 'column',
    gap: spacing.sm,
  },
  list: {flex: 1},
}));
