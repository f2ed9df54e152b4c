import {createStylesHook} from '../../../../hooks/useTheme';
import {getDisplayStyle} from '../../../common/displayStyle';

export const useStyles = createStylesHook(
  ({colors, radii, sizes, spacing}) => ({
    display: {
      ...getDisplayStyle({colors, radii, sizes}),
      minHeight: sizes.displayMinHeight,
    },
    header: {
      flexDirection: 'row',
      justifyContent: 'space-between',
      paddingHorizontal: spacing.xs + spacing.xxs,
    },
    actions: {flexDirection: 'row'},
    footer: {
      flexDirection: 'row',
      gap: spacing.md,
      paddingTop: spacing.xs,
      paddingBottom: spacing.sm,
      paddingHorizontal: spacing.md,
    },
    sourceName: {flex: 1},
    hint: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingBottom: spacing.sm,
      paddingHorizontal: spacing.sm,
    },
    hintBadge: {
      marginBottom: spacing.xs,
      padding: spacing.md,
      backgroundColor: colors.selected,
      borderRadius: radii.pill,
    },
    hintText: {textAlign: 'center'},
  }),
);
