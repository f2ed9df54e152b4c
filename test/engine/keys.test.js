// What keeps a note sounding: its key, the sostenuto pedal and Hold.
import {createRandom} from './harness';
import {
  createKeyTap,
  createSostenutoPedal,
  createSustainPedal,
  noteOff,
  noteOn,
} from './support/midi';
import {createToneEngine, NOTES, playNotes} from './support/toneEngine';

describe('a repeated note', () => {
  function playOverlap(overlapSeconds) {
    const engine = createToneEngine();
    playNotes(engine, noteOn(1, 72));
    engine.sendMidi(noteOn(1, 72));
    engine.render(overlapSeconds);
    engine.sendMidi(noteOff(1, 72));
    return engine;
  }

  test.each([0, 0.001, 0.04])(
    'continues past a late note-off, %f s after it',
    seconds => {
      expect(playNotes(playOverlap(seconds))).toEqual([72]);
    },
  );

  test('ends at its own note-off', () => {
    expect(playNotes(playOverlap(0.001), noteOff(1, 72))).toEqual([]);
  });

  test('ends at one note-off when the first was lost', () => {
    expect(playNotes(playOverlap(0.1))).toEqual([]);
  });

  test('ends at one note-off when its note-on was duplicated', () => {
    expect(
      playNotes(createToneEngine(), noteOn(1, 72), createKeyTap(1, 72)),
    ).toEqual([]);
  });
});

test.each(['poly', 'mono', 'legato'])(
  'in %s mode no order of notes and pedals leaves a note stuck',
  voiceMode => {
    const engine = createToneEngine({params: {voiceMode}});
    const drawNumber = createRandom(7);
    const drawSeconds = maxSeconds => drawNumber() * maxSeconds;
    const createPair = (pressBytes, releaseBytes) => {
      const seconds = drawSeconds(0.3);
      return [
        {seconds, midi: pressBytes},
        {seconds: seconds + drawSeconds(0.1), midi: releaseBytes},
      ];
    };

    for (let round = 0; round < 20; round++) {
      const events = [
        ...[...NOTES, 72, 72, 72, 74, 74].flatMap(note =>
          createPair(noteOn(1, note), noteOff(1, note)),
        ),
        ...createPair(
          createSustainPedal(1, true),
          createSustainPedal(1, false),
        ),
        ...createPair(
          createSostenutoPedal(1, true),
          createSostenutoPedal(1, false),
        ),
      ];
      engine.render(0.45, {events});
      expect(engine.getStatus().voices).toEqual([]);
    }
  },
);

describe('sostenuto', () => {
  let engine;
  beforeEach(() => {
    engine = createToneEngine();
    playNotes(
      engine,
      noteOn(1, 72),
      createSostenutoPedal(1, true),
      noteOff(1, 72),
    );
  });

  test('keeps only the keys that were down when it was pressed', () => {
    expect(playNotes(engine, createKeyTap(1, 76))).toEqual([72]);
  });

  test('takes no more keys when its value repeats', () => {
    expect(
      playNotes(
        engine,
        noteOn(1, 76),
        createSostenutoPedal(1, true),
        noteOff(1, 76),
      ),
    ).toEqual([72]);
  });

  test('keeps a key that is struck again', () => {
    expect(playNotes(engine, createKeyTap(1, 72))).toEqual([72]);
  });

  test('outlasts the sustain pedal', () => {
    expect(
      playNotes(
        engine,
        createSustainPedal(1, true),
        createKeyTap(1, 76),
        createSustainPedal(1, false),
      ),
    ).toEqual([72]);
  });

  test('releases its notes when it lifts', () => {
    expect(playNotes(engine, createSostenutoPedal(1, false))).toEqual([]);
  });
});

describe('Hold', () => {
  let engine;
  beforeEach(() => {
    engine = createToneEngine();
    engine.setHold(true);
  });

  test('latches MIDI notes', () => {
    expect(playNotes(engine, createKeyTap(1, 72), createKeyTap(5, 76))).toEqual(
      [72, 76],
    );
  });

  test('outlasts the sustain pedal', () => {
    expect(
      playNotes(
        engine,
        createSustainPedal(1, true),
        createKeyTap(1, 72),
        createSustainPedal(1, false),
      ),
    ).toEqual([72]);
  });

  test('releases only the latched notes when it turns off', () => {
    playNotes(engine, createKeyTap(1, 72), noteOn(1, 76));

    engine.setHold(false);

    expect(playNotes(engine)).toEqual([76]);
  });

  test('a seventh note replaces only the oldest, in whatever order the keys lifted', () => {
    const chord = NOTES.slice(0, 6);
    playNotes(
      engine,
      ...chord.map(note => noteOn(1, note)),
      ...chord.reverse().map(note => noteOff(1, note)),
    );

    expect(playNotes(engine, createKeyTap(1, 83))).toEqual(NOTES.slice(1));
  });

  test('a stolen note can be played again', () => {
    playNotes(engine, ...NOTES.map(note => createKeyTap(1, note)));

    expect(playNotes(engine, createKeyTap(1, 72))).toContain(72);
  });

  test('stays on after a panic, which silences its notes', () => {
    playNotes(engine, createKeyTap(1, 72));

    engine.panic();

    expect(playNotes(engine, createKeyTap(1, 76))).toEqual([76]);
  });
});
