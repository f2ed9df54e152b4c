import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(
  ({colors, opacity, radii, sizes, spacing}) => {
    const color = colors.modulation.envelope;
    const getHandleStyle = (width, height, backgroundColor) => ({
      position: 'absolute',
      width,
      height,
      marginTop: -height / 2,
      marginLeft: -width / 2,
      backgroundColor,
      borderRadius: radii.pill,
      pointerEvents: 'none',
    });
    return {
      canvas: {overflow: 'hidden'},
      column: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingTop: spacing.xxs,
      },
      time: {justifyContent: 'center'},
      loopRegion: {
        position: 'absolute',
        top: 0,
        opacity: opacity.loopRegion,
        backgroundColor: colors.accent,
      },
      marker: {position: 'absolute', top: 0},
      levelHandle: getHandleStyle(sizes.levelHandle, spacing.xs, color),
      selectedLevelHandle: {
        ...getHandleStyle(sizes.curveHandle, sizes.dot, colors.text),
        boxShadow: `0 0 ${spacing.md}px ${color}`,
      },
      curveHandle: {
        ...getHandleStyle(sizes.touchTarget, sizes.curveHandle, colors.raised),
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        borderColor: color,
        borderWidth: sizes.border,
      },
      inactiveHandle: {opacity: opacity.disabled},
    };
  },
);
