import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {View} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';
import {findParameter} from '../../../../constants/parameters';
import {useSourceSlots} from '../../../../hooks/useSourceSlots';
import {useTheme} from '../../../../hooks/useTheme';
import {ROUTE_NAMES} from '../../../../navigator/config/routeNames';
import {createId} from '../../../../utils/createId';
import {getSourceColor} from '../../../../utils/modulation';
import {SelectButton} from '../../../common/SelectButton';
import {Typography} from '../../../common/Typography';
import {useRouteEffect} from '../../matrix/useRouteEffect';
import {AddRouteButton} from '../AddRouteButton';
import {useStyles} from './style';

function RouteChip({slot}) {
  const {colors} = useTheme();
  const navigation = useNavigation();
  const {effectText, inactiveReason} = useRouteEffect(slot);
  return (
    <SelectButton
      label="Show in Matrix"
      title={`${findParameter(slot.destination).label} · ${effectText}`}
      color={
        inactiveReason
          ? colors.textSecondary
          : getSourceColor(colors, slot.source)
      }
      onPress={() =>
        navigation.navigate(ROUTE_NAMES.matrix, {
          slotId: slot.id,
          requestId: createId(),
        })
      }
    />
  );
}

/** One line of a modulator's destinations; each opens its Matrix row. */
export const RouteStrip = memo(function RouteStrip({
  source,
  emptyText,
  hasAddButton = true,
}) {
  const styles = useStyles();
  const slots = useSourceSlots(source);
  return (
    <View style={styles.strip}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.routes}>
        {slots.map(slot => (
          <RouteChip key={slot.id} slot={slot} />
        ))}
        {slots.length === 0 && (
          <Typography variant="detail" tone="textSecondary">
            {emptyText}
          </Typography>
        )}
      </ScrollView>
      {hasAddButton && (
        <AddRouteButton source={source} isIconOnly={slots.length > 1} />
      )}
    </View>
  );
});
