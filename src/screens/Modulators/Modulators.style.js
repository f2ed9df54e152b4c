import {createStylesHook} from '../../hooks/useTheme';

export const useStyles = createStylesHook(({layout, spacing}) => ({
  screen: {flex: 1, gap: layout.isShort ? 0 : spacing.xs},
  header: {flexDirection: 'row', gap: spacing.xs},
  picker: {flex: 1},
}));
