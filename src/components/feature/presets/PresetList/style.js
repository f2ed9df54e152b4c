import {createStylesHook} from '../../../../hooks/useTheme';
import {getRowGap} from '../presetLayout';

export const useStyles = createStylesHook(theme => ({
  content: {flexGrow: 1},
  columns: {gap: getRowGap(theme)},
}));
