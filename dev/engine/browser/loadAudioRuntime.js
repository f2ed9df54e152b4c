import {connectCalls} from './remoteCalls';

const ACTIVATION_EVENT_TYPES = ['pointerdown', 'pointerup', 'keydown'];

/** Resolves with what the engines of one page share. */
export async function loadAudioRuntime() {
  const audioContext = new AudioContext();
  const [wasmModule] = await Promise.all([
    WebAssembly.compileStreaming(fetch('/engine/engine.wasm')),
    audioContext.audioWorklet.addModule('/engine/worklet.js'),
  ]);
  // A browser keeps audio suspended until the user touches the page.
  ACTIVATION_EVENT_TYPES.forEach(type =>
    window.addEventListener(type, () => audioContext.resume(), {capture: true}),
  );
  const callWorker = connectCalls(new Worker('/engine/worker.js'));
  return {
    audioContext,
    wasmModule,
    runInWorker: (...args) => callWorker('runWithFiles', [wasmModule, ...args]),
  };
}
