import {useId} from 'react';

/** Returns a unique id that is valid inside `url(#…)`. */
export function useSvgId() {
  return useId().replace(/\W/g, '');
}
