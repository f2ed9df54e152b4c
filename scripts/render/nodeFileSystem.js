import fs from 'node:fs';
import {join} from 'node:path';

const {promises: files} = fs;

function readRange(path, start, end) {
  const bytes = Buffer.alloc(end - start);
  const descriptor = fs.openSync(path);
  try {
    return bytes.subarray(0, fs.readSync(descriptor, bytes, {position: start}));
  } finally {
    fs.closeSync(descriptor);
  }
}

const getSize = async path => (await files.stat(path)).size;
const copy = (from, to) => files.copyFile(from, to, fs.constants.COPYFILE_EXCL);

/**
 * The app's `fileSystem` service on Node. Its documents and cache are in
 * `rootDirectory`; `getBundledPath(name)` locates a factory file.
 */
export function createNodeFileSystem({rootDirectory, getBundledPath}) {
  const documentDirectory = join(rootDirectory, 'documents');
  const cacheDirectory = join(rootDirectory, 'cache');
  fs.mkdirSync(documentDirectory, {recursive: true});
  fs.mkdirSync(cacheDirectory, {recursive: true});

  return {
    documentDirectory,
    cacheDirectory,
    makeDirectory: path => files.mkdir(path, {recursive: true}),
    async listDirectory(path) {
      return (await files.readdir(path)).map(name => {
        const {size, mtimeMs} = fs.statSync(join(path, name));
        return {name, size, modifiedAt: mtimeMs};
      });
    },
    exists: async path => fs.existsSync(path),
    getSize,
    async readText(path, {position = 0, length, encoding = 'utf8'} = {}) {
      const end = length ? position + length : await getSize(path);
      return readRange(path, position, end).toString(encoding);
    },
    writeText: files.writeFile,
    appendText: files.appendFile,
    readBase64: path => files.readFile(path, 'base64'),
    writeBase64: (path, base64) => files.writeFile(path, base64, 'base64'),
    readBytes: files.readFile,
    writeBytes: files.writeFile,
    copy,
    async move(from, to) {
      await copy(from, to);
      await files.rm(from);
    },
    remove: path => files.rm(path, {recursive: true}),
    readBundledText: name => files.readFile(getBundledPath(name), 'utf8'),
    copyBundledFile: (name, to) => copy(getBundledPath(name), to),
  };
}
