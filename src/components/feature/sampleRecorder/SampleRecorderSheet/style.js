import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(
  ({colors, layout, radii, sizes, spacing}) => {
    // A short view has the button beside the waveform.
    const isRow = layout.isCompact && layout.isWide;
    return {
      hint: {marginTop: -spacing.sm},
      body: {flexDirection: isRow ? 'row' : 'column', gap: spacing.lg},
      monitor: {gap: spacing.md, ...(isRow && {flex: 1})},
      display: {
        minHeight: sizes.liveWaveformHeight,
        overflow: 'hidden',
        backgroundColor: colors.background,
        borderColor: colors.border,
        borderWidth: sizes.border,
        borderRadius: radii.card,
      },
      messageDisplay: {marginTop: spacing.xs},
    };
  },
);
