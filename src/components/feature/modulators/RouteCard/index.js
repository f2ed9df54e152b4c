import {memo} from 'react';
import {View} from 'react-native';
import {FlatList} from 'react-native-gesture-handler';
import {findParameter} from '../../../../constants/parameters';
import {useAddRoute} from '../../../../hooks/useAddRoute';
import {useSourceSlots} from '../../../../hooks/useSourceSlots';
import {Button} from '../../../common/Button';
import {Card} from '../../../common/Card';
import {Typography} from '../../../common/Typography';
import {AmountControl} from '../../matrix/AmountControl';
import {DeleteSlotButton} from '../../matrix/DeleteSlotButton';
import {AddRouteButton} from '../AddRouteButton';
import {useStyles} from './style';

const SUGGESTED_DESTINATIONS = ['position', 'grainRate', 'pan'];

function NoRoutes({source, text}) {
  const styles = useStyles();
  const {isFull, addRoute} = useAddRoute(source);
  return (
    <View style={styles.empty}>
      <Typography>{text}</Typography>
      <Typography variant="detail" tone="textSecondary">
        Tap Route to choose a knob, or try one of these.
      </Typography>
      <View style={styles.suggestions}>
        {SUGGESTED_DESTINATIONS.map(destination => (
          <Button
            key={destination}
            title={findParameter(destination).label}
            isDisabled={isFull}
            onPress={() => addRoute(destination)}
          />
        ))}
      </View>
    </View>
  );
}

const RouteRow = memo(function RouteRow({slot}) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Typography variant="control" numberOfLines={2} style={styles.name}>
        {findParameter(slot.destination).label}
      </Typography>
      <AmountControl slot={slot} />
      <DeleteSlotButton slot={slot} />
    </View>
  );
});

/** A modulator's matrix slots, editable beside it. */
export const RouteCard = memo(function RouteCard({source, emptyText}) {
  const styles = useStyles();
  const slots = useSourceSlots(source);
  return (
    <Card
      title={slots.length > 1 ? `${slots.length} destinations` : 'Destinations'}
      accessory={<AddRouteButton source={source} />}
      style={styles.card}>
      {slots.length === 0 ? (
        <NoRoutes source={source} text={emptyText} />
      ) : (
        <FlatList
          data={slots}
          persistentScrollbar
          keyboardShouldPersistTaps="handled"
          style={styles.list}
          renderItem={({item}) => <RouteRow slot={item} />}
        />
      )}
    </Card>
  );
});
