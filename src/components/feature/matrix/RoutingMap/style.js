import {createStylesHook} from '../../../../hooks/useTheme';
import {getDisplayStyle} from '../../../common/displayStyle';

export const useStyles = createStylesHook(theme => {
  const {spacing} = theme;
  return {
    map: {
      ...getDisplayStyle(theme),
      flex: 1,
      flexDirection: 'row',
      gap: spacing.md,
      paddingHorizontal: spacing.xl,
      paddingVertical: spacing.lg,
    },
    names: {justifyContent: 'space-around'},
    sourceNames: {alignItems: 'flex-end'},
  };
});
