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
  };
  return {TurboModuleRegistry: {getEnforcing: () => nativeModule}};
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
