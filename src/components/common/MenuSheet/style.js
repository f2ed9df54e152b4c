import {createStylesHook} from '../../../hooks/useTheme';

export const useStyles = createStylesHook(
  ({colors, radii, sizes, spacing}) => ({
    menu: {backgroundColor: colors.card, borderRadius: radii.card},
    action: {
      minHeight: sizes.touchTarget + spacing.xs,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
    },
    followingAction: {
      borderTopColor: colors.border,
      borderTopWidth: sizes.border,
    },
    title: {flex: 1},
  }),
);
