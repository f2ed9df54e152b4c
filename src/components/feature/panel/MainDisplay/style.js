import {createStylesHook} from '../../../../hooks/useTheme';
import {getDisplayStyle} from '../../../common/displayStyle';
import {getPillStyle} from '../../../common/pillStyle';

export const useStyles = createStylesHook(
  ({colors, radii, sizes, spacing}) => ({
    display: {
      ...getDisplayStyle({colors, radii, sizes}),
      minHeight: sizes.displayMinHeight,
    },
    header: {flexDirection: 'row', paddingLeft: spacing.xs + spacing.xxs},
    actions: {flex: 1, flexDirection: 'row', justifyContent: 'flex-end'},
    loadButton: {marginHorizontal: spacing.xs},
    playTarget: {paddingHorizontal: (sizes.touchTarget - sizes.control) / 2},
    playPill: {
      ...getPillStyle({colors, radii, sizes, spacing}),
      backgroundColor: colors.selected,
      borderColor: colors.accentBorder,
    },
    roundPlayPill: {width: sizes.control, paddingHorizontal: 0},
    footer: {
      height: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      pointerEvents: 'box-none',
    },
    footerOverlay: {position: 'absolute', right: 0, bottom: 0},
    footerButton: {paddingHorizontal: (sizes.touchTarget - sizes.control) / 2},
    sourceLabel: {
      flex: 1,
      flexDirection: 'row',
      gap: spacing.sm,
      paddingLeft: spacing.md,
    },
    sourceName: {flexShrink: 1},
    sourceDetail: {flexShrink: 0},
    hint: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingBottom: spacing.sm,
      paddingHorizontal: spacing.sm,
    },
    hintRow: {
      flexDirection: 'row',
      gap: spacing.sm,
      paddingBottom: 0,
      paddingLeft: spacing.md,
    },
    hintRowText: {flexShrink: 1},
    hintBadge: {
      marginBottom: spacing.xs,
      padding: spacing.md,
      backgroundColor: colors.selected,
      borderRadius: radii.pill,
    },
    hintButtons: {flexDirection: 'row'},
    hintButtonsWithTitles: {gap: spacing.sm},
    hintText: {textAlign: 'center'},
  }),
);
