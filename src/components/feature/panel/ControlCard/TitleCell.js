import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {View} from 'react-native';
import {Icon} from '../../../common/Icon';
import {Touchable} from '../../../common/Touchable';
import {Typography} from '../../../common/Typography';
import {ResponseCurve} from '../ResponseCurve';
import {useStyles} from './style';

const getShortTitle = card => card.shortTitle ?? card.title;

function NextCardButton({card, onChange}) {
  const styles = useStyles();
  return (
    <Touchable
      label={`Show ${card.title}`}
      onPress={() => onChange(card)}
      style={styles.nextCard}>
      <Icon glyph={ChevronRight} size="iconSmall" tone="textSecondary" />
      <Typography variant="caption" tone="textSecondary" numberOfLines={1}>
        {getShortTitle(card)}
      </Typography>
    </Touchable>
  );
}

/** Stands in for the header in a card that is too short for one. */
export function TitleCell({cards, card, onChange, style}) {
  const styles = useStyles();
  const nextCard = cards[(cards.indexOf(card) + 1) % cards.length];
  return (
    <View style={[styles.titleCell, style]}>
      <Typography
        role="heading"
        variant="smallValue"
        tone="textActive"
        numberOfLines={1}
        style={styles.cellTitle}>
        {getShortTitle(card)}
      </Typography>
      {card.hasResponseCurve && <ResponseCurve style={styles.cellCurve} />}
      {nextCard !== card && (
        <NextCardButton card={nextCard} onChange={onChange} />
      )}
    </View>
  );
}
