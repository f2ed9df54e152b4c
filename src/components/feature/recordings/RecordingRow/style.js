import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(({colors, sizes}) => ({
  progress: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: sizes.progressLine,
    backgroundColor: colors.accent,
    transformOrigin: 'left',
  },
}));
