import {createStylesHook} from '../../../hooks/useTheme';

export const useStyles = createStylesHook(({colors, radii, sizes, spacing}) => {
  const trackInset = (sizes.touchTarget - sizes.control) / 2;
  return {
    row: {
      flexDirection: 'row',
      height: sizes.touchTarget,
      paddingHorizontal: spacing.xxs,
    },
    track: {
      position: 'absolute',
      top: trackInset,
      right: 0,
      bottom: trackInset,
      left: 0,
      backgroundColor: colors.background,
      borderColor: colors.border,
      borderWidth: sizes.border,
      borderRadius: radii.pill,
    },
    target: {flexGrow: 1},
    segment: {
      height: sizes.segment,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.sm + spacing.xxs,
      borderRadius: radii.pill,
    },
    selectedSegment: {backgroundColor: colors.selected},
  };
});
