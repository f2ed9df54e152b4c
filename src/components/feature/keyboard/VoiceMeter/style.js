import {createStylesHook} from '../../../../hooks/useTheme';

// In scaled points. In a narrower view the meter's three parts stack.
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
      area: {flex: 1, alignItems: 'flex-end', marginRight: spacing.xs},
      meter: isInline
        ? {flexDirection: 'row', alignItems: 'center', gap: spacing.sm}
        : {alignItems: 'center', gap: spacing.xxs},
      counter: {width: sizes.meterWidth, textAlign: 'center'},
      dots: {flexDirection: 'row', gap: spacing.xs},
      dot: {...track, width: sizes.dot, height: sizes.dot},
      activeDot: {backgroundColor: colors.accent},
      released: {opacity: opacity.pressed},
      levels: {width: 6 * sizes.dot + 5 * spacing.xs, gap: sizes.border},
      levelTrack: {...track, height: isInline ? spacing.xs : spacing.xxs},
      levelBar: {
        flex: 1,
        backgroundColor: colors.textActive,
        transformOrigin: 'left',
      },
      list: {
        position: 'absolute',
        right: 0,
        bottom: sizes.touchTarget,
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
      voiceRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
      voiceName: {width: spacing.xxl},
      voiceCount: {width: spacing.xxl, textAlign: 'right'},
      grainTrack: {...track, flex: 1, height: spacing.xs},
      grainBar: {flex: 1, backgroundColor: colors.accent},
    };
  },
);
