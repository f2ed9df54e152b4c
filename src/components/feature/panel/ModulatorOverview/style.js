import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(({colors, radii, spacing}) => ({
  grid: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    margin: spacing.xs,
    marginTop: 0,
  },
  cell: {padding: spacing.xxs},
  tile: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.background,
    borderRadius: radii.control,
  },
  name: {
    marginTop: spacing.xs,
    marginBottom: -spacing.xs,
    marginLeft: spacing.sm,
  },
}));
