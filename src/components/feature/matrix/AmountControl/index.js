import {useDispatch} from 'react-redux';
import {useOpenSheet} from '../../../../hooks/useOpenSheet';
import {useTheme} from '../../../../hooks/useTheme';
import {modSlotChanged} from '../../../../stores/slices/patch';
import {formatRoute} from '../../../../utils/modSlots';
import {getSourceColor} from '../../../../utils/modulation';
import {Touchable} from '../../../common/Touchable';
import {Typography} from '../../../common/Typography';
import {ValueSheet} from '../../../common/ValueSheet';
import {ValueSlider} from '../../../common/ValueSlider';
import {createAmountScale, formatAmount} from '../routeAmount';
import {useRouteEffect} from '../useRouteEffect';
import {useStyles} from './style';

// Per screen-reader step.
const ADJUST_STEPS = {amount: 5, semitones: 1};

/** A slot's slider and its number, for a parent that lays out a row. */
export function AmountControl({slot}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const dispatch = useDispatch();
  const openSheet = useOpenSheet();
  const label = `${formatRoute(slot)} amount`;
  const {definition, toValue, toAmount} = createAmountScale(slot.destination);
  const {effectText, inactiveReason} = useRouteEffect(slot);
  const detailText = inactiveReason ?? formatAmount(slot.amount);
  const value = toValue(slot.amount);
  const setValue = (nextValue, gestureId) =>
    dispatch(
      modSlotChanged({
        id: slot.id,
        changes: {amount: toAmount(nextValue)},
        gestureId,
      }),
    );
  return (
    <>
      <ValueSlider
        label={label}
        value={value}
        valueText={`${effectText}, ${detailText}`}
        min={definition.min}
        max={definition.max}
        origin={0}
        adjustStep={ADJUST_STEPS[definition.unit]}
        color={
          inactiveReason
            ? colors.sliderTrack
            : getSourceColor(colors, slot.source)
        }
        onChange={setValue}
      />
      <Touchable
        label={`Type ${label}`}
        style={styles.amount}
        onPress={() =>
          openSheet(ValueSheet, {
            definition,
            value,
            onChange: setValue,
          })
        }>
        <Typography variant="smallValue" numberOfLines={1}>
          {effectText}
        </Typography>
        <Typography
          variant="caption"
          tone={inactiveReason ? 'textActive' : 'textSecondary'}
          numberOfLines={1}>
          {detailText}
        </Typography>
      </Touchable>
    </>
  );
}
