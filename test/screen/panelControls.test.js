import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {getAnimatedStyle} from 'react-native-reanimated';
import {PANEL_SECTIONS} from '../../src/constants/panelSections';
import {PARAMETERS} from '../../src/constants/parameters';
import {selectParam} from '../../src/stores/selectors';
import {modSlotAdded} from '../../src/stores/slices/patch';
import {getSlider, loadPatch, reportStatus} from './support/editors';
import {
  listRenderedElements,
  openSection,
  performAction,
  pressControl,
  renderPanel,
} from './support/panel';
import {advanceTime, VIEW_SIZES} from './support/renderApp';

const MODULATOR_PATH = /^(envelopes|lfos|sh)\./;
// A division replaces its knob while synced; the rest are in the sample sheet.
const HIDDEN_PATHS = [
  'delayDivision',
  'grainRateDivision',
  'beatCount',
  'sampleKind',
];
const PANEL_LABELS = PARAMETERS.filter(
  ({path}) => !MODULATOR_PATH.test(path) && !HIDDEN_PATHS.includes(path),
).map(({label}) => label);

function listShownLabels() {
  return screen
    .getAllByLabelText(/./)
    .map(({props}) => props['aria-label'])
    .map(label => label.split(':')[0]);
}

/** Opens each card of each stack on screen in turn. */
function listLabelsOfAllCards() {
  const shownLabels = listShownLabels();
  const stackedLabels = screen
    .queryAllByLabelText('Card')
    .flatMap(titles => within(titles).getAllByRole('radio'))
    .flatMap(title => {
      fireEvent.press(title);
      return listShownLabels();
    });
  return [...shownLabels, ...stackedLabels];
}

/** Drags upward through each of `distances`, in points from the start. */
async function dragKnob(label, distances) {
  const events = [0, ...distances].map(distance => ({
    translationX: 0,
    translationY: -distance,
  }));
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`${label} drag`), events),
  );
  await advanceTime();
}

async function fireGesture(testId) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId)));
  await advanceTime();
}

async function typeValue(knobLabel, fieldLabel, text) {
  performAction(getSlider(knobLabel), 'activate');
  fireEvent.changeText(screen.getByLabelText(fieldLabel), text);
  await pressControl('button', 'Set');
}

describe('every parameter outside the modulators has a control', () => {
  test("in a phone's sections", async () => {
    await renderPanel();
    const labels = PANEL_SECTIONS.flatMap(({label}) => {
      openSection(label);
      return listLabelsOfAllCards();
    });
    expect(labels).toEqual(expect.arrayContaining(PANEL_LABELS));
  });

  test("in a tablet's cards", async () => {
    await renderPanel({size: VIEW_SIZES.tablet});
    expect(listLabelsOfAllCards()).toEqual(
      expect.arrayContaining(PANEL_LABELS),
    );
  });
});

describe('a knob', () => {
  test('sends a drag to the engine', async () => {
    const {audioEngine} = await renderPanel();
    await dragKnob('Grain shape', [20, 40]);
    expect(audioEngine.getCalls('setParam')).toEqual([
      ['shape', 0.6],
      ['shape', 0.7],
    ]);
  });

  test('makes one undo step of each drag', async () => {
    const {store} = await renderPanel();
    await dragKnob('Grain shape', [20, 40]);
    await dragKnob('Grain shape', [20, 40]);
    await pressControl('button', 'Undo');
    expect(selectParam(store.getState(), 'shape')).toBe(0.7);
  });

  test("renders only its own parameter's components in a drag", async () => {
    await renderPanel({size: VIEW_SIZES.tablet});
    // The first edit also lights the preset bar's unsaved dot and Undo.
    await dragKnob('Grain shape', [10]);
    const renderedElements = await listRenderedElements(() =>
      dragKnob('Grain shape', [20, 40]),
    );
    const knobElements = getSlider('Grain shape').findAll(() => true);
    expect(renderedElements.length).toBeGreaterThan(0);
    expect(
      renderedElements.filter(element => !knobElements.includes(element)),
    ).toHaveLength(0);
  });

  test('resets with a tick on a double tap', async () => {
    const {store, services} = await renderPanel();
    await dragKnob('Grain shape', [40]);
    await fireGesture('Grain shape double tap');
    expect(selectParam(store.getState(), 'shape')).toBe(0.5);
    expect(services.haptics.tick).toHaveBeenCalledTimes(1);
  });

  test('turns, and stays on the Synth tab, in a drag after a rest', async () => {
    const {store} = await renderPanel();
    const {handlers} = getByGestureTestId('Grain shape long press');
    await dragKnob('Grain shape', [40]);
    handlers.onEnd({}, true);
    await advanceTime();
    expect(selectParam(store.getState(), 'shape')).toBe(0.7);
    expect(screen.getByRole('tab', {name: 'Synth'})).toBeSelected();
  });

  test('opens the Matrix when a long press ends without movement', async () => {
    await renderPanel();
    await fireGesture('Grain shape long press');
    expect(screen.getByRole('tab', {name: 'Matrix'})).toBeSelected();
  });

  test("follows a screen reader's increment", async () => {
    await renderPanel();
    performAction(getSlider('Grain pitch'), 'increment');
    expect(getSlider('Grain pitch')).toHaveAccessibilityValue({text: '+1 st'});
  });

  test('takes a typed value', async () => {
    const {store} = await renderPanel();
    await typeValue('Grain length', 'Milliseconds', '0.38 s');
    expect(selectParam(store.getState(), 'length')).toBe(380);
  });

  test('keeps its value when the typed one is out of range', async () => {
    const {store} = await renderPanel();
    await typeValue('Grain length', 'Milliseconds', '5000');
    expect(screen.getByText('Enter a value from 1 ms to 1 s.')).toBeVisible();
    expect(selectParam(store.getState(), 'length')).toBe(200);
  });

  test('gains a modulation ring when a slot targets it', async () => {
    const {store} = await renderPanel();
    const slot = {id: 'slot', source: 'lfo1', destination: 'pan', amount: 20};
    act(() => {
      store.dispatch(modSlotAdded({slot}));
    });
    const rings = screen.getAllByTestId(/ modulation$/);
    expect(rings.map(ring => ring.props.testID)).toEqual(['pan modulation']);
  });

  test("moves its ring's dot to the engine's modulated value", async () => {
    const app = await renderPanel();
    const slot = {id: 'slot', source: 'lfo1', destination: 'pan', amount: 50};
    loadPatch(app.store, {modSlots: [slot]});
    await reportStatus(app, {modulatedPositions: {pan: 1}});
    const {transform} = getAnimatedStyle(screen.getByTestId('pan live value'));
    // The dial ends 135 degrees from the top.
    expect(transform[0]).toEqual({rotate: '2.36rad'});
  });

  test('shows its new value while the finger is still down', async () => {
    await renderPanel();
    const {handlers} = getByGestureTestId('Grain shape drag');
    handlers.onStart();
    await advanceTime();
    handlers.onChange({changeY: -40, translationX: 0});
    await advanceTime();
    await advanceTime(100);
    expect(getSlider('Grain shape')).toHaveAccessibilityValue({text: '70%'});
  });
});

test.each([
  ['Attack', 'envelopes.0.steps.0.durationMs'],
  ['Release', 'envelopes.0.steps.2.durationMs'],
])('%s edits %s', async (label, path) => {
  const {store} = await renderPanel();
  openSection('Voice');
  await typeValue(label, 'Milliseconds', '750');
  expect(selectParam(store.getState(), path)).toBe(750);
});

test('a synced delay turns through divisions', async () => {
  const {store} = await renderPanel();
  openSection('FX');
  await pressControl('switch', 'Delay sync');
  performAction(getSlider('Delay division'), 'increment');
  expect(selectParam(store.getState(), 'delayDivision')).toBe('1/4');
});

test('a synced grain rate turns through divisions', async () => {
  const {store} = await renderPanel();
  openSection('Source');
  await pressControl('radio', 'Sample');
  await pressControl('switch', 'Grain rate sync');
  openSection('Grain');
  expect(getSlider('Grain rate division')).toHaveAccessibilityValue({
    text: selectParam(store.getState(), 'grainRateDivision'),
  });
});

test("a tap on a filter's type steps to the next type", async () => {
  const {audioEngine} = await renderPanel();
  openSection('Filter');
  await pressControl('button', 'Filter 2 type: LP');
  expect(audioEngine.getCalls('setParam')).toEqual([['filters.1.type', 'hp']]);
});
