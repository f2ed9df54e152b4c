import {createHits} from '../grains/support';
import {
  createNoise,
  createOfflineEngine,
  createRandom,
  createSine,
} from '../harness';
import {createChord, createDrumLoop, createSpeech, createTone} from './support';

const {PI, exp, floor, sin} = Math;
const engine = createOfflineEngine();

const analyzeSignal = async signal =>
  (await engine.loadSignal(signal)).analysis;

function createRandomHits(seconds) {
  const getRandom = createRandom(5);
  return createHits(
    Array.from({length: 20}, () => getRandom() * (seconds - 0.1)),
    seconds,
  );
}

const createBassLine = () =>
  createTone(
    time => [40, 43, 47, 45][floor(4 * time) % 4],
    2,
    time => exp(-20 * (time % 0.25)),
  );

test.each([
  ['a sine', 'note', () => createSine(440)],
  ['a low, bright tone', 'note', () => createTone(() => 28)],
  [
    'a tone with wide vibrato',
    'note',
    () => createTone(time => 69 + 0.8 * sin(2 * PI * 5.5 * time)),
  ],
  ['a fifth', 'chord', () => createChord([50, 57])],
  ['a minor triad', 'chord', () => createChord([57, 60, 64])],
  ['speech, even in strict time,', 'voice', createSpeech],
  ['a drum pattern', 'loop', createDrumLoop],
  ['a bass line', 'loop', createBassLine],
  ['noise', 'texture', createNoise],
  ['hits at random times', 'texture', () => createRandomHits(4)],
  ['one hit', 'texture', () => createHits([0], 0.3)],
  ['silence', 'texture', () => new Float32Array(48000)],
])('%s is a %s', async (_, kind, createInput) => {
  expect((await analyzeSignal(createInput())).kind).toBe(kind);
});

describe('the beat count', () => {
  test.each([
    {tempoBpm: 120, beatCount: 4},
    {tempoBpm: 87.3, beatCount: 8},
    {tempoBpm: 140, beatCount: 16},
    {tempoBpm: 110, beatCount: 6},
    {tempoBpm: 96, beatCount: 8, swing: 0.2},
    {tempoBpm: 96, beatCount: 8, swing: 0.33},
  ])('of %j is found', async pattern => {
    const {beatCount} = await analyzeSignal(createDrumLoop(pattern));
    expect(beatCount).toBe(pattern.beatCount);
  });

  test.each([92.5, 100, 131])(
    'of an uncut pattern at %f BPM is that of its whole bars',
    async tempoBpm => {
      const pattern = {
        tempoBpm,
        beatCount: 8,
        startSeconds: 0.33,
        tailSeconds: 0.5,
      };
      expect(await analyzeSignal(createDrumLoop(pattern))).toMatchObject({
        beatCount: 8,
        startSeconds: expect.closeTo(0.33, 2),
        endSeconds: expect.closeTo(0.33 + 480 / tempoBpm, 2),
      });
    },
  );
});

describe('onsets', () => {
  test('are at most a millisecond before their hits', async () => {
    const times = [0, 0.1234, 0.2007, 0.5555, 0.8199];
    const {onsets} = await analyzeSignal(createHits(times, 1));
    expect(onsets).toEqual(
      times.map(time => expect.closeTo(time - 0.0005, 2.8)),
    );
  });

  test('include a hit 30 dB below the others', async () => {
    const faintHit = createHits([0.25], 1);
    const signal = createHits([0, 0.5], 1).map(
      (value, index) => value + 0.03 * faintHit[index],
    );
    expect((await analyzeSignal(signal)).onsets).toHaveLength(3);
  });

  test.each([
    ['steady noise', createNoise],
    ['a low tone, whose periods are pulses', () => createTone(() => 31)],
  ])('are only the start of %s', async (_, createInput) => {
    expect((await analyzeSignal(createInput())).onsets).toEqual([0]);
  });
});
