import fs from 'node:fs';
import os from 'node:os';
import {launchChromium} from '../../../scripts/lib/chromium';
import {openPreviewPage} from '../../../scripts/lib/previewPage';
import {createWavBytes} from '../../engine/harness/signals';
import {STORED_INIT_PATCH} from '../../fakes/storedInitPatch';

export {openTab, pickFiles} from '../../../scripts/lib/previewPage';
export {getPoint} from '../../../scripts/lib/touchscreen';

const microphonePath = `${os.tmpdir()}/sirocco-microphone-${process.pid}.wav`;

let browser;
let sessions = [];

beforeAll(async () => {
  browser = await launchChromium({microphonePath});
});

// Anything in the browser's console fails the test that caused it.
afterEach(async () => {
  const messages = sessions.flatMap(session => session.consoleMessages);
  await Promise.all(sessions.map(({page}) => page.context().close()));
  sessions = [];
  expect(messages).toEqual([]);
});

afterAll(async () => {
  await browser.close();
  fs.rmSync(microphonePath, {force: true});
});

/** Sets the 48 kHz signal that the microphone loops when it next opens. */
export function setMicrophoneSignal(samples) {
  fs.writeFileSync(microphonePath, createWavBytes(samples, {bitDepth: 16}));
}

/** Opens a new install, on Init unless `isFirstLaunch`; returns `{page, touchscreen}`. */
export async function openApp({
  path = '/',
  isFirstLaunch = false,
  ...options
} = {}) {
  const session = await openPreviewPage(
    browser,
    process.env.PREVIEW_URL + path,
    {localStorage: isFirstLaunch ? [] : [STORED_INIT_PATCH], ...options},
  );
  sessions.push(session);
  return session;
}
