import {Buffer} from 'node:buffer';

/**
 * A stand-in for react-native-fs's native module, under the library's real
 * JavaScript. The platform differences follow ReactNativeFs.mm and
 * ReactNativeFsModule.kt.
 */
export function createNativeFileSystem(platform) {
  const files = new Map();
  const assets = new Map();
  const isAndroid = () => platform.OS === 'android';

  function getBytes(path, source = files) {
    if (!source.has(path)) {
      throw new Error(`ENOENT: ${path}`);
    }
    return source.get(path);
  }

  function getAsset(name) {
    if (!isAndroid()) {
      throw new Error('NOT_IMPLEMENTED');
    }
    return getBytes(name, assets);
  }

  async function copyFile(from, to) {
    if (!isAndroid() && files.has(to)) {
      throw new Error(`EEXIST: ${to}`);
    }
    files.set(to, getBytes(from));
  }

  return {
    files,
    assets,
    getConstants: () => ({
      CachesDirectoryPath: '/cache',
      DocumentDirectoryPath: '/documents',
      MainBundlePath: '/bundle',
    }),
    exists: async path => files.has(path),
    stat: async path => ({size: getBytes(path).length, ctime: 1, mtime: 1}),
    readDir: async directory =>
      [...files].map(([path, bytes]) => ({
        name: path.slice(directory.length + 1),
        size: bytes.length,
        mtime: 1700000000.5,
      })),
    readFile: async path => getBytes(path).toString('base64'),
    async read(path, length, position) {
      const bytes = getBytes(path);
      if (isAndroid() && length > 0 && position >= bytes.length) {
        throw new Error('IndexOutOfBoundsException');
      }
      const end = length === 0 && !isAndroid() ? undefined : position + length;
      return bytes.subarray(position, end).toString('base64');
    },
    async writeFile(path, base64) {
      files.set(path, Buffer.from(base64, 'base64'));
    },
    async appendFile(path, base64) {
      const bytes = Buffer.from(base64, 'base64');
      files.set(path, Buffer.concat([getBytes(path), bytes]));
    },
    copyFile,
    async moveFile(from, to) {
      await copyFile(from, to);
      files.delete(from);
    },
    readFileAssets: async name => getAsset(name).toString('base64'),
    async copyFileAssets(name, to) {
      files.set(to, getAsset(name));
    },
  };
}
