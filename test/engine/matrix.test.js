import {DESTINATIONS, MODULATION_SOURCES} from '../../src/constants/parameters';
import {normalizeValue} from '../../src/utils/parameterScale';
import {
  createNoise,
  measureMaxDifference,
  measurePeak,
  sliceSeconds,
} from './harness';
import {
  BEND_MAX,
  createChannelPressure,
  createControlChange,
  createPitchBend,
  noteOn,
} from './support/midi';
import {
  createModSlots,
  createToneEngine,
  findLevel,
  playSpectrum,
} from './support/toneEngine';

describe('every destination changes the output', () => {
  // Every section is audible, and each modulator has something to move.
  const params = {
    grainRate: 100,
    length: 40,
    oscShape: 0.9,
    oscLevel: 0.3,
    noiseLevel: 0.1,
    volume: 0.5,
    'filters.0.enabled': true,
    'filters.0.cutoff': 4000,
    'filters.1.enabled': true,
    'filters.1.cutoff': 4000,
    chorusMix: 0.3,
    delayMix: 0.3,
    delayTimeMs: 20,
    reverbMix: 0.3,
    'lfos.0.rateHz': 9,
    'lfos.1.rateHz': 7,
    'lfos.1.retrigger': true,
    'sh.rateHz': 20,
  };
  const slots = ['lfo1', 'lfo2', 'sh'].map(source => [source, 'volume', 10]);
  const sample = createNoise({seconds: 0.2});

  async function render(extraSlots) {
    const engine = createToneEngine({params, slots: [...slots, ...extraSlots]});
    await engine.loadSignal(sample);
    engine.noteOn(60, 1, 126);
    return engine.render(0.15).left;
  }

  let plain;
  beforeAll(async () => {
    plain = await render([]);
  });

  test.each(DESTINATIONS)('$path', async definition => {
    const value = params[definition.path] ?? definition.default;
    const amount = normalizeValue(definition, value) > 0.5 ? -100 : 40;

    const modulated = await render([['velocity', definition.path, amount]]);

    const difference = measureMaxDifference(modulated, plain);
    expect(difference).toBeGreaterThan(1e-4);
  });
});

describe('every source changes the output', () => {
  const engine = createToneEngine({params: {volume: 0.5}});

  function render(source, amount) {
    const controller = {modwheel: 1, timbre: 74}[source] ?? source.slice(2);
    engine.panic();
    engine.setModSlots(createModSlots([[source, 'volume', amount]]));
    engine.render(0.01);
    engine.sendMidi([
      ...createChannelPressure(1, 100),
      ...createPitchBend(1, BEND_MAX),
      ...createControlChange(1, Number(controller) || 0, 100),
      ...noteOn(1, 96),
    ]);
    return measurePeak(sliceSeconds(engine.render(0.03).left, 0.01));
  }

  test('of the 15 named sources and the 120 controllers', () => {
    const unmodulated = render('velocity', 0);

    const ineffectiveSources = MODULATION_SOURCES.filter(
      ({value}) => Math.abs(render(value, 50) / unmodulated - 1) < 0.01,
    );

    expect(ineffectiveSources).toEqual([]);
  });
});

describe('amounts', () => {
  function measureLevel(volume, amounts) {
    const slots = amounts.map(amount => ['velocity', 'volume', amount]);
    const engine = createToneEngine({params: {volume}, slots});
    return findLevel(playSpectrum(engine, noteOn(1, 81)), 81);
  }

  test('100 is the whole knob range, in either direction', () => {
    expect(measureLevel(0.2, [50])).toBeCloseTo(0.7, 2);
    expect(measureLevel(0.9, [-50])).toBeCloseTo(0.4, 2);
  });

  test('slots with one destination sum before the clamp', () => {
    expect(measureLevel(0.5, [90, -70])).toBeCloseTo(0.7, 2);
  });

  test('the sum is clamped to the range', () => {
    expect(measureLevel(0.5, [100, 100])).toBeCloseTo(1, 2);
  });

  test('all 128 slots count', () => {
    expect(measureLevel(0, new Array(128).fill(0.5))).toBeCloseTo(0.64, 2);
  });

  test('50 from noteNumber makes a cutoff track the keys', () => {
    const engine = createToneEngine({
      params: {'filters.0.enabled': true, 'filters.0.cutoff': 261.63},
      slots: [['noteNumber', 'filters.0.cutoff', 50]],
    });

    const level = findLevel(playSpectrum(engine, noteOn(1, 84)), 84);

    expect(level).toBeCloseTo(Math.SQRT1_2, 2);
  });

  test('a cutoff moves logarithmically', () => {
    const engine = createToneEngine({
      params: {'filters.0.enabled': true, 'filters.0.cutoff': 88},
      slots: [['velocity', 'filters.0.cutoff', 100 / 3]],
    });

    const level = findLevel(playSpectrum(engine, noteOn(1, 81)), 81);

    expect(level).toBeCloseTo(Math.SQRT1_2, 2);
  });

  test('a removed slot returns its destination to the knob', () => {
    const engine = createToneEngine({slots: [['env1', 'volume', -80]]});
    playSpectrum(engine, noteOn(1, 81));

    engine.setModSlots([]);

    expect(findLevel(playSpectrum(engine), 81)).toBeCloseTo(1, 2);
  });
});

test('each voice has its own modulation', () => {
  const engine = createToneEngine({
    params: {volume: 0},
    slots: [['velocity', 'volume', 100]],
  });

  const spectrum = playSpectrum(engine, noteOn(1, 72, 127), noteOn(1, 84, 32));

  expect(findLevel(spectrum, 72)).toBeCloseTo(1, 2);
  expect(findLevel(spectrum, 84)).toBeCloseTo(32 / 127, 2);
});

test('a global destination follows the newest voice', () => {
  // Fully wet with a long time, the delay mutes everything for two seconds.
  const engine = createToneEngine({
    params: {delayTimeMs: 2000},
    slots: [['velocity', 'delayMix', 100]],
  });

  const afterLoudNote = playSpectrum(engine, noteOn(1, 72, 127));
  const afterSoftNote = playSpectrum(engine, noteOn(1, 84, 1));

  expect(findLevel(afterLoudNote, 72)).toBeCloseTo(0, 2);
  expect(findLevel(afterSoftNote, 72)).toBeCloseTo(1, 2);
});

test('velocityAmount blends between full level and velocity', () => {
  const engine = createToneEngine({params: {velocityAmount: 0.5}});

  const level = findLevel(playSpectrum(engine, noteOn(1, 81, 32)), 81);

  expect(level).toBeCloseTo(0.5 + (0.5 * 32) / 127, 2);
});
