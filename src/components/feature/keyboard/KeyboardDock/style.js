import {createStylesHook} from '../../../../hooks/useTheme';

const KEYS_HEIGHT_SHARE = 0.122;

export const useStyles = createStylesHook(({layout, sizes, spacing}) => ({
  toolRow: {flexDirection: 'row', marginBottom: spacing.xxs},
  panic: {marginRight: spacing.xs},
  keyRow: {
    height: Math.round(
      Math.min(
        sizes.keysMax,
        Math.max(sizes.keysMin, layout.height * KEYS_HEIGHT_SHARE),
      ),
    ),
    flexDirection: 'row',
  },
}));
