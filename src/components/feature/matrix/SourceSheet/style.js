import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(({colors, radii, spacing}) => ({
  toolbar: {flexDirection: 'row', justifyContent: 'space-between'},
  prompt: {
    padding: spacing.md,
    backgroundColor: colors.selected,
    borderRadius: radii.control,
  },
}));
