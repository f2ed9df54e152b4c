import {createStylesHook} from '../../../hooks/useTheme';

export const useStyles = createStylesHook(({opacity, spacing}) => ({
  // A long value may borrow from its neighbours' margins.
  caption: {alignItems: 'center', marginHorizontal: -spacing.xs},
  pressed: {opacity: opacity.pressed},
}));
