import {appState} from '../../src/services/device/appState';
import {createBrowserFilePicker, createBrowserShare} from './browserFiles';
import {createBrowserFileSystem} from './browserFileSystem';
import {browserMicrophonePermission} from './browserMicrophonePermission';
import {createBrowserSystemDecoder} from './browserSystemDecoder';

const HAPTIC_TICK_MS = 10;

/** Every service except `instance` and `audioEngine`, which are per instance. */
export function createBrowserServices() {
  const fileSystem = createBrowserFileSystem();
  return {
    appState,
    fileSystem,
    filePicker: createBrowserFilePicker(fileSystem),
    microphonePermission: browserMicrophonePermission,
    share: createBrowserShare(fileSystem),
    systemDecoder: createBrowserSystemDecoder(fileSystem),
    clipboard: {
      getText: () => navigator.clipboard.readText(),
      setText: text => navigator.clipboard.writeText(text),
    },
    // Chromium logs an error for a vibration before the first tap.
    haptics: {
      tick: () =>
        navigator.userActivation.hasBeenActive &&
        navigator.vibrate?.(HAPTIC_TICK_MS),
    },
    keyValueStorage: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async key => localStorage.removeItem(key),
    },
  };
}
