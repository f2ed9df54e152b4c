import {createWavBytes} from '../engine/harness/signals';
import {waitUntil} from '../support/waitUntil';
import {getPoint} from './support/app';
import {createDrumLoop} from './support/drumLoop';
import {openWithSample, readStatus} from './support/playing';

const getButton = (page, name) => page.getByRole('button', {name, exact: true});
const getPlotPoint = (page, fraction) =>
  getPoint(page.getByTestId('region plot'), fraction, 0.5);
const readSeconds = async (page, name) =>
  parseFloat(
    await page.getByRole('slider', {name}).getAttribute('aria-valuetext'),
  );

/** Opens the sheet on 8 beats in 4 s. */
async function openLoopSheet() {
  const app = await openWithSample({
    name: 'Drums.wav',
    buffer: Buffer.from(createWavBytes(createDrumLoop(4), {bitDepth: 16})),
  });
  await getButton(app.page, 'Sample: Loop · 8 beats').tap();
  // The sheet has stopped moving when its bottom edge is the view's.
  await waitUntil(
    () => getPoint(app.page.getByRole('dialog'), 0.5, 1),
    ({y}) => y === app.page.viewportSize().height,
  );
  return app;
}

async function dragHandle({page, touchscreen}, edge, fraction) {
  await touchscreen.press(
    1,
    await getPoint(page.getByTestId(`${edge} handle`)),
  );
  await touchscreen.move(1, await getPlotPoint(page, fraction));
  await touchscreen.release(1);
}

test('a handle snaps to a beat, and Listen plays from there', async () => {
  const app = await openLoopSheet();
  const {page} = app;
  await dragHandle(app, 'start', 0.53);
  await getButton(page, 'Length in beats: 4').waitFor();
  await getButton(page, 'Listen to the region').tap();
  const {auditionSeconds} = await waitUntil(
    () => readStatus(page),
    status => status.auditionSeconds > 0,
  );
  expect(await readSeconds(page, 'Region start')).toBe(2);
  expect(auditionSeconds).toBeGreaterThanOrEqual(2);
});

test('after a pinch, a handle snaps to a hit between two beats', async () => {
  const app = await openLoopSheet();
  const {page, touchscreen} = app;
  await touchscreen.press(0, await getPlotPoint(page, 0));
  await touchscreen.press(1, await getPlotPoint(page, 0.125));
  await touchscreen.move(1, await getPlotPoint(page, 1));
  await touchscreen.release(0);
  await touchscreen.release(1);
  await getButton(page, 'Show the whole sample').waitFor();
  await dragHandle(app, 'start', 0.52);
  const seconds = await waitUntil(
    () => readSeconds(page, 'Region start'),
    value => value > 0.24,
  );
  expect(seconds).toBeCloseTo(0.25, 2);
});

test('a drag or a pinch down the waveform leaves the sheet in place', async () => {
  const {page, touchscreen} = await openLoopSheet();
  const points = [await getPlotPoint(page, 0.4), await getPlotPoint(page, 0.6)];
  for (const [id, {x, y}] of points.entries()) {
    await touchscreen.press(id, {x, y});
    await touchscreen.move(id, {x, y: y + 80}, 16);
  }
  expect(await getPlotPoint(page, 0.4)).toEqual(points[0]);
});
