import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(({colors, radii, spacing}) => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.md,
    backgroundColor: colors.display,
    borderRadius: radii.control,
  },
  error: {backgroundColor: colors.dangerSurface},
  text: {flex: 1, gap: spacing.xxs},
}));
