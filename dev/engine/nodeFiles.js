import fs from 'node:fs';
import {dirname} from 'node:path';

/** The files of a WebAssembly instance on Node; see wasm/Imports.h. */
export const nodeFiles = {
  open(path, flags) {
    if (flags === 'wx') {
      fs.mkdirSync(dirname(path), {recursive: true});
    }
    return fs.openSync(path, flags);
  },
  close: fs.closeSync,
  getSize: descriptor => fs.fstatSync(descriptor).size,
  read: (descriptor, position, output) =>
    fs.readSync(descriptor, output, {position}),
  write: (descriptor, position, bytes) =>
    fs.writeSync(descriptor, bytes, {position}),
  truncate: fs.ftruncateSync,
  remove: fs.unlinkSync,
  rename: fs.renameSync,
  // Nothing that a test or a render writes has to survive a power failure.
  flush: fs.accessSync,
};
