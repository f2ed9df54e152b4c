import {createStylesHook} from '../../../../hooks/useTheme';
import {getDisplayStyle} from '../../../common/displayStyle';

export const useStyles = createStylesHook(theme => {
  const {colors, opacity, sizes, spacing, text} = theme;
  const overlay = {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'none',
  };
  return {
    surface: {flex: 1},
    disabled: {opacity: opacity.disabled},
    backdrop: {
      ...overlay,
      justifyContent: 'center',
      opacity: opacity.surfaceWaveform,
    },
    overlay,
    outline: {
      ...overlay,
      ...getDisplayStyle(theme),
      backgroundColor: colors.transparent,
    },
    rows: {flex: 1, flexDirection: 'column-reverse'},
    row: {
      flex: 1,
      justifyContent: 'center',
      borderTopColor: colors.rowLine,
      borderTopWidth: sizes.border,
    },
    tonicFill: {
      ...overlay,
      backgroundColor: colors.text,
      opacity: opacity.tonicRow,
    },
    soundingFill: {
      ...overlay,
      backgroundColor: colors.accent,
      opacity: opacity.soundingRow,
    },
    hidden: {opacity: 0},
    rowName: {marginLeft: spacing.md},
    // A square centred on the origin, which a transform moves to its finger.
    anchor: {
      position: 'absolute',
      top: -sizes.ring / 2,
      left: -sizes.ring / 2,
      width: sizes.ring,
      height: sizes.ring,
    },
    fingerLine: {
      position: 'absolute',
      left: (sizes.ring - sizes.border) / 2,
      width: sizes.border,
      marginTop: sizes.ring / 2,
      backgroundColor: colors.text,
      opacity: opacity.fingerLine,
    },
    ringName: {
      position: 'absolute',
      top: (sizes.ring - text.control.lineHeight) / 2,
      width: sizes.ring,
      textAlign: 'center',
    },
  };
});
