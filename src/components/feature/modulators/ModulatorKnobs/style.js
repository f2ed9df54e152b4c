import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(({layout, spacing}) => ({
  controls: {flexGrow: 1},
  toolbar: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  knobs: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: layout.isShort ? 0 : spacing.xs,
  },
  knob: {flex: 1},
}));
