import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(({spacing}) => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  search: {flex: 1},
  tags: {flex: 2},
}));
