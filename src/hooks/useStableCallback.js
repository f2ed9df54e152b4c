import {useCallback, useLayoutEffect, useRef} from 'react';

/**
 * Returns a function of constant identity that calls the latest `callback`,
 * so that a gesture need not be rebuilt while a finger is down.
 */
export function useStableCallback(callback) {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args) => latest.current(...args), []);
}
