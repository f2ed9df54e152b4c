import {LIMITS} from '../constants/limits';
import {findModulationSource, findParameter} from '../constants/parameters';
import {createId} from './createId';

/** A slot's amount, described like a parameter. */
export const AMOUNT_DEFINITION = {
  label: 'Amount',
  type: 'int',
  min: -LIMITS.maxModAmount,
  max: LIMITS.maxModAmount,
  default: 0,
  scale: 'linear',
  unit: 'count',
};

// Enough to hear a new route at once.
const ROUTE_AMOUNT = 25;

/** Returns a slot that changes nothing until the user sets its amount. */
export function createBlankSlot() {
  return {id: createId(), source: 'lfo1', destination: 'position', amount: 0};
}

export function createRoutedSlot(source, destination) {
  return {id: createId(), source, destination, amount: ROUTE_AMOUNT};
}

export function formatAmount(amount) {
  return amount < 0 ? `−${-amount}` : `${amount > 0 ? '+' : ''}${amount}`;
}

export function describeSlot({source, destination}) {
  return `${findModulationSource(source).label} to ${findParameter(destination).label}`;
}
