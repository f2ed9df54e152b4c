// The fake stands in for the engine in the unit and screen tests, so each rule
// here must hold for both.
import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {createAudioEngine} from '../../src/services/audioEngine';
import {createDefaultParams} from '../../src/utils/defaultPatch';
import {createFakeAudioEngine} from '../fakes/audioEngine';
import {
  createOfflineEngine,
  createSine,
  createTemporaryPath,
  createWavBytes,
  fileSystem,
  writeTemporaryFile,
} from './harness';

const SINE_FILE = createWavBytes([1, 2].map(() => createSine(440)));
const SINE_SHA256 = createHash('sha256').update(SINE_FILE).digest('hex');

const createFake = () => createFakeAudioEngine({fileSystem});

const getFieldTypes = object =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [
      key,
      Array.isArray(value) ? `array of ${value.length}` : typeof value,
    ]),
  );

test('the fake has every call of the app’s interface, and no other', () => {
  const fakeOnlyNames = [
    'state',
    'openHandles',
    'emit',
    'getCalls',
    'clearCalls',
  ];
  const fakeNames = Object.keys(createFake()).filter(
    name => !fakeOnlyNames.includes(name),
  );
  expect(fakeNames.sort()).toEqual(Object.keys(createAudioEngine({})).sort());
});

test('the fake’s status has the engine’s fields', () => {
  expect(getFieldTypes(createFake().getStatus())).toEqual(
    getFieldTypes(createOfflineEngine().getStatus()),
  );
});

describe.each([
  ['the real engine', () => createOfflineEngine({isPlugin: true})],
  ['the fake', () => ({...createFake(), render() {}})],
])('%s', (_, createEngine) => {
  let engine;
  beforeEach(() => {
    engine = createEngine();
  });

  function getHeldNotes() {
    engine.render(0.05);
    const {voices} = engine.getStatus();
    return voices.filter(voice => !voice.isReleased).map(voice => voice.note);
  }

  test('starts', async () => {
    await expect(engine.startAudio()).resolves.toBeUndefined();
  });

  test('steals the oldest of seven notes', () => {
    [60, 61, 62, 63, 64, 65, 66].forEach(note => engine.noteOn(note, 1, 100));
    expect(getHeldNotes()).toEqual([61, 62, 63, 64, 65, 66]);
  });

  test('releases a note only on its own channel', () => {
    engine.noteOn(60, 1, 100);
    engine.noteOn(64, 2, 100);
    engine.noteOff(60, 2, 0);
    engine.noteOff(64, 2, 0);
    expect(getHeldNotes()).toEqual([60]);
  });

  describe('a touch', () => {
    function getVoices() {
      engine.render(0.05);
      return engine.getStatus().voices.filter(voice => !voice.isReleased);
    }

    beforeEach(() => engine.startTouch(7, {note: 60, position: 0.25}));

    test('keeps its voice as it moves', () => {
      engine.moveTouch(7, {note: 61.5, position: 0.5});
      expect(getVoices()).toEqual([
        {
          touchId: 7,
          note: 61.5,
          position: 0.5,
          channel: 1,
          grainCount: expect.any(Number),
          isReleased: false,
          isLatched: false,
        },
      ]);
    });

    test('is released when it ends', () => {
      engine.endTouch(7);
      expect(getVoices()).toEqual([]);
    });

    test('is latched when it ends under Hold', () => {
      engine.setHold(true);
      engine.endTouch(7);
      expect(getVoices()).toMatchObject([{touchId: 7, isLatched: true}]);
    });

    test('is released when it is cancelled, even if latched', () => {
      engine.setHold(true);
      engine.endTouch(7);
      engine.cancelTouch(7);
      expect(getVoices()).toEqual([]);
    });
  });

  test('ends every note on panic', () => {
    engine.noteOn(60, 1, 100);
    engine.render(0.01);
    engine.panic();
    expect(getHeldNotes()).toEqual([]);
  });

  test('describes a decoded sine', async () => {
    const decoded = await engine.decode(writeTemporaryFile(SINE_FILE));
    expect(decoded).toEqual({
      pcm: expect.anything(),
      rate: 48000,
      channels: 2,
      frames: expect.any(Number),
      format: 'wav',
      sha256: SINE_SHA256,
      rms: [expect.any(Number), expect.any(Number)],
      peaks: Array(1024).fill(expect.any(Number)),
      rmsLevels: Array(1024).fill(expect.any(Number)),
      root: {note: 69, cents: expect.closeTo(0, 0)},
      analysis: {
        kind: 'note',
        isSingleCycle: false,
        pitch: decoded.root,
        isPitchVarying: false,
        beatCount: expect.any(Number),
        onsets: [0],
        durationSeconds: expect.any(Number),
        startSeconds: 0,
        endSeconds: decoded.analysis.durationSeconds,
        strongSeconds: expect.any(Number),
        loudnessLufs: expect.closeTo(-0.7, 0),
        strongLoudnessLufs: expect.closeTo(-0.7, 0),
      },
    });
  });

  test('rejects a file of an unknown format', async () => {
    await expect(
      engine.decode(writeTemporaryFile('ftyp')),
    ).rejects.toMatchObject({
      code: 'unsupported',
      message: "Can't read this file",
    });
  });

  test('hashes a file', async () => {
    expect(await engine.hashFile(writeTemporaryFile(SINE_FILE))).toBe(
      SINE_SHA256,
    );
  });

  test('flushes a file', async () => {
    await expect(
      engine.flushFile(writeTemporaryFile('preset')),
    ).resolves.toBeUndefined();
  });

  test('cannot flush a missing file', async () => {
    await expect(engine.flushFile(createTemporaryPath())).rejects.toMatchObject(
      {code: 'writeFailed'},
    );
  });

  test('refuses a sound whose handle was released', async () => {
    const {pcm} = await engine.decode(writeTemporaryFile(SINE_FILE));
    engine.releaseSample(pcm);
    const sound = {params: createDefaultParams(), modSlots: [], pcm};
    expect(() => engine.setSound(sound)).toThrow('a live sample handle');
  });

  test('appends base64 after a file’s contents', async () => {
    const targetPath = writeTemporaryFile('<sample>');
    await engine.appendBase64(writeTemporaryFile('grain'), targetPath);
    expect(readFileSync(targetPath, 'utf8')).toBe('<sample>Z3JhaW4=');
  });

  test('extracts wrapped base64 and returns where it ends', async () => {
    const sourcePath = writeTemporaryFile('<sample>Z3Jh\r\naW4=</sample>');
    const targetPath = createTemporaryPath();
    expect(await engine.extractBase64(sourcePath, 8, targetPath)).toBe(18);
    expect(readFileSync(targetPath, 'utf8')).toBe('grain');
  });

  test.each([0, 1, 2])(
    'decodes base64 in place, with %d more bytes in its last group',
    async byteCount => {
      const bytes = Buffer.concat([SINE_FILE, Buffer.alloc(byteCount)]);
      const base64 = bytes.toString('base64');
      const path = writeTemporaryFile(`<sample>${base64}</sample>`);
      const {sha256} = await engine.decode(path, {
        offset: 8,
        length: base64.length,
      });
      expect(sha256).toBe(createHash('sha256').update(bytes).digest('hex'));
    },
  );

  test('returns one LFO cycle with both of its ends', async () => {
    const sine = {phase: 0, shape: 0, skew: 0.5, warp: 0.5};
    expect(await engine.getLfoShape(sine, 5)).toEqual(
      [0, 1, 0, -1, 0].map(value => expect.closeTo(value, 2)),
    );
  });

  test('gives a new plug-in view the default state', async () => {
    expect(await engine.getInstanceState()).toEqual({
      params: {...createDefaultParams(), oscToGrain: 1},
      modSlots: [],
      settings: {
        mpe: false,
        atSmoothingMs: 20,
        pbOverride: null,
        aRefHz: 440,
        tempoBpm: 120,
        midiChannel: 0,
        followMidiClock: false,
      },
      tuningCents: null,
      viewState: '',
      sample: null,
    });
  });
});
