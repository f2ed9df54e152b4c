import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(
  ({colors, layout, sizes, spacing}) => ({
    row: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingVertical: layout.isShort ? spacing.xxs : spacing.sm,
    },
    followingRow: {borderTopColor: colors.border, borderTopWidth: sizes.border},
    text: {flex: 1},
  }),
);
