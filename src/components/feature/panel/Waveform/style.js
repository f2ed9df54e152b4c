import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(({colors, opacity, radii, sizes}) => {
  const column = {position: 'absolute', top: 0, bottom: 0};
  const lineWidth = sizes.border * 1.5;
  return {
    overlay: {...column, left: 0, right: 0, pointerEvents: 'none'},
    dimPlot: {opacity: opacity.waveform},
    shade: {
      ...column,
      backgroundColor: colors.display,
      borderColor: colors.textActive,
      opacity: opacity.outsideRegion,
    },
    before: {left: 0, borderRightWidth: sizes.border},
    after: {right: 0, borderLeftWidth: sizes.border},
    range: {...column, left: 0},
    window: {flex: 1, overflow: 'hidden', opacity: opacity.litWaveform},
    litPlot: {position: 'absolute', top: 0, left: 0},
    line: {
      ...column,
      left: -lineWidth / 2,
      width: lineWidth,
      backgroundColor: colors.text,
    },
    marker: {...column, left: -sizes.positionHandle / 2, alignItems: 'center'},
    stem: {
      flex: 1,
      width: sizes.border,
      backgroundColor: colors.text,
      opacity: opacity.disabled,
    },
    handle: {
      width: sizes.positionHandle,
      height: sizes.positionHandle,
      backgroundColor: colors.text,
      borderRadius: radii.pill,
    },
  };
});
