import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(
  ({colors, radii, sizes, spacing}) => ({
    column: {minWidth: 2 * sizes.takeButton, alignItems: 'center'},
    ring: {
      width: sizes.takeButton,
      height: sizes.takeButton,
      alignItems: 'center',
      marginTop: spacing.md,
      marginBottom: spacing.sm,
      borderColor: colors.text,
      borderWidth: sizes.takeButtonRing,
      borderRadius: radii.pill,
    },
    startMark: {
      width: sizes.takeButton - spacing.lg,
      height: sizes.takeButton - spacing.lg,
      backgroundColor: colors.recording,
      borderRadius: radii.pill,
    },
    stopMark: {
      width: sizes.iconLarge,
      height: sizes.iconLarge,
      backgroundColor: colors.recording,
      borderRadius: radii.small,
    },
  }),
);
