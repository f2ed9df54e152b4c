import {LIMITS} from '../../../constants/limits';
import {findParameter} from '../../../constants/parameters';
import {formatValue} from '../../../utils/formatValue';
import {AMOUNT_DEFINITION} from '../../../utils/modSlots';
import {denormalizeValue, normalizeValue} from '../../../utils/parameterScale';

// The units in which a difference does not read like a value.
const OFFSET_UNITS = {pan: 'percent', waveform: 'percent'};

const addSign = (number, text) =>
  `${number < 0 ? '−' : '+'}${text.replace('+', '')}`;

export const formatAmount = amount =>
  formatValue(AMOUNT_DEFINITION, Number(amount.toFixed(1)));

/**
 * Returns the `definition` in which a route to `destination` is edited, and the
 * conversions to and from its amount. A pitch is edited in semitones.
 */
export function createAmountScale(destination) {
  const {unit, scale, min, max} = findParameter(destination);
  const isPitch = unit === 'semitones' && scale === 'linear';
  const span = isPitch ? max - min : LIMITS.maxModAmount;
  return {
    definition: isPitch
      ? {...AMOUNT_DEFINITION, unit, min: -span, max: span}
      : AMOUNT_DEFINITION,
    toValue: amount =>
      Number(((amount * span) / LIMITS.maxModAmount).toFixed(4)),
    toAmount: value =>
      Number(((value * LIMITS.maxModAmount) / span).toFixed(6)),
  };
}

/** Returns what a full source does to a destination at `value`, such as "+12 st". */
export function formatRouteEffect({destination, amount}, value) {
  const definition = findParameter(destination);
  const {unit, scale, min, max} = definition;
  const distance = amount / LIMITS.maxModAmount;
  if (amount === 0) {
    return 'No change';
  }
  if (scale === 'log') {
    const ratio = (max / min) ** Math.abs(distance);
    return unit === 'hertz'
      ? addSign(amount, `${Number(Math.log2(ratio).toFixed(1))} oct`)
      : `${amount < 0 ? '÷' : '×'}${Number(ratio.toPrecision(3))}`;
  }
  const offset =
    scale === 'linear'
      ? distance * (max - min)
      : denormalizeValue(
          definition,
          normalizeValue(definition, value) + distance,
        ) - value;
  const size =
    definition.type === 'int' ? Math.round(Math.abs(offset)) : Math.abs(offset);
  return addSign(
    amount,
    formatValue({...definition, unit: OFFSET_UNITS[unit] ?? unit}, size),
  );
}
