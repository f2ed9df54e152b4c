import {createAudioEngine} from '../../../src/services/audioEngine';
import {createHost} from '../createHost';
import {connectWebMidi} from './connectWebMidi';
import {createBrowserInput} from './createBrowserInput';
import {createLoader} from './createLoader';
import {connectCalls} from './remoteCalls';

const POLL_INTERVAL_MS = 25;
const ANALYSER_FRAME_COUNT = 32768;
// Their callers read the input's status next.
const INPUT_COMMAND_NAMES = ['openInput', 'startTake'];

function createEngineNode({audioContext, wasmModule}, options) {
  const [seed] = crypto.getRandomValues(new Uint32Array(1));
  const {sampleRate} = audioContext;
  return new AudioWorkletNode(audioContext, 'sirocco', {
    outputChannelCount: [2],
    processorOptions: {wasmModule, sampleRate, seed, ...options},
  });
}

/**
 * Resolves with the app's `audioEngine` service, playing in an AudioWorklet,
 * plus a plug-in host's calls. `runtime` comes from loadAudioRuntime.
 */
export async function createBrowserAudioEngine({
  runtime,
  fileSystem,
  isPlugin,
}) {
  const {audioContext, runInWorker} = runtime;
  const samplesDirectory = `${fileSystem.cacheDirectory}/samples`;
  const node = createEngineNode(runtime, {samplesDirectory, isPlugin});
  const analyser = new AnalyserNode(audioContext, {
    fftSize: ANALYSER_FRAME_COUNT,
  });
  node.connect(analyser).connect(audioContext.destination);

  const callWorklet = connectCalls(node.port);
  const loader = await createLoader({
    callWorklet,
    runInWorker,
    fileSystem,
    sampleRate: audioContext.sampleRate,
  });
  const input = createBrowserInput({node, runInWorklet: loader.runInWorklet});
  const host = createHost(loader.runInWorklet);
  const requestMidiAccess = connectWebMidi(loader.runInWorklet);

  // Replies by command name: the status calls must answer at once.
  let snapshots;
  async function pollWorklet() {
    const reply = await callWorklet('poll', [POLL_INTERVAL_MS / 1000]);
    snapshots = reply.snapshots;
    if (reply.writtenFiles.length > 0) {
      await loader.storeFiles(reply.writtenFiles);
    }
    reply.value.forEach(host.emitEvent);
  }
  await pollWorklet();
  const pollTimer = setInterval(pollWorklet, POLL_INTERVAL_MS);

  let hasFailed = false;
  node.onprocessorerror = () => {
    hasFailed = true;
    host.emitEvent({type: 'audioState', state: 'failed'});
  };

  return {
    ...createAudioEngine({
      runCommand: (name, args) =>
        snapshots[name] ?? loader.runInWorklet(name, args),
      async postCommand(name, args) {
        if (name === 'getMidiInputs') {
          requestMidiAccess();
        }
        const value = await (input[name]?.() ?? loader.postCommand(name, args));
        if (INPUT_COMMAND_NAMES.includes(name)) {
          await pollWorklet();
        }
        return value;
      },
      setListener: host.setListener,
      // Resolves while the context still waits for the first touch, which
      // would otherwise fall on an inactive keyboard.
      async startAudio() {
        if (hasFailed) {
          throw new Error('The AudioWorklet has stopped: reload the page');
        }
      },
    }),
    ...host.calls,
    async restoreState(blob) {
      await loader.postCommand('restoreState', [blob]);
      await pollWorklet();
    },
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
