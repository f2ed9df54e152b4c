/* global AudioWorkletProcessor, registerProcessor */
import {createRemoteInstrument} from './createRemoteInstrument';
import {serveCalls} from './remoteCalls';

class EngineProcessor extends AudioWorkletProcessor {
  isOpen = true;

  constructor({processorOptions: {wasmModule, sampleRate, ...options}}) {
    super();
    this.instrument = createRemoteInstrument(wasmModule, options);
    const {runCommand, runWithFiles} = this.instrument;
    runCommand('prepare', [sampleRate]);
    serveCalls(this.port, {
      runCommand: (name, args) => ({value: runCommand(name, args)}),
      runWithFiles,
      poll: elapsedSeconds => ({
        ...runWithFiles('runHousekeeping', [elapsedSeconds]),
        snapshots: {
          getStatus: runCommand('getStatus'),
          getGrains: runCommand('getGrains'),
        },
      }),
      close: () => {
        this.isOpen = false;
      },
    });
  }

  process(_inputs, [[left, right]]) {
    this.instrument.render(left, right);
    return this.isOpen;
  }
}

registerProcessor('sirocco', EngineProcessor);
