import {createStylesHook} from '../../../../hooks/useTheme';
import {getDisplayStyle} from '../../../common/displayStyle';

export const useStyles = createStylesHook(
  ({colors, layout, radii, sizes, spacing}) => ({
    display: {
      ...getDisplayStyle({colors, radii, sizes}),
      height:
        layout.height < sizes.regionViewMinViewHeight
          ? sizes.touchTarget + spacing.md
          : sizes.liveWaveformHeight,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.background,
    },
    layer: {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0},
    playhead: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      left: 0,
      width: sizes.graphLine,
      backgroundColor: colors.text,
    },
    note: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      backgroundColor: colors.raised,
      borderRadius: radii.pill,
    },
  }),
);
