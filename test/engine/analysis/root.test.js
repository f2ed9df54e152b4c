import {
  createNoise,
  createOfflineEngine,
  createSignal,
  createSine,
  getNoteFrequency,
  getRecordingPath,
  writeTemporaryFile,
} from '../harness';
import {createAiffFile, createWavFile} from '../support/audioFiles';
import {
  createChord,
  createDrumLoop,
  createSpeech,
  createTone,
  getRootPitch,
} from './support';

const {PI, abs, sin} = Math;
const engine = createOfflineEngine();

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

  test.each([4.5, 5, 6.3])(
    'is the center of a vibrato of 80 cents at %f Hz',
    async rateHz => {
      const signal = createTone(
        time => 57 + 0.8 * sin(2 * PI * rateHz * time),
        2,
      );
      expect(
        abs(getRootPitch(await engine.loadSignal(signal)) - 57),
      ).toBeLessThan(0.08);
    },
  );

  test.each([
    [[60, 64, 67]],
    [[57, 60, 65]],
    [[50, 57]],
    [[40, 47, 52, 56, 59, 64]],
    [[48.3, 51.3, 55.3, 58.3]],
  ])('of the chord %j is its lowest note', async notes => {
    const decoded = await engine.loadSignal(createChord(notes));
    expect(getRootPitch(decoded)).toBeCloseTo(notes[0], 1);
  });

  test('of a chord is not a faint hum below it', async () => {
    const hum = createSine(50, {amplitude: 0.01});
    const signal = createChord([60, 64, 67]).map(
      (value, index) => value + hum[index],
    );
    expect(getRootPitch(await engine.loadSignal(signal))).toBeCloseTo(60, 1);
  });

  test('of a bell is its strike note, an octave below its partials', async () => {
    const signal = createSignal(time =>
      [2, 2.98, 4.1, 5.4].reduce(
        (sum, ratio) => sum + sin(2 * PI * 220 * ratio * time) / ratio,
        0,
      ),
    );
    expect((await engine.loadSignal(signal)).root.note).toBe(57);
  });

  test('of speech is the middle of its range', async () => {
    const decoded = await engine.loadSignal(createSpeech());
    expect(abs(getRootPitch(decoded) - 48)).toBeLessThan(1);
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
    ['a loop', createDrumLoop()],
    ['silence', new Float32Array(48000)],
    ['DC', new Float32Array(48000).fill(0.5)],
    ['a sine above 5 kHz', createSine(15000)],
  ])('is absent from %s', async (_, signal) => {
    expect((await engine.loadSignal(signal)).root).toBeNull();
  });
});

describe('a root that the file names', () => {
  const A4_DATA = Buffer.from(
    Int16Array.from(createSine(440), value => 32767 * value).buffer,
  ).toString('hex');

  function createSamplerChunk(note, semitones = 0) {
    const chunk = Buffer.alloc(36);
    chunk.writeUInt32LE(note, 12);
    chunk.writeUInt32LE(semitones * 2 ** 32, 16);
    return chunk;
  }

  const createInstrumentChunk = (note, cents) =>
    Buffer.from([note, cents, 0, 0, 127, 1, 127]);
  const decodeRoot = async file =>
    (await engine.decode(writeTemporaryFile(file))).root;
  const decodeWavRoot = chunksAfter =>
    decodeRoot(createWavFile({data: A4_DATA, chunksAfter}));

  test("wins in a WAV file's smpl chunk", async () => {
    expect(await decodeWavRoot({smpl: createSamplerChunk(57, 0.25)})).toEqual({
      note: 57,
      cents: 25,
    });
  });

  test("wins in a WAV file's inst chunk, whose cents are a correction", async () => {
    expect(await decodeWavRoot({inst: createInstrumentChunk(45, -10)})).toEqual(
      {note: 45, cents: 10},
    );
  });

  test("wins in an AIFF file's INST chunk", async () => {
    const chunksAfter = {INST: createInstrumentChunk(72, 20)};
    expect(
      await decodeRoot(createAiffFile({data: '40004000', chunksAfter})),
    ).toEqual({note: 72, cents: -20});
  });

  test.each([
    ['is the default of 60 and the audio disagrees', createSamplerChunk(60)],
    ['is unset', createSamplerChunk(0)],
    ['is no MIDI note', createSamplerChunk(300)],
    ['is cut short', createSamplerChunk(57).subarray(0, 14)],
  ])('is ignored if it %s', async (_, smpl) => {
    expect((await decodeWavRoot({smpl})).note).toBe(69);
  });
});
