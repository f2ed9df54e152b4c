/* global AudioWorkletProcessor, registerProcessor */
import {instantiateWasm} from '../instantiateWasm';
import {takeEngineEvents} from '../takeEngineEvents';
import {serveCalls} from './remoteCalls';

class EngineProcessor extends AudioWorkletProcessor {
  recordedBlocks = [];
  isRecording = false;
  isOpen = true;

  constructor({processorOptions: {wasmModule, sampleRate, seed}}) {
    super();
    this.wasm = instantiateWasm(wasmModule);
    this.wasm.createEngine(seed);
    this.wasm.runEngineCommand('prepare', {numbers: [sampleRate]});
    serveCalls(this.port, {
      runEngineCommand: this.wasm.runEngineCommand,
      poll: options => this.poll(options),
      close: () => (this.isOpen = false),
    });
  }

  poll({isRecording}) {
    this.isRecording = isRecording;
    return {
      snapshots: {
        getStatus: this.wasm.runEngineCommand('getStatus'),
        getGrains: this.wasm.runEngineCommand('getGrains'),
      },
      events: takeEngineEvents(this.wasm),
      recordedBlocks: this.recordedBlocks.splice(0),
    };
  }

  process(_inputs, [[left, right]]) {
    this.wasm.render(left, right);
    if (this.isRecording) {
      this.recordedBlocks.push({left: left.slice(), right: right.slice()});
    }
    return this.isOpen;
  }
}

registerProcessor('sirocco', EngineProcessor);
