import {
  computeSpectrum,
  createNoise,
  createSignal,
  createSine,
  measureClickLevel,
  measureMaxDifference,
  measurePeak,
  sliceSeconds,
  toDecibels,
} from '../harness';
import {measureTransposition} from '../harness/transposition';
import {createGrainEngine, measureLevelDb, playNote} from './support';

// A 200 Hz sine two octaves up reads 0.011, and a step of 3% of its peak 0.03.
const MAX_CLICK_LEVEL = 0.02;

describe('transposition by up to 24 semitones', () => {
  let figures;

  beforeAll(async () => {
    figures = await measureTransposition(await createGrainEngine(), {
      frequenciesHz: [3989, 11987, 15991, 19501],
      semitones: [-24, -17, -12, -5, 0, 4, 5, 10, 11, 12, 17, 24],
    });
  });

  test('keeps every spur below 20 kHz at least 70 dB down', () => {
    expect(figures.worstSpurDb).toBeLessThan(-70);
  });

  test('is flat to 16 kHz within 0.5 dB', () => {
    expect(figures.passbandDeviationDb).toBeLessThan(0.5);
  });
});

describe('a 15 kHz sine', () => {
  const signal = createSine(15000, {seconds: 2});

  test.each([44100, 48000])(
    'shifted up an octave is 70 dB down at %i Hz',
    async sampleRate => {
      const engine = await createGrainEngine({signal, sampleRate});
      const unshiftedDb = measureLevelDb(playNote(engine).left);
      const shiftedDb = measureLevelDb(playNote(engine, {note: 72}).left);
      expect(shiftedDb).toBeLessThan(unshiftedDb - 70);
    },
  );

  test('does not alias when a running grain is bent up an octave', async () => {
    const params = {
      grainRate: 0.5,
      length: 800,
      position: 0,
      pitchBendRange: 12,
    };
    const engine = await createGrainEngine({signal, params});
    const events = [{seconds: 0.2, midi: [0xe0, 127, 127]}];
    const {left} = playNote(engine, {seconds: 0.6, events});
    const unbentDb = measureLevelDb(sliceSeconds(left, 0.1, 0.2));
    expect(measureLevelDb(sliceSeconds(left, 0.4))).toBeLessThan(unbentDb - 70);
  });
});

test('a 10 ms window adds no spur above -70 dB beyond its own spectrum', async () => {
  const params = {length: 10, grainRate: 50};
  const engine = await createGrainEngine({signal: createSine(1000), params});
  const spectrum = computeSpectrum(sliceSeconds(playNote(engine).left, 0.3));
  const spur = spectrum.findPeak(3000, 20000).amplitude;
  expect(toDecibels(spur / spectrum.findPeak().amplitude)).toBeLessThan(-70);
});

describe('a dense cloud, whose grains are mixed before they are interpolated,', () => {
  const DENSE = {length: 500, grainRate: 200, positionRandom: 1};

  test.each([-17, 0, 4, 11])(
    'keeps every spur 70 dB down at %i semitones',
    async grainPitch => {
      const engine = await createGrainEngine({
        signal: createSine(3989, {seconds: 2}),
        params: {...DENSE, grainAlign: false, grainPitch},
      });
      const {findPeak} = computeSpectrum(playNote(engine).left);
      const {frequencyHz, amplitude} = findPeak();
      const spur = Math.max(
        findPeak(20, frequencyHz - 500).amplitude,
        findPeak(frequencyHz + 500, 20000).amplitude,
      );
      expect(frequencyHz / 3989).toBeCloseTo(2 ** (grainPitch / 12), 2);
      expect(toDecibels(spur / amplitude)).toBeLessThan(-70);
    },
  );

  test('plays a scanned sample as two overlapping grains do', async () => {
    const engine = await createGrainEngine({
      signal: [1, 2].map(seed => createNoise({seconds: 2, seed})),
      params: {length: 500, position: 0.3, scanSpeed: 1, pan: 0.5},
    });
    const [sparse, dense] = [4, 200].map(grainRate =>
      playNote(engine, {seconds: 0.5, params: {grainRate}}),
    );
    const errors = ['left', 'right'].map(
      side =>
        measureMaxDifference(sparse[side], dense[side]) /
        measurePeak(sparse[side]),
    );
    expect(toDecibels(Math.max(...errors))).toBeLessThan(-50);
  });
});

describe('a sample that starts and ends at its peak', () => {
  const signal = createSignal(time => Math.cos(2 * Math.PI * 200 * time), {
    seconds: 0.5,
  });

  test.each([
    {position: 0, direction: 'rev'},
    {position: 1},
    {position: 0.9, shape: 1, grainRate: 3},
    {position: 0, shape: 0, grainRate: 3},
    {length: 1000, grainPitch: 24, direction: 'random'},
    {scanSpeed: 1},
    {scanSpeed: 1.5},
    {scanSpeed: 2, positionRandom: 0.3, lengthRandom: 1},
  ])('does not click with %j', async params => {
    const engine = await createGrainEngine({signal, params});
    const {left} = playNote(engine);
    expect(measureClickLevel(left)).toBeLessThan(MAX_CLICK_LEVEL);
  });

  test.each(['fwd', 'rev'])(
    'does not click when bend drives a %s grain to its end',
    async direction => {
      const params = {direction, grainRate: 1, length: 450, pitchBendRange: 24};
      const engine = await createGrainEngine({signal, params});
      const events = [{seconds: 0.15, midi: [0xe0, 127, 127]}];
      const {left} = playNote(engine, {events});
      const afterBend = sliceSeconds(left, 0.19);
      expect(measureClickLevel(afterBend)).toBeLessThan(MAX_CLICK_LEVEL);
    },
  );
});

test.each([1, 2, 30, 500])(
  'a sample of %i frames stays finite at the extremes of pitch',
  async frameCount => {
    const engine = await createGrainEngine({
      signal: createNoise({seconds: frameCount / 48000}),
      params: {
        grainRate: 200,
        pitchRandom: 24,
        direction: 'random',
        scanSpeed: 2,
      },
    });
    const peaks = [
      {note: 0, params: {grainPitch: -48, rootNote: 127}},
      {note: 127, params: {grainPitch: 48, rootNote: 0}},
    ].map(options =>
      measurePeak(playNote(engine, {seconds: 0.2, ...options}).left),
    );
    expect(Math.max(...peaks)).toBeLessThanOrEqual(1);
  },
);
