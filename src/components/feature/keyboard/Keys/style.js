import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(
  ({colors, opacity, radii, sizes, spacing}) => ({
    keys: {flex: 1, overflow: 'hidden', borderRadius: sizes.keyRadius},
    disabled: {opacity: opacity.disabled},
    target: {
      position: 'absolute',
      top: 0,
      alignItems: 'center',
      justifyContent: 'flex-end',
      paddingBottom: spacing.xs,
    },
    blackTarget: {zIndex: 1, paddingBottom: spacing.xs + spacing.xxs},
    light: {
      position: 'absolute',
      top: 0,
      overflow: 'hidden',
      borderBottomLeftRadius: sizes.keyRadius,
      borderBottomRightRadius: sizes.keyRadius,
    },
    markSlot: {
      width: sizes.scaleMark,
      height: sizes.scaleMark,
      borderRadius: radii.pill,
    },
    mark: {backgroundColor: colors.secondaryKnob},
    tonicMark: {backgroundColor: colors.accentBorder},
  }),
);
