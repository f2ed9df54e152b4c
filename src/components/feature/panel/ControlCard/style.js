import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(({layout, sizes, spacing}) => ({
  card: {flexBasis: 0, paddingHorizontal: spacing.xs, paddingVertical: 0},
  header: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.sm,
    paddingRight: spacing.xxs,
  },
  rows: {
    flexGrow: 1,
    justifyContent: 'space-around',
    gap: layout.isShort ? spacing.xs : spacing.sm,
    paddingBottom: spacing.sm,
  },
  headerlessRows: {flexGrow: 1, justifyContent: 'space-evenly'},
  row: {flexDirection: 'row', justifyContent: 'center'},
  titleCell: {justifyContent: 'center'},
  cellTitle: {marginHorizontal: -spacing.xs, textAlign: 'center'},
}));
