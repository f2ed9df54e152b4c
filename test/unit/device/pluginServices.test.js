import {TurboModuleRegistry} from 'react-native';
import {createPluginServices} from '../../../src/services/device/pluginServices';

const mockPickFiles = jest.fn();

jest.mock('../../../src/services/device/commonServices', () => ({
  createCommonServices: () => ({filePicker: {pickFiles: mockPickFiles}}),
}));

jest.mock('react-native', () => {
  const nativeModule = {
    presenterId: null,
    async setPresenter(instanceId) {
      this.presenterId = instanceId;
    },
    clearPresenter() {
      this.presenterId = null;
    },
    setPreferredSize: jest.fn(),
    shareFile: jest.fn(),
    events: new (require('node:events').EventEmitter)(),
  };
  class NativeEventEmitter {
    addListener(name, listener) {
      nativeModule.events.on(name, listener);
      return {remove: () => nativeModule.events.off(name, listener)};
    }
  }
  return {
    NativeEventEmitter,
    TurboModuleRegistry: {getEnforcing: () => nativeModule},
  };
});

const pluginView = TurboModuleRegistry.getEnforcing('PluginView');
const first = createPluginServices({instanceId: 'first'});
const second = createPluginServices({instanceId: 'second'});

test('the picker is presented by the instance that asked for it', async () => {
  let presenterId;
  mockPickFiles.mockImplementation(() => {
    presenterId = pluginView.presenterId;
  });

  await first.filePicker.pickFiles({kind: 'audio'});

  expect(presenterId).toBe('first');
});

test('a failed pick releases the presenting view controller', async () => {
  mockPickFiles.mockRejectedValue(new Error('Copy failed'));

  await expect(first.filePicker.pickFiles({kind: 'audio'})).rejects.toThrow();

  expect(pluginView.presenterId).toBeNull();
});

test('the share sheet is presented by the instance that asked for it', async () => {
  await second.share.shareFile({path: '/cache/a.xml', mimeType: 'text/xml'});

  expect(pluginView.shareFile).toHaveBeenCalledWith('second', '/cache/a.xml');
});

test('the preferred size applies to one instance', () => {
  second.instance.setPreferredViewSize(800, 600);

  expect(pluginView.setPreferredSize.mock.calls).toEqual([
    ['second', 800, 600],
  ]);
});

describe('when the host enters the background', () => {
  const setHostActive = isActive =>
    pluginView.events.emit('hostStateChanged', {isActive});

  afterEach(() => setHostActive(true));

  test('a subscriber reads the new state', () => {
    const states = [];
    const unsubscribe = first.appState.subscribe(() =>
      states.push(first.appState.isActive()),
    );

    setHostActive(false);
    setHostActive(true);
    unsubscribe();
    setHostActive(false);

    expect(states).toEqual([false, true]);
  });

  test('a view that opens afterwards starts inactive', () => {
    setHostActive(false);

    expect(
      createPluginServices({instanceId: 'third'}).appState.isActive(),
    ).toBe(false);
  });
});
