import {createStylesHook} from '../../hooks/useTheme';
import {SPLIT_CARDS_SHARE} from './panelLayout';

export const useStyles = createStylesHook(({spacing}) => ({
  fill: {flex: 1},
  grow: {flexGrow: 1},
  row: {flexDirection: 'row', gap: spacing.sm},
  tablet: {flex: 1, gap: spacing.sm},
  cardsBesideDisplay: {width: '52%'},
  splitCards: {width: `${SPLIT_CARDS_SHARE * 100}%`},
}));
