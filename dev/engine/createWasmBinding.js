import {
  decodeHostParameters,
  decodeSampleDescription,
} from '../../src/services/audioEngine/statusMessages';
import {createRecorder} from './createRecorder';
import {createSampleStore} from './createSampleStore';
import {encodeHostParameter, encodeRenderEvent} from './renderEvents';

/**
 * The part of the native module that the browser and the offline renderer
 * share. `runEngineCommand` and `runFileCommand` reach two WebAssembly
 * instances, directly or through a message port. `fileSystem.openBytes(path)`
 * resolves with the `bytes` argument of a file command.
 */
export function createWasmBinding({
  runEngineCommand,
  runFileCommand,
  fileSystem,
}) {
  let listener = null;
  const emitEvent = event => listener?.(event);
  const samples = createSampleStore({runEngineCommand, runFileCommand});
  const recorder = createRecorder({runFileCommand, fileSystem, emitEvent});

  // On a phone the codec opens the file, so a missing one has its error too.
  const openFile = path =>
    fileSystem.openBytes(path).catch(() => {
      throw Object.assign(new Error("Can't read this file"), {
        code: 'unreadable',
        detail: "The file couldn't be opened.",
      });
    });
  const processFile = async (name, path, numbers) =>
    runFileCommand(name, {numbers, bytes: await openFile(path)});

  async function exportSample({description, file}) {
    const directory = `${fileSystem.cacheDirectory}/instance-samples`;
    const path = `${directory}/${decodeSampleDescription(description).sha256}`;
    await fileSystem.makeDirectory(directory);
    await fileSystem.writeBytes(path, file);
    return {path, description};
  }

  const nativeModule = {
    decode: async path =>
      samples.decode(await openFile(path), () => fileSystem.readBytes(path)),
    setSample: samples.setSample,
    releaseSample: samples.releaseSample,
    async convertToWav(path, wavPath) {
      const {bytes} = await processFile('convertToWav', path);
      await fileSystem.writeBytes(wavPath, bytes);
    },
    hashFile: async path => (await processFile('hash', path)).strings[0],
    async appendBase64(sourcePath, targetPath) {
      const {bytes} = await processFile('encodeBase64', sourcePath);
      await fileSystem.appendText(targetPath, new TextDecoder().decode(bytes));
    },
    async extractBase64(sourcePath, byteOffset, targetPath) {
      const reply = await processFile('decodeBase64', sourcePath, [byteOffset]);
      await fileSystem.writeBytes(targetPath, reply.bytes);
      return reply.numbers[0];
    },
    getRecordedSeconds: recorder.getRecordedSeconds,
    async getInstanceState() {
      const sample = samples.getCurrentSample();
      const state = await runEngineCommand('getState');
      return {state, sample: sample && (await exportSample(sample))};
    },
    setListener(newListener) {
      listener = newListener;
    },
  };

  function queueEvent(event, frameOffset) {
    encodeRenderEvent(event, frameOffset).forEach(message =>
      runEngineCommand('queueEvent', message),
    );
  }

  // What a plug-in host does to an instance.
  const host = {
    /** Applies at the next rendered frame. */
    setTransport: transport => queueEvent({transport}, 0),
    setHostParameter(path, value) {
      const numbers = encodeHostParameter(path, value);
      runEngineCommand('setHostParameter', {numbers});
    },
    /** Resolves with the values, by path, that the view edited since the last call. */
    takeViewParameterChanges: async () =>
      decodeHostParameters(await runEngineCommand('takeViewParameterChanges')),
    async saveState() {
      const bytes = samples.getCurrentSample()?.file;
      return (await runEngineCommand('saveState', {bytes})).bytes;
    },
    async restoreState(blob) {
      const {bytes} = await runFileCommand('extractStateSample', {bytes: blob});
      const pcm =
        bytes.length > 0
          ? (await samples.decode(bytes, () => bytes)).pcm
          : null;
      await runEngineCommand('restoreState', {bytes: blob});
      samples.setSample(pcm);
      samples.releaseSample(pcm);
      emitEvent({type: 'stateRestored'});
    },
  };

  return {nativeModule, host, recorder, emitEvent, queueEvent};
}
