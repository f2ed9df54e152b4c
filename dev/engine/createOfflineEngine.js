import {createAudioEngine} from '../../src/services/audioEngine';
import {interleaveBlocks} from './createRecorder';
import {createWasmBinding} from './createWasmBinding';
import {instantiateWasm} from './instantiateWasm';
import {takeEngineEvents} from './takeEngineEvents';

/** Returns `events` in order of time, each with the `frame` of its `seconds`. */
function scheduleEvents(events, sampleRate) {
  return events
    .map(event => ({
      ...event,
      frame: event.frame ?? Math.round((event.seconds ?? 0) * sampleRate),
    }))
    .sort((first, second) => first.frame - second.frame);
}

/**
 * Returns the app's `audioEngine` service with no audio device, plus a host's
 * calls: time passes only in `render`.
 */
export function createOfflineEngine({
  wasmModule,
  fileSystem,
  sampleRate: initialSampleRate = 48000,
  blockSize: defaultBlockSize = 128,
  seed = 1,
}) {
  const wasm = instantiateWasm(wasmModule);
  const {runEngineCommand, runFileCommand} = wasm;
  const {nativeModule, host, recorder, emitEvent, queueEvent} =
    createWasmBinding({
      runEngineCommand,
      runFileCommand,
      fileSystem,
    });
  let sampleRate;

  function setSampleRate(newSampleRate) {
    runEngineCommand('prepare', {numbers: [newSampleRate]});
    sampleRate = newSampleRate;
    recorder.interrupt('rateChanged');
  }

  /**
   * Returns the next `frameCount` frames as `{left, right, sampleRate}`.
   * Each event (see renderEvents.js) has `seconds` or `frame`, counted from
   * this call; those past its end are dropped. `blockSize` is a number or a
   * function that returns one. `onBlock(seconds)` runs after each block.
   */
  function renderFrames(frameCount, options = {}) {
    const {events = [], blockSize = defaultBlockSize, onBlock} = options;
    const pendingEvents = scheduleEvents(events, sampleRate);
    const left = new Float32Array(frameCount);
    const right = new Float32Array(frameCount);
    for (let start = 0; start < frameCount;) {
      const size = typeof blockSize === 'function' ? blockSize() : blockSize;
      const end = Math.min(frameCount, start + size);
      while (pendingEvents[0]?.frame < end) {
        const event = pendingEvents.shift();
        queueEvent(event, event.frame - start);
      }
      wasm.render(left.subarray(start, end), right.subarray(start, end));
      onBlock?.(end / sampleRate);
      start = end;
    }
    recorder.append({left, right});
    takeEngineEvents(wasm).forEach(emitEvent);
    return {left, right, sampleRate};
  }

  wasm.createEngine(seed);
  setSampleRate(initialSampleRate);

  return {
    ...createAudioEngine({
      ...nativeModule,
      runCommand: runEngineCommand,
      startAudio: async () => {},
      getMidiInputs: async () => ({permission: 'unsupported', inputs: []}),
      setDisabledMidiInputs: () => {},
      startRecording: async path => recorder.start(path, sampleRate),
      stopRecording: recorder.stop,
    }),
    ...host,
    setSampleRate,
    renderFrames,
    render: (seconds, options) =>
      renderFrames(Math.round(seconds * sampleRate), options),
    /** Ports 1 to 16 stand for hardware devices. */
    sendDeviceMidi(port, bytes) {
      runEngineCommand('sendDeviceMidi', {
        numbers: [port],
        bytes: Uint8Array.from(bytes),
      });
    },
    closeMidiPort(port) {
      runEngineCommand('closeMidiPort', {numbers: [port]});
    },
    /** Returns the bytes of a stereo float WAV file. */
    encodeWav: audio =>
      runFileCommand('encodeWav', {
        numbers: [audio.sampleRate],
        bytes: interleaveBlocks([audio]),
      }).bytes,
  };
}
