import {computeSpectrum, measureRms, toDecibels} from '../harness';
import {
  SPARSE_GRAINS,
  createGrainEngine,
  getSpread,
  measureLevelDb,
  playNote,
} from './support';

async function renderNote(params, sampleRate) {
  return playNote(await createGrainEngine({params, sampleRate}), {
    seconds: 1.3,
  });
}

/** Returns the slope of the spectral density from 500 Hz to 4 kHz, per octave. */
function measureTiltDb({left, sampleRate}) {
  const spectrum = computeSpectrum(left, sampleRate);
  const getDensity = hz =>
    spectrum.measureBandRms(0.7 * hz, 1.4 * hz) / Math.sqrt(hz);
  return toDecibels(getDensity(4000) / getDensity(500)) / 3;
}

// The expected slopes are calculated from the filter bank's transfer function.
describe.each(['noiseLevel', 'noiseToGrain'])('through %s', route => {
  test.each([
    [-1, -4.6],
    [-0.5, -2.8],
    [0, 0],
    [0.5, 2.5],
    [1, 4],
  ])(
    'noiseColor %f tilts the spectrum by about %f dB per octave',
    async (noiseColor, expected) => {
      const tiltDb = measureTiltDb(await renderNote({[route]: 1, noiseColor}));
      expect(Math.abs(tiltDb - expected)).toBeLessThan(0.3);
    },
  );
});

test('every noiseColor has the same level within 1 dB', async () => {
  const renders = await Promise.all(
    [-1, -0.5, 0, 0.5, 1].map(noiseColor =>
      renderNote({noiseLevel: 1, noiseColor}),
    ),
  );
  expect(getSpread(renders.map(({left}) => measureLevelDb(left)))).toBeLessThan(
    1,
  );
});

test.each([-1, 0, 1])(
  'noiseColor %i is as loud at 96 kHz as at 48 kHz',
  async noiseColor => {
    const levelsDb = await Promise.all(
      [48000, 96000].map(async sampleRate => {
        const {left} = await renderNote(
          {noiseLevel: 1, noiseColor},
          sampleRate,
        );
        return toDecibels(
          computeSpectrum(left, sampleRate).measureBandRms(500, 4000),
        );
      }),
    );
    expect(getSpread(levelsDb)).toBeLessThan(1);
  },
);

test('injected noise sounds only within the grains', async () => {
  const {left} = await renderNote({noiseToGrain: 1, ...SPARSE_GRAINS});
  const insideDb = measureLevelDb(left.subarray(0, 1920));
  expect(measureLevelDb(left.subarray(1920, 4800))).toBeLessThan(insideDb - 40);
});

test('panRandom widens dense injected noise', async () => {
  const {left, right} = await renderNote({
    noiseToGrain: 1,
    grainRate: 200,
    panRandom: 1,
  });
  const difference = left.map((value, frame) => value - right[frame]);
  expect(measureRms(difference) / measureRms(left)).toBeGreaterThan(0.8);
});
