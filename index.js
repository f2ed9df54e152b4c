import {registerApp} from './src/registerApp';
import {createAppServices} from './src/services/device/appServices';

registerApp(createAppServices);
