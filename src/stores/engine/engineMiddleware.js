import {isHostAction} from '../hostActions';
import {selectIsRestored} from '../selectors';
import {createSettingsListener} from './settingsListener';
import {createSoundPublisher} from './soundPublisher';

/** The only path from the store to the engine. */
export function createEngineMiddleware(services) {
  return store => {
    const listeners = [
      createSettingsListener(store, services),
      createSoundPublisher(store, services),
    ];
    return next => action => {
      const previousState = store.getState();
      const result = next(action);
      // Before the restore the store holds defaults, which would replace the
      // host's state. After its view closes, another store may own the engine.
      if (selectIsRestored(store.getState()) || isHostAction(action)) {
        listeners.forEach(listener => listener(action, previousState));
      }
      return result;
    };
  };
}
