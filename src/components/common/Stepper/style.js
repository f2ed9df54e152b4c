import {createStylesHook} from '../../../hooks/useTheme';

export const useStyles = createStylesHook(() => ({
  stepper: {flexDirection: 'row', alignItems: 'center'},
}));
