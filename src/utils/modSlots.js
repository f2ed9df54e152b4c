import {LIMITS} from '../constants/limits';
import {findModulationSource, findParameter} from '../constants/parameters';
import {createId} from './createId';

/** A slot's amount, described like a parameter. */
export const AMOUNT_DEFINITION = {
  label: 'Amount',
  type: 'float',
  min: -LIMITS.maxModAmount,
  max: LIMITS.maxModAmount,
  default: 0,
  scale: 'linear',
  unit: 'amount',
};

// Enough to hear a new route at once.
const ROUTE_AMOUNT = 25;

/** Returns a slot that changes nothing until the user sets its amount. */
export function createBlankSlot(destination = 'position') {
  return {id: createId(), source: 'lfo1', destination, amount: 0};
}

export function createRoutedSlot(source, destination) {
  return {id: createId(), source, destination, amount: ROUTE_AMOUNT};
}

export function formatRoute({source, destination}) {
  return `${findModulationSource(source).label} to ${findParameter(destination).label}`;
}
