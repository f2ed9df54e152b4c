import {combineReducers, configureStore} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import {createSampleLibrary} from '../services/sampleLibrary';
import {createEngineMiddleware} from './engine/engineMiddleware';
import audio from './slices/audio';
import history from './slices/history';
import notice, {noticeShown} from './slices/notice';
import sample from './slices/sample';
import settings from './slices/settings';

const STORED_STATE_VERSION = 1;
const PERSIST_THROTTLE_MS = 200;

const WRITE_FAILURE = {
  kind: 'error',
  message: "Can't keep your changes",
  detail: 'Free some space on this device, or they will be lost on restart.',
};

function createReducer({instance, keyValueStorage}, onWriteFailure) {
  // A plug-in's state belongs to its host's project.
  const persistInApp = (key, reducer, options) =>
    instance.isPlugin
      ? reducer
      : persistReducer(
          {
            key: `${instance.id}.${key}`,
            version: STORED_STATE_VERSION,
            storage: keyValueStorage,
            // A timeout would replace slowly read state with the defaults.
            timeout: 0,
            writeFailHandler: onWriteFailure,
            ...options,
          },
          reducer,
        );
  return combineReducers({
    history: persistInApp('patch', history, {
      whitelist: ['current'],
      throttle: PERSIST_THROTTLE_MS,
    }),
    settings: persistInApp('settings', settings),
    audio,
    notice,
    sample,
  });
}

/** Returns one instance's `store`, and a promise of its persisted state's load. */
export function createStore(deviceServices) {
  const services = {
    ...deviceServices,
    sampleLibrary: createSampleLibrary(deviceServices),
  };
  const store = configureStore({
    reducer: createReducer(services, () =>
      store.dispatch(noticeShown(WRITE_FAILURE)),
    ),
    // The development checks walk the undo history on every knob movement.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createEngineMiddleware(services)),
  });
  const rehydration = services.instance.isPlugin
    ? Promise.resolve()
    : new Promise(resolve => persistStore(store, null, resolve));
  return {store, services, rehydration};
}
