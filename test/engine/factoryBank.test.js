import factoryBank from '../../src/resource/factoryBank.json';
import {readPreset} from '../../src/formats/preset';
import {getBundledPath} from '../../scripts/lib/bundledFiles';
import {
  computeSpectrum,
  createOfflineEngine,
  fileSystem,
  getCentsBetween,
  getNoteFrequency,
  measureLoudness,
  measureMaxDifference,
  measurePeak,
  toDecibels,
} from './harness';

const SOUNDS = factoryBank.filter(({id}) => id !== 'init');
const UNPITCHED_TAGS = ['texture', 'fx', 'chord', 'drums'];
const LIMITER_THRESHOLD_DB = -3;
const TRIAD_SECONDS = 4;
const NOTE_SECONDS = 3;
const CONTROLLER_SECONDS = 1;
const PANIC_SECONDS = 0.1;

const listIds = presets => presets.map(({id}) => id);
const PITCHED_IDS = listIds(
  SOUNDS.filter(({tags}) => !tags.some(tag => UNPITCHED_TAGS.includes(tag))),
);
const createNoteOn = note => ({midi: [0x90, note, 100]});

/** The power-weighted pitch within a semitone, since detuned grains have no single peak. */
function measureCentsFrom(samples, expectedHz) {
  const {amplitudes, binHz} = computeSpectrum(samples);
  let [powerSum, centsSum] = [0, 0];
  for (
    let bin = Math.ceil((expectedHz * 0.945) / binHz);
    bin * binHz < expectedHz * 1.059;
    bin++
  ) {
    powerSum += amplitudes[bin] ** 2;
    centsSum += amplitudes[bin] ** 2 * getCentsBetween(bin * binHz, expectedHz);
  }
  return centsSum / powerSum;
}

/** A new engine for each comparison, so that every one starts from the same seed. */
async function createPresetEngine(id) {
  const {params, modSlots, sample} = readPreset(
    await fileSystem.readBundledText(`presets/${id}.xml`),
  );
  const engine = createOfflineEngine();
  engine.setPatch({params, modSlots});
  if (sample) {
    await engine.loadFile(getBundledPath(`samples/${sample.bundled}`));
  }
  return engine;
}

async function measurePreset({id, tags}) {
  const root = tags.includes('bass') ? 43 : 60;
  const engine = await createPresetEngine(id);
  const note = engine.render(NOTE_SECONDS, {events: [createNoteOn(root)]}).left;
  engine.panic();
  engine.render(PANIC_SECONDS);
  const triad = engine.render(TRIAD_SECONDS, {
    events: [root, root + 4, root + 7].map(createNoteOn),
  });

  async function measureChange(midi) {
    const {left} = (await createPresetEngine(id)).render(CONTROLLER_SECONDS, {
      events: [createNoteOn(root), {midi}],
    });
    const unchanged = note.subarray(0, left.length);
    return measureMaxDifference(left, unchanged) / measurePeak(unchanged);
  }

  return {
    loudnessDb: measureLoudness(triad),
    peakDb: toDecibels(
      Math.max(measurePeak(triad.left), measurePeak(triad.right)),
    ),
    cents: measureCentsFrom(note, getNoteFrequency(root)),
    wheelChange: await measureChange([0xb0, 1, 127]),
    pressureChange: await measureChange([0xd0, 127]),
  };
}

const results = {};

/** Returns the presets for which `isValid` fails, with their measurements. */
const listFailures = (ids, isValid) =>
  ids.filter(id => !isValid(results[id])).map(id => ({id, ...results[id]}));

beforeAll(async () => {
  for (const preset of SOUNDS) {
    results[preset.id] = await measurePreset(preset);
  }
}, 240000);

test('the bank has at least 32 sounds besides Init', () => {
  expect(SOUNDS.length).toBeGreaterThanOrEqual(32);
});

test('at least eight sounds form the Designer collection', () => {
  expect(
    SOUNDS.filter(({tags}) => tags.includes('designer')).length,
  ).toBeGreaterThanOrEqual(8);
});

test("every triad is within 3 dB of the bank's median loudness", () => {
  const levels = Object.values(results)
    .map(({loudnessDb}) => loudnessDb)
    .sort((first, second) => first - second);
  const median = levels[Math.floor(levels.length / 2)];
  expect(
    listFailures(
      listIds(SOUNDS),
      ({loudnessDb}) => Math.abs(loudnessDb - median) <= 3,
    ),
  ).toEqual([]);
});

test('no triad reaches the limiter', () => {
  expect(
    listFailures(listIds(SOUNDS), ({peakDb}) => peakDb < LIMITER_THRESHOLD_DB),
  ).toEqual([]);
});

test('every pitched sound is within 10 cents of its key', () => {
  expect(listFailures(PITCHED_IDS, ({cents}) => Math.abs(cents) <= 10)).toEqual(
    [],
  );
});

test('every sound answers the mod wheel', () => {
  expect(
    listFailures(listIds(SOUNDS), ({wheelChange}) => wheelChange > 0.1),
  ).toEqual([]);
});

test('every sound answers pressure', () => {
  expect(
    listFailures(listIds(SOUNDS), ({pressureChange}) => pressureChange > 0.1),
  ).toEqual([]);
});
