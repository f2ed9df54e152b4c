import {waitUntil} from '../support/waitUntil';
import {getPoint, openTab} from './support/app';
import {
  dragBy,
  getControl,
  getValueText,
  openAppWithPatch,
} from './support/editors';
import {restOnKnob} from './support/playing';

const STEP = {level: 0.5, curve: 0, durationMs: 100, division: '1/8'};

async function openModulators(envelope) {
  const session = await openAppWithPatch({envelope});
  await openTab(session.page, 'Modulators');
  return session;
}

test('Acceptance check 5: a long press on a knob opens the Matrix with its row in view', async () => {
  const modSlots = Array.from({length: 20}, (_, index) => ({
    id: `slot-${index}`,
    source: 'lfo1',
    destination: index === 16 ? 'filters.1.cutoff' : 'pan',
    amount: 10,
  }));
  const {page, touchscreen} = await openAppWithPatch({modSlots});
  await getControl(page, 'radio', 'Filter').tap();
  await restOnKnob({page, touchscreen}, 'Cutoff 2');
  await touchscreen.release(0);
  const row = getControl(page, 'listitem', 'LFO 1 to Cutoff 2');
  await row.waitFor();

  const list = await getControl(page, 'list', 'Modulation slots').boundingBox();
  const isInsideList = ({y, height}) =>
    y >= list.y && y + height <= list.y + list.height;
  await waitUntil(() => row.boundingBox(), isInsideList);
  expect(await row.getAttribute('aria-selected')).toBe('true');
});

test('Acceptance check 11: an envelope with 99 steps disables Add step', async () => {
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

test('dragging the curve handle bends its step', async () => {
  const {page, touchscreen} = await openModulators();
  await dragBy(touchscreen, await getPoint(page.getByTestId('curve handle')), {
    y: -200,
  });
  expect(
    await waitUntil(
      () => getValueText(page, 'Step curve'),
      text => text === '+1',
    ),
  ).toBe('+1');
});

test('dragging a bar by its top edge lowers it', async () => {
  const {page, touchscreen} = await openModulators();
  await dragBy(
    touchscreen,
    await getPoint(page.getByTestId('Step 2 level handle')),
    {y: 250},
  );
  expect(
    await waitUntil(
      () => getValueText(page, 'Step 2'),
      text => text === '0%',
    ),
  ).toBe('0%');
});

test('dragging a loop flag moves the loop', async () => {
  const {page, touchscreen} = await openModulators();
  const flag = await getPoint(
    getControl(page, 'slider', 'Loop start'),
    0.5,
    0.03,
  );
  await dragBy(touchscreen, flag, {x: -100});
  expect(await getControl(page, 'button', 'Loop: Loop 1–2').innerText()).toBe(
    'Loop 1–2',
  );
});

test('the controller list opens at the selection', async () => {
  const modSlots = [{id: 'a', source: 'cc118', destination: 'pan', amount: 10}];
  const {page} = await openAppWithPatch({modSlots});
  await openTab(page, 'Matrix');
  await getControl(page, 'button', 'Source: CC 118').tap();
  await getControl(page, 'radio', 'CC 118').waitFor();
  const bottom = await waitUntil(
    async () => (await getPoint(getControl(page, 'radio', 'CC 118'), 0.5, 1)).y,
    y => y < page.viewportSize().height,
  );
  expect(bottom).toBeGreaterThan(0);
});
