import ArrowRight from 'lucide-react-native/icons/arrow-right';
import {memo} from 'react';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {
  findModulationSource,
  findParameter,
} from '../../../../constants/parameters';
import {useOpenSheet} from '../../../../hooks/useOpenSheet';
import {useTheme} from '../../../../hooks/useTheme';
import {modSlotChanged} from '../../../../stores/slices/patch';
import {formatRoute} from '../../../../utils/modSlots';
import {getSourceColor} from '../../../../utils/modulation';
import {Card} from '../../../common/Card';
import {Icon} from '../../../common/Icon';
import {SelectButton} from '../../../common/SelectButton';
import {AmountControl} from '../AmountControl';
import {DeleteSlotButton} from '../DeleteSlotButton';
import {DestinationSheet} from '../DestinationSheet';
import {SourceSheet} from '../SourceSheet';
import {useStyles} from './style';

const SHEETS = {source: SourceSheet, destination: DestinationSheet};

export const SlotRow = memo(function SlotRow({slot, width, isHighlighted}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const dispatch = useDispatch();
  const openSheet = useOpenSheet();
  const editField = field =>
    openSheet(SHEETS[field], {
      value: slot[field],
      onChange: value =>
        dispatch(modSlotChanged({id: slot.id, changes: {[field]: value}})),
    });
  return (
    <Card
      role="listitem"
      aria-label={formatRoute(slot)}
      aria-selected={isHighlighted}
      isHighlighted={isHighlighted}
      style={[styles.card, {width}]}>
      <View style={styles.route}>
        <SelectButton
          label="Source"
          title={findModulationSource(slot.source).label}
          color={getSourceColor(colors, slot.source)}
          onPress={() => editField('source')}
        />
        <Icon glyph={ArrowRight} size="iconSmall" tone="textSecondary" />
        <SelectButton
          label="Destination"
          title={findParameter(slot.destination).label}
          style={styles.destination}
          onPress={() => editField('destination')}
        />
      </View>
      <View style={styles.line}>
        <AmountControl slot={slot} />
        <DeleteSlotButton slot={slot} />
      </View>
    </Card>
  );
});
