import {Platform} from 'react-native';
import {
  PERMISSIONS,
  RESULTS,
  check,
  openSettings,
  request,
} from 'react-native-permissions';

const MICROPHONE = Platform.select({
  ios: PERMISSIONS.IOS.MICROPHONE,
  android: PERMISSIONS.ANDROID.RECORD_AUDIO,
});

// The library's DENIED means that the system may still ask.
const STATUSES = {
  [RESULTS.GRANTED]: 'granted',
  [RESULTS.DENIED]: 'undetermined',
};

export const microphonePermission = {
  /** Resolves with 'granted', 'undetermined' or 'denied', without asking. */
  getStatus: async () => STATUSES[await check(MICROPHONE)] ?? 'denied',
  /** Resolves with 'granted' or 'denied'. */
  request: async () =>
    (await request(MICROPHONE)) === RESULTS.GRANTED ? 'granted' : 'denied',
  openSettings: () => openSettings('application'),
};
