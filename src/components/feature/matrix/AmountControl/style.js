import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(({sizes, spacing}) => ({
  amount: {
    width: sizes.touchTarget,
    alignItems: 'center',
    marginLeft: spacing.xs,
  },
}));
