import {act, fireEvent, screen} from '@testing-library/react-native';
import {selectParam} from '../../src/stores/selectors';
import {noticeShown} from '../../src/stores/slices/notice';
import {paramChanged} from '../../src/stores/slices/patch';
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
