import {createStylesHook} from '../../../hooks/useTheme';

export const useStyles = createStylesHook(({opacity}) => ({
  caption: {alignSelf: 'stretch', alignItems: 'center'},
  pressed: {opacity: opacity.pressed},
}));
