import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

function subscribe(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

// An app extension reports the state 'extension', and is then on screen.
const isAppActive = () => AppState.currentState !== 'background';

export function useIsAppActive() {
  return useSyncExternalStore(subscribe, isAppActive);
}
