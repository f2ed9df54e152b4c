import {getStoredState, persistReducer} from 'redux-persist';
import {
  restorePatch,
  restoreRecentEdits,
  restoreSettings,
} from './restoreValues';

const STORED_STATE_VERSION = 1;
const PATCH_THROTTLE_MS = 200;

/**
 * The first release stored the table among the settings. Both reads start
 * together, since restoring the settings rewrites them without the table.
 */
async function getStoredTuning(config) {
  const key = config.key.replace(/tuning$/, 'settings');
  const [stored, settings] = await Promise.all([
    getStoredState(config),
    // The settings' own restore reports this failure.
    getStoredState({...config, key}).catch(() => null),
  ]);
  return stored ?? (settings && {table: settings.tuningTable ?? null});
}

/** By reducer name. `restore` runs on the stored state at each launch. */
const ENTRIES = {
  // Unthrottled, so it is written before the patch that replaces the kept edits.
  recentEdits: {
    key: 'recentEdits',
    restore: ({entries}) => ({entries: restoreRecentEdits(entries)}),
  },
  history: {
    key: 'patch',
    restore: ({current}) => ({current: restorePatch(current)}),
    whitelist: ['current'],
    throttle: PATCH_THROTTLE_MS,
  },
  settings: {
    key: 'settings',
    restore: ({tuningTable, ...stored}) => restoreSettings(stored),
  },
  tuning: {
    key: 'tuning',
    restore: ({table}) => ({table}),
    getStoredState: getStoredTuning,
  },
};

/**
 * After a failed read redux-persist would write the defaults over the entry,
 * which the next launch may well be able to read.
 */
function protectUnreadEntries(storage) {
  const unreadKeys = new Set();
  return {
    getItem: key =>
      storage.getItem(key).catch(error => {
        unreadKeys.add(key);
        throw error;
      }),
    setItem: async (key, value) =>
      unreadKeys.has(key) ? undefined : storage.setItem(key, value),
  };
}

/** Returns `reducers` with those in ENTRIES persisted. */
export function persistReducers(reducers, services, onWriteFailure) {
  const storage = protectUnreadEntries(services.keyValueStorage);
  const persistedReducers = Object.entries(ENTRIES).map(
    ([name, {key, restore, ...options}]) => [
      name,
      persistReducer(
        {
          key: `${services.instance.id}.${key}`,
          version: STORED_STATE_VERSION,
          storage,
          migrate: async stored => stored && restore(stored),
          // A timeout would replace slowly read state with the defaults.
          timeout: 0,
          writeFailHandler: onWriteFailure,
          ...options,
        },
        reducers[name],
      ),
    ],
  );
  return {...reducers, ...Object.fromEntries(persistedReducers)};
}
