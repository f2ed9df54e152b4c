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
      justifyContent: 'space-between',
      gap: spacing.sm,
    },
  }),
);
