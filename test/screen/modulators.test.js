import {act, screen, within} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {Path} from 'react-native-svg';
import {
  selectEnvelope,
  selectModSlots,
  selectParams,
} from '../../src/stores/selectors';
import {getSlider, loadPatch, reportStatus} from './support/editors';
import {performAction, pressControl} from './support/panel';
import {
  VIEW_SIZES,
  advanceTime,
  renderApp,
  setLayout,
} from './support/renderApp';

const GRAPH_SIZE = {width: 364, height: 300};
const STEP = {level: 0.5, curve: 0, durationMs: 100, division: '1/8'};

const createSteps = count => ({
  steps: Array(count).fill(STEP),
  loopStart: null,
  loopEnd: null,
});

async function renderModulators({size, ...patch} = {}) {
  const {store, services} = await renderApp({size, tab: 'Modulators'});
  loadPatch(store, patch);
  setLayout(screen.getByTestId('step graph'), GRAPH_SIZE);
  await advanceTime();
  const getEnvelope = () => selectEnvelope(store.getState(), 0);
  return {store, services, getEnvelope};
}

function dragGraph(start, ...points) {
  const events = [
    {state: State.BEGAN, ...start},
    ...points.map(point => ({state: State.ACTIVE, ...point})),
  ];
  act(() => fireGestureHandler(getByGestureTestId('step drag'), events));
}

describe('an envelope', () => {
  test('the first is labelled as the amplitude', async () => {
    await renderModulators();
    expect(screen.getByText('Amplitude')).toBeOnTheScreen();
    expect(screen.queryByText(/No sustain/)).toBeNull();
  });

  test.each([
    ['No loop', 'Runs once, even if you let go'],
    ['Loop all', 'No release: stops when you let go'],
    ['Sustain step 1', 'Drag a bar, or draw across them'],
  ])('after %s, it says "%s"', async (action, expected) => {
    await renderModulators();
    await pressControl('button', 'Loop: Sustain 2');
    await pressControl('button', action);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('the amplitude says when it has no sustain', async () => {
    await renderModulators({
      envelope: {steps: [{...STEP, level: 0}, STEP], loopStart: 0, loopEnd: 0},
    });
    expect(screen.getByText(/No sustain/)).toBeOnTheScreen();
  });

  test("a drag from the middle of a bar's top edge changes only its level", async () => {
    const steps = Array.from({length: 16}, (_, index) => ({
      ...STEP,
      level: index % 2 ? 0.5 : 0.6,
    }));
    const {getEnvelope} = await renderModulators({envelope: {steps}});
    dragGraph({x: 81, y: 121}, {x: 81, y: 150}, {x: 81, y: 214});
    expect(getEnvelope().steps).toEqual(steps.with(1, {...STEP, level: 0}));
  });

  test("a tap on a bar's top left selects that bar", async () => {
    await renderModulators({envelope: createSteps(16)});
    act(() =>
      fireGestureHandler(getByGestureTestId('step tap'), [
        {state: State.BEGAN},
        {state: State.ACTIVE, x: 60, y: 121},
      ]),
    );
    expect(getSlider('Selected step')).toHaveAccessibilityValue({
      text: '2 of 16',
    });
  });

  test('a drag below a bar changes its curve', async () => {
    const {getEnvelope} = await renderModulators();
    dragGraph({x: 60, y: 280}, {x: 60, y: 270}, {x: 60, y: 100});
    expect(getEnvelope().steps[0]).toMatchObject({level: 1, curve: 1});
  });

  test('a sideways drag draws levels in one undo step', async () => {
    const {getEnvelope} = await renderModulators();
    const listLevels = () => getEnvelope().steps.map(step => step.level);
    dragGraph(
      {x: 60, y: 139},
      {x: 80, y: 139},
      {x: 180, y: 139},
      {x: 300, y: 139},
    );
    expect(listLevels()).toEqual([0.5, 0.5, 0.5]);
    await pressControl('button', 'Undo');
    expect(listLevels()).toEqual([1, 1, 0]);
  });

  test('a flick below the bars keeps scrolling', async () => {
    await renderModulators({envelope: createSteps(99)});
    const flick = {y: 250, velocityX: -4000};
    dragGraph({x: 300, y: 250}, {...flick, x: 280}, {...flick, x: 200});
    await advanceTime(4000);
    expect(getSlider('Step 48')).toBeOnTheScreen();
  });

  test('a short graph keeps its overview', async () => {
    await renderModulators({envelope: createSteps(99)});
    setLayout(screen.getByTestId('step graph'), {width: 300, height: 100});
    expect(getSlider('Visible steps')).toBeOnTheScreen();
  });

  test('the arrows select a step and edit nothing', async () => {
    await renderModulators();
    await pressControl('button', 'Next step');
    expect(getSlider('Selected step')).toHaveAccessibilityValue({
      text: '2 of 3',
    });
  });

  test('a removal that clears the loop offers Undo', async () => {
    const {getEnvelope} = await renderModulators();
    await pressControl('button', 'Next step');
    await pressControl('button', 'Remove step');
    const notice = screen.getByText('The loop is gone too');
    expect(notice).toBeOnTheScreen();
    performAction(
      screen.getAllByRole('button', {name: 'Undo'}).at(-1),
      'activate',
    );
    expect(getEnvelope()).toMatchObject({loopStart: 1, loopEnd: 1});
  });

  test('a dragged bar is one undo step', async () => {
    const {getEnvelope} = await renderModulators();
    dragGraph({x: 180, y: 100}, {x: 180, y: 150}, {x: 180, y: 200});
    expect(getEnvelope().steps[1].level).toBe(0.55);
    await pressControl('button', 'Undo');
    expect(getEnvelope().steps[1].level).toBe(1);
  });

  test('an added step is selected', async () => {
    await renderModulators();
    await pressControl('button', 'Add step');
    expect(getSlider('Selected step')).toHaveAccessibilityValue({
      text: '2 of 4',
    });
  });

  test('with one step, Remove step is disabled', async () => {
    await renderModulators({envelope: createSteps(1)});
    expect(screen.getByRole('button', {name: 'Remove step'})).toBeDisabled();
  });

  test('with 99 steps, only those in view are rendered', async () => {
    await renderModulators({envelope: createSteps(99)});
    expect(screen.getAllByLabelText(/^Step \d+$/)).toHaveLength(8);
  });

  test('one touch on the overview reaches step 99', async () => {
    await renderModulators({envelope: createSteps(99)});
    act(() =>
      fireGestureHandler(getByGestureTestId('overview drag'), [
        {state: State.BEGAN, x: GRAPH_SIZE.width - 12},
      ]),
    );
    expect(getSlider('Step 99')).toBeOnTheScreen();
  });

  test('with Sync on, a step has a division in place of its time', async () => {
    await renderModulators();
    await pressControl('switch', 'Env 1 sync');
    expect(getSlider('Step division')).toHaveAccessibilityValue({
      text: '1/64 trip',
    });
    expect(screen.queryByLabelText('Step time')).toBeNull();
  });

  test('a screen reader changes a level', async () => {
    const {services} = await renderModulators();
    performAction(getSlider('Step 3'), 'increment');
    const [, envelope] = services.audioEngine.getCalls('setEnvelope').at(-1);
    expect(envelope.steps[2].level).toBeGreaterThan(0);
  });

  test('a screen reader selects a step and changes its curve', async () => {
    const {getEnvelope} = await renderModulators();
    performAction(getSlider('Selected step'), 'increment');
    performAction(getSlider('Step curve'), 'increment');
    expect(getEnvelope().steps.map(step => step.curve > 0)).toEqual([
      false,
      true,
      false,
    ]);
  });

  test('a screen reader moves a loop marker', async () => {
    const {getEnvelope} = await renderModulators();
    performAction(getSlider('Loop start'), 'decrement');
    expect(getEnvelope()).toMatchObject({loopStart: 0, loopEnd: 1});
  });

  test('a screen reader scrolls to later steps', async () => {
    await renderModulators({envelope: createSteps(99)});
    performAction(getSlider('Visible steps'), 'increment');
    expect(getSlider('Step 12')).toBeOnTheScreen();
  });
});

describe('an LFO', () => {
  test('its preview asks the engine for the edited shape', async () => {
    const {services} = await renderModulators();
    await pressControl('radio', 'LFO 2');
    await pressControl('radio', 'Saw');
    const [shape] = services.audioEngine.getCalls('getLfoShape').at(-1);
    expect(shape).toEqual({phase: 0, shape: 0.5, skew: 1, warp: 0.5});
  });

  test('with Sync on, it has a division in place of its rate', async () => {
    await renderModulators();
    await pressControl('radio', 'LFO 1');
    await pressControl('switch', 'LFO 1 sync');
    expect(getSlider('LFO 1 division')).toBeOnTheScreen();
    expect(screen.queryByLabelText('LFO 1 rate')).toBeNull();
  });
});

describe('sample and hold', () => {
  test('its source is picked in a sheet', async () => {
    const {store} = await renderModulators();
    await pressControl('radio', 'S&H');
    await pressControl('button', 'S&H source: Noise');
    await pressControl('radio', 'Mod wheel');
    expect(selectParams(store.getState()).sh.source).toBe('modwheel');
  });

  test('it is not offered as its own source', async () => {
    await renderModulators();
    await pressControl('radio', 'S&H');
    await pressControl('button', 'S&H source: Noise');
    expect(
      within(screen.getByLabelText('Random')).queryByLabelText('S&H'),
    ).toBeNull();
  });

  test('its display asks for a note while nothing sounds', async () => {
    await renderModulators();
    await pressControl('radio', 'S&H');
    setLayout(screen.getByRole('img', {name: 'S&H output'}), GRAPH_SIZE);
    expect(screen.getByText(/^Play a note/)).toBeOnTheScreen();
  });

  test("its display draws the engine's value", async () => {
    const {services} = await renderModulators();
    await pressControl('radio', 'S&H');
    const display = screen.getByRole('img', {name: 'S&H output'});
    setLayout(display, GRAPH_SIZE);
    await reportStatus(services, {sampleHoldValue: 1});
    const line = display.findAllByType(Path).at(-1);
    // The top right corner, inside the 12-point inset.
    expect(line.props.d).toMatch(/L352.0 12.0$/);
  });
});

describe('routing', () => {
  const slot = {id: 'a', source: 'env1', destination: 'pan', amount: 40};

  test('Route adds a slot for the shown modulator', async () => {
    const {store} = await renderModulators();
    await pressControl('button', 'Route Env 1');
    await pressControl('radio', 'Cutoff 2');
    expect(selectModSlots(store.getState())).toMatchObject([
      {source: 'env1', destination: 'filters.1.cutoff'},
    ]);
  });

  test('a destination opens the Matrix', async () => {
    await renderModulators({modSlots: [slot]});
    await pressControl('button', 'Show in Matrix: Grain pan · +80%');
    expect(screen.getByRole('tab', {name: 'Matrix'})).toBeSelected();
  });

  test('a tablet suggests a first destination', async () => {
    const {store} = await renderModulators({size: VIEW_SIZES.tablet});
    await pressControl('button', 'Grain position');
    expect(selectModSlots(store.getState())).toMatchObject([
      {source: 'env1', destination: 'position'},
    ]);
  });

  test('a tablet edits the amount beside the modulator', async () => {
    const {store} = await renderModulators({
      size: VIEW_SIZES.tablet,
      modSlots: [slot],
    });
    performAction(getSlider('Env 1 to Grain pan amount'), 'increment');
    expect(selectModSlots(store.getState())[0].amount).toBe(45);
  });
});
