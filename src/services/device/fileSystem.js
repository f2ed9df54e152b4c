import * as FileSystem from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';

// The library's 'ascii' maps each byte to one character, which is Latin-1.
const TEXT_ENCODINGS = {utf8: 'utf8', latin1: 'ascii'};

async function listDirectory(path) {
  const entries = await FileSystem.readDir(path);
  return entries.map(({name, size, mtime}) => ({
    name,
    size,
    modifiedAt: mtime?.getTime() ?? 0,
  }));
}

async function getSize(path) {
  const {size} = await FileSystem.stat(path);
  return size;
}

async function readText(
  path,
  {position = 0, length = Infinity, encoding = 'utf8'} = {},
) {
  // A length of 0 means "to the end" on iOS only, and Android rejects a read at the end.
  const byteCount = Math.min(length, (await getSize(path)) - position);
  return byteCount > 0
    ? FileSystem.read(path, byteCount, position, TEXT_ENCODINGS[encoding])
    : '';
}

// iOS refuses to replace a file and Android replaces it silently.
async function assertPathIsUnused(path) {
  if (await FileSystem.exists(path)) {
    throw new Error(`Target path already exists: ${path}`);
  }
}

async function copy(from, to) {
  await assertPathIsUnused(to);
  await FileSystem.copyFile(from, to);
}

async function move(from, to) {
  await assertPathIsUnused(to);
  await FileSystem.moveFile(from, to);
}

function readBundledText(name) {
  return Platform.OS === 'android'
    ? FileSystem.readFileAssets(name, 'utf8')
    : FileSystem.readFile(`${FileSystem.MainBundlePath}/${name}`, 'utf8');
}

async function copyBundledFile(name, to) {
  await assertPathIsUnused(to);
  await (Platform.OS === 'android'
    ? FileSystem.copyFileAssets(name, to)
    : FileSystem.copyFile(`${FileSystem.MainBundlePath}/${name}`, to));
}

/** iOS passes its App Group container, which the app and the plug-in share. */
export function createFileSystem(
  documentDirectory = FileSystem.DocumentDirectoryPath,
) {
  return {
    documentDirectory,
    cacheDirectory: FileSystem.CachesDirectoryPath,
    makeDirectory: path => FileSystem.mkdir(path),
    listDirectory,
    exists: path => FileSystem.exists(path),
    getSize,
    readText,
    writeText: (path, text) => FileSystem.writeFile(path, text, 'utf8'),
    appendText: (path, text) => FileSystem.appendFile(path, text, 'utf8'),
    readBase64: path => FileSystem.readFile(path, 'base64'),
    writeBase64: (path, base64) => FileSystem.writeFile(path, base64, 'base64'),
    copy,
    move,
    remove: path => FileSystem.unlink(path),
    readBundledText,
    copyBundledFile,
  };
}
