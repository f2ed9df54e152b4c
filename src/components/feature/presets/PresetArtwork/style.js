import {createStylesHook} from '../../../../hooks/useTheme';
import {getRowHeight} from '../presetLayout';

export const useStyles = createStylesHook(theme => {
  const size = getRowHeight(theme) - theme.spacing.lg;
  return {
    frame: {
      width: size,
      height: size,
      overflow: 'hidden',
      borderRadius: theme.radii.small,
    },
  };
});
