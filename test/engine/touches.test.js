import {createSignal, measureClickLevel} from './harness';
import {
  createBendRangeRpn,
  CONTROLLERS,
  createControlChange,
  createMpeConfiguration,
  createSustainPedal,
  noteOff,
  noteOn,
} from './support/midi';
import {
  createSettings,
  createToneEngine,
  findLevel,
  findPitch,
  playNotes,
  playSpectrum,
} from './support/toneEngine';

const playPitch = (engine, ...messages) =>
  findPitch(playSpectrum(engine, ...messages));

function getVoices(engine) {
  engine.render(0.03);
  return engine.getStatus().voices;
}

describe('pitch', () => {
  test.each([
    ['by default', {}, []],
    ['with MPE on', {mpe: true}, []],
    ['when channel 1 is an MPE member', {}, createMpeConfiguration(16, 15)],
    ['when MIDI is limited to channel 10', {midiChannel: 10}, []],
  ])('a fractional note sounds %s', (_, settings, setup) => {
    const engine = createToneEngine({settings});
    playSpectrum(engine, setup);

    engine.startTouch(1, {note: 72.25});

    expect(playPitch(engine)).toBeCloseTo(72.25, 2);
  });

  test('a fraction interpolates the tuning', () => {
    const engine = createToneEngine();
    engine.setTuning(Object.assign(new Array(128).fill(0), {73: 100}));

    engine.startTouch(1, {note: 72.5});

    expect(playPitch(engine)).toBeCloseTo(73, 2);
  });

  test('a move bends only its own voice', () => {
    const engine = createToneEngine();
    engine.startTouch(1, {note: 72});
    engine.startTouch(2, {note: 76});

    engine.moveTouch(1, {note: 79});

    expect(playNotes(engine)).toEqual([76, 79]);
  });

  test('a slide across 24 keys keeps one voice, without a click', () => {
    const engine = createToneEngine();
    let note = 36;
    engine.startTouch(1, {note});
    engine.render(0.05);

    const {left} = engine.render(0.24, {
      blockSize: 480,
      onBlock: () => engine.moveTouch(1, {note: ++note}),
    });

    expect(measureClickLevel(left)).toBeLessThan(0.005);
    expect(engine.getStatus().voices).toHaveLength(1);
  });

  test.each([
    ['a step to a whole note takes glideMs', 84, 75.4],
    ['a bend ignores glideMs', 84.5, 84.5],
  ])('%s', (_, note, expectedPitch) => {
    const engine = createToneEngine({params: {glideMs: 1000}});
    engine.startTouch(1, {note: 72});

    engine.moveTouch(1, {note});

    expect(playPitch(engine)).toBeCloseTo(expectedPitch, 0);
  });
});

describe('position', () => {
  /** Each third of the sample is another note: 72, 76, then 79. */
  async function createThirdsEngine(params, slots) {
    const engine = createToneEngine({
      params: {oscLevel: 0, rootNote: 60, position: 0.1, ...params},
      slots,
    });
    const frequenciesHz = [523.25, 659.26, 783.99];
    await engine.loadSignal(
      createSignal(
        seconds =>
          Math.sin(2 * Math.PI * frequenciesHz[Math.floor(seconds)] * seconds),
        {seconds: 3},
      ),
    );
    return engine;
  }

  test('each touch plays its own part of the sample', async () => {
    const engine = await createThirdsEngine();

    engine.startTouch(1, {note: 60, position: 0.5});
    engine.startTouch(2, {note: 60, position: 0.8});

    expect(playNotes(engine)).toEqual([76, 79]);
  });

  test('a touch without one follows the knob', async () => {
    const engine = await createThirdsEngine();
    engine.startTouch(1, {note: 60, position: 0.8});
    engine.panic();

    engine.startTouch(2, {note: 60});

    expect(playNotes(engine)).toEqual([72]);
  });

  test('it moves with the touch', async () => {
    const engine = await createThirdsEngine();
    engine.startTouch(1, {note: 60, position: 0.5});
    playNotes(engine);

    engine.moveTouch(1, {note: 60, position: 0.8});

    expect(playNotes(engine)).toEqual([79]);
  });

  test('routes add to it', async () => {
    const engine = await createThirdsEngine({}, [['velocity', 'position', 30]]);

    engine.startTouch(1, {note: 60, position: 0.5, velocity: 1});

    expect(playNotes(engine)).toEqual([79]);
  });

  test('it does not scan', async () => {
    const engine = await createThirdsEngine({scanSpeed: 1});
    engine.startTouch(1, {note: 60, position: 0.5});

    engine.render(0.8);

    expect(playNotes(engine)).toEqual([76]);
  });
});

test('pressure reaches only its own voice', () => {
  const engine = createToneEngine({
    params: {volume: 0.25},
    slots: [['pressure', 'volume', 50]],
  });
  engine.startTouch(1, {note: 72});
  engine.startTouch(2, {note: 79});

  engine.moveTouch(2, {note: 79, pressure: 1});

  const spectrum = playSpectrum(engine);
  expect([72, 79].map(note => findLevel(spectrum, note))).toEqual([
    expect.closeTo(0.25),
    expect.closeTo(0.75),
  ]);
});

describe('a touch that is down', () => {
  let engine;
  beforeEach(() => {
    engine = createToneEngine();
    engine.startTouch(1, {note: 72});
    engine.render(0.01);
  });

  test.each([
    ['a MIDI note-off', noteOff(1, 72)],
    [
      'a sequencer’s All Notes Off',
      createControlChange(1, CONTROLLERS.allNotesOff),
    ],
    ['an MPE configuration', createMpeConfiguration(1, 15)],
  ])('outlasts %s', (_, bytes) => {
    expect(playNotes(engine, bytes)).toEqual([72]);
  });

  test('is kept by the pedal after it ends', () => {
    playNotes(engine, createSustainPedal(1, true));

    engine.endTouch(1);

    expect(playNotes(engine)).toEqual([72]);
  });

  test('is silenced by a panic, and a later move does not revive it', () => {
    engine.panic();
    engine.moveTouch(1, {note: 76});

    expect(playNotes(engine)).toEqual([]);
  });

  test('ends when the queue overflows and loses its end', () => {
    for (let count = 0; count < 1100; count++) {
      engine.moveTouch(1, {note: 72});
    }
    engine.endTouch(1);

    expect(playNotes(engine)).toEqual([]);
  });

  test('shares the mono voice with MIDI keys', () => {
    engine.setParam('voiceMode', 'legato');

    expect(playNotes(engine, noteOn(1, 76))).toEqual([76]);
    expect(playNotes(engine, noteOff(1, 76))).toEqual([72]);
  });
});

describe('a latched touch', () => {
  let engine;
  beforeEach(() => {
    engine = createToneEngine();
    engine.setHold(true);
    engine.startTouch(1, {note: 72});
    engine.endTouch(1);
    engine.render(0.05);
  });

  test('is grabbed again without restarting its envelope', () => {
    engine.startTouch(1, {note: 76});
    engine.render(0.001);

    const {envelopePositions, voices} = engine.getStatus();
    expect(voices).toMatchObject([{note: 76, isLatched: false}]);
    expect(envelopePositions[0]).toBeGreaterThan(0.9);
  });

  test('is replaced by a new touch on the same key', () => {
    engine.startTouch(2, {note: 72});

    expect(getVoices(engine)).toMatchObject([{touchId: 2}]);
  });

  test('ends when the view closes, as do fingers and latched MIDI notes', () => {
    const removeListener = engine.addListener(() => {});
    engine.startTouch(2, {note: 76});
    playNotes(engine, noteOn(1, 79), noteOff(1, 79));

    removeListener();

    expect(playNotes(engine)).toEqual([]);
  });
});

describe('the on-screen wheels', () => {
  test.each([
    ['the preset’s range', {}, 5],
    ['the preset’s range on any MIDI channel', {midiChannel: 10}, 5],
    ['the override', {pbOverride: 12}, 12],
    ['the override with MPE on', {mpe: true, pbOverride: 12}, 12],
  ])('bend by %s', (_, settings, expectedSemitones) => {
    const engine = createToneEngine({params: {pitchBendRange: 5}, settings});

    engine.setPitchWheel(1);

    expect(playPitch(engine, noteOn(10, 72)) - 72).toBeCloseTo(
      expectedSemitones,
      2,
    );
  });

  test('ignore a device’s RPN 0', () => {
    const engine = createToneEngine();
    engine.setPitchWheel(-1);

    expect(
      playPitch(engine, createBendRangeRpn(1, 24), noteOn(1, 72)),
    ).toBeCloseTo(70, 2);
  });

  test.each([{}, {mpe: true}, {midiChannel: 10}])(
    'modulate MIDI notes with %j',
    settings => {
      const engine = createToneEngine({
        params: {volume: 0},
        slots: [['modwheel', 'volume', 100]],
        settings,
      });

      engine.setModWheel(0.5);

      expect(findLevel(playSpectrum(engine, noteOn(10, 72)), 72)).toBeCloseTo(
        0.5,
        2,
      );
    },
  );

  test('report a device’s mod wheel', () => {
    const engine = createToneEngine();

    playSpectrum(engine, createControlChange(3, CONTROLLERS.modWheel, 127));

    expect(engine.getStatus().modWheel).toBe(1);
  });

  test('report the mod wheel’s reset when MPE is switched', () => {
    const engine = createToneEngine();
    engine.setModWheel(1);
    engine.render(0.01);

    engine.setSettings(createSettings({mpe: true}));
    engine.render(0.01);

    expect(engine.getStatus().modWheel).toBe(0);
  });
});

test.each([
  ['id', engine => engine.startTouch(-1, {note: 60})],
  ['note', engine => engine.startTouch(1, {note: 127.5})],
  ['note', engine => engine.moveTouch(1, {note: NaN})],
  ['position', engine => engine.startTouch(1, {note: 60, position: 1.1})],
  ['pressure', engine => engine.startTouch(1, {note: 60, pressure: -1})],
  ['bend', engine => engine.setPitchWheel(2)],
])('an invalid %s is rejected by name', (name, call) => {
  expect(() => call(createToneEngine())).toThrow(name);
});
