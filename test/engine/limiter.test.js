import {
  LATENCY_FRAMES,
  computeSpectrum,
  findOnsetFrame,
  measurePeak,
  toDecibels,
} from './harness';
import {createToneEngine} from './support/toneEngine';

/** Six low sines, whose peaks pass full scale as they beat. */
function renderLoudChord() {
  const engine = createToneEngine();
  [36, 40, 43, 47, 50, 53].forEach(note => engine.noteOn(note, 1, 127));
  return engine.render(0.6).left;
}

test('a loud chord stays below full scale', () => {
  const peak = measurePeak(renderLoudChord());
  expect(peak).toBeGreaterThan(0.85);
  expect(peak).toBeLessThan(1);
});

test('limiting a chord of low sines adds no treble within 70 dB of it', () => {
  // The silence puts the attack, where the limiter acts most, under the window's peak.
  const chord = renderLoudChord();
  const padded = new Float32Array(2 * chord.length);
  padded.set(chord, chord.length);
  const {measureBandRms} = computeSpectrum(padded);
  expect(toDecibels(measureBandRms(2000) / measureBandRms())).toBeLessThan(-70);
});

test.each([
  [44100, 58],
  [48000, LATENCY_FRAMES],
  [96000, 128],
])(
  'the latency at %i Hz is %i frames, under 1.5 ms',
  (sampleRate, expected) => {
    const engine = createToneEngine({sampleRate, params: {noiseLevel: 1}});
    engine.noteOn(60, 1, 127);
    expect(findOnsetFrame(engine.render(0.01).left)).toBe(expected);
  },
);
