import {createDefaultPatch} from '../../../src/utils/defaultPatch';
import {setAtPath} from '../../../src/utils/objectPath';
import {getValuesOverInit} from '../../../src/utils/suggestedSettings';
import {expectHitsAt, getSpread, playNote} from '../grains/support';
import {
  computeSpectrum,
  createNoise,
  createOfflineEngine,
  createSignal,
  getCentsBetween,
  getNoteFrequency,
  measureFrequency,
  measureLoudness,
  measureRmsEnvelope,
  sliceSeconds,
  toDecibels,
} from '../harness';
import {createChord, createDrumLoop, createSpeech, createTone} from './support';

const {PI, abs, exp, sin} = Math;

/** Returns Init with `signal` loaded as the app loads it, and the load's values. */
async function loadIntoInit(signal, sampleRate) {
  const engine = createOfflineEngine();
  const description = await engine.loadSignal(signal, {sampleRate});
  const values = getValuesOverInit(description);
  const patch = createDefaultPatch();
  Object.entries(values).forEach(entry => setAtPath(patch.params, ...entry));
  engine.setPatch(patch);
  return {engine, description, values};
}

function measureCents(samples, note) {
  const expectedHz = getNoteFrequency(note);
  const band = {minHz: 0.7 * expectedHz, maxHz: 1.4 * expectedHz};
  return getCentsBetween(measureFrequency(samples, 48000, band), expectedHz);
}

test.each([
  ['a low note', () => createTone(() => 33)],
  [
    'a note that decays quickly',
    () =>
      createTone(
        () => 84,
        2,
        time => exp(-8 * time),
      ),
  ],
  [
    'a faint note',
    () =>
      createTone(
        () => 60,
        1,
        () => 0.01,
      ),
  ],
  ['a chord', () => createChord([60, 64, 67])],
  ['speech', createSpeech],
  ['a loop', createDrumLoop],
  ['noise', createNoise],
])('%s plays between -24 and -17 LUFS', async (_, createInput) => {
  const {engine, values} = await loadIntoInit(createInput());
  const loudness = measureLoudness(
    playNote(engine, {note: values.rootNote, seconds: 1}),
  );
  expect(abs(loudness + 20.5)).toBeLessThan(3.5);
});

test('each syllable of speech plays at the key', async () => {
  const {engine} = await loadIntoInit(createSpeech());
  const {left} = playNote(engine, {note: 57, seconds: 1});
  const cents = [0.04, 0.29, 0.54, 0.79].map(start =>
    measureCents(sliceSeconds(left, start, start + 0.1), 57),
  );
  expect(cents).toEqual(Array(4).fill(expect.closeTo(0, -1)));
});

test.each([
  ['steady', 0, () => 57],
  ['wavering', 1, time => 57 + 0.5 * sin(2 * PI * 5 * time)],
])('a %s note gets a retune of %i', async (_, retune, getNote) => {
  expect((await loadIntoInit(createTone(getNote))).values.retune).toBe(retune);
});

test('a loop at 100 BPM plays from its start at the tempo of 120 BPM', async () => {
  const {engine} = await loadIntoInit(createDrumLoop({tempoBpm: 100}));
  const {left} = playNote(engine, {seconds: 0.95});
  expectHitsAt(left, [0, 250, 375, 500, 750, 875]);
});

test('an ensemble does not buzz at the grain rate', async () => {
  const {engine, values} = await loadIntoInit(
    createChord([68.75, 68.9, 69.1, 69.3], 2),
  );
  const {left} = playNote(engine, {note: 69, seconds: 4});
  // The level of each period of the note, as a signal at 440 Hz.
  const levels = computeSpectrum(measureRmsEnvelope(left, 1 / 440), 440);
  const buzz = levels.findPeak(
    values.grainRate - 0.5,
    values.grainRate + 0.5,
  ).amplitude;
  expect(toDecibels(buzz / measureRmsEnvelope(left, 4)[0])).toBeLessThan(-26);
});

describe('a single cycle', () => {
  const createCycle = (frameCount, getValue) =>
    Float32Array.from({length: frameCount}, (_, frame) =>
      getValue(frame / frameCount),
    );
  const getSaw = phase => phase - 0.5;
  const getHollow = phase =>
    0.1 * sin(2 * PI * phase) + 0.8 * sin(4 * PI * phase);

  describe.each([
    [256, getSaw],
    [600, getHollow],
    [1000, getSaw],
    [4096, getSaw],
  ])('of %i frames', (frameCount, getValue) => {
    let tone;

    beforeAll(async () => {
      const {engine} = await loadIntoInit(
        createCycle(frameCount, getValue),
        44100,
      );
      tone = sliceSeconds(playNote(engine, {note: 69, seconds: 1}).left, 0.2);
    });

    test('plays in tune', () => {
      expect(abs(measureCents(tone, 69))).toBeLessThan(1);
    });

    test('plays at a steady level', () => {
      const levels = Array.from(measureRmsEnvelope(tone, 0.025), toDecibels);
      expect(getSpread(levels)).toBeLessThan(0.5);
    });
  });

  test.each([
    ['a click', time => sin(2 * PI * 3000 * time)],
    ['a thump', time => sin(2 * PI * 80 * time) * exp(-100 * time)],
  ])('is not assumed of %s as short', async (_, getValue) => {
    const {description} = await loadIntoInit(
      createSignal(getValue, {seconds: 0.04}),
    );
    expect(description.analysis.isSingleCycle).toBe(false);
  });
});
