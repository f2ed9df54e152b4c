import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(({spacing}) => ({
  strip: {flexDirection: 'row', gap: spacing.xs},
  routes: {alignItems: 'center', gap: spacing.xs},
}));
