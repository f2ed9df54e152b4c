import {createContext, useEffect, useMemo} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {useIsAppActive} from '../hooks/useIsAppActive';
import {useServices} from '../hooks/useServices';

export const STATUS_INTERVAL_MS = 33;

export const EngineStatusContext = createContext(null);

/** Polls the engine once for the whole view, without rendering anything. */
export function EngineStatusProvider({children}) {
  const {audioEngine} = useServices();
  const isAppActive = useIsAppActive();
  const status = useSharedValue(audioEngine.getStatus());
  const context = useMemo(() => ({status, listeners: new Set()}), [status]);

  useEffect(() => {
    if (!isAppActive) {
      return undefined;
    }
    const timer = setInterval(() => {
      const snapshot = audioEngine.getStatus();
      context.status.set(snapshot);
      context.listeners.forEach(listener => listener(snapshot));
    }, STATUS_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [audioEngine, context, isAppActive]);

  return <EngineStatusContext value={context}>{children}</EngineStatusContext>;
}
