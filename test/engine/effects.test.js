import {
  computeSpectrum,
  findOnsetFrame,
  measureMaxDifference,
  measurePeak,
  measureRms,
  sliceSeconds,
  toDecibels,
  removeLatency,
} from './harness';
import {noteOn} from './support/midi';
import {
  createEnvelope,
  createToneEngine,
  findLevel,
  playSpectrum,
} from './support/toneEngine';

const BURST = createEnvelope([
  [1, 1],
  [0, 1],
]);
const computeMean = values =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

/** Renders the response to 2 ms of white noise. */
function renderBurst(params, seconds, options) {
  const engine = createToneEngine({
    params: {oscLevel: 0, noiseLevel: 1, ...params},
    envelope: BURST,
    ...options,
  });
  engine.noteOn(60, 1, 127);
  return engine.render(seconds);
}

describe('the delay', () => {
  test('echoes after its time', () => {
    const {left} = renderBurst({delayMix: 1, delayTimeMs: 250}, 0.3);
    expect(findOnsetFrame(removeLatency(left))).toBe(12000);
  });

  test.each([
    ['its division', '1/8D', 0.45],
    ['half of a division longer than 4 s', '2/1', 2.4],
  ])('when synced, echoes after %s', (_, delayDivision, seconds) => {
    const params = {delayMix: 1, delaySync: true, delayDivision};
    const {left} = renderBurst(params, seconds + 0.1, {
      settings: {tempoBpm: 100},
    });
    expect(findOnsetFrame(removeLatency(left)) / 48000).toBeCloseTo(seconds, 4);
  });

  test('repeats at the feedback gain, on the other side', () => {
    const engine = createToneEngine({
      params: {
        oscLevel: 0,
        oscToGrain: 1,
        pan: -1,
        delayMix: 1,
        delayFeedback: 0.5,
      },
      envelope: createEnvelope([
        [1, 50],
        [0, 50],
      ]),
    });
    engine.noteOn(60, 1, 127);

    const {left, right} = engine.render(1);

    const firstEcho = measureRms(sliceSeconds(left, 0.375, 0.5));
    const secondEcho = measureRms(sliceSeconds(right, 0.75, 0.875));
    expect(secondEcho / firstEcho).toBeCloseTo(0.5, 2);
  });
});

describe('the reverb', () => {
  const HALL = {reverbMix: 1, reverbSize: 0.5, reverbDamping: 0};
  const hall = renderBurst(HALL, 2);

  function measureDecaySeconds(samples, minHz, maxHz) {
    const [early, late] = [0.2, 0.6].map(start =>
      computeSpectrum(
        sliceSeconds(samples, start, start + 0.17),
      ).measureBandRms(minHz, maxHz),
    );
    return (60 * 0.4) / toDecibels(early / late);
  }

  test('is as dense as Gaussian noise from 40 ms on', () => {
    // Abel and Huang's echo density: the fraction of samples beyond one standard
    // deviation, relative to the 31.73% of Gaussian noise.
    const densities = [0.04, 0.08, 0.15, 0.5, 1].map(start => {
      const window = sliceSeconds(hall.left, start, start + 0.02);
      const deviation = measureRms(window);
      const outliers = window.filter(value => Math.abs(value) > deviation);
      return outliers.length / window.length / 0.3173;
    });

    expect(Math.min(...densities)).toBeGreaterThan(0.9);
  });

  test('has no ringing mode: its tail is as flat as noise', () => {
    // Relative to each 100 Hz band, which removes the burst's own spectrum.
    const {amplitudes, binHz} = computeSpectrum(
      sliceSeconds(hall.left, 1, 1.68),
    );
    const bandSize = Math.round(100 / binHz);
    const flatnesses = Array.from({length: 80}, (_, band) => {
      const start = (band + 2) * bandSize;
      const powers = amplitudes
        .subarray(start, start + bandSize)
        .map(value => value ** 2);
      return Math.exp(computeMean(powers.map(Math.log))) / computeMean(powers);
    });

    // One spectrum of white noise measures 0.56.
    expect(computeMean(flatnesses)).toBeGreaterThan(0.52);
  });

  test('has uncorrelated channels at one level', () => {
    const {left, right} = hall;
    const product = computeMean(
      left.map((value, index) => value * right[index]),
    );

    expect(Math.abs(product) / measureRms(left) ** 2).toBeLessThan(0.1);
    expect(measureRms(right) / measureRms(left)).toBeCloseTo(1, 1);
  });

  test.each([
    [0.25, 1.34],
    [0.5, 3],
  ])('at size %f decays by 60 dB in %f s', (reverbSize, seconds) => {
    const {left} = renderBurst({...HALL, reverbSize}, 0.8);
    const error = measureDecaySeconds(left, 100, 5000) / seconds - 1;
    expect(Math.abs(error)).toBeLessThan(0.1);
  });

  test('damping shortens the treble more than the bass', () => {
    const {left} = renderBurst({...HALL, reverbDamping: 0.7}, 0.8);

    const bassSeconds = measureDecaySeconds(left, 100, 1000);
    expect(measureDecaySeconds(left, 6000, 12000)).toBeLessThan(
      bassSeconds / 2,
    );
  });

  test.each([
    ['removes the bass two octaves below it', 60, 120, -25],
    ['keeps the treble', 5000, 10000, 0],
  ])('a low cut at 400 Hz %s', (_, minHz, maxHz, expectedDb) => {
    const {left} = renderBurst({...HALL, reverbLowCutHz: 400}, 2);

    const [cut, whole] = [left, hall.left].map(samples =>
      computeSpectrum(samples).measureBandRms(minHz, maxHz),
    );

    expect(Math.abs(toDecibels(cut / whole) - expectedDb)).toBeLessThan(3);
  });

  describe('when frozen', () => {
    function freezeBurst() {
      const engine = createToneEngine({
        params: {...HALL, oscLevel: 0, noiseLevel: 1, reverbDamping: 0.5},
        envelope: BURST,
      });
      engine.noteOn(60, 1, 127);
      engine.render(0.3);
      engine.setParam('reverbFreeze', true);
      engine.render(0.3);
      return engine;
    }

    test('holds even its treble within 1 dB for 20 s', () => {
      const {left} = freezeBurst().render(21);

      const [early, late] = [0, 20].map(start =>
        computeSpectrum(sliceSeconds(left, start, start + 1)).measureBandRms(
          8000,
        ),
      );

      expect(Math.abs(toDecibels(late / early))).toBeLessThan(1);
    });

    test('takes no more input', () => {
      const [played, untouched] = [freezeBurst(), freezeBurst()];

      played.noteOn(72, 1, 127);

      expect(
        measureMaxDifference(
          played.render(0.5).left,
          untouched.render(0.5).left,
        ),
      ).toBeLessThan(1e-6);
    });

    test('is silenced by Panic', () => {
      const engine = freezeBurst();

      engine.panic();

      expect(measurePeak(sliceSeconds(engine.render(1).left, 0.9))).toBe(0);
    });
  });

  test('ends in exact silence', () => {
    const {left} = renderBurst({...HALL, reverbSize: 0}, 2);
    expect(measurePeak(sliceSeconds(left, 1.8))).toBe(0);
  });
});

describe('the output stage', () => {
  const CHORD = [60, 62, 64, 65, 67, 69].flatMap(note => noteOn(1, note));

  test('limits six voices through two resonant filters to full scale', () => {
    const filterParams = [0, 1].flatMap(index => [
      [`filters.${index}.enabled`, true],
      [`filters.${index}.cutoff`, 330],
      [`filters.${index}.resonance`, 1],
    ]);
    const engine = createToneEngine({params: Object.fromEntries(filterParams)});
    engine.sendMidi(CHORD);

    const peak = measurePeak(engine.render(0.5).left);

    expect(peak).toBeGreaterThan(0.9);
    expect(peak).toBeLessThanOrEqual(1);
  });

  test('is linear below -3 dBFS', () => {
    const renderChord = volume => {
      const engine = createToneEngine({params: {volume}});
      engine.sendMidi(CHORD);
      return engine.render(0.3).left;
    };

    const loud = renderChord(0.48);

    expect(measurePeak(loud)).toBeGreaterThan(0.6);
    const doubled = renderChord(0.24).map(value => 2 * value);
    expect(measureMaxDifference(loud, doubled)).toBeLessThan(1e-6);
  });

  test('limits a steady tone without distorting it', () => {
    const engine = createToneEngine();
    const unison = [1, 2, 3, 4, 5, 6].flatMap(channel => noteOn(channel, 69));

    const spectrum = playSpectrum(engine, unison);

    expect(findLevel(spectrum, 69)).toBeLessThan(4);
    expect(toDecibels(spectrum.findPeak(600).amplitude)).toBeLessThan(-80);
  });

  test('blocks the DC offset of a sample', async () => {
    const engine = createToneEngine({params: {oscLevel: 0}});
    await engine.loadSignal(new Float32Array(48000).fill(0.5));
    engine.noteOn(60, 1, 127);

    const {left} = engine.render(1);

    expect(Math.abs(computeMean(sliceSeconds(left, 0.5)))).toBeLessThan(0.001);
  });
});
