import {
  computeSpectrum,
  createRandom,
  createSignal,
  getCentsBetween,
  getNoteFrequency,
  measureFrequency,
  measureRmsEnvelope,
  sliceSeconds,
  toDecibels,
} from '../harness';
import {
  createGrainEngine,
  createRange,
  getLargestMagnitude,
  getSpread,
  playNote,
} from './support';

const {PI, floor, sin} = Math;
const ROOT_NOTE = 48;
const RETUNED = {retune: 1, rootNote: ROOT_NOTE, length: 40, grainRate: 100};

/** Returns four harmonics of `getFrequency(time)`, and noise where that is 0. */
function createVoice(getFrequency, seconds) {
  const getRandom = createRandom();
  let cycles = 0;
  const getValue = time => {
    const frequencyHz = getFrequency(time);
    cycles += frequencyHz / 48000;
    return frequencyHz === 0
      ? getRandom() - 0.5
      : [1, 2, 3, 4].reduce(
          (sum, harmonic) => sum + sin(2 * PI * harmonic * cycles) / harmonic,
          0,
        ) / 2;
  };
  return createSignal(getValue, {seconds});
}

/** Glides by 7 semitones either way, as speech does, twice a second. */
const GLIDE = createVoice(time => 130 * 2 ** (0.6 * sin(4 * PI * time)), 2);

/** Returns the error from `expectedHz` of each 85 ms, in cents. */
function traceCents(samples, expectedHz) {
  return createRange(1, floor(samples.length / 4096) - 1).map(index => {
    const frame = samples.subarray(4096 * index, 4096 * (index + 1));
    return getCentsBetween(measureFrequency(frame, 48000), expectedHz);
  });
}

describe('a gliding voice with retune 1', () => {
  test.each([
    [57, {scanSpeed: 1}],
    [43, {scanSpeed: 1}],
    [72, {scanSpeed: 0.3}],
    [57, {scanSpeed: 1, length: 400, grainRate: 20}],
    [57, {position: 0.3}],
    [57, {position: 0.3, length: 400, grainRate: 20}],
    [57, {positionRandom: 1}],
    [57, {scanSpeed: -1, direction: 'rev'}],
  ])('plays key %i within 15 cents with %j', async (note, params) => {
    const engine = await createGrainEngine({signal: GLIDE, params: RETUNED});
    const {left} = playNote(engine, {note, params});
    const cents = traceCents(left, getNoteFrequency(note));
    expect(getLargestMagnitude(cents)).toBeLessThan(15);
  });

  test('keeps a steady level, since its grains are in phase', async () => {
    const params = {...RETUNED, scanSpeed: 1};
    const engine = await createGrainEngine({signal: GLIDE, params});
    const {left} = playNote(engine, {note: 57});
    const levels = measureRmsEnvelope(left, 0.05).slice(1);
    expect(getSpread(levels.map(toDecibels))).toBeLessThan(1);
  });
});

test.each([
  [0, 400],
  [0.5, 200],
  [1, 0],
])(
  'retune %f leaves a note 400 cents above the root %i cents sharp',
  async (retune, expectedCents) => {
    const signal = createVoice(() => getNoteFrequency(ROOT_NOTE + 4), 1);
    const engine = await createGrainEngine({signal, params: RETUNED});
    const {left} = playNote(engine, {note: 57, params: {retune}});
    const cents = getCentsBetween(measureFrequency(left, 48000), 220);
    expect(Math.abs(cents - expectedCents)).toBeLessThan(3);
  },
);

describe('a consonant between two vowels an octave above the root', () => {
  const isConsonant = time => time >= 0.5 && time < 1;
  let left;

  beforeAll(async () => {
    const signal = createVoice(time => (isConsonant(time) ? 0 : 262), 1.5);
    const params = {...RETUNED, position: 0, scanSpeed: 1};
    const engine = await createGrainEngine({signal, params});
    ({left} = playNote(engine, {note: ROOT_NOTE, seconds: 1.4}));
  });

  const measureTrebleDb = (start, end) =>
    toDecibels(
      computeSpectrum(sliceSeconds(left, start, end)).measureBandRms(
        12000,
        18000,
      ),
    );

  test('is not shifted down with them', () => {
    const {measureBandRms} = computeSpectrum(sliceSeconds(left, 0.6, 0.9));
    expect(
      measureTrebleDb(0.6, 0.9) - toDecibels(measureBandRms(2000, 8000)),
    ).toBeCloseTo(0, -0.3);
  });

  test('keeps its time', () => {
    expect(measureTrebleDb(0.44, 0.48)).toBeLessThan(
      measureTrebleDb(0.53, 0.57) - 40,
    );
  });
});
