import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(({colors, sizes, spacing}) => ({
  hint: {marginBottom: spacing.md},
  item: {
    paddingVertical: spacing.xs,
    borderTopColor: colors.border,
    borderTopWidth: sizes.border,
  },
}));
