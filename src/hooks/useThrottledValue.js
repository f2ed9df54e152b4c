import {useEffectEvent, useLayoutEffect, useState} from 'react';

/** Returns `value`, refreshed only every `intervalMs` while `isThrottled`. */
export function useThrottledValue(value, {intervalMs, isThrottled}) {
  const [throttledValue, setThrottledValue] = useState(value);
  const refreshValue = useEffectEvent(() => setThrottledValue(value));
  useLayoutEffect(() => {
    if (!isThrottled) {
      return undefined;
    }
    refreshValue();
    const timer = setInterval(() => refreshValue(), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isThrottled]);
  return isThrottled ? throttledValue : value;
}
