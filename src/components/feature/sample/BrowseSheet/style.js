import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(({colors, sizes, spacing}) => ({
  fileButton: {marginVertical: spacing.xs},
  sectionTitle: {marginBottom: spacing.sm},
  row: {
    paddingVertical: spacing.xs + spacing.xxs,
    borderTopColor: colors.border,
    borderTopWidth: sizes.border,
  },
  hint: {paddingVertical: spacing.md},
}));
