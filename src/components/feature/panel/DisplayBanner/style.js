import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(
  ({colors, radii, sizes, spacing}) => ({
    dock: {
      position: 'absolute',
      right: spacing.xs,
      bottom: spacing.xs,
      left: spacing.xs,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    banner: {
      width: '100%',
      maxWidth: sizes.sheetWidth,
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingLeft: spacing.md,
      paddingRight: spacing.sm,
      backgroundColor: colors.raised,
      borderColor: colors.borderStrong,
      borderWidth: sizes.border,
      borderRadius: radii.control,
    },
    error: {backgroundColor: colors.dangerSurface, borderColor: colors.danger},
    text: {flex: 1, paddingVertical: spacing.xs},
  }),
);
