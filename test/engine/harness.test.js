import {
  computeSpectrum,
  createNoise,
  createSine,
  getCentsBetween,
  measureClickLevel,
  measureFrequency,
  measureIntegratedLoudness,
  measureRms,
} from './harness';

describe('the measurements that the sound tests rely on', () => {
  test.each([55.3, 432, 15000.7])('find %f Hz within 0.1 cent', frequencyHz => {
    const measuredHz = measureFrequency(createSine(frequencyHz), 48000);
    expect(Math.abs(getCentsBetween(measuredHz, frequencyHz))).toBeLessThan(
      0.1,
    );
  });

  test('read a sine between two bins at its own amplitude', () => {
    const spectrum = computeSpectrum(createSine(1000.4, {amplitude: 0.25}));
    expect(spectrum.findPeak().amplitude).toBeCloseTo(0.25, 3);
  });

  test('give the whole band the RMS of the signal', () => {
    const noise = createNoise();
    const bandRms = computeSpectrum(noise).measureBandRms();
    expect(bandRms).toBeCloseTo(measureRms(noise), 2);
  });

  test('read a stereo 997 Hz sine at -20 dBFS as -20 LUFS', () => {
    const sine = createSine(997, {amplitude: 0.1});
    const loudnessLufs = measureIntegratedLoudness({left: sine, right: sine});
    expect(loudnessLufs).toBeCloseTo(-20, 1);
  });

  test('tell a cut sine from a continuous one', () => {
    const cutSine = createSine(440).fill(0, 24027);
    expect(measureClickLevel(createSine(440))).toBeLessThan(0.004);
    expect(measureClickLevel(cutSine)).toBeGreaterThan(0.9);
  });
});
