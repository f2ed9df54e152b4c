import {createStylesHook} from '../../../../hooks/useTheme';
import {getPillStyle} from '../../../common/pillStyle';

export const useStyles = createStylesHook(theme => {
  const {sizes, spacing} = theme;
  return {
    toolbar: {
      // The meter's list floats over the surface.
      zIndex: 1,
      // Lines the round buttons up with the surface, despite their larger targets.
      marginHorizontal: (sizes.control - sizes.touchTarget) / 2,
      marginBottom: spacing.xxs,
    },
    row: {flexDirection: 'row', alignItems: 'center'},
    spacer: {flex: 1},
    scaleTarget: {flexShrink: 1, marginRight: spacing.xs + spacing.xxs},
    scalePill: {
      ...getPillStyle(theme),
      gap: spacing.xs,
      paddingRight: spacing.sm,
    },
    narrowScalePill: {paddingHorizontal: spacing.xs, paddingRight: spacing.xs},
    scaleName: {flexShrink: 1},
    glide: {marginLeft: spacing.xs + spacing.xxs},
  };
});
