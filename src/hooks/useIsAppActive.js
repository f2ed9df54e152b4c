import {useSyncExternalStore} from 'react';
import {useServices} from './useServices';

/** False while the app, or a plug-in's host, is in the background. */
export function useIsAppActive() {
  const {appState} = useServices();
  return useSyncExternalStore(appState.subscribe, appState.isActive);
}
