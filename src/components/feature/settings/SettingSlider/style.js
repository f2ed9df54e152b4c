import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(({colors, radii, spacing}) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: -spacing.xs,
  },
  name: {flex: 1},
  value: {
    alignItems: 'center',
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xs + spacing.xxs,
    backgroundColor: colors.display,
    borderRadius: radii.small,
  },
}));
