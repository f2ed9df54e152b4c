import {LIMITS} from '../../src/constants/limits';

/** Joins `{left, right}` blocks into the bytes of interleaved stereo floats. */
export function interleaveBlocks(blocks) {
  const frameCount = blocks.reduce((sum, {left}) => sum + left.length, 0);
  const samples = new Float32Array(2 * frameCount);
  let sampleIndex = 0;
  for (const {left, right} of blocks) {
    for (let frame = 0; frame < left.length; frame++) {
      samples[sampleIndex++] = left[frame];
      samples[sampleIndex++] = right[frame];
    }
  }
  return new Uint8Array(samples.buffer);
}

/** Collects output in memory, and writes the WAV file when the recording stops. */
export function createRecorder({runFileCommand, fileSystem, emitEvent}) {
  let recording = null;
  let lastResult = Promise.resolve({durationSeconds: 0});

  const getRecordedSeconds = () =>
    recording ? recording.frameCount / recording.sampleRate : 0;

  async function writeRecording({path, blocks, frameCount, sampleRate}) {
    const {bytes} = await runFileCommand('encodeWav', {
      numbers: [sampleRate],
      bytes: interleaveBlocks(blocks),
    });
    await fileSystem.writeBytes(path, bytes);
    return {durationSeconds: frameCount / sampleRate};
  }

  function stop() {
    if (recording) {
      lastResult = writeRecording(recording);
      recording = null;
    }
    return lastResult;
  }

  /** Ends a recording that the user did not stop, and tells the app why. */
  function interrupt(reason) {
    if (recording) {
      stop().then(
        () => emitEvent({type: 'recordingStopped', reason}),
        () => emitEvent({type: 'recordingStopped', reason: 'writeFailed'}),
      );
    }
  }

  return {
    start(path, sampleRate) {
      if (recording) {
        throw new Error('A recording is already in progress');
      }
      recording = {path, sampleRate, blocks: [], frameCount: 0};
    },
    append(block) {
      if (recording) {
        recording.blocks.push(block);
        recording.frameCount += block.left.length;
      }
      if (getRecordedSeconds() >= LIMITS.maxRecordingSeconds) {
        interrupt('limit');
      }
    },
    stop,
    interrupt,
    getRecordedSeconds,
    getIsRecording: () => recording !== null,
  };
}
