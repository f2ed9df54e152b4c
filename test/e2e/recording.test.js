import {
  getCentsBetween,
  getNoteFrequency,
  measurePeak,
  measureRms,
} from '../engine/harness/measurements';
import {createSine} from '../engine/harness/signals';
import {measureFrequency} from '../engine/harness/spectrum';
import {waitUntil} from '../support/waitUntil';
import {getPoint, openApp, openTab, setMicrophoneSignal} from './support/app';
import {getControl, isSteady, readOutput} from './support/editors';
import {createSpeech} from './support/speech';

const TABLET = {width: 1180, height: 820};

const tapButton = (page, name) => getControl(page, 'button', name).tap();

async function recordFor(page, seconds) {
  await tapButton(page, 'Record a sample');
  await tapButton(page, 'Start');
  await page.waitForFunction(
    duration =>
      window.services.audioEngine.getInputStatus().takeSeconds >= duration,
    seconds,
  );
}

async function stopTake(page) {
  await tapButton(page, 'Stop');
  await page.getByRole('dialog').waitFor({state: 'detached'});
  await page.getByText(/^Recording 1/).waitFor();
}

/** Whether sound has filled both halves of the captured output. */
function isSounding({samples}) {
  const length = samples.length / 2;
  return [samples.slice(0, length), samples.slice(length)].every(
    half => measureRms(half) > 0.01,
  );
}

test('three taps from the first launch, a key plays recorded speech in tune', async () => {
  setMicrophoneSignal(createSpeech(3));
  const {page, touchscreen} = await openApp({isFirstLaunch: true});
  // Start then asks for the microphone.
  await page.context().clearPermissions();

  await recordFor(page, 2.5);
  await stopTake(page);
  const key = getControl(page, 'button', 'G3');
  await touchscreen.press(1, await getPoint(key, 0.5, 0.9));
  const errorsCents = [];
  for (const position of [0.15, 0.3, 0.45]) {
    await page.waitForFunction(
      target => window.services.audioEngine.getStatus().playPosition > target,
      position,
    );
    const {samples, sampleRate} = await waitUntil(
      () => readOutput(page),
      isSounding,
    );
    // The range holds the speech's own pitch too, and stops short of the octave.
    const range = {minHz: 100, maxHz: 350};
    const frequencyHz = measureFrequency(samples, sampleRate, range);
    errorsCents.push(getCentsBetween(frequencyHz, getNoteFrequency(55)));
  }

  // The speech itself swings by 300 cents. The reverb blurs the measurement by a few.
  expect(measurePeak(errorsCents)).toBeLessThan(20);
});

test('the recorder names the note that it hears, and keeps it from the speaker', async () => {
  setMicrophoneSignal(createSine(110));
  const {page} = await openApp();

  await recordFor(page, 1);

  await page.getByRole('dialog').getByText('A2').waitFor();
  expect(measurePeak((await readOutput(page)).samples)).toBe(0);
});

test('a take survives a kill, and Listen plays it', async () => {
  setMicrophoneSignal(createSine(330));
  const {page} = await openApp({viewport: TABLET});
  await recordFor(page, 4);

  await page.reload();
  await openTab(page, 'Settings');
  await tapButton(page, 'Listen to Recording 1');
  const {samples, sampleRate} = await waitUntil(
    () => readOutput(page),
    isSteady,
  );

  // A busy machine drops input blocks, which smears the tone by a few hertz.
  expect(Math.abs(measureFrequency(samples, sampleRate) - 330)).toBeLessThan(
    15,
  );
});
