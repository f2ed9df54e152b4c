import {View} from 'react-native';
import {findParameter} from '../../../../constants/parameters';
import {getRadioProps} from '../../../common/radioProps';
import {Touchable} from '../../../common/Touchable';
import {Typography} from '../../../common/Typography';
import {ParameterSegments} from '../../parameters/ParameterSegments';
import {ParameterToggle} from '../../parameters/ParameterToggle';
import {ResponseCurve} from '../ResponseCurve';
import {useStyles} from './style';

function Accessory({path}) {
  return findParameter(path).type === 'bool' ? (
    <ParameterToggle path={path} />
  ) : (
    <ParameterSegments path={path} />
  );
}

function TitleTabs({cards, card, variant, onChange}) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Card" style={styles.tabs}>
      {cards.map(value => (
        <Touchable
          key={value.title}
          {...getRadioProps({value, label: value.title}, card, onChange)}
          style={styles.title}>
          <Typography
            variant={variant}
            tone={value === card ? 'text' : 'textSecondary'}
            numberOfLines={1}>
            {value.title}
          </Typography>
          {value === card && <View style={styles.tabMark} />}
        </Touchable>
      ))}
    </View>
  );
}

export function CardHeader({cards, card, isSecondary, onChange}) {
  const styles = useStyles();
  const variant = isSecondary ? 'barTitle' : 'heading';
  return (
    <View style={styles.header}>
      {cards.length > 1 ? (
        <TitleTabs
          cards={cards}
          card={card}
          variant={variant}
          onChange={onChange}
        />
      ) : (
        <Typography role="heading" variant={variant} style={styles.title}>
          {card.title}
        </Typography>
      )}
      {card.hasResponseCurve && <ResponseCurve style={styles.headerCurve} />}
      {card.accessory && <Accessory path={card.accessory} />}
    </View>
  );
}
