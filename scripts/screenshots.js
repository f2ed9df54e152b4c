/** Retakes the README's pictures from the preview, with a chord playing. */
const path = require('node:path');
const {launchChromium} = require('./lib/chromium');
const {PROJECT_DIRECTORY} = require('./lib/paths');
const {openPreviewPage, openTab} = require('./lib/previewPage');
const {startPreviewServer} = require('./lib/previewServer');

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'docs/images');
const CHORD_NOTES = [50, 57, 65, 69];
const SETTLE_MS = 1500;

const VIEWS = [
  {name: 'tablet', viewport: {width: 1180, height: 820}, tabs: ['Synth']},
  {
    name: 'phone',
    viewport: {width: 390, height: 844},
    tabs: ['Synth', 'Modulators', 'Matrix', 'Presets'],
  },
];

async function captureView(browser, url, {name, viewport, tabs}) {
  const {page} = await openPreviewPage(browser, url, {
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
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}-${tab.toLowerCase()}.png`),
    });
  }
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
