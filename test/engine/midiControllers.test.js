import {toDecibels} from './harness';
import {
  CONTROLLERS,
  create14BitControlChange,
  createChannelPressure,
  createControlChange,
  createMpeConfiguration,
  createPitchBend,
  createSustainPedal,
  noteOn,
} from './support/midi';
import {
  createSettings,
  createToneEngine,
  findLevel,
  playNotes,
  playSpectrum,
} from './support/toneEngine';

const playLevel = (engine, ...messages) =>
  findLevel(playSpectrum(engine, noteOn(1, 72), ...messages), 72);

describe.each([CONTROLLERS.volume, CONTROLLERS.expression])(
  'CC%i',
  controller => {
    const halfValue = createControlChange(1, controller, 64);

    test('at 64 lowers the level by 12 dB', () => {
      expect(toDecibels(playLevel(createToneEngine(), halfValue))).toBeCloseTo(
        -12,
        0,
      );
    });

    test('leaves the level alone when the patch routes it', () => {
      const engine = createToneEngine({
        slots: [[`cc${controller}`, 'reverbSize', 50]],
      });

      expect(playLevel(engine, halfValue)).toBeCloseTo(1, 2);
    });

    test('on the MPE manager reaches the members', () => {
      const engine = createToneEngine({settings: {mpe: true}});

      expect(
        findLevel(playSpectrum(engine, noteOn(5, 72), halfValue), 72),
      ).toBeCloseTo(0.25, 1);
    });

    test('returns to full level when its device is unplugged', () => {
      const engine = createToneEngine();
      engine.sendDeviceMidi(1, halfValue);
      engine.closeMidiPort(1);

      expect(playLevel(engine)).toBeCloseTo(1, 2);
    });
  },
);

test('CC121 resets expression but keeps volume', () => {
  const level = playLevel(
    createToneEngine(),
    createControlChange(1, CONTROLLERS.volume, 64),
    createControlChange(1, CONTROLLERS.expression, 0),
    createControlChange(1, CONTROLLERS.resetControllers),
  );

  expect(level).toBeCloseTo(0.25, 1);
});

test.each([8192, 8193, 16383])(
  'a 14-bit controller resolves the value %i',
  value => {
    const engine = createToneEngine({
      params: {volume: 0},
      slots: [['cc7', 'volume', 100]],
    });

    playSpectrum(engine, create14BitControlChange(1, 7, value), noteOn(1, 72));

    expect(engine.getStatus().modulatedPositions.volume * 16383).toBeCloseTo(
      value,
      1,
    );
  },
);

describe('Learn', () => {
  function getLastController(messages) {
    const engine = createToneEngine({settings: {mpe: true}});
    engine.sendMidi(messages.flat());
    engine.render(0.01);
    return engine.getStatus().lastController;
  }

  test('counts each move', () => {
    const moves = [createControlChange(1, 7, 1), createControlChange(4, 21, 1)];

    expect(getLastController(moves)).toEqual({number: 21, eventCount: 2});
  });

  test.each([
    [
      'the coarse controller of a 14-bit fader',
      create14BitControlChange(1, 7, 9000),
      7,
    ],
    ['a 7-bit knob on CC39', createControlChange(1, 39, 5), 39],
    ['CC74 on the manager', createControlChange(1, CONTROLLERS.timbre, 5), 74],
  ])('finds %s', (_, bytes, expectedNumber) => {
    expect(getLastController([bytes]).number).toBe(expectedNumber);
  });

  test.each([
    [
      'an NRPN knob',
      [
        createControlChange(1, CONTROLLERS.nrpnMsb, 1),
        createControlChange(1, CONTROLLERS.nrpnLsb, 8),
        create14BitControlChange(1, CONTROLLERS.dataEntry, 9000),
      ],
    ],
    [
      'an MPE key press',
      [
        createControlChange(2, CONTROLLERS.timbre, 60),
        createChannelPressure(2, 0),
        noteOn(2, 60),
      ],
    ],
    ['an MPE configuration', [createMpeConfiguration(1, 7)]],
  ])('ignores %s', (_, messages) => {
    expect(getLastController(messages).eventCount).toBe(0);
  });
});

describe('midiChannel', () => {
  const messages = [noteOn(1, 72), noteOn(10, 76)];

  test.each([
    [0, [72, 76]],
    [1, [72]],
    [10, [76]],
  ])('%i selects the notes that play', (midiChannel, expectedNotes) => {
    expect(
      playNotes(createToneEngine({settings: {midiChannel}}), ...messages),
    ).toEqual(expectedNotes);
  });

  test('ignores the controllers of other channels', () => {
    const engine = createToneEngine({settings: {midiChannel: 1}});

    expect(playNotes(engine, noteOn(1, 72), createPitchBend(10, 0))).toEqual([
      72,
    ]);
  });

  test('applies to a host’s MIDI', () => {
    const engine = createToneEngine({settings: {midiChannel: 10}});
    engine.render(0.01, {events: messages.map(midi => ({midi}))});

    expect(playNotes(engine)).toEqual([76]);
  });

  test('passes every channel of an MPE zone', () => {
    const engine = createToneEngine({settings: {midiChannel: 1, mpe: true}});

    expect(playNotes(engine, ...messages)).toEqual([72, 76]);
  });

  test('a change leaves no note or pedal stuck', () => {
    const engine = createToneEngine();
    playNotes(engine, createSustainPedal(1, true), noteOn(1, 72));

    engine.setSettings(createSettings({midiChannel: 10}));

    expect(playNotes(engine)).toEqual([]);
  });
});
