import {createStylesHook} from '../../../../hooks/useTheme';
import {getDisplayStyle} from '../../../common/displayStyle';

export const useStyles = createStylesHook(
  ({colors, layout, radii, sizes, spacing}) => ({
    page: {flexGrow: 1, gap: layout.isShort ? spacing.xs : spacing.sm},
    sideBySide: {flexDirection: 'row', gap: spacing.sm},
    sidebar: {width: sizes.modulatorControlsWidth},
    tablet: {flex: 1, gap: spacing.sm},
    tabletControls: {
      flexDirection: layout.isLandscape ? 'row' : 'column',
      gap: spacing.sm,
      ...(layout.isLandscape ? {height: sizes.routeCardHeight} : {flex: 1}),
    },
    display: {
      flex: 1,
      minHeight: sizes.graphMinHeight,
      ...getDisplayStyle({colors, radii, sizes}),
    },
    displayHeader: {
      flexDirection: 'row',
      alignItems: 'baseline',
      justifyContent: 'space-between',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: layout.isShort ? spacing.xs : spacing.sm,
    },
    detail: {flexShrink: 1},
    controls: {
      paddingHorizontal: layout.isShort ? spacing.sm : spacing.md,
      ...(layout.isWide && layout.isLandscape && {flexGrow: 1}),
      ...(layout.isTablet && layout.isLandscape && {flexBasis: 0}),
    },
  }),
);
