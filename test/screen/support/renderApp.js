import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import App from '../../../src/App';
import {createFakeServices} from '../../fakes/services';

export const VIEW_SIZES = {
  smallPhone: {width: 320, height: 568},
  phone: {width: 390, height: 844},
  phoneLandscape: {width: 844, height: 390},
  tablet: {width: 1180, height: 820},
};

/** Jest has no layout pass, so a test reports a view's size itself. */
export function setLayout(element, size) {
  fireEvent(element, 'layout', {nativeEvent: {layout: {x: 0, y: 0, ...size}}});
}

/** Runs the fake timers for `durationMs`, and the promises that they start. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function openTab(name) {
  fireEvent.press(screen.getByRole('tab', {name}));
  await advanceTime();
}

/** Renders the whole app on the fakes; returns `{store, services}`. */
export async function renderApp({
  size = VIEW_SIZES.phone,
  services = createFakeServices(),
  tab,
} = {}) {
  render(<App services={services} />);
  setLayout(screen.getByTestId('root'), size);
  await screen.findByRole('tab', {name: 'Synth'});
  await advanceTime();
  if (tab) {
    await openTab(tab);
  }
  return {store: screen.UNSAFE_getByType(Provider).props.store, services};
}
