import {createDefaultParams} from '../../src/utils/defaultPatch';
import {
  createSine,
  measureClickLevel,
  measureRmsEnvelope,
  sliceSeconds,
} from './harness';
import {
  BEND_MAX,
  createControlChange,
  createPitchBend,
  noteOn,
} from './support/midi';
import {createModSlots, createToneEngine} from './support/toneEngine';

// The 220 Hz tone itself measures 0.001, a ramp of 32 frames 0.03, a cut 1.
const MAX_CLICK_LEVEL = 0.012;
const NOTE = 57;
// A quarter cycle apart, so that one change meets the crest of the wave.
const CHANGE_TIMES = [0.1, 0.1011];

/** Returns the audio around `change`, which happens under a held note. */
async function renderChange(createEngine, change, seconds = CHANGE_TIMES[0]) {
  const engine = await createEngine();
  engine.noteOn(NOTE, 1, 127);
  const before = sliceSeconds(engine.render(seconds).left, 0.05);
  await change(engine);
  const after = engine.render(0.15).left;
  const samples = new Float32Array(before.length + after.length);
  samples.set(before);
  samples.set(after, before.length);
  return samples;
}

async function expectNoClick(createEngine, change) {
  for (const seconds of CHANGE_TIMES) {
    const samples = await renderChange(createEngine, change, seconds);
    expect(measureClickLevel(samples)).toBeLessThan(MAX_CLICK_LEVEL);
  }
}

async function expectNoGap(createEngine, change) {
  const samples = await renderChange(createEngine, change);
  const levels = measureRmsEnvelope(samples, 0.02);
  expect(Math.min(...levels) / levels[0]).toBeGreaterThan(0.5);
}

describe('no click under a held note when', () => {
  const createEngine = () =>
    createToneEngine({
      params: {
        'filters.0.enabled': true,
        'filters.0.cutoff': 300,
        'filters.1.enabled': true,
        'filters.1.cutoff': 600,
        delayTimeMs: 33,
      },
      slots: [['modwheel', 'volume', -100]],
    });

  test.each([
    ['volume', 0],
    ['oscLevel', 0],
    ['oscPitch', 5],
    ['oscShape', 0.1],
    ['filters.0.type', 'hp'],
    ['filters.0.type', 'bp'],
    ['filters.0.type', 'notch'],
    ['filters.0.poles', 4],
    ['filters.0.enabled', false],
    ['filters.0.cutoff', 20000],
    ['filters.0.resonance', 1],
    ['filterRouting', 'parallel'],
    ['delayMix', 1],
    ['reverbMix', 1],
  ])('%s changes to %s', (path, value) =>
    expectNoClick(createEngine, engine => engine.setParam(path, value)),
  );

  test.each([
    ['a controller jumps', createControlChange(1, 1, 127)],
    ['the bend jumps', createPitchBend(1, BEND_MAX)],
    [
      'its voice is stolen',
      [0, 1, 2, 3, 4, 5].flatMap(note => noteOn(1, note)),
    ],
  ])('%s', (_, bytes) =>
    expectNoClick(createEngine, engine => engine.sendMidi(bytes)),
  );

  test('the held envelope step changes its level', () =>
    expectNoClick(createEngine, async engine => {
      const [envelope] = (await engine.getInstanceState()).params.envelopes;
      envelope.steps[0].level = 0.1;
      engine.setEnvelope(0, envelope);
    }));

  test('a slot is added', () =>
    expectNoClick(createEngine, engine =>
      engine.setModSlots(createModSlots([['env2', 'volume', -100]])),
    ));

  test('an effect starts to follow a newer voice', () =>
    expectNoClick(
      () =>
        createToneEngine({
          params: {delayMix: 1, delayTimeMs: 2000, velocityAmount: 1},
          slots: [['velocity', 'delayMix', -100]],
        }),
      engine => engine.noteOn(NOTE - 12, 1, 1),
    ));

  test('the delay time changes', () =>
    expectNoClick(
      () => createToneEngine({params: {delayMix: 1, delayTimeMs: 20}}),
      engine => engine.setParam('delayTimeMs', 31),
    ));

  test('panic cuts the note and its echoes', () =>
    expectNoClick(
      () => createToneEngine({params: {delayMix: 0.5, delayTimeMs: 20}}),
      engine => engine.panic(),
    ));
});

describe('a new preset', () => {
  const params = {
    ...createDefaultParams(),
    oscLevel: 1,
    oscPitch: 3,
    volume: 1,
  };
  params.envelopes[0].steps[0].durationMs = 3000;
  const loadPreset = engine => engine.setPatch({params, modSlots: []});

  test('does not click', () => expectNoClick(createToneEngine, loadPreset));

  test('keeps a held note sounding, even with a slow attack', () =>
    expectNoGap(createToneEngine, loadPreset));

  test('does not click when another follows at once', () =>
    expectNoClick(createToneEngine, engine => {
      loadPreset(engine);
      engine.setPatch({params: createDefaultParams(), modSlots: []});
    }));
});

describe('with a sample', () => {
  async function createEngine(params) {
    const engine = createToneEngine({
      params: {oscLevel: 0, rootNote: NOTE, ...params},
    });
    await engine.loadSignal(createSine(220, {seconds: 0.5}));
    return engine;
  }
  const loadOtherSample = engine =>
    engine.loadSignal(createSine(260, {seconds: 0.5}));

  test('a new sample does not click', () =>
    expectNoClick(createEngine, loadOtherSample));

  test('a new sample keeps a held note sounding', () =>
    expectNoGap(createEngine, loadOtherSample));

  test('removing the sample does not click', () =>
    expectNoClick(createEngine, engine => engine.setSample(null)));

  test.each([0, 0.5, 1])('a grain of shape %f ends without a click', shape =>
    expectNoClick(
      () => createEngine({shape, grainRate: 12, length: 60}),
      () => {},
    ),
  );

  test.each([
    ['grainLevel', 0],
    ['position', 0.6],
    ['pan', 1],
    ['grainPitch', 4],
    ['length', 50],
    ['grainCount', 1],
    ['oscToGrain', 1],
  ])('a change of %s to %s does not click', (path, value) =>
    expectNoClick(createEngine, engine => engine.setParam(path, value)),
  );
});
