import {createHits} from '../grains/support';
import {createOfflineEngine, createSignal, createSine} from '../harness';
import {createSpeech, createTone} from './support';

const {PI, SQRT1_2, exp, sin} = Math;
const engine = createOfflineEngine();

const analyzeSignal = async signal =>
  (await engine.loadSignal(signal)).analysis;

const createBurst = (startSeconds, endSeconds) =>
  createSignal(
    time =>
      time >= startSeconds && time < endSeconds ? sin(2 * PI * 997 * time) : 0,
    {seconds: 4},
  );

describe('the part to play', () => {
  test('leaves out the silence at both ends', async () => {
    expect(await analyzeSignal(createBurst(1, 2.5))).toMatchObject({
      startSeconds: expect.closeTo(1, 2),
      endSeconds: expect.closeTo(2.5, 2),
    });
  });

  test('leaves out the room noise before a voice', async () => {
    const {startSeconds} = await analyzeSignal(
      createSpeech({seconds: 3, delaySeconds: 1}),
    );
    expect(startSeconds).toBeCloseTo(0.85, 1);
  });

  test('is all of a silent sample', async () => {
    expect(await analyzeSignal(createBurst(0, 0))).toMatchObject({
      startSeconds: 0,
      endSeconds: 4,
    });
  });
});

describe('the strong position', () => {
  test('is a quarter into a steady sound', async () => {
    expect((await analyzeSignal(createBurst(2, 4))).strongSeconds).toBeCloseTo(
      2.5,
      2,
    );
  });

  test('is where a decay has lost 2 dB', async () => {
    const decay = createTone(
      () => 60,
      3,
      time => exp(-2 * time),
    );
    expect((await analyzeSignal(decay)).strongSeconds).toBeCloseTo(0.11, 1);
  });
});

describe('the loudness', () => {
  test('of a full-scale stereo sine at 997 Hz is 0 LUFS', async () => {
    expect((await analyzeSignal(createSine(997))).loudnessLufs).toBeCloseTo(
      0,
      1,
    );
  });

  test('ignores silence', async () => {
    expect((await analyzeSignal(createBurst(0, 2))).loudnessLufs).toBeCloseTo(
      0,
      0,
    );
  });
});

describe('the overview', () => {
  test.each([
    ['peaks', 1],
    ['rmsLevels', SQRT1_2],
  ])(
    'has %s that follow the envelope, relative to the peak',
    async (field, scale) => {
      const ramp = createSignal(
        time => 0.1 * time * sin(2 * PI * 3000 * time),
        {seconds: 4},
      );
      const expected = Array.from({length: 1024}, (_, index) =>
        expect.closeTo((scale * (index + 1)) / 1024, 2),
      );
      expect((await engine.loadSignal(ramp))[field]).toEqual(expected);
    },
  );
});

describe('getWaveform', () => {
  const findFirstColumn = ({peaks}) => peaks.findIndex(peak => peak > 0.1);

  beforeAll(() => engine.loadSignal(createHits([0.5001], 1)));

  test.each([
    [{startSeconds: 0, endSeconds: 1, columnCount: 100}, 50],
    [{startSeconds: 0.499, endSeconds: 0.501, columnCount: 8}, 4],
  ])('shows a hit in its column of %j', async (range, columnIndex) => {
    expect(findFirstColumn(await engine.getWaveform(range))).toBe(columnIndex);
  });

  test('is silent beyond the sample', async () => {
    const range = {startSeconds: 2, endSeconds: 3, columnCount: 2};
    expect(await engine.getWaveform(range)).toEqual({
      peaks: [0, 0],
      rmsLevels: [0, 0],
    });
  });

  test('rejects a range that ends before it starts', async () => {
    const range = {startSeconds: 1, endSeconds: 0.5, columnCount: 2};
    await expect(engine.getWaveform(range)).rejects.toThrow('endSeconds');
  });
});
