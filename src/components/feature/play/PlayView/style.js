import {createStylesHook} from '../../../../hooks/useTheme';
import {getDisplayStyle} from '../../../common/displayStyle';

export const hasKnobsBeside = layout => layout.isLandscape && layout.isWide;

export const useStyles = createStylesHook(theme => {
  const {layout, spacing} = theme;
  const isBeside = hasKnobsBeside(layout);
  const knobPadding = layout.isShort ? spacing.xs : spacing.sm;
  return {
    view: {flex: 1, paddingBottom: layout.hasTabRail ? 0 : spacing.xxs},
    body: {
      flex: 1,
      flexDirection: isBeside ? 'row' : 'column',
      gap: layout.isShort ? spacing.xs + spacing.xxs : spacing.sm,
    },
    // With no border, the surface has exactly the measured size.
    display: {...getDisplayStyle(theme), borderWidth: 0},
    showGrains: {position: 'absolute', top: spacing.xxs, right: spacing.sm},
    knobs: {
      flexDirection: 'row',
      flexWrap: isBeside ? 'wrap' : 'nowrap',
      alignContent: 'space-evenly',
      justifyContent: 'center',
      paddingHorizontal: 0,
      paddingVertical: isBeside ? 0 : knobPadding,
    },
  };
});
