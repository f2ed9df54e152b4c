import {createStylesHook} from '../../../hooks/useTheme';

export const useStyles = createStylesHook(({sizes, spacing}) => ({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: {flexGrow: 1},
}));
