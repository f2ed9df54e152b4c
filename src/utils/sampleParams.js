import {findParameter} from '../constants/parameters';

/** Returns the parameter values that a newly loaded sample sets. */
export function getSampleParams({root, audiblePosition}) {
  return {
    rootNote: root?.note ?? findParameter('rootNote').default,
    rootCents: root?.cents ?? findParameter('rootCents').default,
    position: audiblePosition,
  };
}
