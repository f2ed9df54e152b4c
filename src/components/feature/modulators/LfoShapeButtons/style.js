import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(
  ({colors, radii, sizes, spacing}) => ({
    row: {flexGrow: 1, flexDirection: 'row', marginHorizontal: -spacing.xs},
    button: {alignItems: 'center'},
    face: {
      width: sizes.control,
      height: sizes.control,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
    },
    selectedFace: {backgroundColor: colors.background},
  }),
);
