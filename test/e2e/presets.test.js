import {execFileSync} from 'node:child_process';
import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {getBundledPath} from '../../scripts/lib/bundledFiles';
import {PROJECT_DIRECTORY} from '../../scripts/lib/paths';
import {measurePeak} from '../engine/harness/measurements';
import {parseFloatWav} from '../engine/harness/signals';
import {waitUntil} from '../support/waitUntil';
import {openApp, openTab, pickFiles} from './support/app';

// No factory preset uses this recording.
const SAMPLE_PATH = getBundledPath('samples/ambi_drone.flac');
const SAMPLE_HASH = createHash('sha256')
  .update(readFileSync(SAMPLE_PATH))
  .digest('hex');
const WORKING_SAMPLE_PATH = `/documents/samples/${SAMPLE_HASH}`;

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

async function saveAs(page, name) {
  await tapButton(page, 'Save');
  await page.getByRole('textbox', {name: 'Name'}).fill(name);
  await tapButton(page, 'Save preset');
  await getButton(page, `Current sound: ${name}`).waitFor();
}

const removeWorkingSample = page =>
  page.evaluate(
    path => window.services.fileSystem.remove(path),
    WORKING_SAMPLE_PATH,
  );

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

test('Acceptance check 1: an empty user bank says how to save a preset', async () => {
  const {page} = await openApp({isFirstLaunch: true});

  await openUserBank(page);

  const message = page.getByText('No presets yet — save one from the Panel.');
  await message.waitFor();
  expect(await message.isVisible()).toBe(true);
});

test('Acceptance check 8: a copied preset pastes back with its sample and sounds the same', async () => {
  const page = await openWithOwnSample();
  await saveAs(page, 'Drone');
  const enginePatch = await getEnginePatch(page);
  const audioBefore = await renderCurrentSound(page);

  await openUserBank(page);
  await chooseAction(page, 'Actions for Drone', 'Copy XML');
  await page.getByText('Copied “Drone”').waitFor();
  await chooseAction(page, /^Current sound/, 'Init sound');
  await waitForEngineSample(page, null);
  await chooseAction(page, 'Actions for Drone', 'Delete');
  await page
    .getByRole('dialog', {name: 'Delete “Drone”?'})
    .getByRole('button', {name: 'Delete'})
    .tap();
  // From here on the clipboard holds the only copy of the sample.
  await removeWorkingSample(page);
  await tapButton(page, 'Paste XML');

  await getButton(page, 'Load Drone').waitFor();
  await waitForEngineSample(page, SAMPLE_HASH);
  expect(await getEnginePatch(page)).toEqual(enginePatch);
  expect((await renderCurrentSound(page)).equals(audioBefore)).toBe(true);
  expect(measurePeak(parseFloatWav(audioBefore).left)).toBeGreaterThan(0.01);
});

test('Acceptance check 9: Save on a factory preset asks for a name', async () => {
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
  const searchField = page.getByLabel('Search presets');
  // A scroll event is sent in the frame after the change.
  const getScrollTop = () =>
    list.evaluate(
      ({scrollTop}) =>
        new Promise(resolve => requestAnimationFrame(() => resolve(scrollTop))),
    );
  // The list opens scrolled to the loaded preset.
  await waitUntil(getScrollTop, scrollTop => scrollTop > 0);
  await searchField.focus();

  await page.keyboard.type('p');
  await waitUntil(getScrollTop, scrollTop => scrollTop === 0);
  await page.keyboard.type('ad');

  expect(await searchField.inputValue()).toBe('pad');
});

test('the chosen tag stays in view when the screen narrows', async () => {
  const {page} = await openApp({viewport: {width: 1180, height: 820}});
  await openTab(page, 'Presets');
  const chip = page.getByRole('radio', {name: 'Bass', exact: true});
  await chip.tap();

  await page.setViewportSize({width: 320, height: 568});

  const box = await waitUntil(
    () => chip.boundingBox(),
    bounds => bounds?.x + bounds?.width <= 320,
  );
  expect(box.x).toBeGreaterThanOrEqual(0);
});

test('a saved preset opens on a full disk after its working sample was pruned', async () => {
  const page = await openWithOwnSample();
  await saveAs(page, 'Drone');
  await chooseAction(page, /^Current sound/, 'Init sound');
  await waitForEngineSample(page, null);
  await removeWorkingSample(page);
  await page.evaluate(() => {
    const {fileSystem} = window.services;
    const {writeBytes} = fileSystem;
    fileSystem.writeBytes = (path, bytes) =>
      path.startsWith(fileSystem.documentDirectory)
        ? Promise.reject(new Error('QuotaExceededError'))
        : writeBytes(path, bytes);
  });

  await openUserBank(page);
  await tapButton(page, 'Load Drone');

  await waitForEngineSample(page, SAMPLE_HASH);
  expect(
    await page.evaluate(
      path => window.services.fileSystem.exists(path),
      WORKING_SAMPLE_PATH,
    ),
  ).toBe(false);
});
