import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(
  ({colors, opacity, sizes, spacing}) => {
    const band = {position: 'absolute', top: 0, bottom: 0};
    return {
      target: {alignItems: 'center'},
      strip: {backgroundColor: colors.card, borderRadius: spacing.xs},
      loop: {
        ...band,
        opacity: opacity.stepBar,
        backgroundColor: colors.accent,
      },
      viewport: {
        ...band,
        borderColor: colors.text,
        borderWidth: sizes.graphLine,
        borderRadius: spacing.xs,
      },
    };
  },
);
