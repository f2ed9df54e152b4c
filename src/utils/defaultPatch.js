import {DEFAULT_ENVELOPE, PARAMETERS} from '../constants/parameters';
import {setAtPath} from './objectPath';

function serializeDefaultParams() {
  const params = {};
  PARAMETERS.forEach(({path, default: value}) =>
    setAtPath(params, path, value),
  );
  params.envelopes.forEach(envelope =>
    Object.assign(envelope, DEFAULT_ENVELOPE),
  );
  return JSON.stringify(params);
}

const DEFAULT_PARAMS_JSON = serializeDefaultParams();

/** Returns a new, mutable `params` object with every value at its default. */
export const createDefaultParams = () => JSON.parse(DEFAULT_PARAMS_JSON);

export function createDefaultPatch() {
  return {params: createDefaultParams(), modSlots: [], sample: null};
}
