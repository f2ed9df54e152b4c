import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(
  ({colors, radii, sizes, spacing}) => ({
    wheels: {flexDirection: 'row'},
    horizontalWheels: {
      flexGrow: 1,
      flexBasis: sizes.horizontalWheelsWidth,
      height: sizes.touchTarget,
    },
    horizontalWheel: {
      flex: 1,
      paddingRight: spacing.xs + spacing.xxs,
      paddingVertical: (sizes.touchTarget - sizes.control) / 2,
    },
    verticalWheel: {
      width: sizes.touchTarget + spacing.xs,
      paddingRight: spacing.xs + spacing.xxs,
    },
    track: {
      flex: 1,
      backgroundColor: colors.display,
      borderColor: colors.borderStrong,
      borderWidth: sizes.border,
      borderRadius: radii.small,
    },
    ridges: {flex: 1, justifyContent: 'space-between', padding: spacing.sm},
    horizontalRidges: {flexDirection: 'row'},
    ridge: {
      minWidth: sizes.border,
      minHeight: sizes.border,
      backgroundColor: colors.track,
    },
    thumb: {
      position: 'absolute',
      bottom: 0,
      left: 0,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.selected,
      borderColor: colors.accentBorder,
      borderWidth: sizes.border,
      borderRadius: radii.small - sizes.border,
    },
    horizontalThumb: {top: 0, width: sizes.touchTarget},
    verticalThumb: {right: 0, height: sizes.wheelThumb},
  }),
);
