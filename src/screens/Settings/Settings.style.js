import {createStylesHook} from '../../hooks/useTheme';

export const useStyles = createStylesHook(({spacing}) => ({
  screen: {flex: 1},
  columns: {flexDirection: 'row', gap: spacing.sm, marginVertical: spacing.xs},
  column: {flex: 1, gap: spacing.sm},
}));
