import {createStylesHook} from '../../../hooks/useTheme';

export const useStyles = createStylesHook(
  ({colors, radii, sizes, spacing}) => ({
    container: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      padding: spacing.sm,
    },
    badge: {
      width: sizes.emptyStateIcon,
      height: sizes.emptyStateIcon,
      alignItems: 'center',
      justifyContent: 'center',
      marginBottom: spacing.sm,
      backgroundColor: colors.selected,
      borderRadius: radii.pill,
    },
    text: {maxWidth: sizes.messageWidth, textAlign: 'center'},
    // Narrower, so that a two-line title breaks near its middle.
    title: {maxWidth: sizes.messageWidth - 2 * spacing.xxl},
    actions: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      columnGap: spacing.sm,
      marginTop: spacing.xs,
    },
  }),
);
