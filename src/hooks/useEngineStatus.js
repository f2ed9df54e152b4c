import {useContext, useEffect, useEffectEvent, useState} from 'react';
import {EngineStatusContext} from '../context/EngineStatusContext';
import {useServices} from './useServices';

/** Returns the engine's status as a shared value, for drawing in worklets. */
export function useEngineStatus() {
  return useContext(EngineStatusContext).status;
}

/** Calls `listener(status)` on the JavaScript thread after each poll. */
export function useEngineStatusListener(listener) {
  const {listeners} = useContext(EngineStatusContext);
  const onStatus = useEffectEvent(listener);
  useEffect(() => {
    const handleStatus = status => onStatus(status);
    listeners.add(handleStatus);
    return () => listeners.delete(handleStatus);
  }, [listeners]);
}

/**
 * Returns `selectValue(status, previousValue)`, which must be a primitive, and
 * renders when it changes. Only for values that change rarely.
 */
export function useEngineStatusValue(selectValue) {
  const {audioEngine} = useServices();
  const [value, setValue] = useState(() =>
    selectValue(audioEngine.getStatus()),
  );
  useEngineStatusListener(status => {
    const nextValue = selectValue(status, value);
    if (nextValue !== value) {
      setValue(nextValue);
    }
  });
  return value;
}
