import {useCallback, useSyncExternalStore} from 'react';
import {useStore} from 'react-redux';

/**
 * Like `useSelector`, but with an `intervalMs` it polls the store at that
 * interval in place of rendering on every change.
 */
export function useThrottledSelector(selector, intervalMs) {
  const store = useStore();
  const subscribe = useCallback(
    listener => {
      if (intervalMs === undefined) {
        return store.subscribe(listener);
      }
      const timer = setInterval(listener, intervalMs);
      return () => clearInterval(timer);
    },
    [intervalMs, store],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
