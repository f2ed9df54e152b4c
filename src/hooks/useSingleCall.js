import {useRef} from 'react';

/**
 * Returns a function that calls `callback` only the first time. A sheet's
 * content stays mounted, and keeps receiving events, while it slides away.
 */
export function useSingleCall(callback) {
  const wasCalled = useRef(false);
  return (...args) => {
    if (!wasCalled.current) {
      wasCalled.current = true;
      callback(...args);
    }
  };
}
