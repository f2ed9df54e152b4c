import {createDefaultPatch} from '../../src/utils/defaultPatch';

const current = {
  ...createDefaultPatch(),
  preset: {
    id: 'init',
    name: 'Init',
    author: 'Sirocco',
    tags: [],
    bank: 'factory',
  },
  isEdited: false,
};

/**
 * The storage entry of an app that was last closed on Init. Tests start from
 * it, so that they do not depend on the design of the first-launch sound.
 */
export const STORED_INIT_PATCH = {
  name: 'persist:standalone.patch',
  value: JSON.stringify({current: JSON.stringify(current)}),
};
