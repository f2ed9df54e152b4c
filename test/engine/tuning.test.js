import {createSine, measureFrequency, measurePeak} from './harness';
import {noteOn} from './support/midi';
import {createToneEngine, findPitch, playSpectrum} from './support/toneEngine';

function measureA4(engine) {
  engine.noteOn(69, 1, 100);
  engine.render(0.2);
  const {left, sampleRate} = engine.render(0.6);
  return measureFrequency(left, sampleRate);
}

function createTable(note, cents) {
  return Object.assign(new Array(128).fill(0), {[note]: cents});
}

async function createSampleEngine(settings) {
  const params = {oscLevel: 0, rootNote: 69};
  const engine = createToneEngine({params, settings});
  await engine.loadSignal(createSine(440));
  return engine;
}

describe('with A at 432 Hz and no table, A4 measures 432 Hz ± 0.5', () => {
  const settings = {aRefHz: 432};

  test('from the direct oscillator', () => {
    expect(measureA4(createToneEngine({settings}))).toBeCloseTo(432, 0);
  });

  test('from the injected oscillator', () => {
    const params = {oscLevel: 0, oscToGrain: 1};
    expect(measureA4(createToneEngine({params, settings}))).toBeCloseTo(432, 0);
  });

  test('from a 440 Hz sample', async () => {
    expect(measureA4(await createSampleEngine(settings))).toBeCloseTo(432, 0);
  });
});

test('a tuning table offsets each note by its own cents', () => {
  const engine = createToneEngine();
  engine.setTuning(createTable(72, -35));

  expect(findPitch(playSpectrum(engine, noteOn(1, 72)))).toBeCloseTo(71.65, 2);
});

test('clearing the table retunes a held note', () => {
  const engine = createToneEngine();
  engine.setTuning(createTable(72, -35));
  playSpectrum(engine, noteOn(1, 72));

  engine.setTuning(null);

  expect(findPitch(playSpectrum(engine))).toBeCloseTo(72, 2);
});

test('panic keeps the tuning', () => {
  const engine = createToneEngine();
  engine.setTuning(createTable(72, 50));

  engine.panic();

  expect(findPitch(playSpectrum(engine, noteOn(1, 72)))).toBeCloseTo(72.5, 2);
});

test.each([-1e300, 1e300])(
  'an offset of %d cents stays finite',
  async cents => {
    const engine = await createSampleEngine();
    engine.setParams({oscLevel: 1, oscToGrain: 1});
    engine.setTuning(createTable(72, cents));
    engine.noteOn(72, 1, 100);

    expect(measurePeak(engine.render(0.1).left)).toBeLessThanOrEqual(1);
  },
);

test('oscPitch and fineTuneCents shift the direct oscillator', () => {
  const engine = createToneEngine({params: {oscPitch: 7, fineTuneCents: -20}});

  expect(findPitch(playSpectrum(engine, noteOn(1, 72)))).toBeCloseTo(78.8, 2);
});

test.each([44100, 96000])(
  'a change to %i Hz keeps the pitch of the sample and the tuning',
  async sampleRate => {
    const engine = await createSampleEngine({aRefHz: 432});
    engine.setTuning(createTable(69, 1200));
    engine.render(0.1);

    engine.setSampleRate(sampleRate);

    expect(measureA4(engine)).toBeCloseTo(864, 0);
  },
);
