import Plus from 'lucide-react-native/icons/plus';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from '../../components/common/Button';
import {MeasuredView} from '../../components/common/MeasuredView';
import {ScreenHeader} from '../../components/common/ScreenHeader';
import {Typography} from '../../components/common/Typography';
import {EmptyMatrix} from '../../components/feature/matrix/EmptyMatrix';
import {JumpOffer} from '../../components/feature/matrix/JumpOffer';
import {
  RoutingMap,
  canDrawRoutingMap,
} from '../../components/feature/matrix/RoutingMap';
import {SlotList} from '../../components/feature/matrix/SlotList';
import {LIMITS} from '../../constants/limits';
import {useTheme} from '../../hooks/useTheme';
import {selectIsMatrixFull, selectModSlots} from '../../stores/selectors';
import {modSlotAdded} from '../../stores/slices/patch';
import {createBlankSlot, createRoutedSlot} from '../../utils/modSlots';
import {useStyles} from './Matrix.style';

/**
 * Route params: the `destination` or `slotId` to highlight, and a `requestId`
 * that changes each time the list must scroll to it.
 */
export function MatrixScreen({navigation, route}) {
  const styles = useStyles();
  const {layout} = useTheme();
  const dispatch = useDispatch();
  const slots = useSelector(selectModSlots);
  const isFull = useSelector(selectIsMatrixFull);
  const {destination, slotId, requestId} = route.params ?? {};
  const isHighlighted = slot =>
    slot.destination === destination || slot.id === slotId;
  const hasOffer = destination !== undefined && !slots.some(isHighlighted);
  const hasMap =
    layout.isTablet && slots.length > 0 && canDrawRoutingMap(slots);

  const addSlot = slot => {
    dispatch(modSlotAdded({slot}));
    navigation.replaceParams({slotId: slot.id, requestId: slot.id});
  };
  const addRoute = (source, path) => addSlot(createRoutedSlot(source, path));

  return (
    <View style={styles.screen}>
      <ScreenHeader title="Matrix">
        {slots.length > 0 && (
          <Typography variant="label" tone="textSecondary">
            {slots.length} of {LIMITS.maxModSlots}
          </Typography>
        )}
        <Button
          title="Add slot"
          icon={Plus}
          isDisabled={isFull}
          onPress={() => addSlot(createBlankSlot(destination))}
        />
      </ScreenHeader>
      {isFull && (
        <Typography role="alert" variant="detail" tone="textActive">
          The matrix is full. Delete a slot to add another.
        </Typography>
      )}
      {hasOffer && (
        <JumpOffer
          destination={destination}
          isFull={isFull}
          onAdd={source => addRoute(source, destination)}
          onDismiss={() => navigation.replaceParams({requestId})}
        />
      )}
      <View style={styles.body}>
        {hasMap && <RoutingMap slots={slots} isHighlighted={isHighlighted} />}
        <MeasuredView testID="slot list" style={styles.list}>
          {size =>
            slots.length === 0 ? (
              <EmptyMatrix onAdd={addRoute} />
            ) : (
              <SlotList
                key={requestId}
                slots={slots}
                size={size}
                isHighlighted={isHighlighted}
              />
            )
          }
        </MeasuredView>
      </View>
    </View>
  );
}
