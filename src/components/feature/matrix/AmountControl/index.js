import {useDispatch} from 'react-redux';
import {useOpenSheet} from '../../../../hooks/useOpenSheet';
import {useTheme} from '../../../../hooks/useTheme';
import {modSlotChanged} from '../../../../stores/slices/patch';
import {
  AMOUNT_DEFINITION,
  describeSlot,
  formatAmount,
} from '../../../../utils/modSlots';
import {getSourceColor} from '../../../../utils/modulation';
import {Touchable} from '../../../common/Touchable';
import {Typography} from '../../../common/Typography';
import {ValueSheet} from '../../../common/ValueSheet';
import {ValueSlider} from '../../../common/ValueSlider';
import {useStyles} from './style';

const ADJUST_STEP = 5;

/** A slot's slider and its number, for a parent that lays out a row. */
export function AmountControl({slot}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const dispatch = useDispatch();
  const openSheet = useOpenSheet();
  const label = `${describeSlot(slot)} amount`;
  const valueText = formatAmount(slot.amount);
  const setAmount = (amount, gestureId) =>
    dispatch(modSlotChanged({id: slot.id, changes: {amount}, gestureId}));
  return (
    <>
      <ValueSlider
        label={label}
        value={slot.amount}
        valueText={valueText}
        min={AMOUNT_DEFINITION.min}
        max={AMOUNT_DEFINITION.max}
        origin={0}
        adjustStep={ADJUST_STEP}
        color={getSourceColor(colors, slot.source)}
        onChange={setAmount}
      />
      <Touchable
        label={`Type ${label}`}
        style={styles.amount}
        onPress={() =>
          openSheet(ValueSheet, {
            definition: AMOUNT_DEFINITION,
            value: slot.amount,
            onChange: setAmount,
          })
        }>
        <Typography variant="value">{valueText}</Typography>
      </Touchable>
    </>
  );
}
