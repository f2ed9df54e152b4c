import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(
  ({colors, opacity, radii, sizes, spacing}) => {
    const band = {position: 'absolute', top: 0, bottom: 0};
    return {
      container: {gap: spacing.xs},
      strip: {
        height: sizes.touchTarget,
        overflow: 'hidden',
        backgroundColor: colors.card,
        borderRadius: spacing.xs,
      },
      shade: {
        ...band,
        opacity: opacity.disabled,
        backgroundColor: colors.card,
      },
      before: {left: 0},
      after: {right: 0},
      frame: {
        ...band,
        borderColor: colors.textActive,
        borderWidth: sizes.graphLine,
        borderRadius: spacing.xs,
      },
      progress: {
        position: 'absolute',
        bottom: 0,
        left: 0,
        height: sizes.progressLine,
        backgroundColor: colors.accent,
        borderRadius: radii.pill,
      },
      caption: {flexDirection: 'row', justifyContent: 'space-between'},
    };
  },
);
