import {act, screen} from '@testing-library/react-native';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {MeasuredView} from '../../src/components/common/MeasuredView';
import {paramsChanged} from '../../src/stores/slices/patch';
import {
  listRenderedElements,
  performAction,
  pressControl,
  renderPanel,
  sendTouchEvent,
  setAppState,
} from './support/panel';
import {
  advanceTime,
  openTab,
  renderApp,
  setLayout,
  VIEW_SIZES,
} from './support/renderApp';

// Eleven rows of 50 points.
const SURFACE_SIZE = {width: 400, height: 550};
const C3_POINT = {id: 0, x: 100, y: 525};
const POLL_MS = 40;

function layOutSurface() {
  const views = screen.UNSAFE_getAllByType(MeasuredView);
  setLayout(views[1].children[0], SURFACE_SIZE);
}

async function openPlayView() {
  await pressControl('button', 'Play');
  layOutSurface();
  await advanceTime();
}

async function renderPlayView() {
  const app = await renderPanel();
  await openPlayView();
  return {...app, listVoices: () => app.audioEngine.getStatus().voices};
}

const touchSurface = (handlerName, point = C3_POINT) =>
  sendTouchEvent('play surface', handlerName, point);

async function latchRing() {
  await pressControl('switch', 'Hold');
  await touchSurface('onTouchesDown');
  await touchSurface('onTouchesUp');
  await advanceTime(POLL_MS);
}

test('Play replaces the cards and the keyboard with the surface', async () => {
  await renderPlayView();
  expect(screen.getByLabelText('Play surface')).toBeVisible();
  expect(screen.queryByLabelText('Section')).toBeNull();
  expect(screen.queryByTestId('keys')).toBeNull();
});

test('five knobs, Record and Panic stay within reach', async () => {
  await renderPlayView();
  expect(screen.getAllByRole('adjustable')).toHaveLength(5);
  expect(screen.getByRole('button', {name: 'Record'})).toBeVisible();
  expect(screen.getByRole('button', {name: 'Panic'})).toBeVisible();
});

test('the other tabs keep their keyboard', async () => {
  await renderPlayView();
  await openTab('Matrix');
  expect(screen.getByTestId('keys')).toBeVisible();
});

test('a finger reaches the engine without changing the store', async () => {
  const {store, listVoices} = await renderPlayView();
  const state = store.getState();
  await touchSurface('onTouchesDown');
  await touchSurface('onTouchesMove', {...C3_POINT, x: 200, y: 475});
  expect(listVoices()).toMatchObject([{note: 51, position: 0.5}]);
  expect(store.getState()).toBe(state);
});

test('a finger that moves along its row renders nothing', async () => {
  await renderPlayView();
  await touchSurface('onTouchesDown');
  const renderedElements = await listRenderedElements(async () => {
    await touchSurface('onTouchesMove', {...C3_POINT, x: 300});
    await advanceTime(POLL_MS);
  });
  expect(renderedElements).toHaveLength(0);
});

test('the chosen key and scale set the rows', async () => {
  const {listVoices} = await renderPlayView();
  await pressControl('button', 'Key and scale: C minor pentatonic');
  await pressControl('radio', 'D');
  await pressControl('radio', 'Major pentatonic');
  await touchSurface('onTouchesDown', {...C3_POINT, y: 425});
  expect(listVoices()).toMatchObject([{note: 54}]);
});

test('a lifted finger stays as a named ring under Hold', async () => {
  await renderPlayView();
  await latchRing();
  expect(
    screen.getByTestId('latched ring', {includeHiddenElements: true}),
  ).toHaveTextContent('C3');
});

test.each([
  ['a cancelled touch', () => touchSurface('onTouchesCancelled')],
  ['going to the background', () => setAppState('background')],
  [
    'a refused gesture',
    () => getByGestureTestId('play surface').handlers.onFinalize(),
  ],
])('a held finger is silent after %s', async (_, interrupt) => {
  const {listVoices} = await renderPlayView();
  await touchSurface('onTouchesDown');
  await interrupt();
  await advanceTime();
  expect(listVoices()).toEqual([]);
});

test.each([
  ['a tab change', () => openTab('Matrix')],
  ['closing the Play view', () => pressControl('button', 'Close Play view')],
  ['closing the whole view', () => screen.unmount()],
  [
    'a rotation',
    () => setLayout(screen.getByTestId('root'), VIEW_SIZES.phoneLandscape),
  ],
  [
    'an interruption',
    engine =>
      act(() => engine.emit({type: 'audioState', state: 'interrupted'})),
  ],
])('neither a ring nor a finger sounds after %s', async (_, interrupt) => {
  const {audioEngine, listVoices} = await renderPlayView();
  await latchRing();
  await touchSurface('onTouchesDown', {id: 1, x: 300, y: 100});
  await interrupt(audioEngine);
  expect(listVoices()).toEqual([]);
});

test("a screen reader's double tap plays a row for a moment", async () => {
  const {listVoices} = await renderPlayView();
  performAction(screen.getByRole('button', {name: 'E♭4'}), 'activate');
  expect(listVoices()).toMatchObject([{note: 63}]);
  await advanceTime(1000);
  expect(listVoices()).toEqual([]);
});

test.each([
  ['Wave', true],
  ['Env', false],
  ['LFO', false],
])('with %s as the display, it polls grains: %s', async (name, expected) => {
  const {audioEngine} = await renderPanel();
  await pressControl('radio', name);
  await openPlayView();
  audioEngine.clearCalls();
  await advanceTime(POLL_MS);
  expect(audioEngine.getCalls('getGrains').length > 0).toBe(expected);
});

test('Show grains returns the display to Wave', async () => {
  const {store} = await renderPanel();
  await pressControl('radio', 'Env');
  await openPlayView();
  await pressControl('button', 'Show grains');
  expect(store.getState().settings.mainDisplay).toBe('wave');
});

test('the waveform behind the rows is that of the region', async () => {
  const {store, services, audioEngine} = await renderPanel();
  services.filePicker.queueFiles({'glass.wav': 'RIFF'});
  await pressControl('button', 'Load sample');
  await screen.findByText('0.10 s');
  act(() => {
    store.dispatch(paramsChanged({values: {regionStart: 0.5, regionEnd: 1}}));
  });
  await openPlayView();
  const [[{startSeconds, endSeconds}]] = audioEngine.getCalls('getWaveform');
  expect(startSeconds / endSeconds).toBe(0.5);
});

test('with nothing to play, it offers the oscillator', async () => {
  await renderPlayView();
  await pressControl('button', 'Inject oscillator');
  expect(screen.queryByRole('button', {name: 'Inject oscillator'})).toBeNull();
});

test('the view and its scale are back after a restart', async () => {
  const {services} = await renderPlayView();
  await pressControl('button', 'Key and scale: C minor pentatonic');
  await pressControl('radio', 'Dorian');
  await advanceTime(POLL_MS);
  screen.unmount();
  await renderApp({services});
  setLayout(screen.UNSAFE_getByType(MeasuredView).children[0], SURFACE_SIZE);
  expect(
    screen.getByRole('button', {name: 'Key and scale: C dorian'}),
  ).toBeVisible();
});
