import {UserError} from '../../utils/UserError';
import {createEngineCommands} from './createEngineCommands';
import {decodeState} from './patchMessages';
import {decodeHostParameters, decodeSampleDescription} from './statusMessages';
import {encodeInteger} from './values';

/** A native error that has a `code` is worded for the user. */
function rethrowAsUserError(error) {
  if (!error.code) {
    throw error;
  }
  const userError = new UserError(error.message, error.detail || undefined);
  throw Object.assign(userError, {code: error.code});
}

function decodeEvent(event) {
  return event.type === 'hostParameters'
    ? {type: event.type, values: decodeHostParameters(event.message)}
    : event;
}

/**
 * Returns the `audioEngine` service over one instance of the TurboModule or of
 * the WebAssembly binding. docs/audio-engine-api.md describes both interfaces.
 */
export function createAudioEngine(nativeModule) {
  const listeners = new Set();

  async function request(methodName, ...args) {
    return nativeModule[methodName](...args).catch(rethrowAsUserError);
  }

  function dispatchEvent(nativeEvent) {
    const event = decodeEvent(nativeEvent);
    [...listeners].forEach(listener => listener(event));
  }

  const commands = createEngineCommands(nativeModule);

  return {
    ...commands,
    setSound({params, modSlots, pcm, viewState}) {
      commands.setPatch({params, modSlots});
      if (pcm !== undefined) {
        nativeModule.setSample(pcm);
      }
      if (viewState !== undefined) {
        commands.setViewState(viewState);
      }
    },
    async flushFile(path) {
      await request('hashFile', path);
    },

    startAudio: () => request('startAudio'),

    async decode(path) {
      const {pcm, description} = await request('decode', path);
      return {pcm, ...decodeSampleDescription(description)};
    },
    // The spec's second argument, `rate`, is already part of the handle.
    setSample: pcm => nativeModule.setSample(pcm),
    releaseSample: pcm => nativeModule.releaseSample(pcm),

    convertToWav: (path, wavPath) => request('convertToWav', path, wavPath),
    hashFile: path => request('hashFile', path),
    appendBase64: (sourcePath, targetPath) =>
      request('appendBase64', sourcePath, targetPath),
    extractBase64: async (sourcePath, byteOffset, targetPath) =>
      request(
        'extractBase64',
        sourcePath,
        encodeInteger('byteOffset', byteOffset, 0, Number.MAX_SAFE_INTEGER),
        targetPath,
      ),

    getMidiInputs: () => request('getMidiInputs'),
    setDisabledMidiInputs: ids => nativeModule.setDisabledMidiInputs(ids),
    startRecording: path => request('startRecording', path),
    stopRecording: () => request('stopRecording'),

    async getInstanceState() {
      const {state, sample} = await request('getInstanceState');
      return {
        ...decodeState(state),
        sample: sample && {
          path: sample.path,
          ...decodeSampleDescription(sample.description),
        },
      };
    },

    // The native module holds a listener only while there is a subscriber, so
    // a closed plug-in view leaves nothing behind.
    addListener(listener) {
      if (listeners.size === 0) {
        nativeModule.setListener(dispatchEvent);
      }
      listeners.add(listener);
      return () => {
        if (listeners.delete(listener) && listeners.size === 0) {
          nativeModule.setListener(null);
        }
      };
    },
  };
}
