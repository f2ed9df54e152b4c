import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(({sizes, spacing}) => ({
  row: {flex: 1, flexDirection: 'row', marginLeft: -spacing.xs},
  button: {
    flex: 1,
    minWidth: 0,
    maxWidth: sizes.touchTarget,
    alignItems: 'center',
  },
}));
