import {measureClickLevel, measureFrequency, sliceSeconds} from './harness';
import {
  createKeyTap,
  createSustainPedal,
  noteOff,
  noteOn,
} from './support/midi';
import {
  createEnvelope,
  createToneEngine,
  findLevel,
  playNotes,
  playSpectrum,
} from './support/toneEngine';

describe.each(['mono', 'legato'])('in %s mode', voiceMode => {
  let engine;
  beforeEach(() => {
    engine = createToneEngine({params: {voiceMode}});
  });

  test('only the newest key sounds', () => {
    expect(
      playNotes(engine, noteOn(1, 79), noteOn(1, 72), noteOn(1, 76)),
    ).toEqual([76]);
  });

  test('releasing the newest key returns to the newest one that is down', () => {
    playNotes(engine, noteOn(1, 79), noteOn(1, 72), noteOn(1, 76));

    expect(playNotes(engine, noteOff(1, 76))).toEqual([72]);
  });

  test('releasing an older key changes nothing', () => {
    expect(
      playNotes(engine, noteOn(1, 72), noteOn(1, 76), noteOff(1, 72)),
    ).toEqual([76]);
  });

  test('a return passes over a key that only the pedal holds', () => {
    playNotes(
      engine,
      createSustainPedal(1, true),
      noteOn(1, 72),
      noteOn(1, 76),
      noteOn(1, 79),
      noteOff(1, 76),
    );

    expect(playNotes(engine, noteOff(1, 79))).toEqual([72]);
  });

  test('the pedal keeps the last note', () => {
    expect(
      playNotes(
        engine,
        createSustainPedal(1, true),
        createKeyTap(1, 72),
        createKeyTap(1, 76),
      ),
    ).toEqual([76]);
  });

  test('the first note releases a chord from poly mode', () => {
    engine.setParam('voiceMode', 'poly');
    playNotes(engine, noteOn(1, 72), noteOn(1, 76));
    engine.setParam('voiceMode', voiceMode);

    expect(playNotes(engine, noteOn(1, 79))).toEqual([79]);
  });

  test('a change of note does not click', () => {
    playNotes(engine, noteOn(1, 48));

    const {left} = engine.render(0.1, {
      events: [{seconds: 0.05, midi: noteOn(1, 50)}],
    });

    expect(measureClickLevel(left)).toBeLessThan(0.005);
  });
});

test.each([
  ['mono', 'restarts', 1],
  ['legato', 'continues', 0.25],
])(
  'in %s mode an overlapping note %s the envelope',
  (voiceMode, _, expectedLevel) => {
    // Full level for 0.5 s, then a quarter.
    const envelope = createEnvelope(
      [
        [1, 5],
        [1, 500],
        [0.25, 5],
        [0, 5],
      ],
      [2, 2],
    );
    const engine = createToneEngine({params: {voiceMode}, envelope});
    engine.sendMidi(noteOn(1, 72));
    engine.render(0.6);

    expect(findLevel(playSpectrum(engine, noteOn(1, 76)), 76)).toBeCloseTo(
      expectedLevel,
      1,
    );
  },
);

describe('a glide of 400 ms from note 72 to 84', () => {
  /** Returns the pitch 100, 200 and 420 ms after the second note. */
  function tracePitch(voiceMode, firstNoteBytes) {
    const engine = createToneEngine({params: {voiceMode, glideMs: 400}});
    playNotes(engine, firstNoteBytes);
    engine.sendMidi(noteOn(1, 84));
    const {left, sampleRate} = engine.render(0.45);
    return [0.1, 0.2, 0.42].map(seconds => {
      const samples = sliceSeconds(left, seconds - 0.01, seconds + 0.01);
      return Math.round(
        69 + 12 * Math.log2(measureFrequency(samples, sampleRate) / 440),
      );
    });
  }

  test.each([
    ['poly', 'a separate note', createKeyTap(1, 72)],
    ['mono', 'a separate note', createKeyTap(1, 72)],
    ['mono', 'an overlapping note', noteOn(1, 72)],
    ['legato', 'an overlapping note', noteOn(1, 72)],
  ])('is linear in %s mode after %s', (voiceMode, _, bytes) => {
    expect(tracePitch(voiceMode, bytes)).toEqual([75, 78, 84]);
  });

  test('is skipped in legato mode after a separate note', () => {
    expect(tracePitch('legato', createKeyTap(1, 72))).toEqual([84, 84, 84]);
  });
});
