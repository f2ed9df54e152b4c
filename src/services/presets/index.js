import {createSerialQueue} from '../../utils/createSerialQueue';
import {createFactoryBank} from './factoryBank';
import {createFavourites} from './favourites';
import {createPatchSamples} from './patchSamples';
import {createPresetFiles} from './presetFiles';
import {createUserBank} from './userBank';

/** `services` includes the sample library. */
export function createPresetServices(services) {
  const presetFiles = createPresetFiles(services);
  return {
    presetFiles,
    patchSamples: createPatchSamples(services),
    factoryBank: createFactoryBank(services),
    favourites: createFavourites(services),
    userBank: createUserBank({...services, presetFiles}),
    /**
     * Sounds load one at a time, so that a replaced choice is never decoded.
     * Save and Rename queue here too, so that each sees the other's revision.
     */
    enqueueLoad: createSerialQueue(),
  };
}
