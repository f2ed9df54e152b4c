import {act, fireEvent, screen} from '@testing-library/react-native';
import {createLibraryDriver} from '../../unit/presets/support/library';
import {pressControl} from './panel';
import {advanceTime, renderApp, setLayout} from './renderApp';

export const press = (name, role = 'button') => pressControl(role, name);

export async function openPresets(options) {
  const app = createLibraryDriver(
    await renderApp({tab: 'Presets', ...options}),
  );
  setLayout(screen.getByTestId('preset list area'), {width: 366, height: 440});
  await advanceTime();
  return app;
}

export async function openUserPresets(...names) {
  const app = await openPresets();
  for (const name of names) {
    await act(() => app.saveAs(name));
  }
  await press('User', 'radio');
  return app;
}

export async function chooseRowAction(name, action) {
  await press(`Actions for ${name}`);
  await press(action);
}

export const typeText = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
export const listRowLabels = () =>
  screen.queryAllByLabelText(/^Load /).map(row => row.props['aria-label']);
export const expectText = text =>
  expect(screen.getByText(text)).toBeOnTheScreen();
export const failCall = (service, name) =>
  jest.spyOn(service, name).mockRejectedValue(new Error('Disk full'));
