import {createStore, del, entries, get, set} from 'idb-keyval';
import {createFileSystem} from './createFileSystem';

// A stored Blob is read lazily, so listing a directory loads no contents.
function createIndexedDbStorage(store) {
  const describeRecord = (path, {blob, modifiedAt}) => ({
    path,
    size: blob.size,
    modifiedAt,
  });
  return {
    async getEntry(path) {
      const record = await get(path, store);
      return record && describeRecord(path, record);
    },
    async listEntries() {
      return (await entries(store)).map(entry => describeRecord(...entry));
    },
    async readBytes(path) {
      const {blob} = await get(path, store);
      return new Uint8Array(await blob.arrayBuffer());
    },
    writeBytes: (path, bytes) =>
      set(path, {blob: new Blob([bytes]), modifiedAt: Date.now()}, store),
    async moveEntry(from, to) {
      await set(to, await get(from, store), store);
      await del(from, store);
    },
    removeEntry: path => del(path, store),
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
  const store = createStore('sirocco', 'files');
  return {
    ...createFileSystem(createIndexedDbStorage(store), fetchBundledBytes),
    /** Resolves with a Blob, of which the decoder reads only what it needs. */
    openBytes: async path => (await get(path, store)).blob,
  };
}
