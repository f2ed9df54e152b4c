import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(
  ({colors, radii, sizes, spacing}) => ({
    row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    track: {
      flex: 1,
      height: sizes.inputMeterHeight,
      overflow: 'hidden',
      backgroundColor: colors.track,
      borderRadius: radii.pill,
    },
    bar: {flex: 1, backgroundColor: colors.success, transformOrigin: 'left'},
    clippedBar: {backgroundColor: colors.recording},
    readout: {width: sizes.control, textAlign: 'right'},
  }),
);
