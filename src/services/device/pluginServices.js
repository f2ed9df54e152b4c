import {NativeEventEmitter, TurboModuleRegistry} from 'react-native';
import {createCommonServices} from './commonServices';

const pluginView = TurboModuleRegistry.getEnforcing('PluginView');
const pluginEvents = new NativeEventEmitter(pluginView);

// Never removed, so that the state is current when a view opens later. It is
// added first, so it runs before the views' listeners.
let isHostActive = true;
pluginEvents.addListener('hostStateChanged', ({isActive}) => {
  isHostActive = isActive;
});

/** Follows the host app, since AppState never changes in an extension. */
const hostAppState = {
  isActive: () => isHostActive,
  subscribe(listener) {
    const subscription = pluginEvents.addListener('hostStateChanged', listener);
    return () => subscription.remove();
  },
};

/**
 * An extension has no key window, so sheets are presented from the instance's
 * view controller through ios/SiroccoAudioUnit/PluginViewModule.m.
 */
export function createPluginServices(launchProps) {
  const {instanceId} = launchProps;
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
    appState: hostAppState,
    filePicker: {pickFiles},
    share: {shareFile: ({path}) => pluginView.shareFile(instanceId, path)},
  };
}
