import {TurboModuleRegistry} from 'react-native';
import {clipboard} from '../../../src/services/device/clipboard';
import {haptics} from '../../../src/services/device/haptics';
import {keyValueStorage} from '../../../src/services/device/keyValueStorage';

// Each library's real JavaScript runs over this stand-in for its native module.
jest.mock('react-native', () => {
  const nativeModule = {
    getString: jest.fn(),
    setString: jest.fn(),
    trigger: jest.fn(),
    getValues: jest.fn(),
    setValues: jest.fn(),
  };
  return {
    NativeEventEmitter: class {},
    Platform: {OS: 'android'},
    TurboModuleRegistry: {
      get: () => nativeModule,
      getEnforcing: () => nativeModule,
    },
  };
});

// Metro prefers this file to the one for browsers.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('../../../node_modules/@react-native-async-storage/async-storage/src/createAsyncStorage.native'),
);

const nativeModule = TurboModuleRegistry.getEnforcing();
const throwError = () => {
  throw new Error('Native call failed');
};

afterEach(() => jest.restoreAllMocks());

test('a refused clipboard read rejects', async () => {
  nativeModule.getString.mockRejectedValue(new Error('SecurityException'));

  await expect(clipboard.getText()).rejects.toThrow('SecurityException');
});

test('a clipboard write that throws rejects instead', async () => {
  nativeModule.setString.mockImplementation(throwError);

  await expect(clipboard.setText('a')).rejects.toThrow('Native call failed');
});

test('a failed haptic tick does not reach the gesture that asked for it', () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  nativeModule.trigger.mockImplementation(throwError);

  expect(haptics.tick).not.toThrow();
  expect(nativeModule.trigger).toHaveBeenCalledTimes(1);
});

test('a key that was never stored reads as null', async () => {
  nativeModule.getValues.mockResolvedValue([{key: 'patch', value: null}]);

  expect(await keyValueStorage.getItem('patch')).toBeNull();
});

test('a failed storage read rejects, unlike a missing key', async () => {
  nativeModule.getValues.mockRejectedValue(new Error('SQLITE_CORRUPT'));

  await expect(keyValueStorage.getItem('patch')).rejects.toThrow(
    'SQLITE_CORRUPT',
  );
});

test('a failed storage write rejects', async () => {
  nativeModule.setValues.mockRejectedValue(new Error('SQLITE_FULL'));

  await expect(keyValueStorage.setItem('patch', '{}')).rejects.toThrow(
    'SQLITE_FULL',
  );
});
