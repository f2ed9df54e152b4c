import {decodeUtf8, encodeUtf8} from './utf8';

const WASI_SUCCESS = 0;
const WASI_BAD_FILE_DESCRIPTOR = 8;

/** The engine reads the clock for its load meter, and names temporary files. */
function createWasiImports(wasmModule, viewBytes) {
  const stubs = WebAssembly.Module.imports(wasmModule).map(({name}) => [
    name,
    () => WASI_BAD_FILE_DESCRIPTOR,
  ]);
  return {
    ...Object.fromEntries(stubs),
    // An AudioWorklet has no finer clock; the load is averaged over many blocks.
    clock_time_get(_clockId, _precision, pointer) {
      const nanoseconds = BigInt(Date.now()) * BigInt(1e6);
      new DataView(viewBytes(0).buffer).setBigUint64(
        pointer,
        nanoseconds,
        true,
      );
      return WASI_SUCCESS;
    },
    random_get(pointer, length) {
      viewBytes(pointer, length).set(
        Array.from({length}, () => 256 * Math.random()),
      );
      return WASI_SUCCESS;
    },
  };
}

/** `files` throws on failure, where C++ expects a value. */
function createFileImports(files, viewBytes) {
  function readText(pointer) {
    const bytes = viewBytes(pointer);
    return decodeUtf8(bytes.subarray(0, bytes.indexOf(0)));
  }
  const returnOnError =
    (errorValue, action) =>
    (...args) => {
      try {
        return action(...args) ?? true;
      } catch {
        return errorValue;
      }
    };
  return {
    openFile: returnOnError(-1, (path, flags) =>
      files.open(readText(path), readText(flags)),
    ),
    closeFile: files.close,
    getFileSize: files.getSize,
    readFile: returnOnError(0, (descriptor, offset, pointer, length) =>
      files.read(descriptor, offset, viewBytes(pointer, length)),
    ),
    writeFile: returnOnError(0, (descriptor, offset, pointer, length) =>
      files.write(descriptor, offset, viewBytes(pointer, length)),
    ),
    truncateFile: returnOnError(false, files.truncate),
    removeFile: returnOnError(false, path => files.remove(readText(path))),
    renameFile: returnOnError(false, (path, newPath) =>
      files.rename(readText(path), readText(newPath)),
    ),
    flushFile: returnOnError(false, path => files.flush(readText(path))),
  };
}

function createReplyImports(reply, viewBytes) {
  const {stack} = reply;
  const popItems = count => stack.splice(stack.length - count);
  return {
    // `type` is a Dynamic::Type.
    pushScalar: (type, number) =>
      stack.push([undefined, null, number !== 0, number][type]),
    pushString: (pointer, length) =>
      stack.push(decodeUtf8(viewBytes(pointer, length))),
    pushArray: length => stack.push(popItems(length)),
    pushObject(fieldCount) {
      const items = popItems(2 * fieldCount);
      const object = {};
      for (let index = 0; index < items.length; index += 2) {
        object[items[index]] = items[index + 1];
      }
      stack.push(object);
    },
    setReplyBytes(pointer, length) {
      reply.bytes = viewBytes(pointer, length).slice();
    },
  };
}

/**
 * Creates one instrument, over the exports of wasm/Exports.cpp. `files` is its
 * synchronous file access: nodeFiles.js, or browser/createMemoryFiles.js.
 */
export function instantiateWasm(wasmModule, options) {
  const {files, samplesDirectory = '', isPlugin = false, seed = 1} = options;
  const reply = {stack: [], bytes: null};
  // Growing the memory detaches its buffer, so no view outlives a call.
  const viewBytes = (pointer, length) =>
    new Uint8Array(exports.memory.buffer, pointer, length);

  const {exports} = new WebAssembly.Instance(wasmModule, {
    wasi_snapshot_preview1: createWasiImports(wasmModule, viewBytes),
    sirocco: {
      ...createReplyImports(reply, viewBytes),
      ...createFileImports(files, viewBytes),
    },
  });

  function pushBytes(bytes) {
    viewBytes(exports.allocateString(bytes.length), bytes.length).set(bytes);
    exports.pushString();
  }

  function pushValue(value) {
    if (value === null) {
      exports.pushNull();
    } else if (typeof value === 'boolean') {
      exports.pushBool(value);
    } else if (typeof value === 'number') {
      exports.pushNumber(value);
    } else if (typeof value === 'string') {
      pushBytes(encodeUtf8(value));
    } else if (typeof value !== 'object') {
      exports.pushUndefined();
    } else if (ArrayBuffer.isView(value)) {
      pushBytes(
        new Uint8Array(value.buffer, value.byteOffset, value.byteLength),
      );
    } else if (Array.isArray(value)) {
      Array.from(value).forEach(pushValue);
      exports.pushArray(value.length);
    } else {
      const entries = Object.entries(value);
      entries.forEach(entry => entry.forEach(pushValue));
      exports.pushObject(entries.length);
    }
  }

  exports._initialize();
  pushValue(samplesDirectory);
  exports.createInstrument(isPlugin, seed);

  return {
    /** Runs a command of native/binding or wasm/Shell.cpp, and returns or throws. */
    runCommand(name, args = []) {
      [name, args].forEach(pushValue);
      const isOk = exports.runCommand();
      const value = reply.stack.pop();
      const {bytes} = reply;
      reply.bytes = null;
      if (!isOk) {
        throw Object.assign(new Error(value.message), value);
      }
      return bytes ? {...value, bytes} : value;
    },
    /** Fills two Float32Arrays of equal length. */
    render(left, right) {
      const {length} = left;
      const pointer = exports.render(length);
      const output = new Float32Array(
        exports.memory.buffer,
        pointer,
        2 * length,
      );
      left.set(output.subarray(0, length));
      right.set(output.subarray(length));
    },
  };
}
