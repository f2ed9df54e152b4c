// Runs the file commands and decodes samples, off the page's and the audio thread.
import {createRemoteInstrument} from './createRemoteInstrument';
import {serveCalls} from './remoteCalls';

serveCalls(self, {
  // A new instance for each command returns its memory, which can never shrink.
  runWithFiles: (wasmModule, ...args) =>
    createRemoteInstrument(wasmModule).runWithFiles(...args),
});
