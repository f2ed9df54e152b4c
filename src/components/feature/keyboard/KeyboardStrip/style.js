import {createStylesHook} from '../../../../hooks/useTheme';

export const useStyles = createStylesHook(({sizes}) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    // Lines the round buttons up with the cards, despite their larger targets.
    marginHorizontal: (sizes.control - sizes.touchTarget) / 2,
  },
}));
