import {configureStore} from '@reduxjs/toolkit';
import {persistStore} from 'redux-persist';
import {createPresetServices} from '../services/presets';
import {createRecordingLibrary} from '../services/recordingLibrary';
import {createSampleLibrary} from '../services/sampleLibrary';
import {createEngineMiddleware} from './engine/engineMiddleware';
import {persistReducers} from './persistence/persistReducers';
import audio from './slices/audio';
import history from './slices/history';
import notice, {noticeShown} from './slices/notice';
import presets from './slices/presets';
import recentEdits from './slices/recentEdits';
import recordings from './slices/recordings';
import sample from './slices/sample';
import sampleRecorder from './slices/sampleRecorder';
import settings from './slices/settings';
import tuning from './slices/tuning';

const REDUCERS = {
  audio,
  history,
  notice,
  presets,
  recentEdits,
  recordings,
  sample,
  sampleRecorder,
  settings,
  tuning,
};

const WRITE_FAILURE = {
  kind: 'error',
  message: "Can't keep your changes",
  detail: 'Free some space on this device, or they will be lost on restart.',
};

/** Returns one instance's `store`, and a promise of its persisted state's load. */
export function createStore(deviceServices) {
  const sampleLibrary = createSampleLibrary(deviceServices);
  const services = {
    ...deviceServices,
    ...createPresetServices({...deviceServices, sampleLibrary}),
    recordingLibrary: createRecordingLibrary(deviceServices),
    sampleLibrary,
    /** Resolves once the persisted state is written. */
    flushStoredState: async () => persistor?.flush(),
  };
  // A plug-in's state belongs to its host's project.
  const isPersisted = !services.instance.isPlugin;
  const reportWriteFailure = () => store.dispatch(noticeShown(WRITE_FAILURE));
  const store = configureStore({
    reducer: isPersisted
      ? persistReducers(REDUCERS, services, reportWriteFailure)
      : REDUCERS,
    // The development checks walk the undo history on every knob movement.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createEngineMiddleware(services)),
  });
  let persistor = null;
  const rehydration = isPersisted
    ? new Promise(resolve => {
        persistor = persistStore(store, null, resolve);
      })
    : Promise.resolve();
  return {store, services, rehydration};
}
