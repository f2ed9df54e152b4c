import {createStylesHook} from '../../../../hooks/useTheme';
import {getDisplayStyle} from '../../../common/displayStyle';

export const useStyles = createStylesHook(theme => {
  const {layout, spacing} = theme;
  const knobPadding = layout.isShort ? spacing.xs : spacing.sm;
  return {
    view: {flex: 1, paddingBottom: layout.hasTabRail ? 0 : spacing.xxs},
    body: {
      flex: 1,
      flexDirection: layout.isLandscape ? 'row' : 'column',
      gap: layout.isShort ? spacing.xs + spacing.xxs : spacing.sm,
    },
    // With no border, the surface has exactly the measured size.
    display: {...getDisplayStyle(theme), borderWidth: 0},
    knobs: {
      flexDirection: 'row',
      flexWrap: layout.isLandscape ? 'wrap' : 'nowrap',
      alignContent: 'space-evenly',
      justifyContent: 'center',
      paddingHorizontal: 0,
      paddingVertical: layout.isLandscape ? 0 : knobPadding,
    },
  };
});
