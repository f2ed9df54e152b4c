/* global FileReaderSync */
// Decodes samples and builds their mipmaps, off the page's and the audio thread.
import {instantiateWasm} from '../instantiateWasm';
import {serveCalls} from './remoteCalls';

// Each read of a Blob is a round trip to the browser process.
const READ_AHEAD_BYTE_COUNT = 1024 * 1024;

/** Gives a Blob the `length` and `subarray` of a Uint8Array. */
function createBlobView(blob) {
  let buffer = new Uint8Array(0);
  let bufferStart = 0;
  return {
    length: blob.size,
    subarray(start, end) {
      if (start < bufferStart || end > bufferStart + buffer.length) {
        const part = blob.slice(start, end + READ_AHEAD_BYTE_COUNT);
        buffer = new Uint8Array(new FileReaderSync().readAsArrayBuffer(part));
        bufferStart = start;
      }
      return buffer.subarray(start - bufferStart, end - bufferStart);
    },
  };
}

// A new instance for each command returns its memory, which can never shrink.
function runFileCommand(wasmModule, name, {numbers, bytes}) {
  return instantiateWasm(wasmModule).runFileCommand(name, {
    numbers,
    bytes: bytes instanceof Blob ? createBlobView(bytes) : bytes,
  });
}

serveCalls(self, {runFileCommand});
