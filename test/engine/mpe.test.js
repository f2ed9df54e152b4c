import {measureFrequency} from './harness';
import {
  BEND_CENTER,
  BEND_MAX,
  CONTROLLERS,
  createBendRangeRpn,
  createChannelPressure,
  createControlChange,
  createPitchBend,
  createPolyPressure,
  createSustainPedal,
  noteOff,
  noteOn,
} from './support/midi';
import {
  createMpeEngine,
  createTimbre,
  MANAGER_SHIFT,
  measureShift,
  MEMBER_SHIFT,
  playLevels,
  QUARTER_BEND,
} from './support/mpeEngine';
import {
  findAudibleNotes,
  findLevel,
  findPitch,
  playSpectrum,
} from './support/toneEngine';

describe('expression', () => {
  test('pressure on channel 3 changes only the note on channel 3', () => {
    expect(playLevels(createChannelPressure(3, 127))).toEqual([0.5, 0.75]);
  });

  test('CC74 is per note, and neutral until it arrives', () => {
    expect(playLevels(createTimbre(2, 0))).toEqual([0.25, 0.5]);
  });

  test('manager pressure adds to every member', () => {
    const messages = [
      createChannelPressure(1, 51),
      createChannelPressure(3, 51),
    ];
    expect(playLevels(...messages)).toEqual([0.6, 0.7]);
  });

  test('manager CC74 adds to every member', () => {
    expect(playLevels(createTimbre(1, 127), createTimbre(2, 0))).toEqual([
      0.5, 0.75,
    ]);
  });

  test('poly pressure is ignored on a member', () => {
    expect(playLevels(createPolyPressure(2, 72, 127))).toEqual([0.5, 0.5]);
  });

  test('a new note starts at the stored pressure, without smoothing', () => {
    const engine = createMpeEngine({atSmoothingMs: 500});

    const spectrum = playSpectrum(
      engine,
      createChannelPressure(2, 127),
      noteOn(2, 72),
    );

    expect(findLevel(spectrum, 72)).toBeCloseTo(0.75, 2);
  });

  test('after note-off the member channel no longer affects the note', () => {
    const levels = playLevels(
      [
        ...createSustainPedal(1, true),
        ...createChannelPressure(2, 127),
        ...noteOff(2, 72),
      ],
      [
        ...createChannelPressure(2, 0),
        ...createTimbre(2, 0),
        ...createPitchBend(2, 0),
      ],
    );

    expect(levels).toEqual([0.75, 0.5]);
  });
});

describe('notes', () => {
  const playNotes = (engine, ...messages) =>
    findAudibleNotes(playSpectrum(engine, ...messages), [72, 79, 84, 91]);

  test('the same note on two channels stays independent', () => {
    const engine = createMpeEngine();
    const notes = [noteOn(2, 72), noteOn(3, 72)];

    expect(
      playNotes(engine, ...notes, createPitchBend(3, QUARTER_BEND)),
    ).toEqual([72, 84]);
    expect(playNotes(engine, noteOff(2, 72))).toEqual([84]);
  });

  test('two notes on one member share its bend', () => {
    const messages = [
      noteOn(2, 72),
      noteOn(2, 79),
      createPitchBend(2, QUARTER_BEND),
    ];
    expect(playNotes(createMpeEngine(), ...messages)).toEqual([84, 91]);
  });

  test('manager sustain holds member notes', () => {
    const engine = createMpeEngine();

    expect(
      playNotes(
        engine,
        createSustainPedal(1, true),
        noteOn(5, 72),
        noteOff(5, 72),
      ),
    ).toEqual([72]);
    expect(playNotes(engine, createSustainPedal(1, false))).toEqual([]);
  });

  test('sustain is ignored on a member', () => {
    const messages = [
      createSustainPedal(5, true),
      noteOn(5, 72),
      noteOff(5, 72),
    ];
    expect(playNotes(createMpeEngine(), ...messages)).toEqual([]);
  });

  test("CC120 on one member keeps the other notes' echoes", () => {
    const engine = createMpeEngine();
    engine.setParams({delayMix: 1, delayTimeMs: 400});
    playSpectrum(engine, noteOn(2, 72), noteOn(3, 79));

    const allSoundOff = createControlChange(2, CONTROLLERS.allSoundOff);

    expect(findAudibleNotes(playSpectrum(engine, allSoundOff), [79])).toEqual([
      79,
    ]);
  });

  test.each([CONTROLLERS.allSoundOff, CONTROLLERS.allNotesOff])(
    'CC%i ends one channel on a member, and the zone on the manager',
    controller => {
      const engine = createMpeEngine();
      const notes = [noteOn(2, 72), noteOn(3, 79)];

      expect(
        playNotes(engine, ...notes, createControlChange(2, controller)),
      ).toEqual([79]);
      expect(playNotes(engine, createControlChange(1, controller))).toEqual([]);
    },
  );

  test.each([
    ['one channel on a member', 2, [0.5, 0.75]],
    ['the zone on the manager', 1, [0.5, 0.5]],
  ])('CC121 resets %s', (_, channel, expected) => {
    const pressures = [
      createChannelPressure(2, 127),
      createChannelPressure(3, 127),
    ];
    const reset = createControlChange(channel, CONTROLLERS.resetControllers);
    expect(playLevels(...pressures, reset)).toEqual(expected);
  });
});

describe('bend', () => {
  test("is the manager's plus the member's (the MPE test vector)", () => {
    const bends = [createPitchBend(1, BEND_MAX), createPitchBend(2, 9387)];

    const spectrum = playSpectrum(createMpeEngine(), ...bends, noteOn(2, 72));

    expect(findPitch(spectrum)).toBeCloseTo(72 + 9.003, 2);
  });

  test('applies once to a note on the manager channel', () => {
    expect(measureShift(1)).toBe(MANAGER_SHIFT);
  });

  test('from the manager still moves a note after its note-off', () => {
    const engine = createMpeEngine();
    playSpectrum(
      engine,
      createSustainPedal(1, true),
      noteOn(2, 72),
      noteOff(2, 72),
    );

    const spectrum = playSpectrum(engine, createPitchBend(1, BEND_MAX));

    expect(findPitch(spectrum)).toBeCloseTo(74, 2);
  });

  test('of the previous note does not leak into a reused channel', () => {
    const engine = createMpeEngine();
    playSpectrum(engine, noteOn(2, 60), createPitchBend(2, BEND_MAX));
    playSpectrum(engine, noteOff(2, 60));

    engine.sendMidi([...createPitchBend(2, BEND_CENTER), ...noteOn(2, 93)]);

    const firstMilliseconds = engine.render(0.02).left;
    expect(measureFrequency(firstMilliseconds, 48000)).toBeCloseTo(1760, 0);
  });

  test('RPN 0 on one member sets the range of all members only', () => {
    expect(measureShift(7, createBendRangeRpn(2, 24))).toBe(6);
    expect(measureShift(1, createBendRangeRpn(2, 24))).toBe(MANAGER_SHIFT);
  });

  test('RPN 0 on the manager sets only its own range', () => {
    expect(measureShift(1, createBendRangeRpn(1, 12))).toBe(3);
    expect(measureShift(2, createBendRangeRpn(1, 12))).toBe(MEMBER_SHIFT);
  });

  test('the override applies to members only', () => {
    expect(measureShift(2, [], {pbOverride: 12})).toBe(3);
    expect(measureShift(1, [], {pbOverride: 12})).toBe(MANAGER_SHIFT);
  });
});
