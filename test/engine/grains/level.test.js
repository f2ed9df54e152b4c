import {
  createNoise,
  createSine,
  getRecordingPath,
  measurePeak,
  measureRms,
  measureRmsEnvelope,
  sliceSeconds,
  toDecibels,
} from '../harness';
import {
  SPARSE_GRAINS,
  createGrainEngine,
  getLargestMagnitude,
  getSpread,
  measureLevelDb,
  playNote,
  splitGrainSlots,
} from './support';

const SINE = createSine(1000, {seconds: 2});
const NOISE = createNoise({seconds: 2});

describe('from 3 to 100 overlapping grains, the level stays within 2 dB', () => {
  function measureDensitySpread(engine) {
    const levelsDb = [6, 20, 70, 200].map(grainRate => {
      const params = {grainRate, length: 500};
      return measureLevelDb(playNote(engine, {seconds: 2, params}).left);
    });
    return getSpread(levelsDb);
  }

  test.each([
    ['a sine', SINE, {}],
    ['a sine at random positions', SINE, {positionRandom: 1}],
    ['a sine at random pitches', SINE, {pitchRandom: 2}],
    [
      'a sine in random octaves',
      SINE,
      {pitchRandom: 12, pitchQuantizeScale: 'octaves'},
    ],
    ['noise', NOISE, {}],
    ['noise scanned at its own speed', NOISE, {scanSpeed: 1, position: 0}],
    ['the oscillator', null, {oscToGrain: 1}],
    ['the oscillator at random pitches', null, {oscToGrain: 1, pitchRandom: 2}],
    ['injected noise', null, {noiseToGrain: 1}],
  ])('on %s', async (_, signal, params) => {
    const engine = await createGrainEngine({signal, params});
    expect(measureDensitySpread(engine)).toBeLessThan(2);
  });

  test.each(['ambi_piano', 'guit_em9', 'drum_roll'])('on %s', async name => {
    const engine = await createGrainEngine();
    await engine.loadFile(getRecordingPath(name));
    expect(measureDensitySpread(engine)).toBeLessThan(2);
  });
});

describe.each([
  ['a sine', SINE, {}],
  ['noise', NOISE, {}],
  ['the oscillator', null, {oscToGrain: 1}],
])('on %s, the level stays within 2.5 dB while', (_, signal, sourceParams) => {
  test.each([
    ['grainCount', 100, 20, {length: 1000, grainRate: 100}],
    ['grainCount', 100, 10, {length: 1000, grainRate: 100}],
    ['grainCount', 20, 100, {length: 1000, grainRate: 100}],
    ['pitchRandom', 12, 0, {length: 500, grainRate: 200}],
    ['pitchRandom', 0, 12, {length: 500, grainRate: 200}],
    ['grainRate', 200, 10, {length: 500}],
  ])('%s goes from %i to %i', async (path, from, to, grainParams) => {
    const params = {...sourceParams, ...grainParams, [path]: from};
    const engine = await createGrainEngine({signal, params});
    const events = [{seconds: 1, path, value: to}];

    const {left} = playNote(engine, {seconds: 3, events});

    const referenceRms = measureRms(sliceSeconds(left, 0, 1));
    const errorsDb = measureRmsEnvelope(sliceSeconds(left, 1), 0.1).map(rms =>
      toDecibels(rms / referenceRms),
    );
    expect(getLargestMagnitude(errorsDb)).toBeLessThan(2.5);
  });
});

test('sampleGainDb scales the sample', async () => {
  const engine = await createGrainEngine({signal: SINE});
  const [plainDb, raisedDb] = [0, 9].map(sampleGainDb =>
    measureLevelDb(playNote(engine, {params: {sampleGainDb}}).left),
  );
  expect(raisedDb - plainDb).toBeCloseTo(9, 1);
});

test('sampleGainDb leaves the injected oscillator alone', async () => {
  const params = {oscToGrain: 1};
  const signal = new Float32Array(48000);
  const engine = await createGrainEngine({signal, params});
  const [plainDb, raisedDb] = [0, 9].map(sampleGainDb =>
    measureLevelDb(playNote(engine, {params: {sampleGainDb}}).left),
  );
  expect(raisedDb).toBeCloseTo(plainDb, 1);
});

test('aligned grains at random positions give a sine a steady level', async () => {
  const engine = await createGrainEngine({
    signal: createSine(997, {seconds: 5}),
    params: {positionRandom: 1, direction: 'random'},
  });
  const levels = measureRmsEnvelope(playNote(engine).left, 0.05).slice(1);
  expect(getSpread(levels.map(toDecibels))).toBeLessThan(0.5);
});

test('a voice at full level peaks at -12 dB', async () => {
  const params = {grainLevel: 1, volume: 1};
  const engine = await createGrainEngine({signal: SINE, params});
  expect(toDecibels(measurePeak(playNote(engine).left))).toBeCloseTo(-12, 0);
});

test.each([0.01, 1000])(
  'a sample that peaks at %f is normalized',
  async amplitude => {
    const [expectedDb, actualDb] = await Promise.all(
      [SINE, createSine(1000, {amplitude})].map(async signal =>
        measureLevelDb(playNote(await createGrainEngine({signal})).left),
      ),
    );
    expect(actualDb).toBeCloseTo(expectedDb, 1);
  },
);

test('grainLevel scales the amplitude', async () => {
  const engine = await createGrainEngine({signal: SINE});
  const [full, quarter] = [1, 0.25].map(grainLevel =>
    measureRms(playNote(engine, {params: {grainLevel}}).left),
  );
  expect(quarter / full).toBeCloseTo(0.25, 2);
});

test('levelRandom only lowers each grain', async () => {
  const engine = await createGrainEngine({signal: SINE, params: SPARSE_GRAINS});
  const fullPeak = measurePeak(playNote(engine).left);
  const {left} = playNote(engine, {seconds: 4, params: {levelRandom: 0.5}});
  const gains = splitGrainSlots(left).map(slot => measurePeak(slot) / fullPeak);
  expect(Math.max(...gains)).toBeCloseTo(1, 1);
  expect(Math.min(...gains)).toBeCloseTo(0.5, 1);
});

describe('pan', () => {
  const getPan = (left, right) => {
    const [leftPower, rightPower] = [left, right].map(
      side => measureRms(side) ** 2,
    );
    return (rightPower - leftPower) / (rightPower + leftPower);
  };

  test.each([-1, -0.5, 0, 1])(
    '%f divides the power between the channels',
    async pan => {
      const engine = await createGrainEngine({signal: SINE, params: {pan}});
      const {left, right} = playNote(engine);
      expect(getPan(left, right)).toBeCloseTo(pan, 2);
    },
  );

  test('keeps the total power', async () => {
    const engine = await createGrainEngine({signal: SINE});
    const [center, side] = [0, 1].map(pan => {
      const {left, right} = playNote(engine, {params: {pan}});
      return Math.hypot(measureRms(left), measureRms(right));
    });
    expect(side / center).toBeCloseTo(1, 2);
  });

  test('varies per grain with panRandom', async () => {
    const params = {...SPARSE_GRAINS, panRandom: 1};
    const engine = await createGrainEngine({signal: SINE, params});
    const {left, right} = playNote(engine, {seconds: 4});
    const rightSlots = splitGrainSlots(right);
    const pans = splitGrainSlots(left).map((slot, index) =>
      getPan(slot, rightSlots[index]),
    );
    expect(getSpread(pans)).toBeGreaterThan(1.6);
  });

  test("at the center keeps a stereo sample's channels apart", async () => {
    const signal = [new Float32Array(SINE.length), SINE];
    const {left, right} = playNote(await createGrainEngine({signal}));
    expect(getPan(left, right)).toBe(1);
  });
});
