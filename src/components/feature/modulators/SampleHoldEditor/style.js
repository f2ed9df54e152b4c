import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(({sizes}) => ({
  row: {flexGrow: 1, flexDirection: 'row', alignItems: 'center'},
  column: {minWidth: sizes.routeNameWidth, alignItems: 'center'},
}));
