import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(
  ({colors, opacity, radii, sizes, spacing}) => ({
    plot: {
      position: 'absolute',
      top: spacing.sm,
      bottom: spacing.sm,
      left: 0,
      flexDirection: 'row',
    },
    dimmedPlot: {opacity: opacity.disabled},
    playhead: {
      width: sizes.graphLine,
      backgroundColor: colors.recording,
      borderRadius: radii.pill,
    },
  }),
);
