import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(
  ({colors, radii, sizes, spacing}) => ({
    container: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xxs,
      padding: spacing.md,
    },
    badge: {
      marginBottom: spacing.xs,
      padding: spacing.sm + spacing.xxs,
      backgroundColor: colors.selected,
      borderRadius: radii.pill,
    },
    text: {maxWidth: sizes.messageWidth, textAlign: 'center'},
  }),
);
