import {createStylesHook} from '../../../../hooks/useTheme';
import {getDisplayStyle} from '../../../common/displayStyle';
import {hasNarrowControls, isPageScrolled, isSideBySide} from '../layoutRules';

export const useStyles = createStylesHook(theme => {
  const {layout, sizes, spacing} = theme;
  return {
    page: {flexGrow: 1, gap: layout.isShort ? spacing.xs : spacing.sm},
    sideBySide: {flex: 1, flexDirection: 'row', gap: spacing.sm},
    sidebar: {
      flexGrow: 0,
      width: hasNarrowControls(theme)
        ? sizes.narrowModulatorControlsWidth
        : sizes.modulatorControlsWidth,
    },
    sidebarContent: {flexGrow: 1},
    tablet: {
      flex: 1,
      flexDirection: layout.isLandscape ? 'row' : 'column',
      gap: spacing.sm,
    },
    tabletEditor: {flex: 2, gap: spacing.sm},
    display: {
      flex: 1,
      minHeight: isSideBySide(theme) ? 0 : sizes.graphMinHeight,
      // A drag on the graph edits it, so a page that scrolls needs a gutter.
      marginRight: isPageScrolled(theme) ? spacing.xxl : 0,
      ...getDisplayStyle(theme),
    },
    scrollHint: {
      position: 'absolute',
      top: sizes.graphMinHeight / 2,
      right: spacing.xs,
    },
    displayHeader: {
      flexDirection: 'row',
      alignItems: 'baseline',
      justifyContent: 'space-between',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: layout.isShort ? spacing.xs : spacing.sm,
    },
    detail: {flex: 1, textAlign: 'right'},
    controls: {
      paddingHorizontal: layout.isShort ? spacing.sm : spacing.md,
      ...(isSideBySide(theme) && !layout.isTablet && {flexGrow: 1}),
    },
  };
});
