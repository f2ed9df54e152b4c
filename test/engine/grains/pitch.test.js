import {
  computeSpectrum,
  createSine,
  getCentsBetween,
  getNoteFrequency,
  getRecordingPath,
  measureFrequency,
  sliceSeconds,
} from '../harness';
import {
  SPARSE_GRAINS,
  createGrainEngine,
  createRange,
  getLargestMagnitude,
  getSpread,
  measureLevelDb,
  playNote,
  splitGrainSlots,
} from './support';

const SINE = createSine(440, {seconds: 2});

function measureCents({left, sampleRate}, expectedHz) {
  const steady = sliceSeconds(left, 0.3, undefined, sampleRate);
  return getCentsBetween(measureFrequency(steady, sampleRate), expectedHz);
}

describe('a sine sample', () => {
  test.each([8000, 44100, 48000, 96000, 768000])(
    'plays within 1 cent at an engine rate of %i Hz',
    async sampleRate => {
      const engine = await createGrainEngine({signal: SINE, sampleRate});
      const audio = playNote(engine, {note: 67, seconds: 0.6});
      const cents = measureCents(audio, 440 * 2 ** (7 / 12));
      expect(Math.abs(cents)).toBeLessThan(1);
    },
  );

  test.each([8000, 22254, 44100, 192000])(
    'keeps its pitch from a file at %i Hz',
    async sampleRate => {
      const engine = await createGrainEngine();
      await engine.loadSignal(createSine(440, {sampleRate}), {sampleRate});
      expect(Math.abs(measureCents(playNote(engine), 440))).toBeLessThan(1);
    },
  );

  test('keeps its pitch when the engine rate changes after the load', async () => {
    const engine = await createGrainEngine({signal: SINE});
    engine.setSampleRate(44100);
    expect(Math.abs(measureCents(playNote(engine), 440))).toBeLessThan(1);
  });

  test.each([
    [{grainPitch: -48}, -48],
    [{grainPitch: 48}, 48],
    [{rootNote: 57}, 3],
    [{rootCents: 30}, -0.3],
    [{direction: 'rev'}, 0],
    [{direction: 'random'}, 0],
    [{positionRandom: 1}, 0],
    [{scanSpeed: 0.7}, 0],
  ])('with %j is shifted by %f semitones', async (params, semitones) => {
    const engine = await createGrainEngine({signal: SINE, params});
    const cents = measureCents(playNote(engine), 440 * 2 ** (semitones / 12));
    expect(Math.abs(cents)).toBeLessThan(1);
  });

  test('is heard at a multiple of grainRate with grainAlign off', async () => {
    const params = {grainAlign: false, grainRate: 24};
    const engine = await createGrainEngine({signal: SINE, params});
    expect(Math.abs(measureCents(playNote(engine), 18 * 24))).toBeLessThan(1);
  });

  test('follows grainPitch within a running grain', async () => {
    const params = {grainRate: 0.5, length: 1000, position: 0};
    const engine = await createGrainEngine({signal: SINE, params});
    const events = [{seconds: 0.2, path: 'grainPitch', value: 5}];
    const cents = measureCents(playNote(engine, {events}), 440 * 2 ** (5 / 12));
    expect(Math.abs(cents)).toBeLessThan(1);
  });
});

describe.each(['a sine', 'ambi_piano', 'guit_harmonics'])(
  'keys 48 to 72 on %s, at the default settings,',
  name => {
    let keys;

    beforeAll(async () => {
      const engine = await createGrainEngine();
      await (name === 'a sine'
        ? engine.loadSignal(SINE, {useRoot: true})
        : engine.loadFile(getRecordingPath(name), {useRoot: true}));
      keys = createRange(48, 72).map(note => {
        const steady = sliceSeconds(playNote(engine, {note}).left, 0.32);
        const frequencyHz = measureFrequency(steady, 48000);
        const cents = getCentsBetween(frequencyHz, getNoteFrequency(note));
        return {cents, levelDb: measureLevelDb(steady)};
      });
    });

    test('are within 3 cents of equal temperament', () => {
      expect(getLargestMagnitude(keys.map(key => key.cents))).toBeLessThan(3);
    });

    test('are within 4 dB of one another', () => {
      expect(getSpread(keys.map(key => key.levelDb))).toBeLessThan(4);
    });
  },
);

describe('pitchRandom', () => {
  let engine;

  beforeAll(async () => {
    const signal = createSine(2000);
    engine = await createGrainEngine({signal, params: SPARSE_GRAINS});
  });

  function measureOffsets(params) {
    const {left} = playNote(engine, {seconds: 8, params});
    return splitGrainSlots(left).map(slot => {
      const {frequencyHz} = computeSpectrum(slot.subarray(0, 2048)).findPeak();
      return getCentsBetween(frequencyHz, 2000) / 100;
    });
  }

  test('spreads the grains over that many semitones either way', () => {
    const offsets = measureOffsets({pitchRandom: 7, pitchQuantizeScale: 'off'});
    expect(getLargestMagnitude(offsets)).toBeLessThan(7.01);
    expect(getSpread(offsets)).toBeGreaterThan(12);
  });

  test.each([
    ['octaves', [0]],
    ['fifths', [0, 7]],
    ['major', [0, 2, 4, 5, 7, 9, 11]],
    ['minor', [0, 2, 3, 5, 7, 8, 10]],
    ['pentatonic', [0, 2, 4, 7, 9]],
    ['chromatic', createRange(0, 11)],
  ])('quantized to %s plays the degrees %j', (pitchQuantizeScale, expected) => {
    const offsets = measureOffsets({pitchRandom: 24, pitchQuantizeScale});
    const degrees = offsets.map(
      offset => (Math.round(10 * offset) / 10 + 24) % 12,
    );
    expect(new Set(degrees)).toEqual(new Set(expected));
  });
});
