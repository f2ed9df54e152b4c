import {createStylesHook} from '../../../../hooks/useTheme';
import {getPillStyle} from '../../../common/pillStyle';

export const useStyles = createStylesHook(theme => {
  const {spacing} = theme;
  return {
    toolbar: {
      // The meter's list floats over the surface.
      zIndex: 1,
      marginBottom: spacing.xxs,
    },
    row: {flexDirection: 'row', alignItems: 'center'},
    // These line the round buttons up with the surface, despite their larger targets.
    firstButton: {alignItems: 'flex-start'},
    lastButton: {alignItems: 'flex-end'},
    spacer: {flex: 1},
    scaleTarget: {flexShrink: 1, marginRight: spacing.xs + spacing.xxs},
    scalePill: {
      ...getPillStyle(theme),
      gap: spacing.xs,
      paddingRight: spacing.sm,
    },
    narrowScalePill: {paddingLeft: spacing.sm},
    scaleName: {flexShrink: 1},
    glide: {marginLeft: spacing.xs + spacing.xxs},
  };
});
