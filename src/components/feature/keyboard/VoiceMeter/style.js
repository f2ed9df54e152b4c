import {createStylesHook} from '../../../../hooks/useTheme';

// In scaled points. In a narrower view the dots sit above the counter.
const INLINE_MIN_WIDTH = 640;

export const useStyles = createStylesHook(
  ({colors, layout, opacity, radii, scale, sizes, spacing}) => {
    const isInline = layout.width >= INLINE_MIN_WIDTH * scale;
    const track = {
      overflow: 'hidden',
      backgroundColor: colors.track,
      borderRadius: radii.pill,
    };
    return {
      area: {
        flex: 1,
        alignItems: 'flex-end',
        marginRight: layout.isNarrow ? spacing.xxs : spacing.sm,
      },
      meter: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: layout.isNarrow ? spacing.xs : spacing.sm,
      },
      readout: isInline
        ? {flexDirection: 'row', alignItems: 'center', gap: spacing.sm}
        : {alignItems: 'flex-end', gap: spacing.xs, paddingTop: spacing.xs},
      counter: {minWidth: sizes.meterWidth, textAlign: 'right'},
      dots: {flexDirection: 'row', gap: spacing.xs},
      dot: {...track, width: sizes.dot, height: sizes.dot},
      activeDot: {backgroundColor: colors.accent},
      released: {opacity: opacity.pressed},
      levels: {flexDirection: 'row', gap: spacing.xxs},
      levelTrack: {
        ...track,
        width: sizes.levelBarWidth,
        height: sizes.levelBarHeight,
      },
      levelBar: {
        flex: 1,
        backgroundColor: colors.textActive,
        transformOrigin: 'bottom',
      },
      list: {
        position: 'absolute',
        right: 0,
        width: sizes.voiceListWidth,
        gap: spacing.xs,
        padding: spacing.md,
        pointerEvents: 'none',
        backgroundColor: colors.raised,
        borderColor: colors.borderStrong,
        borderWidth: sizes.border,
        borderRadius: radii.control,
        boxShadow: `0 ${spacing.xs}px ${spacing.lg}px ${colors.scrim}`,
      },
      listAbove: {bottom: sizes.touchTarget},
      listBelow: {top: sizes.touchTarget},
      voiceRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
      voiceName: {width: spacing.xxl},
      voiceCount: {width: spacing.xxl, textAlign: 'right'},
      grainTrack: {...track, flex: 1, height: spacing.xs},
      grainBar: {flex: 1, backgroundColor: colors.accent},
    };
  },
);
