import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(({sizes, spacing}) => ({
  editor: {gap: spacing.xxs},
  times: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
  },
  listenButton: {marginLeft: 'auto'},
  time: {flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm},
}));
