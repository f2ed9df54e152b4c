import {createStylesHook} from '../../hooks/useTheme';

export const useStyles = createStylesHook(({layout, spacing}) => ({
  root: {flex: 1, flexDirection: layout.hasTabRail ? 'row-reverse' : 'column'},
  main: {
    flex: 1,
    gap: layout.isShort ? spacing.xxs : spacing.xs,
    paddingTop: layout.isShort ? spacing.xs : spacing.sm,
    paddingBottom: layout.hasTabRail ? spacing.xs : 0,
    paddingHorizontal: layout.isShort ? spacing.sm : spacing.md,
  },
  screen: {flex: 1},
}));
