import {
  createNoise,
  createRandom,
  measureMaxDifference,
  measureRms,
} from './harness';
import {
  createChannelPressure,
  createControlChange,
  createPitchBend,
  noteOff,
  noteOn,
} from './support/midi';
import {createToneEngine} from './support/toneEngine';

const SECONDS = 0.4;
const EVENTS = [
  ...[48, 52, 55, 59, 62, 65, 69, 72].map((note, index) => ({
    frame: 13 + 701 * index,
    midi: noteOn(1, note, 60 + 8 * index),
  })),
  {frame: 6007, midi: createPitchBend(1, 12000)},
  {frame: 7001, midi: createChannelPressure(1, 90)},
  {frame: 8009, path: 'filters.1.type', value: 'notch'},
  {frame: 9001, path: 'delayTimeMs', value: 45},
  {frame: 9973, transport: {tempoBpm: 171, beatPosition: 3.3, isPlaying: true}},
  {frame: 11003, midi: noteOff(1, 72)},
  {frame: 13001, midi: createControlChange(1, 120)},
  {frame: 15013, midi: noteOn(1, 60)},
];

/** A patch that uses every random source and every stateful unit. */
async function createBusyEngine(seed = 1) {
  const engine = createToneEngine({
    seed,
    params: {
      oscLevel: 0.3,
      oscToGrain: 0.3,
      noiseLevel: 0.2,
      grainRate: 90,
      positionRandom: 0.5,
      pitchRandom: 3,
      'filters.0.enabled': true,
      'filters.0.cutoff': 2000,
      'filters.1.enabled': true,
      'lfos.0.sync': true,
      'sh.rateHz': 30,
      delayMix: 0.3,
      delayTimeMs: 30,
      reverbMix: 0.3,
    },
    slots: [
      ['lfo1', 'filters.0.cutoff', 20],
      ['sh', 'pan', 50],
      ['noise', 'fineTuneCents', 5],
      ['noteRandom', 'position', 20],
      ['pressure', 'reverbMix', 30],
    ],
  });
  await engine.loadSignal(createNoise({seconds: 0.3}));
  return engine;
}

async function render({seed, blockSize}) {
  const engine = await createBusyEngine(seed);
  return engine.render(SECONDS, {events: EVENTS, blockSize}).left;
}

const getRandom = createRandom();
const getRandomBlockSize = () => Math.floor(2049 * getRandom());
let expected;

beforeAll(async () => {
  expected = await render({blockSize: 128});
});

test.each([1, 10, 17, 1536, 2027, 4096, getRandomBlockSize])(
  'block size %p gives the same audio as 128',
  async blockSize => {
    expect(measureMaxDifference(await render({blockSize}), expected)).toBe(0);
  },
);

test('another seed gives other audio', async () => {
  const difference = measureMaxDifference(await render({seed: 2}), expected);

  expect(difference).toBeGreaterThan(measureRms(expected));
});

test('two notes get unrelated noise', () => {
  const measureNoise = noteCount => {
    const engine = createToneEngine({params: {oscLevel: 0, noiseLevel: 0.5}});
    [60, 61].slice(0, noteCount).forEach(note => engine.noteOn(note, 1, 127));
    return measureRms(engine.render(0.5).left);
  };

  expect(measureNoise(2) / measureNoise(1)).toBeCloseTo(Math.SQRT2, 1);
});
