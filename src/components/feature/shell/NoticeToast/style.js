import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(
  ({colors, layout, radii, sizes, spacing}) => ({
    card: {
      maxWidth: Math.min(sizes.sheetWidth, layout.width - spacing.xl),
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      backgroundColor: colors.raised,
      borderColor: colors.borderStrong,
      borderWidth: sizes.border,
      borderRadius: radii.card,
      boxShadow: `0 ${spacing.sm}px ${spacing.xl}px ${colors.scrim}`,
    },
    text: {flexShrink: 1, gap: spacing.xxs},
  }),
);
