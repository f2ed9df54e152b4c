import {createStylesHook} from '../../hooks/useTheme';

function getTabStyle({layout, spacing}) {
  if (!layout.hasTabLabels) {
    return {flexGrow: 1};
  }
  return layout.isWide
    ? {
        flexDirection: 'row',
        gap: spacing.sm,
        padding: spacing.sm,
        marginHorizontal: layout.isTablet ? spacing.md : 0,
      }
    : {flex: 1, gap: spacing.xxs, paddingVertical: spacing.xs + spacing.xxs};
}

export const useStyles = createStylesHook(theme => {
  const {colors, radii, sizes, spacing} = theme;
  return {
    bar: {
      flexDirection: 'row',
      justifyContent: 'center',
      marginTop: spacing.xs,
      backgroundColor: colors.card,
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
    },
    rail: {
      marginVertical: spacing.xs,
      marginLeft: spacing.xs,
      padding: spacing.xs,
      backgroundColor: colors.card,
      borderRadius: radii.card,
    },
    tab: {alignItems: 'center', ...getTabStyle(theme)},
    iconCircle: {
      width: sizes.tabIcon,
      height: sizes.tabIcon,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      backgroundColor: colors.display,
      borderRadius: radii.pill,
    },
  };
});
