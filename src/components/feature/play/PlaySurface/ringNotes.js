import {useSyncExternalStore} from 'react';

/**
 * Returns a store of each ring's nearest note, by `touchId`. It is not React
 * state, so that a new note renders only the labels that subscribe to it.
 */
export function createRingNoteStore() {
  const listeners = new Set();
  let notes = new Map();
  return {
    getNotes: () => notes,
    setRings(rings) {
      notes = new Map(rings.map(ring => [ring.touchId, Math.round(ring.note)]));
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Returns undefined once the ring of `touchId` has ended. */
export function useRingNote({subscribe, getNotes}, touchId) {
  return useSyncExternalStore(subscribe, () => getNotes().get(touchId));
}

export function useIsNoteSounding({subscribe, getNotes}, note) {
  return useSyncExternalStore(subscribe, () =>
    [...getNotes().values()].includes(note),
  );
}
