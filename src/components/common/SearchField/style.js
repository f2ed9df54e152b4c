import {createStylesHook} from '../../../hooks/useTheme';

export const useStyles = createStylesHook(
  ({colors, radii, sizes, spacing, text}) => {
    const pillInset = (sizes.touchTarget - sizes.searchField) / 2;
    return {
      field: {
        height: sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: spacing.md,
      },
      pill: {
        position: 'absolute',
        top: pillInset,
        right: 0,
        bottom: pillInset,
        left: 0,
        backgroundColor: colors.card,
        borderColor: colors.borderStrong,
        borderWidth: sizes.border,
        borderRadius: radii.pill,
      },
      focusedPill: {borderColor: colors.accentBorder},
      input: {
        position: 'relative',
        flex: 1,
        minWidth: 0,
        height: sizes.touchTarget,
        paddingHorizontal: spacing.sm,
        paddingVertical: 0,
        fontFamily: text.body.fontFamily,
        fontSize: text.body.fontSize,
        color: colors.text,
      },
    };
  },
);
