import {createDefaultParams} from '../../src/utils/defaultPatch';
import {
  findOnsetFrame,
  measureMaxDifference,
  measurePeak,
  removeLatency,
} from './harness';
import {
  createKeyTap,
  createSustainPedal,
  noteOff,
  noteOn,
} from './support/midi';
import {
  CARRIER_NOTE,
  createEnvelope,
  createToneEngine,
  findAudibleNotes,
  NOTES,
  playNotes,
  playSpectrum,
  traceNote,
} from './support/toneEngine';

const LONG_RELEASE = createEnvelope(
  [
    [1, 5],
    [0, 10000],
  ],
  [0, 0],
);

const createChordEngine = () =>
  createToneEngine({params: {volume: 0.3}, envelope: LONG_RELEASE});
const holdNotes = notes => notes.flatMap(note => noteOn(1, note));

test('of seven held notes six sound, and the first was stolen', () => {
  const spectrum = playSpectrum(createChordEngine(), holdNotes(NOTES));

  expect(findAudibleNotes(spectrum, NOTES)).toEqual(NOTES.slice(1));
});

test('a voice in release is stolen before an older held one', () => {
  const engine = createChordEngine();
  playSpectrum(engine, holdNotes(NOTES.slice(0, 6)), noteOff(1, 77));

  const spectrum = playSpectrum(engine, noteOn(1, 83));

  expect(findAudibleNotes(spectrum, NOTES)).toEqual([72, 74, 76, 79, 81, 83]);
});

test('a pedalled voice is stolen before an older held one', () => {
  const taps = NOTES.slice(1).map(note => createKeyTap(1, note));

  const notes = playNotes(
    createChordEngine(),
    noteOn(1, 72),
    createSustainPedal(1, true),
    ...taps,
  );

  expect(notes).toEqual([72, 76, 77, 79, 81, 83]);
});

test('a voice in release is stolen before an older pedalled one', () => {
  const engine = createChordEngine();
  playSpectrum(
    engine,
    holdNotes(NOTES.slice(0, 6)),
    noteOff(1, 77),
    createSustainPedal(1, true),
    noteOff(1, 72),
  );

  expect(playNotes(engine, noteOn(1, 83))).toEqual([72, 74, 76, 79, 81, 83]);
});

test('a free voice is taken before one in release', () => {
  const engine = createChordEngine();
  playSpectrum(engine, noteOn(1, 72), noteOff(1, 72));

  const spectrum = playSpectrum(engine, noteOn(1, 83));

  expect(findAudibleNotes(spectrum, NOTES)).toEqual([72, 83]);
});

test('a stolen voice fades out within 5 ms', () => {
  // Notes below 60 get no volume, so only the stolen note is audible.
  const engine = createToneEngine({
    params: {volume: 0},
    slots: [
      ['noteNumber', 'volume', 100],
      ['noteNumber', 'volume', 100],
    ],
  });
  const lowNotes = [10, 11, 12, 13, 14, 15];

  const trace = traceNote(engine, 0.12, [
    {seconds: 0.1001, midi: holdNotes(lowNotes)},
  ]);

  expect(trace.getLevel(0.101)).toBeGreaterThan(0.8);
  expect(measurePeak(trace.getLevels(0.1052))).toBeLessThan(0.001);
});

test('a burst of 100 notes leaves the last six', () => {
  const burst = Array.from({length: 94}, (_, index) => index % 60);

  const messages = holdNotes([...burst, ...NOTES.slice(1)]);
  const spectrum = playSpectrum(createChordEngine(), messages);

  expect(findAudibleNotes(spectrum, [48, 59, ...NOTES])).toEqual(
    NOTES.slice(1),
  );
});

test('a new preset does not restart a released note', () => {
  const engine = createChordEngine();
  playSpectrum(engine, noteOn(1, 72), noteOn(1, 76), noteOff(1, 72));

  engine.setPatch({
    params: {...createDefaultParams(), oscLevel: 1},
    modSlots: [],
  });

  expect(findAudibleNotes(playSpectrum(engine), NOTES)).toEqual([76]);
});

test('a note of zero length is audible', () => {
  const engine = createToneEngine();
  engine.sendMidi([...noteOn(1, 81), ...noteOff(1, 81)]);

  expect(measurePeak(engine.render(0.02).left)).toBeGreaterThan(0.2);
});

describe('event timing', () => {
  const renderNoteAt = frame =>
    createToneEngine({params: {noiseLevel: 1, oscToGrain: 1}}).renderFrames(
      frame + 2000,
      {events: [{frame, midi: noteOn(1, CARRIER_NOTE)}]},
    ).left;

  test.each([1, 77, 300])('a note at frame %i starts on that frame', frame => {
    const left = renderNoteAt(frame);

    expect(findOnsetFrame(removeLatency(left))).toBe(frame);
    expect(measureMaxDifference(left.subarray(frame), renderNoteAt(0))).toBe(0);
  });

  test('automation acts within 32 frames of its frame, never before', () => {
    const render = events => {
      const engine = createToneEngine({blockSize: 4096});
      engine.noteOn(CARRIER_NOTE, 1, 127);
      return engine.renderFrames(4096, {events}).left;
    };
    const plain = render([]);

    const automated = render([{frame: 1000, path: 'volume', value: 0}]);

    const change = removeLatency(
      automated.map((value, index) => value - plain[index]),
    );
    expect(findOnsetFrame(change)).toBeGreaterThanOrEqual(1000);
    expect(findOnsetFrame(change)).toBeLessThan(1032);
  });
});
