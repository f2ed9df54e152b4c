import {
  computeSpectrum,
  createNoise,
  createSignal,
  measureFrequency,
  measureRmsEnvelope,
  sliceSeconds,
  toDecibels,
} from '../harness';
import {
  SPARSE_GRAINS,
  createGrainEngine,
  createToneSteps,
  findToneSteps,
  measureLevelDb,
  playNote,
  splitGrainSlots,
} from './support';

const TONE_STEPS = createToneSteps();

/** Returns the second of TONE_STEPS that each sparse grain reads. */
async function measureSteps(params, seconds) {
  const engine = await createGrainEngine({
    signal: TONE_STEPS,
    params: {...SPARSE_GRAINS, ...params},
  });
  return findToneSteps(playNote(engine, {seconds}).left);
}

test.each([
  [0, 0],
  [0.3, 1],
  [0.6, 2],
  [1, 3],
])('position %f stays in second %i of four', async (position, expected) => {
  expect(new Set(await measureSteps({position}, 1.5))).toEqual(
    new Set([expected]),
  );
});

test.each([
  [1, [0, 1, 2, 3]],
  [0.3, [1, 2]],
])(
  'positionRandom %f reaches the seconds %j',
  async (positionRandom, expected) => {
    const steps = await measureSteps({position: 0.5, positionRandom}, 4);
    expect(new Set(steps)).toEqual(new Set(expected));
  },
);

test.each([
  [1, [2, 3, 0, 1]],
  [2, [2, 0, 2, 0]],
  [-1, [2, 1, 0, 3]],
])('scanSpeed %i reads %j, second by second', async (scanSpeed, expected) => {
  const steps = await measureSteps({position: 0.625, scanSpeed}, 3.1);
  expect(steps.filter((_, index) => index % 10 === 0)).toEqual(expected);
});

describe('a region of the two middle seconds', () => {
  const REGION = {regionStart: 0.25, regionEnd: 0.75};

  test.each([
    [{position: 0}, [1]],
    [{position: 1}, [2]],
    [{position: 0, direction: 'rev'}, [1]],
    [{position: 0, positionRandom: 1}, [1, 2]],
    [{position: 1, regionStart: 0.75, regionEnd: 0.25}, [2]],
  ])('with %j plays the seconds %j', async (params, expected) => {
    const steps = await measureSteps({...REGION, ...params}, 2);
    expect(new Set(steps)).toEqual(new Set(expected));
  });

  test.each([
    ['loop', 1, [1, 2, 1, 2, 1]],
    ['bounce', 1, [1, 2, 2, 1, 1]],
    ['once', 1, [1, 2, 2, 2, 2]],
    ['loop', -1, [1, 2, 1, 2, 1]],
    ['bounce', -1, [1, 1, 2, 2, 1]],
    ['once', -1, [1, 1, 1, 1, 1]],
  ])(
    'in scanMode %s at scanSpeed %i reads %j, second by second',
    async (scanMode, scanSpeed, expected) => {
      const params = {...REGION, position: 0.25, scanMode, scanSpeed};
      const steps = await measureSteps(params, 4.1);
      expect(steps.filter((_, index) => index % 10 === 0)).toEqual(expected);
    },
  );

  test('reports the play position within the whole sample', async () => {
    const params = {...REGION, position: 0.25};
    const engine = await createGrainEngine({signal: TONE_STEPS, params});
    playNote(engine, {seconds: 0.01});
    expect(engine.getStatus().playPosition).toBe(0.375);
  });
});

test('an empty region still sounds', async () => {
  const params = {regionStart: 1, regionEnd: 1, scanSpeed: 1, grainRate: 200};
  const engine = await createGrainEngine({signal: TONE_STEPS, params});
  expect(measureLevelDb(playNote(engine).left)).toBeGreaterThan(-30);
});

test('scanSpeed 1 at the root plays unpitched material unsmeared', async () => {
  const signal = createNoise({seconds: 2}).map((value, frame) =>
    frame >= 48000 && frame < 48240 ? value : 0,
  );
  const engine = await createGrainEngine({signal, params: {scanSpeed: 1}});
  const levels = measureRmsEnvelope(playNote(engine).left, 0.005);
  const loudestIndex = levels.indexOf(Math.max(...levels));
  expect(loudestIndex * 5).toBe(500);
  expect(
    levels.filter(level => level > levels[loudestIndex] / 10),
  ).toHaveLength(1);
});

test('grainAlign removes the comb from a frozen unpitched sample', async () => {
  const engine = await createGrainEngine({
    signal: createNoise(),
    params: {grainRate: 50},
  });
  const measureCombDepthDb = grainAlign => {
    const {left} = playNote(engine, {params: {grainAlign}});
    const spectrum = computeSpectrum(sliceSeconds(left, 0.32));
    const sumLines = offsetHz =>
      [1000, 2000, 3000, 4000, 5000, 6000]
        .map(hz =>
          spectrum.measureBandRms(hz + offsetHz - 8, hz + offsetHz + 8),
        )
        .reduce((sum, rms) => sum + rms);
    return toDecibels(sumLines(0) / sumLines(25));
  };
  expect(measureCombDepthDb(false)).toBeGreaterThan(40);
  expect(measureCombDepthDb(true)).toBeLessThan(6);
});

test.each([
  ['fwd', [1]],
  ['rev', [-1]],
  ['random', [1, -1]],
])(
  'direction %s gives a rising sweep the slopes %j',
  async (direction, expected) => {
    const engine = await createGrainEngine({
      signal: createSignal(time => Math.sin(2 * Math.PI * 4000 * time * time)),
      params: {...SPARSE_GRAINS, position: 0.5, direction},
    });
    const slopes = splitGrainSlots(playNote(engine, {seconds: 2}).left).map(
      slot =>
        Math.sign(
          measureFrequency(slot.subarray(960, 1920), 48000) -
            measureFrequency(slot.subarray(0, 960), 48000),
        ),
    );
    expect(new Set(slopes)).toEqual(new Set(expected));
  },
);
