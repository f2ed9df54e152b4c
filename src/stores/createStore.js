import {combineReducers, configureStore} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import {createPresetServices} from '../services/presets';
import {createRecordingLibrary} from '../services/recordingLibrary';
import {createSampleLibrary} from '../services/sampleLibrary';
import {createEngineMiddleware} from './engine/engineMiddleware';
import audio from './slices/audio';
import history from './slices/history';
import notice, {noticeShown} from './slices/notice';
import presets from './slices/presets';
import recentEdits from './slices/recentEdits';
import recordings from './slices/recordings';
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
    // Written before the patch that replaces the kept edits.
    recentEdits: persistInApp('recentEdits', recentEdits),
    history: persistInApp('patch', history, {
      whitelist: ['current'],
      throttle: PERSIST_THROTTLE_MS,
    }),
    settings: persistInApp('settings', settings),
    audio,
    notice,
    presets,
    recordings,
    sample,
  });
}

/** Returns one instance's `store`, and a promise of its persisted state's load. */
export function createStore(deviceServices) {
  const sampleLibrary = createSampleLibrary(deviceServices);
  const services = {
    ...deviceServices,
    ...createPresetServices({...deviceServices, sampleLibrary}),
    recordingLibrary: createRecordingLibrary(deviceServices),
    sampleLibrary,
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
