import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(({sizes, spacing}) => ({
  amount: {
    width: sizes.amountWidth,
    alignItems: 'center',
    marginLeft: spacing.xs,
  },
}));
