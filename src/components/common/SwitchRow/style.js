import {StyleSheet} from 'react-native';
import {createStylesHook} from '../../../hooks/useTheme';

export const useStyles = createStylesHook(({colors, radii, sizes, spacing}) => {
  const getMarkStyle = (diameter, backgroundColor) => ({
    width: diameter,
    height: diameter,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor,
    borderRadius: radii.pill,
  });
  return {
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.sm,
    },
    text: {flex: 1},
    track: {
      width: sizes.switchWidth,
      height: sizes.switchHeight,
      overflow: 'hidden',
      borderRadius: radii.pill,
    },
    outline: {
      ...StyleSheet.absoluteFill,
      backgroundColor: colors.background,
      borderColor: colors.sliderTrack,
      borderWidth: sizes.border,
      borderRadius: radii.pill,
    },
    thumb: getMarkStyle(sizes.switchHeight, colors.transparent),
    onMark: {
      ...getMarkStyle(sizes.switchOnMark, colors.text),
      boxShadow: `0 0 ${spacing.xxs}px ${colors.glow}`,
    },
    offMark: getMarkStyle(sizes.switchOffMark, colors.textSecondary),
  };
});
