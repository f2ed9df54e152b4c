import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(({spacing}) => ({
  table: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  tableText: {flex: 1},
}));
