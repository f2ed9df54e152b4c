import {createStylesHook} from '../../../hooks/useTheme';

export const useStyles = createStylesHook(
  ({colors, radii, sizes, spacing}) => ({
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
      justifyContent: 'center',
      overflow: 'hidden',
      backgroundColor: colors.sliderTrack,
      borderRadius: radii.pill,
    },
    trackOn: {alignItems: 'flex-end'},
    thumb: {
      width: sizes.sliderThumb,
      height: sizes.sliderThumb,
      marginHorizontal: (sizes.switchHeight - sizes.sliderThumb) / 2,
      backgroundColor: colors.text,
      borderRadius: radii.pill,
    },
  }),
);
