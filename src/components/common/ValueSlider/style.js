import {StyleSheet} from 'react-native';
import {createStylesHook} from '../../../hooks/useTheme';

export const useStyles = createStylesHook(({colors, radii, sizes, spacing}) => {
  const thumbRadius = sizes.sliderThumb / 2;
  const bar = {
    position: 'absolute',
    height: sizes.sliderTrack,
    borderRadius: radii.pill,
  };
  const mask = {position: 'absolute', top: 0, bottom: 0};
  return {
    slider: {flexGrow: 1, height: sizes.touchTarget},
    // Absolute, or its last measured width would keep the row from shrinking.
    inputFrame: StyleSheet.absoluteFill,
    // A row stretches Android's SeekBar, which is only as high as its thumb.
    input: {flexDirection: 'row', height: sizes.touchTarget},
    leftMask: {...mask, left: -thumbRadius, marginRight: sizes.touchTarget / 2},
    rightMask: {
      ...mask,
      right: -thumbRadius,
      marginLeft: sizes.touchTarget / 2,
    },
    travel: {
      position: 'absolute',
      top: 0,
      right: thumbRadius,
      bottom: 0,
      left: thumbRadius,
      justifyContent: 'center',
      pointerEvents: 'box-none',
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
      alignItems: 'center',
      justifyContent: 'center',
      marginLeft: -thumbRadius,
      backgroundColor: colors.text,
      borderRadius: radii.pill,
      boxShadow: `0 ${sizes.border}px ${spacing.xs}px ${colors.scrim}`,
    },
    thumbDot: {width: sizes.dot, height: sizes.dot, borderRadius: radii.pill},
  };
});
