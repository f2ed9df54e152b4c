import {execFileSync} from 'node:child_process';
import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {getBundledPath} from '../../scripts/lib/bundledFiles';
import {PROJECT_DIRECTORY} from '../../scripts/lib/paths';
import {measurePeak} from '../engine/harness/measurements';
import {parseFloatWav} from '../engine/harness/signals';
import {waitUntil} from '../support/waitUntil';
import {openApp, openTab, pickFiles} from './support/app';

const SCROLL_SETTLE_MS = 300;
// No factory preset uses this recording.
const SAMPLE_PATH = getBundledPath('samples/guit_e_slide.flac');
const SAMPLE_HASH = createHash('sha256')
  .update(readFileSync(SAMPLE_PATH))
  .digest('hex');

const getButton = (page, name) => page.getByRole('button', {name, exact: true});
const tapButton = (page, name) => getButton(page, name).tap();
const openUserBank = async page => {
  await openTab(page, 'Presets');
  await page.getByRole('radio', {name: 'User'}).tap();
};

async function chooseAction(page, menuName, action) {
  await tapButton(page, menuName);
  await page.getByRole('dialog').getByRole('button', {name: action}).tap();
}

const getEngineState = page =>
  page.evaluate(() => window.services.audioEngine.getInstanceState());

async function getEnginePatch(page) {
  const {params, modSlots} = await getEngineState(page);
  return {params, modSlots};
}

const waitForEngineSample = (page, sha256) =>
  waitUntil(
    () => getEngineState(page),
    ({sample}) => (sample?.sha256 ?? null) === sha256,
  );

/** Opens the first-launch sound, with its modulation, and loads another sample. */
async function openWithOwnSample() {
  const {page} = await openApp({isFirstLaunch: true});
  await pickFiles(getButton(page, 'Load sample'), [SAMPLE_PATH]);
  await waitForEngineSample(page, SAMPLE_HASH);
  return page;
}

/** Shares the current sound and returns a seeded render of the shared file. */
async function renderCurrentSound(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    chooseAction(page, /^Current sound/, 'Share file'),
  ]);
  const presetPath = await download.path();
  const outputPath = `${presetPath}.wav`;
  execFileSync(
    process.execPath,
    [
      'scripts/render.js',
      '--preset',
      presetPath,
      '--seed',
      '7',
      '--output-file',
      outputPath,
    ],
    {cwd: PROJECT_DIRECTORY},
  );
  return readFileSync(outputPath);
}

test('Acceptance check 1: Empty user bank', async () => {
  const {page} = await openApp({isFirstLaunch: true});

  await openUserBank(page);

  const message = page.getByText('No presets yet — save one from the Panel.');
  await message.waitFor();
  expect(await message.isVisible()).toBe(true);
});

test('Acceptance check 8: Clipboard round-trip', async () => {
  const page = await openWithOwnSample();
  await tapButton(page, 'Save');
  await page.getByRole('textbox', {name: 'Name'}).fill('Slide');
  await tapButton(page, 'Save preset');
  await getButton(page, 'Current sound: Slide').waitFor();
  const enginePatch = await getEnginePatch(page);
  const audioBefore = await renderCurrentSound(page);

  await openUserBank(page);
  await chooseAction(page, 'Actions for Slide', 'Copy XML');
  await page.getByText('Copied “Slide”').waitFor();
  await chooseAction(page, /^Current sound/, 'Init sound');
  await waitForEngineSample(page, null);
  await chooseAction(page, 'Actions for Slide', 'Delete');
  await page
    .getByRole('dialog', {name: 'Delete “Slide”?'})
    .getByRole('button', {name: 'Delete'})
    .tap();
  // From here on the clipboard holds the only copy of the sample.
  await page.evaluate(
    sha256 => window.services.fileSystem.remove(`/documents/samples/${sha256}`),
    SAMPLE_HASH,
  );
  await tapButton(page, 'Paste XML');

  await getButton(page, 'Load Slide').waitFor();
  await waitForEngineSample(page, SAMPLE_HASH);
  expect(await getEnginePatch(page)).toEqual(enginePatch);
  expect((await renderCurrentSound(page)).equals(audioBefore)).toBe(true);
  expect(measurePeak(parseFloatWav(audioBefore).left)).toBeGreaterThan(0.01);
});

test('Acceptance check 9: Factory protection', async () => {
  const {page} = await openApp({isFirstLaunch: true});
  await page.getByText(/^Factory · /).waitFor();

  await tapButton(page, 'Save');

  const nameField = page
    .getByRole('dialog', {name: 'Save as'})
    .getByRole('textbox', {name: 'Name'});
  expect(await nameField.isEditable()).toBe(true);
});

test('the unsaved patch returns with its sample after a reload', async () => {
  const page = await openWithOwnSample();
  const enginePatch = await getEnginePatch(page);
  await page.waitForFunction(
    sha256 => Object.values(localStorage).join().includes(sha256),
    SAMPLE_HASH,
  );

  await page.reload();

  await getButton(page, /^Current sound: .*, edited$/).waitFor();
  await waitForEngineSample(page, SAMPLE_HASH);
  expect(await getEnginePatch(page)).toEqual(enginePatch);
});

test('the search field keeps its focus when typing scrolls the list', async () => {
  const {page} = await openApp();
  await openTab(page, 'Presets');
  const list = page.getByTestId('preset list');
  await list.evaluate(element => {
    element.scrollTop = 300;
  });
  await page.waitForTimeout(SCROLL_SETTLE_MS);
  const searchField = page.getByLabel('Search presets');
  await searchField.focus();

  await page.keyboard.type('pad', {delay: SCROLL_SETTLE_MS});

  expect(await searchField.inputValue()).toBe('pad');
});
