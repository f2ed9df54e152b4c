/* global AudioWorkletProcessor, registerProcessor */
import {interleaveChannels} from '../interleaveChannels';
import {createRemoteInstrument} from './createRemoteInstrument';
import {serveCalls} from './remoteCalls';

class EngineProcessor extends AudioWorkletProcessor {
  isOpen = true;

  constructor({processorOptions: {wasmModule, sampleRate, ...options}}) {
    super();
    this.instrument = createRemoteInstrument(wasmModule, options);
    const {runCommand, runWithFiles, readOpenFile} = this.instrument;
    runCommand('prepare', [sampleRate]);
    serveCalls(this.port, {
      runCommand: (name, args) => ({value: runCommand(name, args)}),
      runWithFiles,
      readOpenFile: (...args) => ({value: {bytes: readOpenFile(...args)}}),
      poll: elapsedSeconds => ({
        ...runWithFiles('runHousekeeping', [elapsedSeconds]),
        snapshots: {
          getStatus: runCommand('getStatus'),
          getGrains: runCommand('getGrains'),
          getInputStatus: runCommand('getInputStatus'),
        },
      }),
      close: () => {
        this.isOpen = false;
      },
    });
  }

  process([input], [[left, right]]) {
    if (input.length > 0) {
      const frames = interleaveChannels({left: input[0], right: input.at(-1)});
      this.instrument.runCommand('pushInput', [frames]);
    }
    this.instrument.render(left, right);
    return this.isOpen;
  }
}

registerProcessor('sirocco', EngineProcessor);
