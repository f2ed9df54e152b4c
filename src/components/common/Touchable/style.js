import {createStylesHook} from '../../../hooks/useTheme';

export const useStyles = createStylesHook(({sizes}) => ({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
}));
