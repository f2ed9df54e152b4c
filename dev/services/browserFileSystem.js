import {createStore, del, entries, get, set} from 'idb-keyval';
import {CACHE_DIRECTORY, createFileSystem} from './createFileSystem';

/**
 * Holds `{blob, modifiedAt}` by path. The cache lasts as long as the page, which
 * spares each picked file a slow write to IndexedDB.
 */
function createRecordStore() {
  const store = createStore('sirocco', 'files');
  const cache = new Map();
  const isCached = path => path.startsWith(CACHE_DIRECTORY);
  return {
    get: async path => (isCached(path) ? cache.get(path) : get(path, store)),
    set: (path, record) =>
      isCached(path) ? cache.set(path, record) : set(path, record, store),
    remove: path => (isCached(path) ? cache.delete(path) : del(path, store)),
    list: async () => [...cache, ...(await entries(store))],
  };
}

// A stored Blob is read lazily, so listing a directory loads no contents.
function createBlobStorage(records) {
  const createEntry = (path, {blob, modifiedAt}) => ({
    path,
    size: blob.size,
    modifiedAt,
  });
  return {
    async getEntry(path) {
      const record = await records.get(path);
      return record && createEntry(path, record);
    },
    async listEntries() {
      return (await records.list()).map(entry => createEntry(...entry));
    },
    async readBytes(path) {
      const {blob} = await records.get(path);
      return new Uint8Array(await blob.arrayBuffer());
    },
    writeBytes: (path, bytes) =>
      records.set(path, {
        blob: bytes instanceof Blob ? bytes : new Blob([bytes]),
        modifiedAt: Date.now(),
      }),
    async moveEntry(from, to) {
      await records.set(to, await records.get(from));
      await records.remove(from);
    },
    removeEntry: records.remove,
  };
}

async function fetchBundledBytes(name) {
  const response = await fetch(`/${name}`);
  if (!response.ok) {
    throw new Error(`GET /${name} returned status ${response.status}`);
  }
  return new Uint8Array(await response.arrayBuffer());
}

export function createBrowserFileSystem() {
  const records = createRecordStore();
  return {
    ...createFileSystem(createBlobStorage(records), fetchBundledBytes),
    /** Resolves with a file's Blob, which is read on demand, or with undefined. */
    findBlob: async path => (await records.get(path))?.blob,
  };
}
