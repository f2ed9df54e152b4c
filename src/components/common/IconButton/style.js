import {createStylesHook} from '../../../hooks/useTheme';

export const useStyles = createStylesHook(({colors, radii, sizes}) => ({
  target: {alignItems: 'center'},
  circle: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: sizes.border,
    borderRadius: radii.pill,
  },
}));
