import {createStylesHook} from '../../hooks/useTheme';

export const useStyles = createStylesHook(({spacing}) => ({
  fill: {flex: 1},
  grow: {flexGrow: 1},
  row: {flexDirection: 'row', gap: spacing.sm},
  tablet: {flex: 1, gap: spacing.sm},
}));
