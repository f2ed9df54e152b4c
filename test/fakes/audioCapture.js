import {createSine, createWavBytes} from '../engine/harness/signals';

const CLOSED_INPUT = {
  state: 'closed',
  level: 0,
  isClipping: false,
  isSilent: false,
  note: -1,
  peaks: [],
  rmsLevels: [],
  takeSeconds: 0,
  stopReason: null,
};

/** Writes a WAV file of `seconds`, at a rate that keeps it small. */
export function writeToneFile(
  fileSystem,
  path,
  {seconds = 2, bitDepth = 24} = {},
) {
  const format = {seconds, bitDepth, sampleRate: 8000};
  const bytes = createWavBytes(createSine(440, format), format);
  return fileSystem.writeBytes(path, bytes);
}

/**
 * The fake engine's microphone and audition calls. It adds to `state`: `input`
 * (the input's status), `hasInput`, and `audition` (`{source, finish}` or null).
 * A take is a two-second tone, unless `input.isSilent`.
 */
export function createFakeAudioCapture(fileSystem, state) {
  Object.assign(state, {input: CLOSED_INPUT, hasInput: true, audition: null});
  const updateInput = fields => {
    state.input = {...state.input, ...fields};
  };

  function playAudition(source) {
    state.audition?.finish();
    const audition = {source};
    const finished = new Promise(resolve => {
      audition.finish = () => {
        state.audition = state.audition === audition ? null : state.audition;
        resolve();
      };
    });
    state.audition = audition;
    return {finished, stop: audition.finish};
  }

  return {
    playAudition,
    getInputStatus: () => state.input,
    openInput: async () =>
      updateInput({state: state.hasInput ? 'open' : 'unavailable'}),
    closeInput: async () => updateInput({state: 'closed'}),
    async startTake(path) {
      await writeToneFile(fileSystem, path);
      updateInput({stopReason: null});
    },
    stopTake: async () => state.input.stopReason,
    trimTake: path =>
      writeToneFile(fileSystem, path, {seconds: state.input.isSilent ? 0 : 2}),
  };
}
