import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(
  ({colors, radii, sizes, spacing}) => ({
    dock: {
      alignItems: 'center',
      paddingBottom: spacing.xs,
      paddingHorizontal: spacing.xs,
      pointerEvents: 'box-none',
    },
    overlay: {position: 'absolute', right: 0, bottom: 0, left: 0},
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
