import {
  createSignal,
  measureClickLevel,
  measureRmsEnvelope,
  sliceSeconds,
  toDecibels,
} from '../harness';
import {
  createGrainEngine,
  createHitEngine,
  createHits,
  expectHitsAt,
  findHits,
  getLargestMagnitude,
  getSpread,
  playNote,
} from './support';

const {PI, exp, sin} = Math;
const HIT_TIMES = [0, 0.25, 0.375, 0.75];
const PATTERN = createHits(HIT_TIMES, 1);
const SCANNING = {position: 0, scanSpeed: 1, length: 80, grainRate: 40};

async function playPattern(params, options) {
  const engine = await createHitEngine(PATTERN, {...SCANNING, ...params});
  return playNote(engine, options).left;
}

/** Returns the times of the hits in two passes of the pattern. */
const getTimesMs = scanSpeed =>
  [...HIT_TIMES, ...HIT_TIMES.map(time => time + 1)].map(
    time => (1000 * time) / scanSpeed,
  );

describe.each([
  [0.5, 60, {}],
  [0.75, 60, {}],
  [1.25, 60, {}],
  [2, 60, {}],
  [1, 72, {}],
  [1, 53, {}],
  [0.75, 60, {length: 500, grainRate: 200}],
  [0.75, 60, {length: 20, grainRate: 200}],
])('at scanSpeed %f on key %i with %j', (scanSpeed, note, params) => {
  let left;

  beforeAll(async () => {
    const seconds = 1.95 / scanSpeed;
    left = await playPattern({...params, scanSpeed}, {note, seconds});
  });

  test('each hit plays once, on time', () => {
    expectHitsAt(left, getTimesMs(scanSpeed));
  });

  test('the hits are equally loud, the downbeat included', () => {
    // The envelope's attack softens the first one.
    const [, ...hits] = findHits(left);
    expect(getSpread(hits.map(hit => hit.levelDb))).toBeLessThan(1);
  });
});

test('a stretched hit keeps the level of an unstretched one', async () => {
  const [plain, stretched] = await Promise.all(
    [1, 0.5].map(async scanSpeed => findHits(await playPattern({scanSpeed}))),
  );
  expect(stretched[1].levelDb).toBeCloseTo(plain[1].levelDb, 0);
});

test('the downbeat plays with grainAlign off too', async () => {
  const left = await playPattern({grainAlign: false}, {seconds: 1.95});
  expectHitsAt(left, getTimesMs(1));
});

test('a region with one hit, at its start, repeats it', async () => {
  const left = await playPattern({regionEnd: 0.2}, {seconds: 0.7});
  expectHitsAt(left, [0, 200, 400, 600]);
});

test('a region loops its own hits', async () => {
  const left = await playPattern(
    {regionStart: 0.25, regionEnd: 0.5, scanSpeed: 0.5},
    {seconds: 0.95},
  );
  expectHitsAt(left, [0, 250, 500, 750]);
});

describe('tonal hits', () => {
  const signal = createSignal(time => {
    const age = time % 0.25;
    return sin(2 * PI * 180 * (age + age * age)) * exp(-age / 0.06);
  });

  test('scanned at their own speed keep their envelope', async () => {
    const params = {position: 0, scanSpeed: 1};
    const {left} = playNote(await createGrainEngine({signal, params}));
    const sourceLevels = measureRmsEnvelope(signal, 0.025);
    const errorsDb = measureRmsEnvelope(left, 0.025).map((level, index) =>
      toDecibels(level / sourceLevels[index]),
    );
    expect(getSpread(errorsDb.slice(1, -1))).toBeLessThan(0.5);
  });

  test('do not click where a grain turns around', async () => {
    const params = {...SCANNING, scanSpeed: 0.9};
    const {left} = playNote(await createGrainEngine({signal, params}));
    const tail = sliceSeconds(left, 0.2, 0.276);
    expect(measureClickLevel(tail)).toBeLessThan(0.02);
  });
});

test.each([120, 300])(
  'a hit under a frozen position repeats evenly in %i ms grains',
  async length => {
    const engine = await createGrainEngine({
      signal: createHits([0.255], 1),
      params: {position: 0.25, grainRate: 6.4, length, shape: 0},
    });
    const hits = findHits(playNote(engine, {seconds: 1.5}).left);

    const errorsMs = hits.map((hit, index) => hit.startMs - 5 - index * 156.25);
    expect(hits).toHaveLength(10);
    expect(getLargestMagnitude(errorsMs)).toBeLessThan(0.5);
    expect(getSpread(hits.map(hit => hit.levelDb))).toBeLessThan(1);
  },
);
