import {INIT_PRESET_ID} from '../../src/constants/presets';
import {readPreset} from '../../src/formats/preset';
import factoryBank from '../../src/resource/factoryBank.json';
import {createSampleReference} from '../../src/services/sampleLibrary';
import {getBundledPath} from '../../scripts/lib/bundledFiles';
import {
  computeSpectrum,
  createOfflineEngine,
  fileSystem,
  getCentsBetween,
  getNoteFrequency,
  measureIntegratedLoudness,
  measureLoudness,
  measureMaxDifference,
  measurePeak,
  toDecibels,
} from './harness';
import {
  CONTROLLERS,
  createChannelPressure,
  createControlChange,
  noteOn,
} from './support/midi';

const UNPITCHED_TAGS = ['texture', 'fx', 'chord', 'drums', 'loop'];
const [C2, C4] = [36, 60];
const LIMITER_THRESHOLD_DB = -3;
const PHONE_SPEAKER_MIN_HZ = 300;
const TREBLE_MIN_HZ = 5000;
const TUNING_HARMONICS = [1, 2, 3, 4];
const SEMITONE_RATIO = 2 ** (1 / 12);
const TOUCH_POSITIONS = [0, 0.25, 0.5, 0.75, 1];
const TRIAD_SECONDS = 4;
const NOTE_SECONDS = 2.5;
const GESTURE_SECONDS = 0.4;
const PANIC_SECONDS = 0.1;

const createNoteOn = note => ({midi: noteOn(1, note, 100)});

/** The power-weighted error around the first harmonics, since detuned grains have no single peak. */
function measureCentsFrom({amplitudes, binHz}, fundamentalHz) {
  let [powerSum, centsSum] = [0, 0];
  for (const harmonic of TUNING_HARMONICS) {
    const expectedHz = harmonic * fundamentalHz;
    const firstBin = Math.ceil(expectedHz / SEMITONE_RATIO / binHz);
    const lastBin = Math.floor((expectedHz * SEMITONE_RATIO) / binHz);
    for (let bin = firstBin; bin <= lastBin; bin++) {
      const power = amplitudes[bin] ** 2;
      powerSum += power;
      centsSum += power * getCentsBetween(bin * binHz, expectedHz);
    }
  }
  return centsSum / powerSum;
}

async function createPresetEngine(id) {
  const {params, modSlots, sample} = readPreset(
    await fileSystem.readBundledText(`presets/${id}.xml`),
  );
  const engine = createOfflineEngine({blockSize: 2048});
  engine.setPatch({params, modSlots});
  const decoded =
    sample &&
    (await engine.loadFile(getBundledPath(`samples/${sample.bundled}`)));
  return {engine, decoded};
}

/** Renders, then silences the engine and resets its controllers. */
function renderAndPanic(engine, seconds, events) {
  const audio = engine.render(seconds, {events});
  engine.panic();
  engine.render(PANIC_SECONDS);
  return audio;
}

function measureNote(engine, note) {
  const {left} = renderAndPanic(engine, NOTE_SECONDS, [createNoteOn(note)]);
  const spectrum = computeSpectrum(left);
  const totalRms = spectrum.measureBandRms();
  const measureLevelAbove = minHz =>
    toDecibels(spectrum.measureBandRms(minHz) / totalRms);
  return {
    cents: measureCentsFrom(spectrum, getNoteFrequency(note)),
    overtonesDb: measureLevelAbove(1.5 * getNoteFrequency(note)),
    phoneSpeakerDb: measureLevelAbove(PHONE_SPEAKER_MIN_HZ),
    trebleDb: measureLevelAbove(TREBLE_MIN_HZ),
  };
}

function measureTriad(engine, root) {
  const events = [root, root + 4, root + 7].map(createNoteOn);
  const audio = renderAndPanic(engine, TRIAD_SECONDS, events);
  return {
    triadLufs: measureIntegratedLoudness(audio),
    triadPeakDb: toDecibels(
      Math.max(measurePeak(audio.left), measurePeak(audio.right)),
    ),
  };
}

function measureQuietestTouch(engine, note) {
  const levels = TOUCH_POSITIONS.map((position, touchId) => {
    engine.startTouch(touchId, {note, position});
    return measureLoudness(renderAndPanic(engine, GESTURE_SECONDS));
  });
  return Math.min(...levels);
}

/** Both engines must have played the same notes so far, so that their random values agree. */
function measureChange({engine, referenceEngine}, note, midi) {
  const events = [createNoteOn(note)];
  const reference = renderAndPanic(referenceEngine, GESTURE_SECONDS, events);
  const changed = renderAndPanic(engine, GESTURE_SECONDS, [...events, {midi}]);
  return (
    measureMaxDifference(changed.left, reference.left) /
    measurePeak(reference.left)
  );
}

async function measureSound({id, tags}) {
  const root = tags.includes('bass') ? C2 : C4;
  const {engine, decoded} = await createPresetEngine(id);
  const {engine: referenceEngine} = await createPresetEngine(id);
  const engines = {engine, referenceEngine};
  const wheelMessage = createControlChange(1, CONTROLLERS.modWheel, 127);
  return {
    id,
    tags,
    decoded,
    pressureChange: measureChange(engines, root, createChannelPressure(1, 127)),
    wheelChange: measureChange(engines, root, wheelMessage),
    ...measureNote(engine, root),
    ...measureTriad(engine, root),
    quietestTouchDb: tags.includes('play')
      ? measureQuietestTouch(engine, root)
      : null,
  };
}

const sounds = [];

const listTagged = tag => sounds.filter(({tags}) => tags.includes(tag));
const listPitched = () =>
  sounds.filter(({tags}) => !tags.some(tag => UNPITCHED_TAGS.includes(tag)));

/** Returns `[id, value]` for each sound whose `field` is outside `min` to `max`. */
function listOutliers(candidates, field, {min = -Infinity, max = Infinity}) {
  return candidates
    .map(sound => [sound.id, sound[field]])
    .filter(([, value]) => !(value >= min && value <= max));
}

beforeAll(async () => {
  for (const preset of factoryBank.filter(({id}) => id !== INIT_PRESET_ID)) {
    sounds.push(await measureSound(preset));
  }
}, 240000);

test('nine triads in ten are between -20 and -13 LUFS', () => {
  const outliers = listOutliers(sounds, 'triadLufs', {min: -20, max: -13});

  expect(outliers.slice(Math.floor(sounds.length / 10))).toEqual([]);
});

test('no triad is below -23 LUFS', () => {
  expect(listOutliers(sounds, 'triadLufs', {min: -23})).toEqual([]);
});

test('no triad reaches the limiter', () => {
  expect(
    listOutliers(sounds, 'triadPeakDb', {max: LIMITER_THRESHOLD_DB}),
  ).toEqual([]);
});

test('a bass at C2 loses at most 12 dB through a 300 Hz highpass', () => {
  expect(
    listOutliers(listTagged('bass'), 'phoneSpeakerDb', {min: -12}),
  ).toEqual([]);
});

test('three sounds in four have treble within 40 dB of their level', () => {
  const outliers = listOutliers(sounds, 'trebleDb', {min: -40});

  expect(outliers.slice(Math.floor(sounds.length / 4))).toEqual([]);
});

test("a pitched sound's overtones are within 15 dB of its level", () => {
  expect(listOutliers(listPitched(), 'overtonesDb', {min: -15})).toEqual([]);
});

test('every pitched sound is within 10 cents of its key', () => {
  expect(listOutliers(listPitched(), 'cents', {min: -10, max: 10})).toEqual([]);
});

test('a sound for the Play view is audible at every touch position', () => {
  expect(
    listOutliers(listTagged('play'), 'quietestTouchDb', {min: -35}),
  ).toEqual([]);
});

test('every sound responds to the mod wheel', () => {
  expect(listOutliers(sounds, 'wheelChange', {min: 0.1})).toEqual([]);
});

test('every sound responds to pressure', () => {
  expect(listOutliers(sounds, 'pressureChange', {min: 0.1})).toEqual([]);
});

test('the index describes each recording as the decoder does', () => {
  for (const {id, decoded} of sounds.filter(sound => sound.decoded)) {
    const {sample} = factoryBank.find(preset => preset.id === id);

    expect(sample).toEqual(createSampleReference(decoded, sample.fileName));
  }
});
