import {createStylesHook} from '../../../hooks/useTheme';

export const useStyles = createStylesHook(({sizes, opacity}) => ({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  pressed: {opacity: opacity.pressed},
  disabled: {opacity: opacity.disabled},
}));
