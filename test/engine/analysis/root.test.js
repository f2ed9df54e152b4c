import {
  createNoise,
  createOfflineEngine,
  createSignal,
  createSine,
  getNoteFrequency,
  getRecordingPath,
} from '../harness';

const {PI, abs, sin} = Math;
const engine = createOfflineEngine();

const getRootPitch = ({root}) => root.note + root.cents / 100;

describe('the root', () => {
  test.each([22, 45.3, 68.6, 96, 107.2])(
    'of a sine at note %f is found within 1 cent',
    async note => {
      const decoded = await engine.loadSignal(
        createSine(getNoteFrequency(note)),
      );
      expect(abs(getRootPitch(decoded) - note)).toBeLessThan(0.01);
    },
  );

  test('is the fundamental even when only its harmonics sound', async () => {
    const signal = createSignal(time =>
      [2, 3, 4, 5].reduce(
        (sum, harmonic) => sum + sin(2 * PI * 110 * harmonic * time),
        0,
      ),
    );
    expect(getRootPitch(await engine.loadSignal(signal))).toBeCloseTo(45, 1);
  });

  test('is found when the channels cancel', async () => {
    const sine = createSine(440);
    const decoded = await engine.loadSignal([sine, sine.map(value => -value)]);
    expect(getRootPitch(decoded)).toBeCloseTo(69, 1);
  });

  // The expected values come from a separate spectral measurement, good to 5 cents.
  test.each([
    ['ambi_glass_rub', 77.96],
    ['ambi_piano', 34],
    ['guit_harmonics', 70.95],
    ['bass_thick_c', 35.93],
    ['bass_trance_c', 35.93],
    ['bass_woodsy_c', 35.93],
    ['bass_voxy_c', 36.04],
    ['bass_hard_c', 23.91],
    ['loop_drone_g_97', 42.99],
    ['guit_em9', 39.94],
    ['ambi_drone', 48.25],
    ['guit_e_fifths', 52.07],
  ])('of %s is note %f within 8 cents', async (name, expected) => {
    const decoded = await engine.loadFile(getRecordingPath(name));
    expect(abs(getRootPitch(decoded) - expected)).toBeLessThan(0.08);
  });

  test.each(['ambi_lunar_land', 'drum_roll', 'loop_tabla', 'vinyl_hiss'])(
    'is absent from %s',
    async name => {
      expect((await engine.loadFile(getRecordingPath(name))).root).toBeNull();
    },
  );

  test.each([
    ['noise', createNoise()],
    ['silence', new Float32Array(48000)],
    ['DC', new Float32Array(48000).fill(0.5)],
    ['a sine above 5 kHz', createSine(15000)],
  ])('is absent from %s', async (_, signal) => {
    expect((await engine.loadSignal(signal)).root).toBeNull();
  });
});
