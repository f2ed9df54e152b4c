import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(({sizes, spacing}) => ({
  card: {
    height: sizes.slotRowHeight,
    justifyContent: 'center',
    paddingTop: spacing.xs,
    paddingRight: spacing.xs,
    paddingBottom: 0,
  },
  line: {flexDirection: 'row'},
  route: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
  },
  destination: {flexShrink: 1},
}));
