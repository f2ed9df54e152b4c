// For values from storage or the command line, which get a default or a message
// where the engine would throw.
import {LIMITS} from '../constants/limits';
import {findModulationSource, findParameter} from '../constants/parameters';
import {AMOUNT_DEFINITION} from './modSlots';

/** `definition` has the form of an entry in parameters.json. */
export function isValidValue({type, min, max, options}, value) {
  if (type === 'bool') {
    return typeof value === 'boolean';
  }
  if (type === 'enum') {
    return options.some(option => option.value === value);
  }
  const isTypeCorrect =
    type === 'int' ? Number.isInteger(value) : Number.isFinite(value);
  return isTypeCorrect && value >= min && value <= max;
}

const isIntegerInRange = (value, min, max) =>
  isValidValue({type: 'int', min, max}, value);

export function isValidModSlot({source, destination, amount}) {
  return (
    findModulationSource(source) !== undefined &&
    isValidValue(AMOUNT_DEFINITION, amount) &&
    Boolean(findParameter(destination)?.isDestination)
  );
}

function hasValidShape({steps, loopStart, loopEnd}) {
  const lastIndex = steps.length - 1;
  const isLoopValid =
    (loopStart === null && loopEnd === null) ||
    (isIntegerInRange(loopStart, 0, lastIndex) &&
      isIntegerInRange(loopEnd, loopStart, lastIndex));
  return (
    isLoopValid && isIntegerInRange(steps.length, 1, LIMITS.maxEnvelopeSteps)
  );
}

/** Checks what no single value shows: the counts of steps and slots, and the loops. */
export function hasValidStructure({params, modSlots}) {
  return (
    params.envelopes.every(hasValidShape) &&
    modSlots.length <= LIMITS.maxModSlots
  );
}
