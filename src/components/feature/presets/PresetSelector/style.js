import {StyleSheet} from 'react-native';
import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(
  ({colors, layout, radii, sizes, spacing}) => ({
    selector: {
      ...(layout.isTablet
        ? {width: sizes.presetSelectorWidth, maxWidth: '54%'}
        : {flex: 1}),
      flexDirection: 'row',
    },
    pill: {
      ...StyleSheet.absoluteFill,
      backgroundColor: colors.card,
      borderColor: colors.borderStrong,
      borderWidth: sizes.border,
      borderRadius: radii.pill,
    },
    nameTarget: {flex: 1},
    // The text may use the arrows' padding, but their touches stay theirs.
    text: {
      alignItems: 'center',
      marginHorizontal: -spacing.md,
      pointerEvents: 'none',
    },
    nameRow: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
    },
    editedDot: {
      width: sizes.dot,
      height: sizes.dot,
      backgroundColor: colors.accent,
      borderRadius: radii.pill,
    },
    progressTrack: {
      position: 'absolute',
      right: spacing.xl,
      bottom: 0,
      left: spacing.xl,
    },
    progressLine: {
      height: sizes.progressLine,
      backgroundColor: colors.accent,
      borderRadius: radii.pill,
    },
  }),
);
