import {waitUntil} from '../support/waitUntil';
import {getPoint, openTab} from './support/app';
import {
  dragBy,
  getControl,
  getValueText,
  openAppWithPatch,
} from './support/editors';

const STEP = {level: 0.5, curve: 0, durationMs: 100, division: '1/8'};

async function openModulators(envelope) {
  const session = await openAppWithPatch({envelope});
  await openTab(session.page, 'Modulators');
  return session;
}

test('Acceptance check 5: Matrix jump', async () => {
  const modSlots = Array.from({length: 20}, (_, index) => ({
    id: `slot-${index}`,
    source: 'lfo1',
    destination: index === 16 ? 'filters.1.cutoff' : 'pan',
    amount: 10,
  }));
  const {page, touchscreen} = await openAppWithPatch({modSlots});
  await getControl(page, 'radio', 'Filter').tap();
  await touchscreen.press(
    1,
    await getPoint(getControl(page, 'slider', 'Cutoff 2'), 0.5, 0.3),
  );
  const row = getControl(page, 'listitem', 'LFO 1 to Cutoff 2');
  await row.waitFor();
  await touchscreen.release(1);

  const list = await getControl(page, 'list', 'Modulation slots').boundingBox();
  const isInsideList = ({y, height}) =>
    y >= list.y && y + height <= list.y + list.height;
  await waitUntil(() => row.boundingBox(), isInsideList);
  expect(await row.getAttribute('aria-selected')).toBe('true');
});

test('Acceptance check 11: Envelope step limit', async () => {
  const {page, touchscreen} = await openModulators({
    steps: Array(98).fill(STEP),
  });
  const addButton = getControl(page, 'button', 'Add step');
  await addButton.tap();
  await page.getByText('2 of 99').waitFor();
  await touchscreen.press(1, await getPoint(addButton));
  await touchscreen.release(1);
  expect(await addButton.isDisabled()).toBe(true);
  expect(await getValueText(page, 'Selected step')).toBe('2 of 99');
});

test('touch drags a curve handle, a bar and a loop marker', async () => {
  const {page, touchscreen} = await openModulators();
  const getSliderPoint = name => getPoint(getControl(page, 'slider', name));
  await dragBy(
    touchscreen,
    await getPoint(page.getByTestId('Step 1 curve handle')),
    {y: -200},
  );
  await dragBy(touchscreen, await getSliderPoint('Step 2'), {y: 200});
  await dragBy(touchscreen, await getSliderPoint('Loop start'), {x: -100});
  await getControl(page, 'button', 'Loop: Loop 1–2').waitFor();
  expect(parseInt(await getValueText(page, 'Step 2'), 10)).toBeLessThan(50);
  await getControl(page, 'slider', 'Step 1').tap();
  await page.getByText('1 of 3').waitFor();
  expect(await getValueText(page, 'Step curve')).toBe('+1');
});
