import {LIMITS} from '../constants/limits';
import {findModulationSource} from '../constants/parameters';

function isBipolarSource(source, sampleHoldSource) {
  return findModulationSource(source === 'sh' ? sampleHoldSource : source)
    .isBipolar;
}

/**
 * Returns `{[destination]: {low, high, group}}`: how far the slots can move
 * each knob's position, and the source group of its strongest slot.
 */
export function getModulationRanges(modSlots, sampleHoldSource) {
  const ranges = {};
  const activeSlots = modSlots
    .filter(slot => slot.amount !== 0)
    .sort((first, second) => Math.abs(second.amount) - Math.abs(first.amount));
  activeSlots.forEach(({source, destination, amount}) => {
    const {group} = findModulationSource(source);
    const offset = amount / LIMITS.maxModAmount;
    const otherOffset = isBipolarSource(source, sampleHoldSource) ? -offset : 0;
    ranges[destination] ??= {low: 0, high: 0, group};
    ranges[destination].low += Math.min(offset, otherOffset);
    ranges[destination].high += Math.max(offset, otherOffset);
  });
  return ranges;
}
