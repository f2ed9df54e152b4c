import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(({sizes, spacing}) => ({
  card: {flexBasis: 0, paddingHorizontal: spacing.xs, paddingVertical: 0},
  header: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.sm,
    paddingRight: spacing.xxs,
  },
  slimHeader: {paddingTop: spacing.xs, paddingLeft: spacing.sm},
  rows: {
    flexGrow: 1,
    justifyContent: 'space-around',
    gap: spacing.xs,
    paddingBottom: spacing.sm,
  },
  row: {flexDirection: 'row'},
  centredRow: {flexDirection: 'row', justifyContent: 'center'},
}));
