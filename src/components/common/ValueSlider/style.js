import {createStylesHook} from '../../../hooks/useTheme';

export const useStyles = createStylesHook(({colors, radii, sizes, spacing}) => {
  const thumbRadius = sizes.sliderThumb / 2;
  const bar = {
    position: 'absolute',
    height: sizes.sliderTrack,
    borderRadius: radii.pill,
  };
  return {
    slider: {flexGrow: 1, height: sizes.touchTarget},
    // Absolute, or its last measured width would keep the row from shrinking.
    input: {position: 'absolute', right: 0, left: 0, height: sizes.touchTarget},
    travel: {
      position: 'absolute',
      top: 0,
      right: thumbRadius,
      bottom: 0,
      left: thumbRadius,
      justifyContent: 'center',
    },
    track: {
      ...bar,
      right: -thumbRadius,
      left: -thumbRadius,
      backgroundColor: colors.sliderTrack,
    },
    fill: bar,
    fillFromStart: {marginLeft: -thumbRadius},
    origin: {
      ...bar,
      width: spacing.xxs,
      height: spacing.md,
      marginLeft: -spacing.xxs / 2,
      backgroundColor: colors.sliderTrack,
    },
    thumb: {
      position: 'absolute',
      width: sizes.sliderThumb,
      height: sizes.sliderThumb,
      marginLeft: -thumbRadius,
      backgroundColor: colors.text,
      borderRadius: radii.pill,
    },
  };
});
