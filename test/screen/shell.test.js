import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {selectParam} from '../../src/stores/selectors';
import {noticeShown} from '../../src/stores/slices/notice';
import {paramChanged} from '../../src/stores/slices/patch';
import {pressControl, renderPanel} from './support/panel';
import {advanceTime, openTab, renderApp, VIEW_SIZES} from './support/renderApp';

test.each(Object.keys(VIEW_SIZES))(
  'a %s view has the five tabs',
  async name => {
    await renderApp({size: VIEW_SIZES[name]});
    const labels = screen
      .getAllByRole('tab')
      .map(tab => tab.props['aria-label']);
    expect(labels).toEqual([
      'Synth',
      'Modulators',
      'Matrix',
      'Presets',
      'Settings',
    ]);
  },
);

test('a pressed tab becomes the selected one', async () => {
  await renderApp();
  await openTab('Matrix');
  expect(screen.getByRole('tab', {name: 'Matrix'})).toBeSelected();
});

test('Undo reverts the last edit', async () => {
  const {store} = await renderApp();
  const originalValue = selectParam(store.getState(), 'pan');
  act(() => store.dispatch(paramChanged({path: 'pan', value: 0.77})));
  fireEvent.press(screen.getByRole('button', {name: 'Undo'}));
  expect(selectParam(store.getState(), 'pan')).toBe(originalValue);
});

test('a notice appears and then goes away', async () => {
  const {store} = await renderApp();
  act(() => store.dispatch(noticeShown({message: 'Saved'})));
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  await advanceTime(4100);
  expect(screen.queryByText('Saved')).toBeNull();
});

test('a notice is announced to screen readers', async () => {
  const {store} = await renderApp();
  act(() => store.dispatch(noticeShown({message: 'Copied'})));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Copied',
  );
});

test('an error outlasts the timeout of the notice that it replaces', async () => {
  const {store} = await renderApp();
  act(() => store.dispatch(noticeShown({message: 'Saved'})));
  act(() => store.dispatch(noticeShown({kind: 'error', message: 'Failed'})));
  await advanceTime(7000);
  expect(screen.getByText('Failed')).toBeOnTheScreen();
});

describe('after a render error', () => {
  async function renderWithError() {
    const app = await renderPanel();
    act(() => app.store.dispatch(paramChanged({path: 'pan', value: 0.77})));
    const getLfoShape = jest
      .spyOn(app.audioEngine, 'getLfoShape')
      .mockImplementation(() => {
        throw new Error('getLfoShape failed');
      });
    await pressControl('radio', 'LFO');
    getLfoShape.mockRestore();
    // React logs the errors that a boundary catches.
    console.error.mockClear();
    return app;
  }

  test('a message replaces the screen', async () => {
    await renderWithError();
    expect(screen.getByText('Something went wrong')).toBeVisible();
  });

  test('Reload screen brings the edited sound back', async () => {
    const {store} = await renderWithError();
    await pressControl('button', 'Reload screen');
    expect(screen.getByRole('tab', {name: 'Synth'})).toBeSelected();
    expect(selectParam(store.getState(), 'pan')).toBe(0.77);
  });
});
