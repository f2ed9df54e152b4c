import {createFileSystem} from '../../dev/services/createFileSystem';
import {readBundledFile} from './bundledFiles';

function createMemoryStorage(files) {
  const getFileEntry = path => {
    const {bytes, modifiedAt} = files.get(path);
    return {path, size: bytes.length, modifiedAt};
  };
  return {
    getEntry: path => (files.has(path) ? getFileEntry(path) : undefined),
    listEntries: () => [...files.keys()].map(getFileEntry),
    readBytes: path => files.get(path).bytes,
    writeBytes: (path, bytes) =>
      files.set(path, {bytes, modifiedAt: Date.now()}),
    moveEntry: (from, to) => files.set(to, files.get(from)).delete(from),
    removeEntry: path => files.delete(path),
  };
}

/** `files` maps each path to `{bytes, modifiedAt}`. */
export function createFakeFileSystem() {
  const files = new Map();
  return {
    ...createFileSystem(createMemoryStorage(files), readBundledFile),
    files,
  };
}
