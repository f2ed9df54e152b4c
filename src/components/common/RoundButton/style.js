import {createStylesHook} from '../../../hooks/useTheme';

export const useStyles = createStylesHook(({colors, radii, sizes}) => ({
  target: {alignItems: 'center'},
  face: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.display,
    borderColor: colors.borderStrong,
    borderWidth: sizes.border,
    borderRadius: radii.pill,
  },
  faceOn: {backgroundColor: colors.selected, borderColor: colors.accentBorder},
}));
