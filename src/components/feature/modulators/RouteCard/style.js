import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(({layout, sizes, spacing}) => ({
  card: layout.isLandscape ? {width: sizes.routeCardWidth} : {flex: 1},
  list: {flex: 1, marginRight: -spacing.sm},
  row: {flexDirection: 'row', alignItems: 'center'},
  name: {width: sizes.routeNameWidth, paddingRight: spacing.sm},
  empty: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: spacing.sm,
  },
  suggestions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
}));
