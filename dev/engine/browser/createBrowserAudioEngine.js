import {createAudioEngine} from '../../../src/services/audioEngine';
import {createWasmBinding} from '../createWasmBinding';
import {createWebMidiInputs} from './createWebMidiInputs';
import {connectCalls} from './remoteCalls';

const POLL_INTERVAL_MS = 25;
const ANALYSER_FRAME_COUNT = 32768;

function createEngineNode({audioContext, wasmModule}) {
  const [seed] = crypto.getRandomValues(new Uint32Array(1));
  return new AudioWorkletNode(audioContext, 'sirocco', {
    numberOfInputs: 0,
    outputChannelCount: [2],
    processorOptions: {wasmModule, sampleRate: audioContext.sampleRate, seed},
  });
}

/**
 * Resolves with the app's `audioEngine` service, playing in an AudioWorklet,
 * plus a plug-in host's calls. `runtime` comes from loadAudioRuntime.
 */
export async function createBrowserAudioEngine({runtime, fileSystem}) {
  const {audioContext, runFileCommand} = runtime;
  const node = createEngineNode(runtime);
  const analyser = new AnalyserNode(audioContext, {
    fftSize: ANALYSER_FRAME_COUNT,
  });
  node.connect(analyser).connect(audioContext.destination);

  const callWorklet = connectCalls(node.port);
  const runEngineCommand = (name, message) =>
    callWorklet('runEngineCommand', name, message);
  const {nativeModule, host, recorder, emitEvent} = createWasmBinding({
    runEngineCommand,
    runFileCommand,
    fileSystem,
  });

  // Replies by command name: getStatus and getGrains must answer at once.
  let snapshots;
  async function pollWorklet() {
    const isRecording = recorder.getIsRecording();
    const reply = await callWorklet('poll', {isRecording});
    snapshots = reply.snapshots;
    reply.recordedBlocks.forEach(recorder.append);
    reply.events.forEach(emitEvent);
  }
  await pollWorklet();
  const pollTimer = setInterval(pollWorklet, POLL_INTERVAL_MS);

  let hasFailed = false;
  node.onprocessorerror = () => {
    hasFailed = true;
    emitEvent({type: 'audioState', state: 'failed'});
  };

  return {
    ...createAudioEngine({
      ...nativeModule,
      ...createWebMidiInputs({runEngineCommand, emitEvent}),
      runCommand: (name, message) =>
        snapshots[name] ?? runEngineCommand(name, message),
      // Resolves while the context still waits for the first touch, which
      // would otherwise fall on an inactive keyboard.
      async startAudio() {
        if (hasFailed) {
          throw new Error('The AudioWorklet has stopped: reload the page');
        }
      },
      async startRecording(path) {
        recorder.start(path, audioContext.sampleRate);
        await pollWorklet();
      },
      async stopRecording() {
        await pollWorklet();
        return recorder.stop();
      },
    }),
    ...host,
    /** Returns the latest output, mixed to mono, for the end-to-end tests. */
    readOutput() {
      const samples = new Float32Array(ANALYSER_FRAME_COUNT);
      analyser.getFloatTimeDomainData(samples);
      return {samples: [...samples], sampleRate: audioContext.sampleRate};
    },
    close() {
      clearInterval(pollTimer);
      analyser.disconnect();
      callWorklet('close');
    },
  };
}
