import path from 'path';
import {measureRms} from '../engine/harness/measurements';
import {createSine, createWavBytes} from '../engine/harness/signals';
import {getPoint, openApp, pickFiles} from './support/app';

// sox -D -n -r 48000 -b 24 -c 2 <file> synth 0.5 sine 440 sine 440 gain -6
const FLAC_PATH = path.join(__dirname, 'fixtures/sine-48k-24bit-stereo.flac');
const AUDIBLE_RMS = 0.01;
const KEY_NOTES = {C3: 48, D3: 50, E3: 52, F3: 53, G3: 55, A3: 57, B3: 59};

const getKnob = (page, name) => page.getByRole('slider', {name, exact: true});
const getKeyPoint = (page, name) =>
  getPoint(page.getByRole('button', {name, exact: true}), 0.5, 0.85);
const loadFile = (page, file) =>
  pickFiles(page.getByRole('button', {name: 'Load sample'}), [file]);

async function openWithSample(file = FLAC_PATH) {
  const app = await openApp();
  await loadFile(app.page, file);
  await app.page.getByRole('img', {name: 'Waveform'}).waitFor();
  return app;
}

/** Each key's finger has the key's note as its id. */
async function holdKeys({page, touchscreen}, names) {
  for (const name of names) {
    await touchscreen.press(KEY_NOTES[name], await getKeyPoint(page, name));
  }
}

/** Waits until the engine's voices, oldest first, play exactly `notes`. */
function waitForNotes(page, notes) {
  return page.waitForFunction(expectedNotes => {
    const {voices} = window.services.audioEngine.getStatus();
    return `${voices.map(voice => voice.note)}` === `${expectedNotes}`;
  }, notes);
}

async function measureOutputRms(page) {
  await page.waitForFunction(
    () => window.services.audioEngine.getStatus().outputPeak[0] > 0.02,
  );
  // The output buffer holds the last 0.7 s.
  await page.waitForTimeout(700);
  const samples = await page.evaluate(
    () => window.services.audioEngine.readOutput().samples,
  );
  return measureRms(samples);
}

/** Returns the markers' path data, once it has a dot and is not `previous`. */
async function waitForMarkers(page, previous = '') {
  const markers = await page.waitForFunction(previousData => {
    const data = Array.from(
      document.querySelectorAll('[data-testid="grain markers"] path'),
    )
      .map(element => element.getAttribute('d'))
      .join('');
    return data.includes('h') && data !== previousData && data;
  }, previous);
  return markers.jsonValue();
}

async function typeValue(page, knobName, text) {
  await getKnob(page, knobName).getByText(/\d/).tap();
  const dialog = page.getByRole('dialog', {name: knobName});
  await dialog.getByRole('textbox').fill(text);
  await dialog.getByRole('button', {name: 'Set'}).tap();
  await dialog.waitFor({state: 'detached'});
}

test('Acceptance check 2: Sample load', async () => {
  const app = await openApp();
  const {page} = app;
  await page
    .getByText('Load a sample or inject the oscillator/noise.')
    .waitFor();
  await loadFile(page, FLAC_PATH);
  await page.getByRole('img', {name: 'Waveform'}).waitFor();
  await page.getByText('0.50 s').waitFor();
  await holdKeys(app, ['A3']);
  await waitForMarkers(page, await waitForMarkers(page));
  expect(await measureOutputRms(page)).toBeGreaterThan(AUDIBLE_RMS);
});

test('Acceptance check 3: Polyphony cap', async () => {
  const app = await openWithSample();
  await app.page.getByRole('button', {name: /^Voices/}).tap();
  await holdKeys(app, Object.keys(KEY_NOTES));
  await waitForNotes(app.page, Object.values(KEY_NOTES).slice(1));
  const rows = app.page.getByRole('listitem');
  await rows.getByText('B3').waitFor();
  expect((await rows.allInnerTexts()).map(text => text.slice(0, 2))).toEqual(
    Object.keys(KEY_NOTES).slice(1),
  );
});

test('Acceptance check 4: Grain cap', async () => {
  const buffer = Buffer.from(createWavBytes(createSine(440, {seconds: 3})));
  const app = await openWithSample({name: 'sine.wav', buffer});
  const {page} = app;
  await typeValue(page, 'Grain count', '100');
  await typeValue(page, 'Grain length', '1000');
  await typeValue(page, 'Grain rate', '200');
  await page.getByRole('button', {name: /^Voices/}).tap();
  await holdKeys(app, ['A3']);
  await page.getByRole('listitem', {name: 'A3: 100 grains'}).waitFor();
  const counts = [];
  // Longer than two grains, so that every first grain has been replaced.
  for (let index = 0; index < 50; index += 1) {
    await page.waitForTimeout(50);
    counts.push(
      await page.evaluate(
        () => window.services.audioEngine.getStatus().voices[0].grainCount,
      ),
    );
  }
  expect(Math.max(...counts)).toBe(100);
});

test('an unreadable file leaves the current sample playing', async () => {
  const app = await openWithSample();
  const {page} = app;
  await page.getByRole('switch', {name: 'Hold'}).tap();
  await holdKeys(app, ['A3']);
  await app.touchscreen.release(KEY_NOTES.A3);
  const files = [
    {name: 'corrupt.flac', buffer: Buffer.from('fLaC'.padEnd(4096, 'x'))},
    {name: 'empty.wav', buffer: Buffer.alloc(0)},
    {name: 'notes.mp3', buffer: Buffer.from('Not audio')},
  ];
  for (const file of files) {
    await loadFile(page, file);
    await page.getByText("Can't read this file").waitFor();
    await page.getByRole('button', {name: 'Dismiss'}).tap();
  }
  await page.getByText(path.basename(FLAC_PATH)).waitFor();
  expect(await measureOutputRms(page)).toBeGreaterThan(AUDIBLE_RMS);
});

test('six held keys and two knob drags work at once', async () => {
  const app = await openWithSample();
  const {page, touchscreen} = app;
  const names = Object.keys(KEY_NOTES).slice(0, 6);
  const knobs = [getKnob(page, 'Grain shape'), getKnob(page, 'Grain pan')];
  const points = await Promise.all(knobs.map(knob => getPoint(knob, 0.5, 0.3)));
  await holdKeys(app, names);
  await touchscreen.press(0, points[0]);
  await touchscreen.move(0, {...points[0], y: points[0].y - 20}, 2);
  await touchscreen.press(1, points[1]);
  await touchscreen.move(1, {...points[1], y: points[1].y + 180}, 12);
  await touchscreen.move(0, {...points[0], y: points[0].y - 180}, 4);
  await knobs[0].getByText('100%').waitFor();
  await knobs[1].getByText('L 100').waitFor();
  const {voices} = await page.evaluate(() =>
    window.services.audioEngine.getStatus(),
  );
  expect(voices.map(({note, isReleased}) => [note, isReleased])).toEqual(
    names.map(name => [KEY_NOTES[name], false]),
  );
});

test('sections, Undo, tabs and presets respond while a key is held', async () => {
  const app = await openWithSample();
  const {page, touchscreen} = app;
  const tapControl = async (role, name) => {
    await touchscreen.press(0, await getPoint(page.getByRole(role, {name})));
    await touchscreen.release(0);
  };
  await holdKeys(app, ['C3']);
  await tapControl('radio', 'Filter');
  await getKnob(page, 'Cutoff 1').waitFor();
  await tapControl('button', 'Undo');
  await page.getByRole('img', {name: 'Waveform'}).waitFor({state: 'detached'});
  await tapControl('tab', 'Matrix');
  await page.getByRole('tab', {name: 'Matrix', selected: true}).waitFor();
  await tapControl('button', 'Next preset');
  await page.getByText('Init', {exact: true}).waitFor({state: 'detached'});
  const {voices} = await page.evaluate(() =>
    window.services.audioEngine.getStatus(),
  );
  expect(voices).toMatchObject([{note: KEY_NOTES.C3, isReleased: false}]);
});

test('no note sticks after a glissando and a cancelled touch', async () => {
  const app = await openWithSample();
  const {page, touchscreen} = app;
  await holdKeys(app, ['C3', 'B3']);
  await touchscreen.move(KEY_NOTES.C3, await getKeyPoint(page, 'G3'));
  await waitForNotes(page, [KEY_NOTES.B3, KEY_NOTES.G3]);
  await touchscreen.cancel();
  await page.getByRole('button', {name: 'Voices: 0, 0 grains'}).waitFor();
  expect(
    await page.evaluate(() => window.services.audioEngine.getStatus().voices),
  ).toEqual([]);
});
