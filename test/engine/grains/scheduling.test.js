import {
  createSine,
  measureMaxDifference,
  measureRms,
  measureRmsEnvelope,
  sliceSeconds,
  toDecibels,
} from '../harness';
import {
  SPARSE_GRAINS,
  createGrainEngine,
  findBursts,
  getMean,
  getSpread,
  playNote,
} from './support';

const SINE = createSine(4000, {seconds: 2});

async function renderNote(params, options) {
  return playNote(await createGrainEngine({signal: SINE, params}), options)
    .left;
}

async function measureGrainCounts(params, signal = SINE) {
  const engine = await createGrainEngine({signal, params});
  const counts = [];
  const onBlock = () => counts.push(engine.getStatus().voices[0].grainCount);
  playNote(engine, {seconds: 1.5, onBlock});
  return counts;
}

function getIntervalsMs(bursts) {
  return bursts
    .slice(1)
    .map((burst, index) => burst.startMs - bursts[index].startMs);
}

describe('the grain cap', () => {
  const OVERLOAD = {length: 1000, grainRate: 200};

  test.each([100, 37, 1])(
    'of %i is reached and never exceeded',
    async grainCount => {
      const counts = await measureGrainCounts({...OVERLOAD, grainCount});
      expect(Math.max(...counts)).toBe(grainCount);
    },
  );

  test('holds with a random rate and length', async () => {
    const params = {...OVERLOAD, rateRandom: 1, lengthRandom: 1};
    expect(Math.max(...(await measureGrainCounts(params)))).toBe(100);
  });

  test.each([100, 37])('of %i leaves the level steady', async grainCount => {
    const left = await renderNote({...OVERLOAD, grainCount}, {seconds: 2.5});
    const levelsDb = measureRmsEnvelope(left, 0.05).slice(1).map(toDecibels);
    expect(getSpread(levelsDb)).toBeLessThan(0.5);
  });

  test('acts at once when it is lowered', async () => {
    const engine = await createGrainEngine({signal: SINE, params: OVERLOAD});
    const events = [{seconds: 0.1, path: 'grainCount', value: 20}];
    playNote(engine, {seconds: 0.2, events});
    expect(engine.getStatus().voices[0].grainCount).toBeLessThanOrEqual(20);
  });

  test('skips an onset instead of delaying it', async () => {
    const left = await renderNote({grainCount: 1, grainRate: 10, length: 150});
    const intervalsMs = getIntervalsMs(findBursts(left));
    expect(getMean(intervalsMs)).toBeCloseTo(200, 0);
  });
});

describe('onsets', () => {
  test('keep their fractional remainder', async () => {
    const left = await renderNote({grainRate: 197, length: 2}, {seconds: 3});
    const intervalsMs = getIntervalsMs(findBursts(left).slice(2));
    expect(1000 / getMean(intervalsMs)).toBeCloseTo(197, 1);
  });

  test('begin at note-on, even at the lowest rate', async () => {
    const left = await renderNote({grainRate: 0.5, length: 20});
    expect(findBursts(left)[0].peakMs).toBeCloseTo(10, 0);
  });

  test('follow a rate change without waiting for the pending one', async () => {
    const events = [{seconds: 0.2, path: 'grainRate', value: 20}];
    const left = await renderNote({grainRate: 0.5, length: 20}, {events});
    expect(findBursts(left)[1].startMs).toBeLessThan(320);
  });

  test('vary with rateRandom around the same mean', async () => {
    const params = {grainRate: 50, length: 2, rateRandom: 0.6};
    const intervalsMs = getIntervalsMs(
      findBursts(await renderNote(params, {seconds: 6})),
    );
    expect(getSpread(intervalsMs)).toBeGreaterThan(18);
    expect(Math.abs(getMean(intervalsMs) - 20)).toBeLessThan(1);
  });
});

describe('length', () => {
  test.each([-24, 0, 24])(
    'is output time at %i semitones',
    async grainPitch => {
      const left = await renderNote({...SPARSE_GRAINS, grainPitch});
      expect(Math.abs(findBursts(left)[1].lengthMs - 40)).toBeLessThan(1.5);
    },
  );

  test("is clamped to the sample's duration", async () => {
    const engine = await createGrainEngine({
      signal: createSine(4000, {seconds: 0.1}),
      params: {grainRate: 2, length: 1000, grainPitch: -12},
    });
    const [, {lengthMs}] = findBursts(playNote(engine).left);
    expect(Math.abs(lengthMs - 100)).toBeLessThan(3);
  });

  test('varies with lengthRandom', async () => {
    const left = await renderNote(
      {...SPARSE_GRAINS, lengthRandom: 1},
      {seconds: 4},
    );
    expect(
      getSpread(findBursts(left).map(burst => burst.lengthMs)),
    ).toBeGreaterThan(55);
  });
});

test.each([
  [0, 2],
  [0.5, 20],
  [1, 38],
])('shape %f peaks %i ms into a 40 ms grain', async (shape, expectedMs) => {
  const left = await renderNote({...SPARSE_GRAINS, shape});
  expect(findBursts(left)[1].peakMs - 100).toBeCloseTo(expectedMs, 0);
});

test.each([{}, {length: 1000, grainRate: 100}, {length: 1000, grainRate: 200}])(
  "overlapping grains are at full level after the envelope's 5 ms attack with %j",
  async params => {
    const left = await renderNote(params);
    const earlyRms = measureRms(sliceSeconds(left, 0.006, 0.01));
    expect(earlyRms / measureRms(sliceSeconds(left, 0.5))).toBeCloseTo(1, 1);
  },
);

test('random grains are the same at every host block size', async () => {
  const params = {
    positionRandom: 1,
    rateRandom: 1,
    pitchRandom: 5,
    oscToGrain: 0.5,
    noiseToGrain: 0.5,
  };
  const first = await renderNote(params, {seconds: 0.3, blockSize: 7});
  const second = await renderNote(params, {seconds: 0.3, blockSize: 4096});
  expect(measureMaxDifference(first, second)).toBe(0);
});
