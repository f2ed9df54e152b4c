import {instantiateWasm} from '../instantiateWasm';
import {createMemoryFiles} from './createMemoryFiles';

/** An instrument in a Worker or an AudioWorklet, whose files travel with its commands. */
export function createRemoteInstrument(wasmModule, options) {
  const files = createMemoryFiles();
  const wasm = instantiateWasm(wasmModule, {...options, files});
  return {
    ...wasm,
    readOpenFile: files.readOpenFile,
    runWithFiles(name, args, inputFiles = []) {
      files.addFiles(inputFiles);
      const value = wasm.runCommand(name, args);
      return {value, writtenFiles: files.takeWrittenFiles()};
    },
  };
}
