import {createAudioEngine} from '../../src/services/audioEngine';
import {createHost} from './createHost';
import {instantiateWasm} from './instantiateWasm';
import {interleaveChannels} from './interleaveChannels';
import {nodeFiles} from './nodeFiles';

// Well within the recorder's ring buffer.
const HOUSEKEEPING_FRAME_COUNT = 2 ** 17;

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
  isPlugin,
  seed,
}) {
  const {runCommand, render} = instantiateWasm(wasmModule, {
    files: nodeFiles,
    samplesDirectory: `${fileSystem.cacheDirectory}/samples`,
    isPlugin,
    seed,
  });
  const host = createHost(runCommand);
  let sampleRate;

  function runHousekeeping(elapsedFrameCount = 0) {
    runCommand('runHousekeeping', [elapsedFrameCount / sampleRate]).forEach(
      host.emitEvent,
    );
  }

  function setSampleRate(newSampleRate) {
    runCommand('prepare', [newSampleRate]);
    sampleRate = newSampleRate;
    runHousekeeping();
  }

  /**
   * Returns the next `frameCount` frames as `{left, right, sampleRate}`.
   * Each event (see createHost.js) has `seconds` or `frame`, counted from
   * this call; those past its end are dropped. `blockSize` is a number or a
   * function that returns one. `onBlock(seconds)` runs after each block.
   */
  function renderFrames(frameCount, options = {}) {
    const {events = [], blockSize = defaultBlockSize, onBlock} = options;
    const pendingEvents = scheduleEvents(events, sampleRate);
    const left = new Float32Array(frameCount);
    const right = new Float32Array(frameCount);
    let housekeepingFrame = 0;
    for (let start = 0; start < frameCount;) {
      const size = typeof blockSize === 'function' ? blockSize() : blockSize;
      const end = Math.min(frameCount, start + size);
      while (pendingEvents[0]?.frame < end) {
        const event = pendingEvents.shift();
        host.queueEvent(event, event.frame - start);
      }
      render(left.subarray(start, end), right.subarray(start, end));
      onBlock?.(end / sampleRate);
      if (
        end === frameCount ||
        end - housekeepingFrame >= HOUSEKEEPING_FRAME_COUNT
      ) {
        runHousekeeping(end - housekeepingFrame);
        housekeepingFrame = end;
      }
      start = end;
    }
    return {left, right, sampleRate};
  }

  setSampleRate(initialSampleRate);

  return {
    ...createAudioEngine({
      runCommand,
      postCommand: async (name, args) => runCommand(name, args),
      setListener: host.setListener,
      startAudio: async () => {},
    }),
    ...host.calls,
    async restoreState(blob) {
      runCommand('restoreState', [blob]);
      runHousekeeping();
    },
    setSampleRate,
    getLatencyFrames: () => runCommand('getLatencyFrames', [sampleRate]),
    renderFrames,
    render: (seconds, options) =>
      renderFrames(Math.round(seconds * sampleRate), options),
    /** Ports 1 to 16 stand for hardware devices. */
    sendDeviceMidi: (port, bytes) =>
      runCommand('sendDeviceMidi', [port, Array.from(bytes)]),
    closeMidiPort: port => runCommand('closeMidiPort', [port]),
    /** Returns the bytes of a stereo float WAV file. */
    encodeWav: audio =>
      runCommand('encodeWav', [audio.sampleRate, interleaveChannels(audio)])
        .bytes,
  };
}
