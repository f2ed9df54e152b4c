import {
  computeSpectrum,
  createSignal,
  getCentsBetween,
  getNoteFrequency,
  measureRmsEnvelope,
  toDecibels,
} from '../harness';
import {
  createGrainEngine,
  getLargestMagnitude,
  getSpread,
  measureLevelDb,
  playNote,
} from './support';

const {PI, sin} = Math;
const MINOR_SEVENTH = [57, 60, 64, 67];

/** Returns equally loud notes of three harmonics each. */
function createChord(notes) {
  const partials = notes.flatMap(note =>
    [1, 2, 3].map(harmonic => [harmonic * getNoteFrequency(note), harmonic]),
  );
  return createSignal(time =>
    partials.reduce(
      (sum, [hz, harmonic]) => sum + sin(2 * PI * hz * time) / harmonic / 10,
      0,
    ),
  );
}

/** Returns `{cents, levelDb}` of each note of MINOR_SEVENTH in `samples`. */
function measureNotes(samples) {
  const {findPeak, measureBandRms} = computeSpectrum(samples);
  return MINOR_SEVENTH.map(note => getNoteFrequency(note)).map(hz => ({
    cents: getCentsBetween(findPeak(0.95 * hz, 1.05 * hz).frequencyHz, hz),
    levelDb: toDecibels(measureBandRms(0.95 * hz, 1.05 * hz)),
  }));
}

describe.each([
  {grainRate: 20, length: 200},
  {grainRate: 60, length: 80},
  {grainRate: 200, length: 200},
])('a frozen chord with %j', params => {
  let left;

  beforeAll(async () => {
    const signal = createChord(MINOR_SEVENTH);
    const engine = await createGrainEngine({signal, params});
    ({left} = playNote(engine, {seconds: 2.7}));
  });

  test('has every note within 5 cents', () => {
    const cents = measureNotes(left).map(note => note.cents);
    expect(getLargestMagnitude(cents)).toBeLessThan(5);
  });

  test('has its notes within 6 dB of one another', () => {
    const levelsDb = measureNotes(left).map(note => note.levelDb);
    expect(getSpread(levelsDb)).toBeLessThan(6);
  });
});

test("a chord's level does not depend on the grain rate", async () => {
  const engine = await createGrainEngine({signal: createChord(MINOR_SEVENTH)});
  const levelsDb = [20, 200].map(grainRate =>
    measureLevelDb(playNote(engine, {seconds: 2, params: {grainRate}}).left),
  );
  expect(getSpread(levelsDb)).toBeLessThan(2);
});

test('an open fifth is aligned like one note, and so has a steady level', async () => {
  const params = {grainRate: 200, sampleKind: 'chord'};
  const engine = await createGrainEngine({
    signal: createChord([48, 55]),
    params,
  });
  const levels = measureRmsEnvelope(playNote(engine).left, 0.1).slice(1);
  expect(getSpread(levels.map(toDecibels))).toBeLessThan(1);
});

test('sampleKind note turns the alignment of a chord off', async () => {
  const engine = await createGrainEngine({signal: createChord(MINOR_SEVENTH)});
  const {left} = playNote(engine, {seconds: 2.7, params: {sampleKind: 'note'}});
  const cents = measureNotes(left).map(note => note.cents);
  expect(getLargestMagnitude(cents)).toBeGreaterThan(5);
});
