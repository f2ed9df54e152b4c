import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(({colors, radii, sizes}) => ({
  frame: {
    height: sizes.responseCurveHeight,
    overflow: 'hidden',
    backgroundColor: colors.background,
    borderRadius: radii.small,
  },
}));
