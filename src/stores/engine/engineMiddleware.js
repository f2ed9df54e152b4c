import {isHostAction} from '../hostActions';
import {createPatchListener} from './patchListener';
import {createSettingsListener} from './settingsListener';

/** The only path from the store to the engine. */
export function createEngineMiddleware(services) {
  return store => {
    const listeners = [
      createSettingsListener(store, services),
      createPatchListener(store, services),
    ];
    return next => action => {
      const previousState = store.getState();
      const result = next(action);
      // Before the restore the store holds defaults, which would replace the
      // host's state.
      if (store.getState().audio.isRestored || isHostAction(action)) {
        listeners.forEach(listener => listener(action, previousState));
      }
      return result;
    };
  };
}
