import path from 'path';
import {createSine, createWavBytes} from '../engine/harness/signals';
import {waitUntil} from '../support/waitUntil';
import {getPoint, openApp} from './support/app';
import {
  FLAC_PATH,
  getKeyPoint,
  getKnob,
  holdKeys,
  KEY_NOTES,
  loadFile,
  openWithSample,
  readStatus,
  restOnKnob,
  turnHoldOn,
  typeValue,
  waitForAudibleOutput,
  waitForNotes,
  waitForStreaks,
} from './support/playing';

/** Resolves with the first voice's highest grain count during `durationMs`. */
async function measureMaxGrainCount(page, durationMs) {
  const endTime = Date.now() + durationMs;
  let maxCount = 0;
  while (Date.now() < endTime) {
    const {voices} = await readStatus(page);
    maxCount = Math.max(maxCount, voices[0].grainCount);
  }
  return maxCount;
}

test('Acceptance check 2: a loaded FLAC shows its waveform, and a held note plays its grains', async () => {
  const app = await openWithSample();
  await app.page.getByText(/^0\.50 s/).waitFor();
  await holdKeys(app, ['A3']);
  await waitForStreaks(app.page, await waitForStreaks(app.page));
  await waitForAudibleOutput(app.page);
});

test('Acceptance check 3: of seven held notes six sound, and the first is stolen', async () => {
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

test('Acceptance check 4: a voice never plays more than 100 grains', async () => {
  const buffer = Buffer.from(createWavBytes(createSine(440, {seconds: 3})));
  const app = await openWithSample({name: 'sine.wav', buffer});
  const {page} = app;
  await typeValue(page, 'Grain count', '100');
  await typeValue(page, 'Grain length', '1000');
  await typeValue(page, 'Grain rate', '200');
  await page.getByRole('button', {name: /^Voices/}).tap();
  await holdKeys(app, ['A3']);
  await page.getByRole('listitem', {name: 'A3: 100 grains'}).waitFor();
  // Longer than a grain, so that every first grain has been replaced.
  expect(await measureMaxGrainCount(page, 1500)).toBe(100);
});

test('an unreadable file leaves the current sample playing', async () => {
  const app = await openWithSample();
  const {page} = app;
  await turnHoldOn(page);
  await holdKeys(app, ['A3']);
  await app.touchscreen.release(KEY_NOTES.A3);
  const buffer = Buffer.from('fLaC'.padEnd(4096, 'x'));
  await loadFile(page, {name: 'corrupt.flac', buffer});
  await page.getByText("Can't read this file").waitFor();
  await page.getByText(path.basename(FLAC_PATH)).waitFor();
  await waitUntil(
    () => readStatus(page),
    ({outputPeak}) => outputPeak[0] > 0.02,
  );
});

test('two knobs turn at once while six keys stay held', async () => {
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
  const {voices} = await readStatus(page);
  expect(voices.map(({note, isReleased}) => [note, isReleased])).toEqual(
    names.map(name => [KEY_NOTES[name], false]),
  );
});

test.each([
  ['a section', 'radio', 'Filter', page => getKnob(page, 'Cutoff 1')],
  [
    'a tab',
    'tab',
    'Matrix',
    page => page.getByRole('button', {name: 'Add slot'}),
  ],
  [
    'Next preset',
    'button',
    'Next preset',
    page => page.getByRole('img', {name: /Waveform|Injected/}),
  ],
])('%s responds while a key stays held', async (_, role, name, getResult) => {
  const app = await openApp();
  const {page, touchscreen} = app;
  await holdKeys(app, ['C3']);
  await touchscreen.press(0, await getPoint(page.getByRole(role, {name})));
  await touchscreen.release(0);
  await getResult(page).first().waitFor();
  expect(await waitForNotes(page, [KEY_NOTES.C3])).toMatchObject([
    {isReleased: false},
  ]);
});

test('a slide across five keys plays the last on one voice', async () => {
  const app = await openWithSample();
  await holdKeys(app, ['C3']);
  const [{touchId}] = await waitForNotes(app.page, [KEY_NOTES.C3]);
  await app.touchscreen.move(KEY_NOTES.C3, await getKeyPoint(app.page, 'G3'));
  expect(await waitForNotes(app.page, [KEY_NOTES.G3])).toMatchObject([
    {touchId},
  ]);
});

test('no key sounds after a cancelled touch', async () => {
  const app = await openWithSample();
  await holdKeys(app, ['C3', 'B3']);
  await waitForNotes(app.page, [KEY_NOTES.C3, KEY_NOTES.B3]);
  await app.touchscreen.cancel();
  await waitForNotes(app.page, []);
});

test('a drag after a rest turns the knob and stays on the Synth tab', async () => {
  const app = await openApp();
  const {page, touchscreen} = app;
  const point = await restOnKnob(app, 'Grain shape');
  await touchscreen.move(0, {...point, y: point.y - 180});
  await touchscreen.release(0);
  await getKnob(page, 'Grain shape').getByText('100%').waitFor();
  expect(
    await page.getByRole('tab', {name: 'Synth'}).getAttribute('aria-selected'),
  ).toBe('true');
});
