import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {View} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';
import {findParameter} from '../../../../constants/parameters';
import {useSourceSlots} from '../../../../hooks/useSourceSlots';
import {useTheme} from '../../../../hooks/useTheme';
import {ROUTE_NAMES} from '../../../../navigator/config/routeNames';
import {createId} from '../../../../utils/createId';
import {formatAmount} from '../../../../utils/modSlots';
import {getSourceColor} from '../../../../utils/modulation';
import {SelectButton} from '../../../common/SelectButton';
import {Typography} from '../../../common/Typography';
import {AddRouteButton} from '../AddRouteButton';
import {useStyles} from './style';

/** One line of a modulator's destinations; each opens its Matrix row. */
export const RouteStrip = memo(function RouteStrip({source, emptyText}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const slots = useSourceSlots(source);
  const showSlot = slotId =>
    navigation.navigate(ROUTE_NAMES.matrix, {slotId, requestId: createId()});
  return (
    <View style={styles.strip}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.routes}>
        {slots.map(({id, destination, amount}) => (
          <SelectButton
            key={id}
            label="Show in Matrix"
            title={`${findParameter(destination).label} ${formatAmount(amount)}`}
            color={getSourceColor(colors, source)}
            onPress={() => showSlot(id)}
          />
        ))}
        {slots.length === 0 && (
          <Typography variant="detail" tone="textSecondary">
            {emptyText}
          </Typography>
        )}
      </ScrollView>
      <AddRouteButton source={source} isIconOnly={slots.length > 1} />
    </View>
  );
});
