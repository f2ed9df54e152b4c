import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(
  ({colors, opacity, radii, sizes, spacing}) => ({
    playhead: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      left: -sizes.playheadDot / 2,
      width: sizes.playheadDot,
      alignItems: 'center',
      pointerEvents: 'none',
    },
    line: {
      flex: 1,
      width: sizes.border,
      opacity: opacity.playhead,
      backgroundColor: colors.text,
    },
    dot: {
      position: 'absolute',
      top: -sizes.playheadDot / 2,
      width: sizes.playheadDot,
      height: sizes.playheadDot,
      backgroundColor: colors.text,
      borderRadius: radii.pill,
      boxShadow: `0 0 ${spacing.sm}px ${colors.text}`,
    },
  }),
);
