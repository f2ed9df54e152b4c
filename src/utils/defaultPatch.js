import {DEFAULT_ENVELOPE, PARAMETERS} from '../constants/parameters';
import {setAtPath} from './objectPath';

/** Returns a new, mutable `params` object with every value at its default. */
export function createDefaultParams() {
  const params = {};
  PARAMETERS.forEach(({path, default: value}) =>
    setAtPath(params, path, value),
  );
  params.envelopes = params.envelopes.map(envelope => ({
    ...envelope,
    ...DEFAULT_ENVELOPE,
    steps: DEFAULT_ENVELOPE.steps.map(step => ({...step})),
  }));
  return params;
}

export function createDefaultPatch() {
  return {params: createDefaultParams(), modSlots: [], sample: null};
}
