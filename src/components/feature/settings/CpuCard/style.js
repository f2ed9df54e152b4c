import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(
  ({colors, radii, sizes, spacing}) => ({
    meter: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingBottom: spacing.sm,
    },
    name: {width: sizes.meterNameWidth},
    track: {
      flex: 1,
      height: sizes.meterHeight,
      overflow: 'hidden',
      backgroundColor: colors.track,
      borderRadius: radii.pill,
    },
    fill: {flex: 1, backgroundColor: colors.success, borderRadius: radii.pill},
    highFill: {backgroundColor: colors.danger},
    value: {minWidth: sizes.touchTarget, textAlign: 'right'},
  }),
);
