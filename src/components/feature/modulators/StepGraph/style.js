import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(
  ({colors, opacity, radii, sizes, spacing}) => {
    const color = colors.modulation.envelope;
    const getHandleStyle = (diameter, backgroundColor) => ({
      position: 'absolute',
      width: diameter,
      height: diameter,
      marginTop: -diameter / 2,
      marginLeft: -diameter / 2,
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
        paddingVertical: spacing.xxs,
      },
      loopRegion: {
        position: 'absolute',
        top: 0,
        bottom: sizes.stepFooterHeight,
        opacity: opacity.loopRegion,
        backgroundColor: colors.accent,
      },
      marker: {position: 'absolute', top: 0},
      levelHandle: getHandleStyle(sizes.levelHandle, color),
      selectedLevelHandle: {
        ...getHandleStyle(sizes.selectedLevelHandle, colors.text),
        boxShadow: `0 0 ${spacing.md}px ${color}`,
      },
      curveHandle: {
        ...getHandleStyle(sizes.curveHandle, colors.display),
        borderColor: color,
        borderWidth: sizes.graphLine,
      },
      selectedCurveHandle: {borderColor: colors.text},
      inactiveHandle: {opacity: opacity.disabled},
    };
  },
);
