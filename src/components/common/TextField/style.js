import {createStylesHook} from '../../../hooks/useTheme';

export const useStyles = createStylesHook(
  ({colors, radii, sizes, spacing, text}) => ({
    field: {gap: spacing.xs},
    input: {
      height: sizes.touchTarget,
      paddingHorizontal: spacing.md,
      fontFamily: text.body.fontFamily,
      fontSize: text.body.fontSize,
      color: colors.text,
      backgroundColor: colors.card,
      borderColor: colors.borderStrong,
      borderWidth: sizes.border,
      borderRadius: radii.control,
    },
    invalidInput: {borderColor: colors.danger},
  }),
);
