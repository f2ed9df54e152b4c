import {setAtPath} from '../../utils/objectPath';
import {UserError} from '../../utils/UserError';
import {createAudition} from './createAudition';

// native/binding validates and runs these; docs/audio-engine-api.md describes them.
const SYNCHRONOUS_COMMANDS = [
  'setSound',
  'setParam',
  'setEnvelope',
  'setModSlots',
  'setSettings',
  'setTuning',
  'setViewState',
  'setSample',
  'releaseSample',
  'setDisabledMidiInputs',
  'noteOn',
  'noteOff',
  'startTouch',
  'moveTouch',
  'endTouch',
  'cancelTouch',
  'setHold',
  'setPitchWheel',
  'setModWheel',
  'panic',
  'getStatus',
  'getGrains',
  'getInputStatus',
];

// They run one at a time, on the loader thread.
const ASYNCHRONOUS_COMMANDS = [
  'decode',
  'setPendingSound',
  'convertToWav',
  'measureSection',
  'hashFile',
  'flushFile',
  'appendBase64',
  'extractBase64',
  'getMidiInputs',
  'startRecording',
  'stopRecording',
  'openInput',
  'closeInput',
  'startTake',
  'stopTake',
  'trimTake',
];

/** A native error that has a `code` is worded for the user. */
function rethrowAsUserError(error) {
  if (!error.code) {
    throw error;
  }
  const userError = new UserError(error.message, error.detail || undefined);
  throw Object.assign(userError, {code: error.code});
}

function createCalls(names, sendCommand) {
  return Object.fromEntries(
    names.map(name => [name, (...args) => sendCommand(name, args)]),
  );
}

function nestParams({valuesByPath, envelopeShapes, ...state}) {
  const params = {envelopes: envelopeShapes};
  Object.entries(valuesByPath).forEach(entry => setAtPath(params, ...entry));
  return {params, ...state};
}

/**
 * Returns the `audioEngine` service over one instance of the TurboModule or of
 * the WebAssembly binding.
 */
export function createAudioEngine(nativeModule) {
  const listeners = new Set();
  const runCommand = (name, args = []) => nativeModule.runCommand(name, args);
  const postCommand = async (name, args = []) =>
    nativeModule.postCommand(name, args).catch(rethrowAsUserError);

  function dispatchEvent(event) {
    [...listeners].forEach(listener => listener(event));
  }

  return {
    ...createCalls(SYNCHRONOUS_COMMANDS, runCommand),
    ...createCalls(ASYNCHRONOUS_COMMANDS, postCommand),
    sendMidi: bytes => runCommand('sendMidi', [Array.from(bytes)]),
    playAudition: createAudition({runCommand, postCommand}),
    startAudio: () => nativeModule.startAudio(),
    getLoad: () => runCommand('getStatus').load,
    // Not on the loader thread, where they would wait for a decode.
    getLfoShape: async (...args) => runCommand('getLfoShape', args),
    getWaveform: async range => runCommand('getWaveform', [range]),
    getInstanceState: () => postCommand('getInstanceState').then(nestParams),

    // The native module holds a listener only while there is a subscriber, so
    // a closed plug-in view leaves nothing behind, and nothing sounding.
    addListener(listener) {
      if (listeners.size === 0) {
        nativeModule.setListener(dispatchEvent);
      }
      listeners.add(listener);
      return () => {
        if (listeners.delete(listener) && listeners.size === 0) {
          nativeModule.setListener(null);
          runCommand('releaseViewControls');
        }
      };
    },
  };
}
