import {createStore} from '../../../src/stores/createStore';
import {
  startInstance,
  subscribeToEngine,
} from '../../../src/stores/thunks/instance';
import {createFakeServices} from '../../fakes/services';

const POLL_INTERVAL_MS = 2;
const TIMEOUT_MS = 10000;

/** Starts a store as App does; returns `{store, services}`. */
export async function startStore(deviceServices = createFakeServices()) {
  const {store, services, rehydration} = createStore(deviceServices);
  store.dispatch(subscribeToEngine());
  await rehydration;
  await store.dispatch(startInstance());
  return {store, services};
}

export async function waitUntil(isSatisfied) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!isSatisfied()) {
    if (Date.now() > deadline) {
      throw new Error(`Timeout after ${TIMEOUT_MS} ms: ${isSatisfied}`);
    }
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
