import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(({sizes}) => ({
  bar: {height: sizes.touchTarget, flexDirection: 'row', alignItems: 'center'},
}));
