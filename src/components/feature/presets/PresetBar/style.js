import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(({layout, sizes}) => ({
  bar: {height: sizes.touchTarget, flexDirection: 'row', alignItems: 'center'},
  wordmark: {flex: 1},
  actions: {
    ...(layout.isTablet && {flex: 1}),
    flexDirection: 'row',
    justifyContent: 'flex-end',
  },
}));
