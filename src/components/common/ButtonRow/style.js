import {createStylesHook} from '../../../hooks/useTheme';

export const useStyles = createStylesHook(({spacing}) => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  button: {flexGrow: 1},
}));
