import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(({spacing}) => ({
  summary: {marginBottom: spacing.sm},
}));
