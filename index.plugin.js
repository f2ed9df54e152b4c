import {registerApp} from './src/registerApp';
import {createPluginServices} from './src/services/device/pluginServices';

registerApp(createPluginServices);
