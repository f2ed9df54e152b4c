// Decodes samples and builds their mipmaps, off the page's and the audio thread.
import {instantiateWasm} from '../instantiateWasm';
import {serveCalls} from './remoteCalls';

// A new instance for each command returns its memory, which can never shrink.
serveCalls(self, {
  runFileCommand: (wasmModule, name, message) =>
    instantiateWasm(wasmModule).runFileCommand(name, message),
});
