import {createStylesHook} from '../../../../hooks/useTheme';

const KEYS_HEIGHT_FRACTION = 0.122;

export const useStyles = createStylesHook(({layout, sizes, spacing}) => ({
  toolRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginBottom: spacing.xxs,
    marginRight: (sizes.control - sizes.touchTarget) / 2,
  },
  tools: {flexDirection: 'row'},
  keyRow: {
    height: Math.round(
      Math.min(
        sizes.keysMax,
        Math.max(sizes.keysMin, layout.height * KEYS_HEIGHT_FRACTION),
      ),
    ),
    flexDirection: 'row',
  },
}));
