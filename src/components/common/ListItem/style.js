import {createStylesHook} from '../../../hooks/useTheme';

export const useStyles = createStylesHook(({sizes, spacing}) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  text: {flex: 1, marginRight: spacing.xs},
  indentedText: {marginLeft: spacing.md},
}));
