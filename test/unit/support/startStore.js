import {createStore} from '../../../src/stores/createStore';
import {
  startInstance,
  subscribeToEngine,
} from '../../../src/stores/thunks/instance';
import {createFakeServices} from '../../fakes/services';
import {waitUntil as pollUntil} from '../../support/waitUntil';

const POLL_OPTIONS = {timeoutMs: 10000, intervalMs: 2};

/** Starts a store as App does; returns `{store, services}`. */
export async function startStore(deviceServices = createFakeServices()) {
  const {store, services, rehydration} = createStore(deviceServices);
  store.dispatch(subscribeToEngine());
  await rehydration;
  await store.dispatch(startInstance());
  return {store, services};
}

export const waitUntil = isSatisfied =>
  pollUntil(isSatisfied, Boolean, POLL_OPTIONS);
