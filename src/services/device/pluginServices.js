import {TurboModuleRegistry} from 'react-native';
import {createCommonServices} from './commonServices';

/**
 * An extension has no key window, so sheets are presented from the instance's
 * view controller through ios/SiroccoAudioUnit/PluginViewModule.m.
 */
export function createPluginServices(launchProps) {
  const {instanceId} = launchProps;
  const pluginView = TurboModuleRegistry.getEnforcing('PluginView');
  const services = createCommonServices(launchProps);

  async function pickFiles(options) {
    await pluginView.setPresenter(instanceId);
    try {
      return await services.filePicker.pickFiles(options);
    } finally {
      pluginView.clearPresenter();
    }
  }

  return {
    ...services,
    instance: {
      id: instanceId,
      isPlugin: true,
      setPreferredViewSize: (width, height) =>
        pluginView.setPreferredSize(instanceId, width, height),
    },
    filePicker: {pickFiles},
    share: {shareFile: ({path}) => pluginView.shareFile(instanceId, path)},
  };
}
