import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import App from '../../../src/App';
import {MeasuredView} from '../../../src/components/common/MeasuredView';
import {loadPatch} from './editors';
import {advanceTime, renderApp, setLayout} from './renderApp';

// The Panel, its display and the display's picture, which nest in this order.
const MEASURED_SIZES = [
  {width: 366, height: 560},
  {width: 366, height: 260},
  {width: 364, height: 180},
];

/** Reports sizes for the Panel's views; call it again after a new one mounts. */
export function layOutPanel() {
  MEASURED_SIZES.forEach((size, depth) => {
    const view = screen.UNSAFE_getAllByType(MeasuredView)[depth];
    if (view) {
      setLayout(view.children[0], size);
    }
  });
}

/** Renders the Synth tab with the default patch, which has no sample. */
export async function renderPanel(options) {
  const {store, services} = await renderApp(options);
  loadPatch(store, {});
  layOutPanel();
  return {store, services, audioEngine: services.audioEngine};
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, {name}));
  await advanceTime();
}

export function openSection(name) {
  const chips = within(screen.getByLabelText('Section'));
  fireEvent.press(chips.getByRole('radio', {name}));
}

/** Calls a multi-touch gesture's handler, which fireGestureHandler cannot. */
export async function sendTouchEvent(
  gestureTestId,
  handlerName,
  pointer,
  manager = {activate() {}, end() {}},
) {
  getByGestureTestId(gestureTestId).handlers[handlerName](
    {changedTouches: [pointer], numberOfTouches: 1},
    manager,
  );
  await advanceTime();
}

export function performAction(element, actionName) {
  fireEvent(element, 'accessibilityAction', {nativeEvent: {actionName}});
}

export function setAppState(state) {
  const {appState} = screen.UNSAFE_getByType(App).props.services;
  act(() => appState.setActive(state === 'active'));
}

/**
 * Returns the host elements that React rendered during `runAction`. A render
 * gives an element a new props object, even when the values are the same.
 */
export async function listRenderedElements(runAction) {
  const listElements = () =>
    screen.UNSAFE_root.findAll(({type}) => typeof type === 'string');
  // Lets the navigator's own start-up timers finish.
  await advanceTime(100);
  const previousProps = new Set(listElements().map(({props}) => props));
  await runAction();
  return listElements().filter(({props}) => !previousProps.has(props));
}
