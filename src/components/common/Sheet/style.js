import {createStylesHook} from '../../../hooks/useTheme';

export const useStyles = createStylesHook(
  ({colors, layout, radii, sizes, spacing}) => ({
    sheet: {
      marginHorizontal: Math.max(0, (layout.width - sizes.sheetWidth) / 2),
    },
    wideSheet: {
      marginHorizontal: Math.max(0, (layout.width - sizes.wideSheetWidth) / 2),
    },
    background: {
      backgroundColor: colors.display,
      borderColor: colors.borderStrong,
      borderWidth: sizes.border,
      borderBottomWidth: 0,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
    },
    handle: {
      alignSelf: 'center',
      width: sizes.sheetHandleWidth,
      height: spacing.xs,
      marginTop: spacing.sm,
      backgroundColor: colors.track,
      borderRadius: radii.pill,
    },
    content: {gap: spacing.md, paddingHorizontal: spacing.lg},
    // The padding lets the last field scroll out from under the keyboard.
    fullHeightContent: {
      minHeight: layout.height,
      paddingBottom: layout.height / 2,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      // Lines Close up with the content, despite its larger target.
      marginRight: (sizes.control - sizes.touchTarget) / 2,
      marginBottom: -spacing.sm,
    },
    // A title of two lines keeps the clearance that centring gives to one.
    title: {
      flex: 1,
      paddingVertical: spacing.sm + spacing.xxs,
      paddingRight: spacing.sm,
    },
    titleWithDetail: {flex: 1, paddingVertical: spacing.xs + spacing.xxs},
  }),
);
