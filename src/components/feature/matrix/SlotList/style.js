import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(({spacing}) => ({
  columns: {gap: spacing.sm},
  cell: {paddingBottom: spacing.sm},
}));
