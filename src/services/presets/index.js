import {createFactoryBank} from './factoryBank';
import {createPresetFiles} from './presetFiles';
import {createUserBank} from './userBank';

/** `services` includes the sample library. */
export function createPresetServices(services) {
  const presetFiles = createPresetFiles(services);
  return {
    presetFiles,
    factoryBank: createFactoryBank({...services, presetFiles}),
    userBank: createUserBank({...services, presetFiles}),
  };
}
