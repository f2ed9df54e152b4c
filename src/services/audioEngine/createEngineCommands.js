import {LIMITS} from '../../constants/limits';
import {
  encodeEnvelopeShape,
  encodeModSlots,
  encodeParam,
  encodePatch,
  encodeSettings,
  encodeTuning,
} from './patchMessages';
import {decodeStatus} from './statusMessages';
import {encodeInteger} from './values';

const LFO_SHAPE_CONTROLS = ['phase', 'shape', 'skew', 'warp'];
const MAX_LFO_POINT_COUNT = 4096;

function encodeNote(note, channel, velocity) {
  return [
    encodeInteger('note', note, 0, 127),
    encodeInteger('channel', channel, 1, 16),
    encodeInteger('velocity', velocity, 0, 127),
  ];
}

/**
 * The calls that native/binding/EngineCommands.cpp runs. They validate here,
 * because an AudioWorklet cannot throw into its caller.
 */
export function createEngineCommands(nativeModule) {
  const run = (name, numbers = [], strings = []) =>
    nativeModule.runCommand(name, {numbers, strings});

  return {
    setParam(path, value) {
      run('setParam', encodeParam(path, value), [path]);
    },
    setEnvelope(index, envelope) {
      encodeInteger('index', index, 0, LIMITS.envelopeCount - 1);
      const syncPath = `envelopes.${index}.sync`;
      const sync = encodeParam(syncPath, envelope.sync);
      run('setEnvelope', [index, ...encodeEnvelopeShape(envelope)]);
      run('setParam', sync, [syncPath]);
    },
    setModSlots(modSlots) {
      run('setModSlots', encodeModSlots(modSlots));
    },
    setPatch(patch) {
      run('setPatch', encodePatch(patch));
    },
    setSettings(settings) {
      run('setSettings', encodeSettings(settings));
    },
    setTuning(cents) {
      run('setTuning', encodeTuning(cents));
    },
    setViewState(viewState) {
      if (typeof viewState !== 'string') {
        throw new TypeError('viewState must be a string');
      }
      run('setViewState', [], [viewState]);
    },
    noteOn(note, channel, velocity) {
      run('noteOn', encodeNote(note, channel, velocity));
    },
    noteOff(note, channel, velocity) {
      run('noteOff', encodeNote(note, channel, velocity));
    },
    sendMidi(bytes) {
      const numbers = Array.from(bytes, (byte, index) =>
        encodeInteger(`bytes.${index}`, byte, 0, 255),
      );
      run('sendMidi', [numbers.length, ...numbers]);
    },
    panic() {
      run('panic');
    },
    getLoad: () => decodeStatus(run('getStatus')).load,
    getStatus: () => ({
      ...decodeStatus(run('getStatus')),
      recordedSeconds: nativeModule.getRecordedSeconds(),
    }),
    getGrains: () => run('getGrains').numbers,
    async getLfoShape(lfo, pointCount) {
      const numbers = [
        ...LFO_SHAPE_CONTROLS.flatMap(name =>
          encodeParam(`lfos.0.${name}`, lfo[name]),
        ),
        encodeInteger('pointCount', pointCount, 2, MAX_LFO_POINT_COUNT),
      ];
      return (await run('getLfoShape', numbers)).numbers;
    },
  };
}
