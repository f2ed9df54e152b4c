import {getCentsBetween} from '../engine/harness/measurements';
import {createSignal, createWavBytes} from '../engine/harness/signals';
import {computeSpectrum} from '../engine/harness/spectrum';
import {waitUntil} from '../support/waitUntil';
import {getPoint, openApp} from './support/app';
import {
  openWithSample,
  readOutput,
  turnHoldOn,
  typeValue,
  waitForAudibleOutput,
  waitForNotes,
  waitForStreaks,
} from './support/playing';

// The sample is one second of each. No interval of the scale maps one to another.
const PART_FREQUENCIES_HZ = [410, 630, 970];
const MAX_ERROR_CENTS = 10;
const MIN_TONE_AMPLITUDE = 0.005;

function createThreePartSample() {
  const signal = createSignal(
    time =>
      0.5 *
      Math.sin(2 * Math.PI * PART_FREQUENCIES_HZ[Math.floor(time)] * time),
    {seconds: PART_FREQUENCIES_HZ.length},
  );
  return {name: 'parts.wav', buffer: Buffer.from(createWavBytes(signal))};
}

async function openPlayView(page) {
  await page.getByRole('button', {name: 'Play', exact: true}).tap();
  await page.getByLabel('Play surface').waitFor();
}

async function openWithOscillator() {
  const app = await openApp();
  await app.page.getByRole('button', {name: 'Inject oscillator'}).tap();
  await openPlayView(app.page);
  return app;
}

/** `position` is a fraction of the row's width. */
const getRowPoint = (page, name, position) =>
  getPoint(page.getByRole('button', {name, exact: true}), position);

/** Returns the ratio by which `note` transposes the loaded sample. */
async function getTransposition(page, note) {
  const {params} = await page.evaluate(() =>
    window.services.audioEngine.getInstanceState(),
  );
  return 2 ** ((note - params.rootNote - params.rootCents / 100) / 12);
}

/** Waits until the output holds a tone at each of `frequenciesHz`. */
function waitForTones(page, frequenciesHz) {
  const hasTone = (spectrum, frequencyHz) => {
    const peak = spectrum.findPeak(frequencyHz / 1.1, frequencyHz * 1.1);
    return (
      peak.amplitude > MIN_TONE_AMPLITUDE &&
      Math.abs(getCentsBetween(peak.frequencyHz, frequencyHz)) < MAX_ERROR_CENTS
    );
  };
  return waitUntil(
    () => readOutput(page),
    ({samples, sampleRate}) => {
      const spectrum = computeSpectrum(samples, sampleRate);
      return frequenciesHz.every(frequencyHz => hasTone(spectrum, frequencyHz));
    },
  );
}

async function latchRing({page, touchscreen}, point) {
  await turnHoldOn(page);
  await touchscreen.press(0, point);
  await touchscreen.release(0);
  await page.getByTestId('latched ring').waitFor();
}

test('three fingers sound three pitches from three parts of the sample', async () => {
  const {page, touchscreen} = await openWithSample(createThreePartSample());
  // Retune would give every part the same pitch.
  await typeValue(page, 'Retune', '0');
  await openPlayView(page);
  await typeValue(page, 'Random position', '0');
  const rows = [
    ['C4', 60],
    ['E♭4', 63],
    ['G4', 67],
  ];
  const expectedFrequenciesHz = [];
  for (const [index, [name, note]] of rows.entries()) {
    const position = (index + 0.4) / rows.length;
    await touchscreen.press(index, await getRowPoint(page, name, position));
    const transposition = await getTransposition(page, note);
    expectedFrequenciesHz.push(PART_FREQUENCIES_HZ[index] * transposition);
  }
  await waitForTones(page, expectedFrequenciesHz);
});

test('with no sample a finger plays and draws the injected source', async () => {
  const {page, touchscreen} = await openWithOscillator();
  await touchscreen.press(0, await getRowPoint(page, 'C4', 0.5));
  await waitForAudibleOutput(page);
  await waitForStreaks(page);
});

test("a tall cloud of grains is centred on its finger's row", async () => {
  const {page, touchscreen} = await openWithOscillator();
  await page.evaluate(() =>
    window.services.audioEngine.setParam('pitchRandom', 12),
  );
  const finger = await getRowPoint(page, 'G3', 0.5);
  await touchscreen.press(0, finger);
  const cloud = page.locator('[data-testid="grain markers"] svg').first();

  await waitUntil(
    () => cloud.boundingBox(),
    ({y, height}) => height > 160 && Math.abs(y + height / 2 - finger.y) < 15,
  );
});

test('a moving finger changes its pitch on the same voice', async () => {
  const {page, touchscreen} = await openWithOscillator();
  await touchscreen.press(0, await getRowPoint(page, 'C3', 0.2));
  const [{touchId}] = await waitForNotes(page, [48]);
  await touchscreen.move(0, await getRowPoint(page, 'C5', 0.8));
  await waitForTones(page, [523.25]);
  expect(await waitForNotes(page, [72])).toMatchObject([{touchId}]);
});

test('a ring under Hold can be dragged to another row', async () => {
  const app = await openWithOscillator();
  const {page, touchscreen} = app;
  const point = await getRowPoint(page, 'C4', 0.5);
  await latchRing(app, point);
  await touchscreen.press(0, point);
  await touchscreen.move(0, await getRowPoint(page, 'G4', 0.5));
  await touchscreen.release(0);
  await page.getByTestId('latched ring').getByText('G4').waitFor();
  await waitForNotes(page, [67]);
});

test('a ring under Hold ends on a tap', async () => {
  const app = await openWithOscillator();
  const point = await getRowPoint(app.page, 'C4', 0.5);
  await latchRing(app, point);
  await waitForNotes(app.page, [60]);
  await app.touchscreen.press(0, point);
  await app.touchscreen.release(0);
  await waitForNotes(app.page, []);
});

test.each([
  ['a cancelled touch', ({touchscreen}) => touchscreen.cancel()],
  ['a rotation', ({page}) => page.setViewportSize({width: 844, height: 390})],
])('no finger sounds after %s', async (_, interrupt) => {
  const app = await openWithOscillator();
  const {page, touchscreen} = app;
  await touchscreen.press(0, await getRowPoint(page, 'C3', 0.2));
  await touchscreen.press(1, await getRowPoint(page, 'C4', 0.8));
  await waitForNotes(page, [48, 60]);
  await interrupt(app);
  await waitForNotes(page, []);
});

test('a finger that lifts outside the surface after an octave shift is silent', async () => {
  const {page, touchscreen} = await openWithOscillator();
  await page.getByRole('button', {name: 'Octave and Glide'}).tap();
  const octaveUp = await getPoint(
    page.getByRole('button', {name: 'Octave up'}),
  );
  await touchscreen.press(0, await getRowPoint(page, 'E♭3', 0.5));
  await waitForNotes(page, [51]);
  await touchscreen.press(1, octaveUp);
  await touchscreen.release(1);
  await page.getByRole('button', {name: 'E♭5', exact: true}).waitFor();
  await touchscreen.move(0, octaveUp, 1);
  await touchscreen.release(0);
  await waitForNotes(page, []);
});
