import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(({spacing}) => ({
  row: {flex: 1, marginLeft: -spacing.xs},
  button: {alignItems: 'center'},
}));
