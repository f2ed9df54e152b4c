import {Buffer} from 'buffer';

const DOCUMENT_DIRECTORY = '/documents';
export const CACHE_DIRECTORY = '/cache';

const getParentPath = path => path.slice(0, path.lastIndexOf('/'));
// Buffer's browser build takes seconds to encode a sample's base64.
const encodeText = text => new TextEncoder().encode(text);
const toBuffer = bytes =>
  Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);

/**
 * The `fileSystem` service over a flat `storage` of entries, failing where a
 * phone fails. `readBundledBytes(name)` reads a file that ships with the app.
 */
export function createFileSystem(storage, readBundledBytes) {
  async function exists(path) {
    const isRoot = [DOCUMENT_DIRECTORY, CACHE_DIRECTORY].includes(path);
    return isRoot || (await storage.getEntry(path)) !== undefined;
  }

  async function assertExists(path) {
    if (!(await exists(path))) {
      throw new Error(`No such file or directory: ${path}`);
    }
  }

  async function assertIsWritable(path) {
    await assertExists(getParentPath(path));
    if (await exists(path)) {
      throw new Error(`Target path already exists: ${path}`);
    }
  }

  async function readBytes(path) {
    await assertExists(path);
    return storage.readBytes(path);
  }

  async function writeBytes(path, bytes) {
    await assertExists(getParentPath(path));
    await storage.writeBytes(path, bytes);
  }

  async function makeDirectory(path) {
    if (!(await exists(path))) {
      await makeDirectory(getParentPath(path));
      await storage.writeBytes(path, new Uint8Array());
    }
  }

  async function listDirectory(directory) {
    await assertExists(directory);
    const entries = await storage.listEntries();
    return entries
      .filter(({path}) => getParentPath(path) === directory)
      .map(({path, size, modifiedAt}) => ({
        name: path.slice(directory.length + 1),
        size,
        modifiedAt,
      }));
  }

  async function readText(
    path,
    {position = 0, length = Infinity, encoding = 'utf8'} = {},
  ) {
    const bytes = await readBytes(path);
    return toBuffer(bytes.subarray(position, position + length)).toString(
      encoding,
    );
  }

  async function appendText(path, text) {
    const head = (await exists(path)) ? [toBuffer(await readBytes(path))] : [];
    await writeBytes(
      path,
      Buffer.concat([...head, toBuffer(encodeText(text))]),
    );
  }

  return {
    documentDirectory: DOCUMENT_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    exists,
    makeDirectory,
    listDirectory,
    readBytes,
    writeBytes,
    readText,
    appendText,
    writeText: (path, text) => writeBytes(path, Buffer.from(text)),
    readBase64: async path =>
      toBuffer(await readBytes(path)).toString('base64'),
    writeBase64: (path, text) => writeBytes(path, Buffer.from(text, 'base64')),
    readBundledText: async name =>
      toBuffer(await readBundledBytes(name)).toString(),
    async getSize(path) {
      await assertExists(path);
      return (await storage.getEntry(path)).size;
    },
    async copy(from, to) {
      await assertIsWritable(to);
      await storage.writeBytes(to, await readBytes(from));
    },
    async move(from, to) {
      await assertExists(from);
      await assertIsWritable(to);
      await storage.moveEntry(from, to);
    },
    async remove(path) {
      await assertExists(path);
      await storage.removeEntry(path);
    },
    async copyBundledFile(name, to) {
      await assertIsWritable(to);
      await storage.writeBytes(to, await readBundledBytes(name));
    },
  };
}
