import {createRoutedSlot} from '../../src/utils/modSlots';
import {getPoint, openTab} from './support/app';
import {openAppWithPatch} from './support/editors';

test("a double tap on a matrix row's bin deletes one row", async () => {
  const {page, touchscreen} = await openAppWithPatch({
    modSlots: ['pan', 'shape', 'volume'].map(path =>
      createRoutedSlot('lfo1', path),
    ),
  });
  await openTab(page, 'Matrix');
  const bins = page.getByRole('button', {name: /^Delete /});
  const point = await getPoint(bins.first());
  // The taps stay one double tap however busy the machine is.
  await page.evaluate(() => {
    const timeMs = performance.now();
    performance.now = () => timeMs;
  });

  for (let count = 0; count < 2; count++) {
    await touchscreen.press(1, point);
    await touchscreen.release(1);
    await bins.nth(2).waitFor({state: 'detached'});
  }

  const {modSlots} = await page.evaluate(() =>
    window.services.audioEngine.getInstanceState(),
  );
  expect(modSlots).toHaveLength(2);
});
