import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(({spacing}) => ({
  name: {minWidth: spacing.xl, textAlign: 'center'},
}));
