import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(
  ({colors, layout, radii, sizes, spacing}) => ({
    card: {flexBasis: 0, paddingHorizontal: spacing.xs, paddingVertical: 0},
    secondary: {backgroundColor: colors.secondaryCard},
    header: {
      height: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      paddingRight: spacing.xxs,
    },
    title: {paddingHorizontal: spacing.sm},
    tabs: {flexDirection: 'row'},
    tabMark: {
      position: 'absolute',
      right: spacing.sm,
      bottom: spacing.sm,
      left: spacing.sm,
      height: sizes.graphLine,
      backgroundColor: colors.accent,
      borderRadius: radii.pill,
    },
    headerCurve: {marginLeft: spacing.xs, marginRight: spacing.sm},
    rows: {
      flexGrow: 1,
      justifyContent: 'space-around',
      gap: layout.isShort ? spacing.xs : spacing.sm,
      paddingBottom: spacing.sm,
    },
    headerlessRows: {flexGrow: 1, justifyContent: 'space-evenly'},
    row: {flexDirection: 'row', justifyContent: 'center'},
    titleCell: {justifyContent: 'center', gap: spacing.xs},
    cellTitle: {marginHorizontal: -spacing.xs, textAlign: 'center'},
    cellCurve: {flexGrow: 0, marginHorizontal: spacing.xxs},
    nextCard: {
      alignSelf: 'center',
      alignItems: 'center',
      paddingHorizontal: spacing.xs,
      backgroundColor: colors.display,
      borderRadius: radii.control,
    },
  }),
);
