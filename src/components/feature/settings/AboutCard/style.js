import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(({spacing}) => ({
  content: {gap: spacing.sm, marginBottom: spacing.sm},
}));
