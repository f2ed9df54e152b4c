import {decodeUtf8, encodeUtf8} from './utf8';

const NO_BYTES = new Uint8Array(0);
const WASI_SUCCESS = 0;
const WASI_BAD_FILE_DESCRIPTOR = 8;

/** The engine reads the clock for its load meter, and has no files. */
function createWasiImports(wasmModule, getBuffer) {
  const stubs = WebAssembly.Module.imports(wasmModule).map(({name}) => [
    name,
    () => WASI_BAD_FILE_DESCRIPTOR,
  ]);
  return {
    ...Object.fromEntries(stubs),
    // An AudioWorklet has no finer clock; the load is averaged over many blocks.
    clock_time_get(_clockId, _precision, pointer) {
      const nanoseconds = BigInt(Date.now()) * BigInt(1e6);
      new DataView(getBuffer()).setBigUint64(pointer, nanoseconds, true);
      return WASI_SUCCESS;
    },
  };
}

/**
 * Wraps the exports of wasm/Exports.cpp. Both command functions take
 * `(name, {numbers, strings, bytes})`, each field optional, and return the
 * same three fields or throw. The argument's `bytes` need only `length` and
 * `subarray`, so they can be read from a file on demand.
 */
export function instantiateWasm(wasmModule) {
  let input = NO_BYTES;
  let reply = null;

  // Growing the memory detaches its buffer, so no view outlives a call.
  const getBuffer = () => exports.memory.buffer;
  const viewBytes = (pointer, length) =>
    new Uint8Array(getBuffer(), pointer, length);
  const viewNumbers = (pointer, length) =>
    new Float64Array(getBuffer(), pointer, length);

  const {exports} = new WebAssembly.Instance(wasmModule, {
    wasi_snapshot_preview1: createWasiImports(wasmModule, getBuffer),
    sirocco: {
      getInputSize: () => input.length,
      readInput(offset, pointer, length) {
        viewBytes(pointer, length).set(input.subarray(offset, offset + length));
      },
      setReplyNumbers(pointer, length) {
        reply.numbers = Array.from(viewNumbers(pointer, length));
      },
      addReplyString(pointer, length) {
        reply.strings.push(decodeUtf8(viewBytes(pointer, length)));
      },
      setReplyBytes(pointer, length) {
        reply.bytes = viewBytes(pointer, length).slice();
      },
    },
  });
  exports._initialize();

  function runCommand(entryPoint, name, message = {}) {
    const {numbers = [], strings = [], bytes = NO_BYTES} = message;
    const {length} = numbers;
    viewNumbers(exports.beginArguments(length), length).set(numbers);
    for (const text of [...strings, name].map(encodeUtf8)) {
      viewBytes(exports.addArgumentString(text.length), text.length).set(text);
    }
    input = bytes;
    reply = {numbers: [], strings: []};
    const isOk = entryPoint();
    input = NO_BYTES;
    if (!isOk) {
      const [errorMessage, code, detail] = reply.strings;
      throw Object.assign(new Error(errorMessage), {code, detail});
    }
    return reply;
  }

  return {
    runFileCommand: (name, message) =>
      runCommand(exports.runFileCommand, name, message),

    /** Must precede runEngineCommand and render. */
    createEngine: exports.createEngine,
    runEngineCommand: (name, message) =>
      runCommand(exports.runEngineCommand, name, message),
    /** Fills two Float32Arrays of equal length. */
    render(left, right) {
      const {length} = left;
      const pointer = exports.render(length);
      const output = new Float32Array(getBuffer(), pointer, 2 * length);
      left.set(output.subarray(0, length));
      right.set(output.subarray(length));
    },
  };
}
