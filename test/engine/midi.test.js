import {measurePeak, sliceSeconds} from './harness';
import {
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
  createEnvelope,
  createToneEngine,
  findAudibleNotes,
  findLevel,
  findPitch,
  playNotes,
  playSpectrum,
  traceNote,
} from './support/toneEngine';

const PRESSURE_TO_VOLUME = {
  params: {volume: 0.25},
  slots: [['pressure', 'volume', 50]],
};

describe('the byte stream', () => {
  test.each([
    [
      'running status repeats the last status',
      [0x90, 72, 99, 76, 99],
      [72, 76],
    ],
    ['velocity 0 is a note-off', [0x90, 72, 99, 76, 99, 72, 0], [76]],
    ['a real-time byte may interrupt a message', [0x90, 72, 0xf8, 99], [72]],
    ['data without a status is discarded', [72, 99, 0x90, 76, 99], [76]],
    ['SysEx data is skipped', [0x90, 72, 99, 0xf0, 76, 99, 0xf7, 79, 99], [72]],
    ['any status ends SysEx', [0xf0, 1, 2, 0x90, 79, 99], [79]],
    ['system common clears running status', [0x90, 0xf2, 72, 99], []],
    ['a program change takes one byte', [0xc0, 5, 0x90, 72, 99], [72]],
    ['a new status drops a partial message', [0x90, 72, 0x90, 76, 99], [76]],
    ['system reset silences all notes', [0x90, 72, 99, 0xff], []],
  ])('%s', (_, bytes, expectedNotes) => {
    expect(playNotes(createToneEngine(), bytes)).toEqual(expectedNotes);
  });

  test('each port completes its own partial message', () => {
    const engine = createToneEngine();
    engine.sendDeviceMidi(1, [0x90, 72]);
    engine.sendDeviceMidi(2, [0x90, 76]);
    engine.sendDeviceMidi(1, [99]);

    expect(playNotes(engine)).toEqual([72]);
  });
});

describe('ending notes', () => {
  test('the pedal defers note-off until it is lifted', () => {
    const engine = createToneEngine();
    const messages = [
      createSustainPedal(1, true),
      noteOn(1, 72),
      noteOn(1, 76),
    ];

    expect(playNotes(engine, ...messages, noteOff(1, 72))).toEqual([72, 76]);
    expect(playNotes(engine, createSustainPedal(1, false))).toEqual([76]);
  });

  test('a note-off on another channel does not end the note', () => {
    const notes = playNotes(createToneEngine(), noteOn(1, 72), noteOff(2, 72));

    expect(notes).toEqual([72]);
  });

  test.each([123, 124, 127])(
    'CC%i releases notes, but not the pedal',
    number => {
      const engine = createToneEngine();
      const messages = [
        createSustainPedal(1, true),
        noteOn(1, 72),
        createControlChange(1, number),
      ];

      expect(playNotes(engine, ...messages)).toEqual([72]);
      expect(playNotes(engine, createSustainPedal(1, false))).toEqual([]);
    },
  );

  test.each([
    ['CC120', engine => engine.sendMidi(createControlChange(1, 120))],
    ['panic', engine => engine.panic()],
  ])('%s silences held notes and effect tails', (_, silence) => {
    const engine = createToneEngine({params: {delayMix: 0.5, reverbMix: 0.5}});
    playSpectrum(engine, createSustainPedal(1, true), noteOn(1, 72));

    silence(engine);

    const {left} = engine.render(0.6);
    expect(measurePeak(sliceSeconds(left, 0.015))).toBeLessThan(0.001);
  });

  test('panic ends the notes sent before it, not those after it', () => {
    const engine = createToneEngine();
    engine.noteOn(72, 1, 100);
    engine.panic();

    expect(playNotes(engine, noteOn(1, 76))).toEqual([76]);
  });

  test('unplugging a device releases only its notes and its pedal', () => {
    const engine = createToneEngine();
    engine.sendDeviceMidi(1, [
      ...createSustainPedal(1, true),
      ...noteOn(1, 72),
    ]);
    engine.sendDeviceMidi(2, noteOn(1, 76));
    engine.render(0.01);

    engine.closeMidiPort(1);

    expect(playNotes(engine)).toEqual([76]);
  });

  test('panic lifts a pedal that another port had queued', () => {
    const engine = createToneEngine();
    engine.sendDeviceMidi(1, createSustainPedal(1, true));

    engine.panic();
    playNotes(engine, noteOn(1, 72));

    expect(playNotes(engine, noteOff(1, 72))).toEqual([]);
  });

  test('a rate change lifts the pedal', () => {
    const engine = createToneEngine();
    playNotes(engine, createSustainPedal(1, true));

    engine.setSampleRate(44100);

    expect(playNotes(engine, noteOn(1, 72), noteOff(1, 72))).toEqual([]);
  });

  test('a queue overflow leaves no stuck note, and the port recovers', () => {
    const engine = createToneEngine();
    playNotes(engine, createSustainPedal(1, true), noteOn(1, 72));
    const flood = new Array(2000).fill(createChannelPressure(1, 1)).flat();

    const lostNoteOff = noteOff(1, 76);
    expect(playNotes(engine, noteOn(1, 76), flood, lostNoteOff)).toEqual([]);
    expect(playNotes(engine, noteOn(1, 79))).toEqual([79]);
  });
});

describe('pitch bend', () => {
  function measureBend(options, messages = [], value = BEND_MAX) {
    const engine = createToneEngine(options);
    const bend = createPitchBend(1, value);
    return findPitch(playSpectrum(engine, messages, noteOn(1, 72), bend)) - 72;
  }
  const setData = createControlChange(1, CONTROLLERS.dataEntry, 12);

  test("reaches exactly the preset's range at both ends", () => {
    const params = {pitchBendRange: 12};

    expect(measureBend({params})).toBeCloseTo(12, 2);
    expect(measureBend({params}, [], 0)).toBeCloseTo(-12, 2);
  });

  test('RPN 0 beats the preset, with cents in CC38', () => {
    const cents = createControlChange(1, CONTROLLERS.dataEntryFine, 50);

    expect(
      measureBend({}, [...createBendRangeRpn(1, 5), ...cents]),
    ).toBeCloseTo(5.5, 2);
  });

  test.each([
    ['returns to the center when its device', 1, 0],
    ['stays when another device', 2, 2],
  ])('%s is unplugged', (_, closedPort, expectedSemitones) => {
    const engine = createToneEngine();
    engine.sendDeviceMidi(1, createPitchBend(1, BEND_MAX));
    engine.render(0.01);

    engine.closeMidiPort(closedPort);

    const pitch = findPitch(playSpectrum(engine, noteOn(1, 72)));
    expect(pitch - 72).toBeCloseTo(expectedSemitones, 2);
  });

  test("returns to the preset's range when the device that set RPN 0 is unplugged", () => {
    const engine = createToneEngine();
    engine.sendDeviceMidi(1, createBendRangeRpn(1, 24));
    engine.closeMidiPort(1);
    engine.render(0.01);

    const spectrum = playSpectrum(
      engine,
      noteOn(1, 72),
      createPitchBend(1, BEND_MAX),
    );

    expect(findPitch(spectrum)).toBeCloseTo(74, 2);
  });

  test('returns to the center after a queue overflow', () => {
    const engine = createToneEngine();
    engine.sendMidi(new Array(2000).fill(createPitchBend(1, BEND_MAX)).flat());
    engine.render(0.01);

    expect(findPitch(playSpectrum(engine, noteOn(1, 72)))).toBeCloseTo(72, 2);
  });

  test('the override beats RPN 0', () => {
    const settings = {pbOverride: 7};

    expect(measureBend({settings}, createBendRangeRpn(1, 5))).toBeCloseTo(7, 2);
  });

  test.each([
    ['an NRPN', createControlChange(1, CONTROLLERS.nrpnLsb, 0)],
    ['the null RPN', [0xb0, 101, 127, 100, 127]],
    ['CC121', createControlChange(1, CONTROLLERS.resetControllers)],
  ])('after %s data entry leaves the range alone', (_, deselect) => {
    const messages = [...createBendRangeRpn(1, 5), ...deselect, ...setData];

    expect(measureBend({}, messages)).toBeCloseTo(5, 2);
  });

  test('applies to the voices of every channel without MPE', () => {
    const messages = [
      noteOn(1, 70),
      noteOn(5, 77),
      createPitchBend(3, BEND_MAX),
    ];

    expect(playNotes(createToneEngine(), ...messages)).toEqual([72, 79]);
  });
});

describe('aftertouch', () => {
  function measureLevels(message) {
    const engine = createToneEngine(PRESSURE_TO_VOLUME);
    const spectrum = playSpectrum(
      engine,
      noteOn(1, 72),
      noteOn(2, 79),
      message,
    );
    return [72, 79].map(note => Number(findLevel(spectrum, note).toFixed(2)));
  }

  test('channel pressure applies to all voices without MPE', () => {
    expect(measureLevels(createChannelPressure(1, 127))).toEqual([0.75, 0.75]);
  });

  test('unplugging a device lifts its pressure', () => {
    const engine = createToneEngine(PRESSURE_TO_VOLUME);
    engine.sendDeviceMidi(1, createChannelPressure(1, 127));

    engine.closeMidiPort(1);

    const spectrum = playSpectrum(engine, noteOn(1, 72));
    expect(findLevel(spectrum, 72)).toBeCloseTo(0.25, 2);
  });

  test('poly pressure applies to one note', () => {
    expect(measureLevels(createPolyPressure(1, 72, 127))).toEqual([0.75, 0.25]);
  });

  test.each([0, 100, 400])('smoothing of %i ms is a time constant', timeMs => {
    const settings = {atSmoothingMs: timeMs};
    const engine = createToneEngine({...PRESSURE_TO_VOLUME, settings});

    const trace = traceNote(engine, 0.6, [
      {seconds: 0.1, midi: createChannelPressure(1, 127)},
    ]);

    // Every controller also passes the matrix's own 5 ms.
    const [crossingMs] = trace.findCrossings(0.75 - 0.5 / Math.E);
    expect(Math.abs(crossingMs - (100 + timeMs + 5))).toBeLessThan(1.5);
  });
});

test('CC121 resets bend, pressure, the mod wheel and the pedal', () => {
  const engine = createToneEngine({
    params: {volume: 0.25},
    slots: [
      ['pressure', 'volume', 30],
      ['modwheel', 'volume', 30],
    ],
    envelope: createEnvelope([[1, 5]]),
  });
  playSpectrum(
    engine,
    [
      ...noteOn(1, 72),
      ...noteOn(1, 79),
      ...createSustainPedal(1, true),
      ...noteOff(1, 79),
    ],
    createPitchBend(1, 0),
    createChannelPressure(1, 127),
    createControlChange(1, CONTROLLERS.modWheel, 127),
  );

  const reset = createControlChange(1, CONTROLLERS.resetControllers);
  const spectrum = playSpectrum(engine, reset);

  expect(findAudibleNotes(spectrum, [70, 72, 77, 79])).toEqual([72]);
  expect(findLevel(spectrum, 72)).toBeCloseTo(0.25, 2);
});
