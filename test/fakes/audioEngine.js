import {DEFAULT_ENGINE_SETTINGS} from '../../src/constants/parameters';
import {createDefaultParams} from '../../src/utils/defaultPatch';
import {createFakeAudioCapture, writeToneFile} from './audioCapture';
import {createFakeAudioFiles} from './audioFiles';
import {createFakeVoices} from './voices';

const FIXED_LOAD = 0.2;

const RECORDED_ONLY_CALLS = [
  'setParam',
  'setEnvelope',
  'setModSlots',
  'setSettings',
  'setTuning',
  'setDisabledMidiInputs',
  'sendMidi',
];

function createInitialState() {
  return {
    status: {
      load: FIXED_LOAD,
      peakLoad: FIXED_LOAD,
      outputPeak: [0, 0],
      voices: [],
      modulatedPositions: {},
      envelopePositions: [-1, -1, -1, -1],
      lfoPhases: [0, 0],
      sampleHoldValue: 0,
      playPosition: -1,
      lastController: {number: 0, eventCount: 0},
      isHoldOn: false,
      modWheel: 0,
      tempoBpm: 120,
      isMidiClockFollowed: false,
      recordedSeconds: 0,
      auditionId: 0,
      auditionSeconds: -1,
    },
    grains: [],
    pcm: null,
    midiInputs: {permission: 'granted', inputs: []},
    instanceState: {
      params: {...createDefaultParams(), oscToGrain: 1},
      modSlots: [],
      settings: {...DEFAULT_ENGINE_SETTINGS},
      tuningCents: null,
      viewState: '',
      sample: null,
    },
  };
}

/**
 * Records its calls (`getCalls`) and answers from `state`, which a test may
 * change. `emit` sends an engine event; `openHandles` holds unreleased `pcm`.
 */
export function createFakeAudioEngine({fileSystem}) {
  const state = createInitialState();
  const calls = [];
  const listeners = new Set();
  const openHandles = new Set();

  const methods = {
    ...Object.fromEntries(RECORDED_ONLY_CALLS.map(name => [name, () => {}])),
    ...createFakeAudioFiles(fileSystem, openHandles),
    ...createFakeAudioCapture(fileSystem, state),
    startAudio: async () => {},
    setPendingSound: async () => {},
    setSound({params, modSlots, pcm = state.pcm, viewState}) {
      if (pcm !== null && pcm !== state.pcm && !openHandles.has(pcm)) {
        throw new Error('pcm must be a live sample handle');
      }
      state.pcm = pcm;
      state.instanceState = {
        ...state.instanceState,
        params,
        modSlots,
        viewState: viewState ?? state.instanceState.viewState,
      };
    },
    setViewState(viewState) {
      state.instanceState = {...state.instanceState, viewState};
    },
    setSample(pcm) {
      state.pcm = pcm;
    },
    ...createFakeVoices(state),
    releaseSample: pcm => openHandles.delete(pcm),
    getLoad: () => state.status.load,
    getStatus: () => state.status,
    getGrains: () => state.grains,
    getMidiInputs: async () => state.midiInputs,
    getInstanceState: async () => state.instanceState,
    getWaveform: async ({columnCount}) => ({
      peaks: Array(columnCount).fill(1),
      rmsLevels: Array(columnCount).fill(Math.SQRT1_2),
    }),
    getLfoShape: async ({phase}, pointCount) =>
      Array.from({length: pointCount}, (_, index) =>
        Math.sin(2 * Math.PI * (phase + index / (pointCount - 1))),
      ),
    startRecording: path => writeToneFile(fileSystem, path, {bitDepth: 32}),
    stopRecording: async () => ({
      durationSeconds: state.status.recordedSeconds,
    }),
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  const recordingMethods = Object.entries(methods).map(([name, method]) => [
    name,
    (...args) => {
      calls.push({name, args});
      return method(...args);
    },
  ]);

  return {
    ...Object.fromEntries(recordingMethods),
    state,
    openHandles,
    emit: event => listeners.forEach(listener => listener(event)),
    getCalls: name =>
      calls.filter(call => call.name === name).map(call => call.args),
    clearCalls: () => calls.splice(0),
  };
}
