import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(({spacing}) => ({
  stepper: {flexDirection: 'row', alignItems: 'center'},
  name: {minWidth: spacing.xl, textAlign: 'center'},
}));
