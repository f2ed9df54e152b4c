import {useEffect, useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider, useSelector} from 'react-redux';
import {ErrorBoundary} from './components/common/ErrorBoundary';
import {NoticeToast} from './components/feature/shell/NoticeToast';
import {ThemedRoot} from './components/feature/shell/ThemedRoot';
import {EngineStatusProvider} from './context/EngineStatusContext';
import {ServicesContext} from './context/ServicesContext';
import {AppNavigator} from './navigator/AppNavigator';
import {createStore} from './stores/createStore';
import {selectIsRestored} from './stores/selectors';
import {
  closeInstance,
  startInstance,
  subscribeToEngine,
} from './stores/thunks/instance';

function Screens() {
  const isRestored = useSelector(selectIsRestored);
  return (
    isRestored && (
      <ErrorBoundary>
        <EngineStatusProvider>
          <AppNavigator />
        </EngineStatusProvider>
        <NoticeToast />
      </ErrorBoundary>
    )
  );
}

/** One instance of the synthesizer. `services` must not change after mounting. */
export default function App({services: deviceServices}) {
  const [{store, services, rehydration}] = useState(() =>
    createStore(deviceServices),
  );

  useEffect(() => {
    rehydration.then(() => store.dispatch(startInstance()));
    const unsubscribe = store.dispatch(subscribeToEngine());
    return () => {
      unsubscribe();
      store.dispatch(closeInstance());
    };
  }, [store, rehydration]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <ThemedRoot>
              <Screens />
            </ThemedRoot>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}
