import {createStylesHook} from '../../../../hooks/useTheme';
import {getDisplayStyle} from '../../../common/displayStyle';

function getDisplayHeight({isTablet, isShort, isWide, height}, sizes) {
  if (isTablet) {
    return sizes.tallRegionView;
  }
  const isRoomy = isWide ? height >= sizes.regionViewMinViewHeight : !isShort;
  return isRoomy ? sizes.regionView : sizes.shortRegionView;
}

export const useStyles = createStylesHook(
  ({colors, layout, opacity, radii, sizes, spacing}) => {
    const column = {position: 'absolute', top: 0, bottom: 0, left: 0};
    return {
      display: {
        ...getDisplayStyle({colors, radii, sizes}),
        height: getDisplayHeight(layout, sizes),
        backgroundColor: colors.background,
      },
      // The inset shows the whole of a handle at either end of the sample.
      plot: {
        flex: 1,
        marginHorizontal: sizes.regionInset - sizes.border,
        pointerEvents: 'none',
      },
      layer: {...column, transformOrigin: 'left'},
      waveformLayer: {
        justifyContent: 'center',
        backgroundColor: colors.background,
      },
      mark: {
        ...column,
        width: sizes.rulerLabelWidth,
        paddingTop: spacing.xs,
        paddingLeft: spacing.xs,
        borderLeftColor: colors.rowLine,
        borderLeftWidth: sizes.border,
      },
      strongMark: {borderLeftColor: colors.barLine},
      onsets: {position: 'absolute', bottom: spacing.xs + spacing.xxs},
      shade: {
        ...column,
        opacity: opacity.outsideRegion,
        backgroundColor: colors.background,
      },
      handle: {
        ...column,
        left: -sizes.regionGripWidth / 2,
        width: sizes.regionGripWidth,
        alignItems: 'center',
        justifyContent: 'center',
      },
      handleLine: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        width: sizes.graphLine,
        backgroundColor: colors.textActive,
      },
      grip: {
        width: sizes.regionGripWidth,
        height: sizes.control,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xxs + sizes.border,
        backgroundColor: colors.textActive,
        borderRadius: radii.pill,
      },
      gripLine: {
        width: sizes.border,
        height: spacing.md,
        backgroundColor: colors.textOnAccent,
      },
      playhead: {
        ...column,
        width: sizes.graphLine,
        backgroundColor: colors.text,
      },
      scrollThumb: {
        position: 'absolute',
        right: 0,
        bottom: sizes.border,
        left: 0,
        height: sizes.progressLine,
        backgroundColor: colors.textSecondary,
        transformOrigin: 'left',
      },
    };
  },
);
