import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(
  ({colors, radii, sizes, spacing}) => ({
    tiles: {flexDirection: 'row', gap: spacing.sm, marginVertical: spacing.xs},
    tile: {
      flex: 1,
      gap: spacing.xs,
      padding: spacing.sm,
      backgroundColor: colors.display,
      borderColor: colors.border,
      borderWidth: sizes.border,
      borderRadius: radii.control,
    },
    selectedTile: {backgroundColor: colors.card},
    tileHeader: {
      flexDirection: 'row',
      alignItems: 'baseline',
      justifyContent: 'space-between',
    },
    thumbnail: {height: sizes.thumbnailHeight},
  }),
);
