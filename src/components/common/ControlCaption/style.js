import {createStylesHook} from '../../../hooks/useTheme';

export const useStyles = createStylesHook(({spacing}) => ({
  caption: {
    alignItems: 'center',
    // A long value may borrow from its neighbours' margins.
    marginHorizontal: -spacing.xs,
    // Grows the touch target to full size without moving the text.
    marginTop: -spacing.sm + spacing.xxs,
    paddingTop: spacing.sm - spacing.xxs,
    marginBottom: -spacing.sm,
    paddingBottom: spacing.sm,
  },
}));
