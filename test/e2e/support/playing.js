import path from 'path';
import {measureRms} from '../../engine/harness/measurements';
import {waitUntil} from '../../support/waitUntil';
import {getPoint, openApp, pickFiles} from './app';

// sox -D -n -r 48000 -b 24 -c 2 <file> synth 0.5 sine 440 sine 440 gain -6
export const FLAC_PATH = path.join(
  __dirname,
  '../fixtures/sine-48k-24bit-stereo.flac',
);
export const KEY_NOTES = {
  C3: 48,
  D3: 50,
  E3: 52,
  F3: 53,
  G3: 55,
  A3: 57,
  B3: 59,
};

const AUDIBLE_RMS = 0.01;

export const getKnob = (page, name) =>
  page.getByRole('slider', {name, exact: true});
export const getKeyPoint = (page, name) =>
  getPoint(page.getByRole('button', {name, exact: true}), 0.5, 0.85);
export const loadFile = (page, file) =>
  pickFiles(page.getByRole('button', {name: 'Load sample'}), [file]);
export const readOutput = page =>
  page.evaluate(() => window.services.audioEngine.readOutput());
export const readStatus = page =>
  page.evaluate(() => window.services.audioEngine.getStatus());

export async function openWithSample(file = FLAC_PATH) {
  const app = await openApp();
  await loadFile(app.page, file);
  await app.page.getByRole('img', {name: 'Waveform'}).waitFor();
  return app;
}

/** Each key's finger has the key's note as its id. */
export async function holdKeys({page, touchscreen}, names) {
  for (const name of names) {
    await touchscreen.press(KEY_NOTES[name], await getKeyPoint(page, name));
  }
}

export async function turnHoldOn(page) {
  await page.getByRole('switch', {name: 'Hold'}).tap();
  await page.getByRole('switch', {name: 'Hold', checked: true}).waitFor();
}

/** Resolves with the voices, oldest first, once they play exactly `notes`. */
export function waitForNotes(page, notes) {
  return waitUntil(
    async () => (await readStatus(page)).voices,
    voices => `${voices.map(voice => voice.note)}` === `${notes}`,
  );
}

export function waitForAudibleOutput(page) {
  return waitUntil(
    () => readOutput(page),
    ({samples}) => measureRms(samples) > AUDIBLE_RMS,
  );
}

/** Resolves with the grains' path data, once it has a streak and is not `previous`. */
export function waitForStreaks(page, previous = '') {
  const readPathData = () =>
    page
      .locator('[data-testid="grain markers"] path')
      .evaluateAll(paths => paths.map(node => node.getAttribute('d')).join(''));
  return waitUntil(
    readPathData,
    data => data.includes('L') && data !== previous,
  );
}

export async function typeValue(page, knobName, text) {
  await getKnob(page, knobName).getByText(/\d/).last().tap();
  const dialog = page.getByRole('dialog', {name: knobName});
  await dialog.getByRole('textbox').fill(text);
  await dialog.getByRole('button', {name: 'Set'}).tap();
  await dialog.waitFor({state: 'detached'});
}

// Longer than the knob's long press.
const REST_MS = 700;

/** Presses a knob's dial, and resolves once the page's clock has passed a long press. */
export async function restOnKnob({page, touchscreen}, name) {
  const point = await getPoint(getKnob(page, name), 0.5, 0.3);
  await touchscreen.press(0, point);
  // Queued behind the gesture's own timer, so the order holds under any load.
  await page.evaluate(
    delayMs => new Promise(resolve => setTimeout(resolve, delayMs)),
    REST_MS,
  );
  return point;
}
