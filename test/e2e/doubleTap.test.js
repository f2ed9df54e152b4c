import {createRoutedSlot} from '../../src/utils/modSlots';
import {waitUntil} from '../support/waitUntil';
import {getPoint, openTab} from './support/app';
import {getControl, openAppWithPatch} from './support/editors';

const readInstanceState = page =>
  page.evaluate(() => window.services.audioEngine.getInstanceState());

/** Taps twice at one point, and awaits `waitForTap(tapCount)` after each. */
async function doubleTap({page, touchscreen}, control, waitForTap) {
  const point = await getPoint(control);
  // The taps stay one double tap however busy the machine is.
  await page.evaluate(() => {
    const timeMs = performance.now();
    performance.now = () => timeMs;
  });
  for (const tapCount of [1, 2]) {
    await touchscreen.press(1, point);
    await touchscreen.release(1);
    await waitForTap(tapCount);
  }
}

test("a double tap on a matrix row's bin deletes one row", async () => {
  const app = await openAppWithPatch({
    modSlots: ['pan', 'shape', 'volume'].map(path =>
      createRoutedSlot('lfo1', path),
    ),
  });
  await openTab(app.page, 'Matrix');
  const bins = app.page.getByRole('button', {name: /^Delete /});

  await doubleTap(app, bins.first(), () =>
    bins.nth(2).waitFor({state: 'detached'}),
  );

  expect((await readInstanceState(app.page)).modSlots).toHaveLength(2);
});

test("two quick taps on a filter's type move it two options", async () => {
  const app = await openAppWithPatch();
  await getControl(app.page, 'radio', 'Filter').tap();
  const button = app.page.getByRole('button', {name: /^Filter 1 type/});
  const expectedTypes = ['lp', 'hp', 'bp'];
  const readType = async () =>
    (await readInstanceState(app.page)).params.filters[0].type;

  await doubleTap(app, button, tapCount =>
    waitUntil(readType, type => type === expectedTypes[tapCount]),
  );

  expect(await readType()).toBe('bp');
});
