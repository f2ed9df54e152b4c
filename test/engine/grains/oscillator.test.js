import {
  computeSpectrum,
  createSine,
  getCentsBetween,
  getNoteFrequency,
  measureClickLevel,
  measureFrequency,
  measurePeak,
  measureRms,
  sliceSeconds,
  toDecibels,
} from '../harness';
import {
  SPARSE_GRAINS,
  createGrainEngine,
  createRange,
  findBursts,
  playNote,
} from './support';

async function renderNote(params, {sampleRate, signal, ...options} = {}) {
  const engine = await createGrainEngine({params, sampleRate, signal});
  return playNote(engine, {seconds: 0.4, ...options}).left;
}

/** Returns the amplitudes of the first five harmonics, relative to the first. */
async function measureHarmonics(params) {
  const left = await renderNote({oscLevel: 1, ...params}, {note: 69});
  const spectrum = computeSpectrum(left.subarray(-16384));
  const amplitudes = createRange(1, 5).map(
    harmonic =>
      spectrum.findPeak(440 * harmonic - 20, 440 * harmonic + 20).amplitude,
  );
  return amplitudes.map(amplitude => amplitude / amplitudes[0]);
}

test.each([
  ['a sine', {oscShape: 0}, [1, 0, 0, 0, 0]],
  ['a triangle', {oscShape: 1 / 3}, [1, 0, 1 / 9, 0, 1 / 25]],
  ['a saw', {oscShape: 2 / 3}, [1, 1 / 2, 1 / 3, 1 / 4, 1 / 5]],
  ['a square', {oscShape: 1}, [1, 0, 1 / 3, 0, 1 / 5]],
  [
    'a 1/3 pulse',
    {oscShape: 1, pulseWidth: 1 / 3},
    [1, 1 / 2, 0, 1 / 4, 1 / 5],
  ],
  [
    'half saw, half square',
    {oscShape: 5 / 6},
    [1, 1 / 6, 1 / 3, 1 / 12, 1 / 5],
  ],
])('the oscillator has the harmonics of %s', async (_, params, expected) => {
  const harmonics = await measureHarmonics(params);
  expect(harmonics).toEqual(expected.map(value => expect.closeTo(value, 2)));
});

describe.each(['oscLevel', 'oscToGrain'])('through %s', route => {
  test.each([
    [44100, 96, {oscShape: 2 / 3}],
    [48000, 96, {oscShape: 1, pulseWidth: 0.05}],
    [48000, 83, {oscShape: 0.5}],
  ])(
    'aliasing at %i Hz on note %i with %j is 60 dB down',
    async (sampleRate, note, params) => {
      const left = await renderNote(
        {[route]: 1, ...params},
        {sampleRate, note},
      );
      const spectrum = computeSpectrum(left.subarray(-8192), sampleRate);
      const noteHz = getNoteFrequency(note);
      const gapPeaks = createRange(0, Math.floor(10000 / noteHz)).map(
        harmonic =>
          spectrum.findPeak(
            harmonic * noteHz + 50,
            (harmonic + 1) * noteHz - 50,
          ).amplitude,
      );
      expect(
        toDecibels(Math.max(...gapPeaks) / spectrum.findPeak().amplitude),
      ).toBeLessThan(-60);
    },
  );

  test('a pitch above the Nyquist frequency is silent', async () => {
    const left = await renderNote({[route]: 1, oscPitch: 48}, {note: 100});
    expect(measurePeak(left)).toBe(0);
  });

  test('a jump in oscShape does not click', async () => {
    const events = [{seconds: 0.2, path: 'oscShape', value: 1 / 3}];
    const left = await renderNote({[route]: 1}, {note: 40, events});
    expect(measureClickLevel(sliceSeconds(left, 0.1))).toBeLessThan(0.02);
  });
});

test('grainPitch leaves the direct oscillator alone', async () => {
  const left = await renderNote(
    {oscLevel: 1, oscPitch: 7, grainPitch: 5},
    {note: 62},
  );
  expect(
    Math.abs(getCentsBetween(measureFrequency(left, 48000), 440)),
  ).toBeLessThan(1);
});

describe('the injected oscillator', () => {
  test.each([
    {length: 1000},
    {length: 30, grainRate: 73},
    {direction: 'random'},
  ])('plays the note plus oscPitch plus grainPitch with %j', async grains => {
    const params = {
      oscToGrain: 1,
      oscPitch: 7,
      grainPitch: 5,
      rootNote: 30,
      ...grains,
    };
    const left = await renderNote(params, {note: 57});
    expect(
      Math.abs(getCentsBetween(measureFrequency(left, 48000), 440)),
    ).toBeLessThan(1);
  });

  test('sounds in the first grain and takes its window', async () => {
    const left = await renderNote(
      {oscToGrain: 1, ...SPARSE_GRAINS},
      {note: 108},
    );
    expect(findBursts(left)[0].peakMs).toBeCloseTo(20, 0);
  });

  test("takes each grain's random pitch", async () => {
    const params = {
      oscToGrain: 1,
      grainRate: 200,
      pitchRandom: 12,
      pitchQuantizeScale: 'octaves',
    };
    const spectrum = computeSpectrum(await renderNote(params, {note: 69}));
    const shares = [220, 440, 880].map(
      hz =>
        spectrum.measureBandRms(hz - 20, hz + 20) / spectrum.measureBandRms(),
    );
    expect(Math.min(...shares)).toBeGreaterThan(0.2);
  });

  test('adds to the direct oscillator in phase', async () => {
    const direct = await renderNote({oscLevel: 1});
    const both = await renderNote({oscLevel: 1, oscToGrain: 1, grainLevel: 1});
    expect(measureRms(both) / measureRms(direct)).toBeCloseTo(2, 1);
  });

  test('mixes with the sample in proportion to oscToGrain', async () => {
    const left = await renderNote(
      {oscToGrain: 0.5},
      {signal: createSine(1000)},
    );
    const spectrum = computeSpectrum(left);
    const ratio =
      spectrum.findPeak(200, 300).amplitude /
      spectrum.findPeak(900, 1100).amplitude;
    expect(ratio).toBeCloseTo(0.5, 2);
  });
});

test('a note with no sample and no injection is silent', async () => {
  expect(measurePeak(await renderNote({}))).toBe(0);
});
