import {createStylesHook} from '../../../hooks/useTheme';

export const useStyles = createStylesHook(
  ({colors, radii, sizes, spacing}) => ({
    card: {
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      backgroundColor: colors.card,
      borderColor: colors.border,
      borderWidth: sizes.border,
      borderRadius: radii.card,
    },
    highlighted: {
      backgroundColor: colors.selected,
      borderColor: colors.accentBorder,
    },
    header: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
    },
    badge: {
      width: sizes.cardBadge,
      height: sizes.cardBadge,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.selected,
      borderRadius: radii.small,
    },
    title: {flexGrow: 1, flexShrink: 1},
  }),
);
