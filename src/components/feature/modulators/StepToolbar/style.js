import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(({sizes, spacing}) => ({
  stepper: {
    flexGrow: 1,
    flexDirection: 'row',
    marginLeft: -spacing.xs,
  },
  selection: {
    minWidth: sizes.minStepWidth,
    alignItems: 'center',
    justifyContent: 'center',
  },
  loopButton: {flexShrink: 1},
}));
