import {createStylesHook} from '../../../../hooks/useTheme';
import {getPillStyle} from '../../../common/pillStyle';

export const useStyles = createStylesHook(theme => {
  const {colors, radii, sizes, spacing} = theme;
  return {
    target: {alignItems: 'center'},
    pill: {
      ...getPillStyle(theme),
      minWidth: sizes.control,
      paddingHorizontal: spacing.sm + spacing.xxs,
      borderColor: colors.border,
    },
    recordingPill: {
      backgroundColor: colors.dangerSurface,
      borderColor: colors.recording,
    },
    mark: {
      width: sizes.recordMark,
      height: sizes.recordMark,
      backgroundColor: colors.recording,
      borderRadius: radii.pill,
    },
    stopMark: {borderRadius: spacing.xxs},
  };
});
