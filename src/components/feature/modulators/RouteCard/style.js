import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(({sizes, spacing}) => ({
  card: {flex: 1},
  list: {flex: 1, marginRight: -spacing.sm},
  row: {flexDirection: 'row', alignItems: 'center'},
  name: {width: sizes.routeNameWidth, paddingRight: spacing.sm},
  empty: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: spacing.sm,
  },
  suggestions: {flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs},
}));
