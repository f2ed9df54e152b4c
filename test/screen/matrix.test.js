import {act, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {selectModSlots} from '../../src/stores/selectors';
import {
  fireSlider,
  fireSliderTouch,
  getSlider,
  loadPatch,
  reportStatus,
} from './support/editors';
import {
  listRenderedElements,
  performAction,
  pressControl,
} from './support/panel';
import {advanceTime, openTab, renderApp, setLayout} from './support/renderApp';

const AMOUNT = 'LFO 1 to Grain pan amount';

function createSlots(count, destinationsByIndex = {}) {
  return Array.from({length: count}, (_, index) => ({
    id: `slot-${index}`,
    source: 'lfo1',
    destination: destinationsByIndex[index] ?? 'pan',
    amount: 10,
  }));
}

async function layOutList() {
  setLayout(screen.getByTestId('slot list'), {width: 366, height: 480});
  await advanceTime();
}

async function renderWithSlots(modSlots, tab) {
  const {store, services} = await renderApp({tab});
  loadPatch(store, {modSlots});
  return {services, getSlots: () => selectModSlots(store.getState())};
}

async function renderMatrix(modSlots) {
  const app = await renderWithSlots(modSlots, 'Matrix');
  await layOutList();
  return app;
}

/** Jumps from the knob of `lfos.0.skew` before the Matrix was ever shown. */
async function jumpToMatrix(modSlots) {
  const app = await renderWithSlots(modSlots, 'Modulators');
  await pressControl('radio', 'LFO 1');
  performAction(getSlider('LFO 1 skew'), 'longpress');
  await advanceTime();
  await layOutList();
  return app;
}

const listHighlightedRows = () =>
  screen
    .getAllByLabelText(/^LFO 1 to (Grain pan|LFO 1 skew)$/)
    .filter(row => row.props['aria-selected'])
    .map(row => row.props['aria-label']);

describe('with no slots', () => {
  test('a suggestion adds its slot', async () => {
    const {getSlots} = await renderMatrix([]);
    expect(screen.getByText('No modulation yet')).toBeOnTheScreen();
    await pressControl('button', 'Scatter in stereo');
    expect(getSlots()).toMatchObject([{source: 'sh', destination: 'pan'}]);
  });

  test('Add slot shows a row that changes no sound yet', async () => {
    await renderMatrix([]);
    await pressControl('button', 'Add slot');
    expect(getSlider(/amount$/)).toHaveAccessibilityValue({
      text: 'No change, 0',
    });
  });
});

describe('a row', () => {
  test.each([
    ['source', 'Source: LFO 1', 'Pressure', 'pressure'],
    ['destination', 'Destination: Grain pan', 'Reverb mix', 'reverbMix'],
  ])('its %s is picked in a sheet', async (field, button, option, expected) => {
    const {getSlots} = await renderMatrix(createSlots(1));
    await pressControl('button', button);
    await pressControl('radio', option);
    expect(getSlots()[0][field]).toBe(expected);
  });

  test('one drag of its slider is one undo step', async () => {
    const {getSlots} = await renderMatrix(createSlots(1));
    fireSliderTouch(AMOUNT, 'touchStart');
    fireSlider(AMOUNT, 'onValueChange', -20);
    // iOS ends the thumb's own tracking when its pan recognizer begins.
    fireSlider(AMOUNT, 'onSlidingComplete');
    fireSlider(AMOUNT, 'onValueChange', -64);
    expect(getSlots()[0].amount).toBe(-64);
    await pressControl('button', 'Undo');
    expect(getSlots()[0].amount).toBe(10);
  });

  test('a second drag of its slider is another undo step', async () => {
    const {getSlots} = await renderMatrix(createSlots(1));
    [-20, -64].forEach(amount => {
      fireSliderTouch(AMOUNT, 'touchStart');
      fireSlider(AMOUNT, 'onValueChange', amount);
      fireSliderTouch(AMOUNT, 'touchEnd');
    });
    await pressControl('button', 'Undo');
    expect(getSlots()[0].amount).toBe(-20);
  });

  test('a vertical swipe on its slider leaves the amount', async () => {
    const {getSlots} = await renderMatrix(createSlots(1));
    fireSliderTouch(AMOUNT, 'touchStart');
    fireSlider(AMOUNT, 'onValueChange', 14);
    fireSliderTouch(AMOUNT, 'touchMove', {x: 2, y: 9});
    fireSlider(AMOUNT, 'onSlidingComplete');
    fireSlider(AMOUNT, 'onValueChange', 18);
    fireSliderTouch(AMOUNT, 'touchEnd');
    expect(getSlots()[0].amount).toBe(10);
  });

  describe('on Android', () => {
    let platform;
    beforeEach(() => {
      platform = jest.replaceProperty(Platform, 'OS', 'android');
    });
    afterEach(() => platform.restore());

    test('a pan gesture drags its slider', async () => {
      const {getSlots} = await renderMatrix(createSlots(1));
      // The 20-point thumb travels 200 points, from x = 10.
      setLayout(getSlider(AMOUNT), {width: 220, height: 44});
      act(() =>
        fireGestureHandler(getByGestureTestId(`${AMOUNT} pan`), [
          {state: State.ACTIVE, x: 100},
          {state: State.ACTIVE, x: 60},
        ]),
      );
      expect(getSlots()[0].amount).toBe(-50);
    });
  });

  test('a screen reader changes its amount', async () => {
    const {services} = await renderMatrix(createSlots(1));
    performAction(getSlider(AMOUNT), 'decrement');
    const [slots] = services.audioEngine.getCalls('setModSlots').at(-1);
    expect(slots[0].amount).toBe(5);
  });

  test('to a pitch moves in whole semitones', async () => {
    const {getSlots} = await renderMatrix(createSlots(1, {0: 'grainPitch'}));
    fireSlider('LFO 1 to Grain pitch amount', 'onValueChange', 12);
    expect(getSlots()[0].amount).toBe(12.5);
    expect(screen.getByText('+12 st')).toBeOnTheScreen();
  });

  test('to a synced rate is marked as inactive', async () => {
    await renderWithSlots(createSlots(1, {0: 'lfos.0.rateHz'}), 'Modulators');
    await pressControl('radio', 'LFO 1');
    await pressControl('switch', 'LFO 1 sync');
    await openTab('Matrix');
    await layOutList();
    expect(getSlider(/amount$/)).toHaveAccessibilityValue({
      text: 'Inactive, Sync is on',
    });
  });

  test('Delete removes only that slot', async () => {
    const {getSlots} = await renderMatrix(createSlots(2, {1: 'shape'}));
    await pressControl('button', 'Delete LFO 1 to Grain pan');
    expect(getSlots()).toMatchObject([{destination: 'shape'}]);
  });

  test('a change of amount renders no other row', async () => {
    await renderMatrix(createSlots(128, {0: 'shape'}));
    const elements = await listRenderedElements(() =>
      fireSlider('LFO 1 to Grain shape amount', 'onValueChange', 50),
    );
    const labels = elements.map(({props}) => props['aria-label']);
    expect(labels).toContain('LFO 1 to Grain shape');
    expect(labels).not.toContain('LFO 1 to Grain pan');
  });
});

describe('Learn', () => {
  async function startLearning() {
    const app = await renderMatrix(createSlots(1));
    await reportStatus(app.services, {
      lastController: {number: 7, eventCount: 3},
    });
    await pressControl('button', 'Source: LFO 1');
    await pressControl('switch', 'Learn');
    return app;
  }

  test('takes the controller that moves', async () => {
    const {services, getSlots} = await startLearning();
    await reportStatus(services, {lastController: {number: 21, eventCount: 4}});
    expect(getSlots()[0].source).toBe('cc21');
  });

  test('ignores a controller that moved earlier', async () => {
    const {getSlots} = await startLearning();
    await advanceTime(500);
    expect(getSlots()[0].source).toBe('lfo1');
  });
});

test('a full matrix says so and disables Add slot', async () => {
  await renderMatrix(createSlots(128));
  expect(screen.getByText(/The matrix is full/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Add slot'})).toBeDisabled();
});

describe('a jump', () => {
  const slots = createSlots(128, {90: 'lfos.0.skew', 92: 'lfos.0.skew'});

  test("shows and highlights the destination's rows", async () => {
    await jumpToMatrix(slots);
    expect(listHighlightedRows()).toEqual(Array(2).fill('LFO 1 to LFO 1 skew'));
  });

  test('is forgotten after another tab was shown', async () => {
    await jumpToMatrix(createSlots(1, {0: 'lfos.0.skew'}));
    await openTab('Modulators');
    await openTab('Matrix');
    expect(listHighlightedRows()).toEqual([]);
  });

  test('offers a slot when the destination has none', async () => {
    const {getSlots} = await jumpToMatrix([]);
    await pressControl('button', 'Modulate LFO 1 skew');
    await pressControl('radio', 'Velocity');
    expect(getSlots()).toMatchObject([
      {source: 'velocity', destination: 'lfos.0.skew'},
    ]);
  });

  test('gives Add slot its destination', async () => {
    const {getSlots} = await jumpToMatrix([]);
    await pressControl('button', 'Add slot');
    expect(getSlots()).toMatchObject([{destination: 'lfos.0.skew'}]);
  });

  test('adds one slot for a learned controller', async () => {
    const {services, getSlots} = await jumpToMatrix([]);
    await pressControl('button', 'Modulate LFO 1 skew');
    await pressControl('switch', 'Learn');
    await reportStatus(services, {lastController: {number: 21, eventCount: 1}});
    expect(getSlots()).toHaveLength(1);
  });
});
