/** Retakes the README's pictures from the preview, with a chord playing. */
const path = require('node:path');
const {launchChromium} = require('./lib/chromium');
const {PROJECT_DIRECTORY} = require('./lib/paths');
const {openPreviewPage, openTab} = require('./lib/previewPage');
const {startPreviewServer} = require('./lib/previewServer');
const {getPoint} = require('./lib/touchscreen');

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'docs/images');
const CHORD_NOTES = [50, 57, 65, 69];
const SETTLE_MS = 1500;
// Rows, and positions across them. Hold keeps the first two as rings.
const FINGERS = [
  ['E♭3', 0.2],
  ['G3', 0.38],
  ['C4', 0.58],
  ['G4', 0.8],
];
const LATCHED_FINGER_COUNT = 2;

const VIEWS = [
  {name: 'tablet', viewport: {width: 1180, height: 820}, tabs: ['Synth']},
  {
    name: 'phone',
    viewport: {width: 390, height: 844},
    tabs: ['Synth', 'Modulators', 'Presets'],
  },
];

async function playSurface({page, touchscreen}) {
  await openTab(page, 'Synth');
  await page.evaluate(() => globalThis.services.audioEngine.panic());
  await page.getByRole('button', {name: 'Play', exact: true}).tap();
  await page.getByRole('switch', {name: 'Hold'}).tap();
  await page.getByRole('switch', {name: 'Hold', checked: true}).waitFor();
  for (const [id, [name, position]] of FINGERS.entries()) {
    const row = page.getByRole('button', {name, exact: true});
    await touchscreen.press(id, await getPoint(row, position));
    if (id < LATCHED_FINGER_COUNT) {
      await touchscreen.release(id);
    }
  }
}

async function capturePage(page, fileName) {
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({path: path.join(OUTPUT_DIRECTORY, fileName)});
}

async function captureView(browser, url, {name, viewport, tabs}) {
  const {page, touchscreen} = await openPreviewPage(browser, url, {
    viewport,
    deviceScaleFactor: 1.5,
  });
  await page.waitForTimeout(SETTLE_MS);
  await page.evaluate(
    notes =>
      notes.forEach(note =>
        globalThis.services.audioEngine.noteOn(note, 1, 100),
      ),
    CHORD_NOTES,
  );
  for (const tab of tabs) {
    await openTab(page, tab);
    await capturePage(page, `${name}-${tab.toLowerCase()}.png`);
  }
  await playSurface({page, touchscreen});
  await capturePage(page, `${name}-play.png`);
  await page.close();
}

async function captureViews() {
  const server = await startPreviewServer({port: 0, watch: false});
  const browser = await launchChromium();
  for (const view of VIEWS) {
    await captureView(browser, server.url, view);
  }
  await browser.close();
  await server.close();
}

captureViews();
