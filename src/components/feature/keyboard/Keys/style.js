import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(({opacity, sizes, spacing}) => ({
  keys: {flex: 1, overflow: 'hidden', borderRadius: sizes.keyRadius},
  disabled: {opacity: opacity.disabled},
  target: {
    position: 'absolute',
    top: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.xs,
  },
  blackTarget: {zIndex: 1},
}));
