import {computeSpectrum} from '../engine/harness/spectrum';
import {waitUntil} from '../support/waitUntil';
import {getPoint, openTab, pickFiles} from './support/app';
import {
  getControl,
  getValueText,
  isSteady,
  measureA4,
  openAppWithPatch,
  readOutput,
  sendMidi,
} from './support/editors';

const QUARTER_TONE_TUN = '[Tuning]\nnote 69=6950\n';
const QUARTER_TONE_HZ = 440 * 2 ** (50 / 1200);

async function openSettings(patch) {
  const session = await openAppWithPatch(patch);
  await openTab(session.page, 'Settings');
  return session;
}

function loadTuning(page, name, text) {
  const button = getControl(page, 'button', 'Load tuning table');
  return pickFiles(button, [{name, buffer: Buffer.from(text)}]);
}

test('Acceptance check 6: with A at 432 Hz and no table, A4 measures 432 Hz', async () => {
  const session = await openSettings();
  await getControl(session.page, 'radio', '432').tap();
  expect(Math.abs((await measureA4(session)) - 432)).toBeLessThan(0.5);
});

test('Acceptance check 7: a malformed TUN file names its line and the old table plays on', async () => {
  const session = await openSettings();
  const {page} = session;
  await loadTuning(page, 'Quarter tone.tun', QUARTER_TONE_TUN);
  await page.getByText('Quarter tone', {exact: true}).waitFor();
  await loadTuning(page, 'bad.tun', '[Tuning]\nnote 69=7100\nnote 70=oops\n');
  expect(await page.getByRole('alert').innerText()).toContain(
    'line 3 of “bad.tun”',
  );
  expect(await measureA4(session)).toBeCloseTo(QUARTER_TONE_HZ, 0);
});

test('Acceptance check 10: MPE pressure moves only the note on its channel', async () => {
  // Full pressure raises a note by 50 of the destination's 200 cents.
  const {page} = await openSettings({
    modSlots: [
      {id: 'a', source: 'pressure', destination: 'fineTuneCents', amount: 25},
    ],
  });
  await getControl(page, 'switch', 'MPE').tap();
  await sendMidi(page, [0x91, 57, 100]);
  await sendMidi(page, [0x92, 69, 100]);
  await sendMidi(page, [0xd2, 127]);
  const {samples, sampleRate} = await waitUntil(
    () => readOutput(page),
    isSteady,
  );
  const spectrum = computeSpectrum(samples, sampleRate);
  expect(spectrum.findPeak(200, 300).frequencyHz).toBeCloseTo(220, 0);
  expect(spectrum.findPeak(400, 500).frequencyHz).toBeCloseTo(
    QUARTER_TONE_HZ,
    0,
  );
});

test('the table and A are still playing after a reload', async () => {
  const session = await openSettings();
  const {page} = session;
  await loadTuning(page, 'Quarter tone.tun', QUARTER_TONE_TUN);
  await getControl(page, 'button', 'Clear tuning table').waitFor();
  await getControl(page, 'radio', '415').tap();
  await page.waitForFunction(() =>
    localStorage.getItem('persist:standalone.settings').includes('"415"'),
  );
  await page.reload();
  await openTab(page, 'Settings');
  expect(await measureA4(session)).toBeCloseTo(
    (QUARTER_TONE_HZ * 415) / 440,
    0,
  );
});

test('the UI scale slider stays under the finger until it is released', async () => {
  const {page, touchscreen} = await openSettings();
  const slider = getControl(page, 'slider', 'UI scale');
  await slider.scrollIntoViewIfNeeded();
  const initialBox = await slider.boundingBox();
  await touchscreen.press(1, await getPoint(slider, 0.34));
  await touchscreen.move(1, await getPoint(slider, 0.01));
  await waitUntil(
    () => getValueText(page, 'UI scale'),
    text => text === '50%',
  );
  expect(await slider.boundingBox()).toEqual(initialBox);
  await touchscreen.release(1);
  await waitUntil(
    () => slider.boundingBox(),
    box => box?.height === initialBox.height / 2,
  );
});

test('on a tablet, the UI scale slider is still under the finger at 200%', async () => {
  const {page, touchscreen} = await openSettings();
  await page.setViewportSize({width: 820, height: 1180});
  const slider = getControl(page, 'slider', 'UI scale');
  await waitUntil(
    () => slider.boundingBox(),
    box => box?.width < 410,
  );
  await slider.scrollIntoViewIfNeeded();
  const start = await getPoint(slider, 0.34);
  await touchscreen.press(1, start);
  await touchscreen.move(1, await getPoint(slider, 1));
  await touchscreen.release(1);

  const box = await waitUntil(
    () => slider.boundingBox(),
    scaled => scaled?.height === 88 && Math.abs(scaled.y + 44 - start.y) < 44,
  );

  expect(box.y).toBeGreaterThan(0);
});
