import path from 'node:path';
import {createSine, createWavBytes} from '../engine/harness/signals';
import {getPoint, openApp, pickFiles} from './support/app';

const getFixturePath = name => path.join(__dirname, '../fixtures/audio', name);
const loadFile = (page, file) =>
  pickFiles(page.getByRole('button', {name: 'Load sample'}), [file]);

/** Resolves with the decode result of the sample that the engine plays. */
async function waitForSample(page) {
  await page.getByRole('img', {name: 'Waveform'}).waitFor();
  const {sample} = await page.evaluate(() =>
    window.services.audioEngine.getInstanceState(),
  );
  return sample;
}

test('a voice memo loads as a mono WAV at its own pitch', async () => {
  const {page} = await openApp();

  await loadFile(page, getFixturePath('tones-mono.m4a'));

  expect(await waitForSample(page)).toMatchObject({
    format: 'wav',
    channels: 1,
    root: {note: 69},
  });
});

test("a video's sound loads in stereo at its own level", async () => {
  const {page} = await openApp();

  await loadFile(page, getFixturePath('tones.mp4'));

  const toneRms = expect.closeTo(0.5 * Math.SQRT1_2, 1);
  expect(await waitForSample(page)).toMatchObject({
    channels: 2,
    rms: [toneRms, toneRms],
  });
});

test('a file that the system refuses is named by its format', async () => {
  const {page} = await openApp();

  await loadFile(page, {name: 'cut.caf', buffer: Buffer.from('caff\0\x01')});

  expect(await page.getByRole('alert').innerText()).toContain(
    "CAF audio isn't supported",
  );
});

test('the last minute of a long file is chosen on its overview', async () => {
  const sampleRate = 4000;
  const signal = new Float32Array(200 * sampleRate);
  signal.set(createSine(440, {seconds: 60, sampleRate}), 140 * sampleRate);
  const buffer = Buffer.from(createWavBytes(signal, {sampleRate}));
  const {page, touchscreen} = await openApp();
  await loadFile(page, {name: 'long.wav', buffer});
  await page.getByText('This section is silent').waitFor();
  await page.getByText('Whole file').waitFor();

  const overview = page.getByRole('slider', {name: 'Section, by the minute'});
  // A trial tap waits until the sheet has stopped moving.
  await overview.tap({trial: true});
  await touchscreen.press(0, await getPoint(overview, 0.5));
  await touchscreen.move(0, await getPoint(overview, 0.99));
  await touchscreen.release(0);
  await page.getByRole('button', {name: 'Trim to 60 s'}).tap();

  expect(await waitForSample(page)).toMatchObject({
    frames: 60 * sampleRate,
    root: {note: 69},
  });
});

test("the trim sheet's buttons are whole at 568 by 320", async () => {
  const sampleRate = 4000;
  const signal = createSine(440, {seconds: 61, sampleRate});
  const buffer = Buffer.from(createWavBytes(signal, {sampleRate}));
  const viewport = {width: 568, height: 320};
  const {page} = await openApp({viewport});
  await loadFile(page, {name: 'long.wav', buffer});

  // A trial tap waits until the sheet has stopped moving.
  await page.getByRole('button', {name: 'Close'}).tap({trial: true});
  const button = page.getByRole('button', {name: 'Trim to 60 s'});

  expect((await getPoint(button, 0.5, 1)).y).toBeLessThan(viewport.height);
});
