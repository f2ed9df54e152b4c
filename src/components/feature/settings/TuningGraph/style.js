import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(
  ({colors, radii, sizes, spacing}) => ({
    graph: {
      alignItems: 'center',
      gap: spacing.xs,
      marginBottom: spacing.sm,
      padding: spacing.sm,
      backgroundColor: colors.display,
      borderRadius: radii.control,
    },
    notes: {alignSelf: 'stretch', flexDirection: 'row'},
    note: {flex: 1, alignItems: 'center', gap: spacing.xs},
    plot: {
      alignSelf: 'stretch',
      height: sizes.tuningGraphHeight,
      justifyContent: 'center',
    },
    axis: {height: sizes.border, backgroundColor: colors.track},
    bar: {
      position: 'absolute',
      right: spacing.xs,
      left: spacing.xs,
      backgroundColor: colors.accentStart,
      borderRadius: spacing.xxs,
    },
    flatBar: {backgroundColor: colors.accentEnd},
  }),
);
