import {
  computeSpectrum,
  getCentsBetween,
  getNoteFrequency,
  measureClickLevel,
  measureMaxDifference,
  measurePeak,
  measureRms,
  sliceSeconds,
  toDecibels,
} from './harness';
import {noteOn} from './support/midi';
import {createToneEngine, VOICE_AMPLITUDE} from './support/toneEngine';

function startTone(params, note = 69) {
  const engine = createToneEngine({params});
  engine.noteOn(note, 1, 127);
  engine.render(0.5);
  return engine;
}

const renderTone = (params, note) => startTone(params, note).render(1);

describe('the drive', () => {
  test('adds a third harmonic', () => {
    const {findPeak} = computeSpectrum(renderTone({drive: 0.5}).left);

    const ratio = findPeak(1300, 1340).amplitude / findPeak().amplitude;

    expect(toDecibels(ratio)).toBeGreaterThan(-20);
  });

  test.each([
    [0.3, 1],
    [1, 1],
    [1, 0.2],
  ])('at %f keeps the level of a tone at volume %f', (drive, volume) => {
    const [driven, clean] = [drive, 0].map(amount =>
      measureRms(renderTone({drive: amount, volume}).left),
    );

    expect(Math.abs(toDecibels(driven / clean))).toBeLessThan(0.2);
  });

  test.each([96, 105, 108])(
    'at 1 has no alias above -70 dB on note %i',
    note => {
      const frequencyHz = getNoteFrequency(note);
      const {findPeak} = computeSpectrum(renderTone({drive: 1}, note).left);

      const gapCount = Math.floor(20000 / frequencyHz);
      const aliasLevels = Array.from(
        {length: gapCount},
        (_, gap) =>
          findPeak(gap * frequencyHz + 20, (gap + 1) * frequencyHz - 20)
            .amplitude,
      );

      expect(
        toDecibels(Math.max(...aliasLevels) / findPeak().amplitude),
      ).toBeLessThan(-70);
    },
  );

  test('does not overshoot when a note starts from silence, at any frame of a tick', () => {
    const peaks = Array.from({length: 32}, (_, frame) => {
      const engine = createToneEngine({params: {drive: 0.3}});
      const events = [{midi: noteOn(1, 55), frame}];
      return measurePeak(engine.render(0.02, {events}).left);
    });

    expect(measurePeak(peaks)).toBeLessThan(1.1 * VOICE_AMPLITUDE);
  });

  test('switches on without a click', () => {
    const engine = startTone({});

    engine.setParam('drive', 0.1);

    expect(measureClickLevel(engine.render(0.1).left)).toBeLessThan(0.005);
  });

  test('leaves the signal untouched once it is back at 0', () => {
    const [restored, clean] = [1, 0].map(drive => {
      const engine = startTone({drive});
      engine.setParam('drive', 0);
      return sliceSeconds(engine.render(1).left, 0.8);
    });

    expect(measureMaxDifference(restored, clean)).toBeLessThan(1e-6);
  });
});

describe('the chorus', () => {
  const NOISE = {oscLevel: 0, noiseLevel: 1};

  test('makes the two sides of a mono sound uncorrelated', () => {
    const {left, right} = renderTone({...NOISE, chorusMix: 1});

    const difference = left.map((value, index) => value - right[index]);

    expect(measureRms(difference) / measureRms(left)).toBeCloseTo(1.41, 1);
  });

  test('keeps the level of a broadband sound within 1 dB', () => {
    const [wet, dry] = [0.5, 0].map(chorusMix =>
      measureRms(renderTone({...NOISE, chorusMix}).left),
    );

    expect(Math.abs(toDecibels(wet / dry))).toBeLessThan(1);
  });

  test.each([3, 8])(
    'at full depth and %i Hz detunes by 35 cents',
    chorusRateHz => {
      const {left} = renderTone(
        {chorusMix: 1, chorusDepth: 1, chorusRateHz},
        105,
      );
      const {amplitudes, binHz, findPeak} = computeSpectrum(left);
      const threshold = findPeak().amplitude / 2;

      const highestHz =
        binHz * amplitudes.findLastIndex(amplitude => amplitude > threshold);

      expect(Math.abs(getCentsBetween(highestHz, 3520) - 35)).toBeLessThan(5);
    },
  );
});
