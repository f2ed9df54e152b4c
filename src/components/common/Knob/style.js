import {createStylesHook} from '../../../hooks/useTheme';

export const useStyles = createStylesHook(({sizes}) => ({
  knob: {minWidth: sizes.touchTarget},
  touchArea: {alignItems: 'center'},
}));
