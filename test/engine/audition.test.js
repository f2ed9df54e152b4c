import {waitUntil} from '../support/waitUntil';
import {
  createOfflineEngine,
  createSignal,
  createSine,
  createTemporaryPath,
  createWavBytes,
  fileSystem,
  measureClickLevel,
  measureFrequency,
  measureMaxDifference,
  measurePeak,
  parseFloatWav,
  sliceSeconds,
  writeTemporaryFile,
} from './harness';

const STEP_SECONDS = 2;

const writeWav = (signal, sampleRate = 48000) =>
  writeTemporaryFile(createWavBytes(signal, {sampleRate}));

/** Returns the left channel of `seconds` of the playback, rendered as it streams. */
async function renderPlayback(engine, seconds) {
  const output = new Float32Array(seconds * 48000);
  await waitUntil(engine.getStatus, status => status.auditionSeconds >= 0);
  for (let time = 0; time < seconds; time += STEP_SECONDS) {
    output.set(engine.render(STEP_SECONDS).left, time * 48000);
    await jest.advanceTimersByTimeAsync(STEP_SECONDS * 1000);
  }
  return output;
}

beforeEach(() => jest.useFakeTimers({advanceTimers: true}));
afterEach(() => jest.useRealTimers());

test('a file plays unchanged, whatever the patch', async () => {
  const engine = createOfflineEngine({params: {reverbMix: 1, drive: 1}});
  const tone = createSine(440, {seconds: 1});

  engine.playAudition({path: await writeWav(tone)});
  const output = await renderPlayback(engine, 2);

  expect(
    measureMaxDifference(
      sliceSeconds(output, 0.01, 0.99),
      sliceSeconds(tone, 0.01, 0.99),
    ),
  ).toBeLessThan(1e-5);
  expect(measurePeak(sliceSeconds(output, 1))).toBe(0);
});

test('a file of another rate keeps its pitch, with no seam between segments', async () => {
  const engine = createOfflineEngine();
  const sampleRate = 22050;
  const tone = createSine(440, {seconds: 12, sampleRate});

  engine.playAudition({path: await writeWav(tone, sampleRate)});
  const output = sliceSeconds(await renderPlayback(engine, 12), 0.1, 11.9);

  expect(measureFrequency(sliceSeconds(output, 4, 6), 48000)).toBeCloseTo(
    440,
    1,
  );
  expect(measureClickLevel(output)).toBeLessThan(0.004);
});

test('a region plays from its start to its end, also beyond the first minute', async () => {
  const engine = createOfflineEngine();
  const sampleRate = 8000;
  const ramp = createSignal(time => time / 100, {seconds: 80, sampleRate});
  const path = await writeWav(ramp, sampleRate);

  const {finished} = engine.playAudition({
    path,
    startSeconds: 70,
    endSeconds: 71.5,
  });
  const output = await renderPlayback(engine, 2);
  await finished;

  expect(output[48000]).toBeCloseTo(0.71, 3);
  expect(measurePeak(sliceSeconds(output, 1.5))).toBe(0);
  expect(engine.getStatus().auditionSeconds).toBe(71.5);
});

test('a new playback finishes the one before, whose stop then does nothing', async () => {
  const engine = createOfflineEngine();
  const first = engine.playAudition({path: await writeWav(createSine(220))});

  engine.playAudition({path: await writeWav(createSine(440))});
  await first.finished;
  first.stop();

  const output = sliceSeconds(await renderPlayback(engine, 2), 0.1, 0.9);
  expect(measureFrequency(output, 48000)).toBeCloseTo(440, 1);
});

test('a recording of the output leaves the playback out', async () => {
  const engine = createOfflineEngine();
  const recordingPath = createTemporaryPath();
  await engine.startRecording(recordingPath);

  engine.playAudition({path: await writeWav(createSine(440))});
  await renderPlayback(engine, 2);
  await engine.stopRecording();

  const {left} = parseFloatWav(await fileSystem.readBytes(recordingPath));
  expect(left).toHaveLength(2 * 48000);
  expect(measurePeak(left)).toBe(0);
});

test("a missing file is reported in the user's words", async () => {
  const {finished} = createOfflineEngine().playAudition({
    path: createTemporaryPath(),
  });

  await expect(finished).rejects.toMatchObject({code: 'unreadable'});
});
