import {act, render, renderHook} from '@testing-library/react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import {PressArea} from '../../src/components/common/PressArea';
import {
  IsOpenContext,
  usePressGuard,
} from '../../src/components/common/PressArea/usePressGuard';

// Each test taps a point of its own, since the guard remembers the last press.
let point = {absoluteX: 0, absoluteY: 0};

const renderGuard = (actionName, options) =>
  renderHook(usePressGuard, {initialProps: actionName, ...options});
const tap = ({result}) => result.current(point);

beforeEach(() => {
  point = {absoluteX: point.absoluteX + 100, absoluteY: 0};
});

test('quick taps on one control all count', () => {
  const next = renderGuard('Next');

  expect([tap(next), tap(next)]).toEqual([true, true]);
});

test('the second tap misses a control that moved under the finger', () => {
  const [firstBin, secondBin] = [renderGuard('Delete'), renderGuard('Delete')];
  tap(firstBin);

  firstBin.unmount();

  expect(tap(secondBin)).toBe(false);
});

test('a quick tap on another control counts while the first one remains', () => {
  const [undo, redo] = [renderGuard('Undo'), renderGuard('Redo')];

  expect([tap(undo), tap(redo)]).toEqual([true, true]);
});

test('the second tap misses a control that the first one changed', () => {
  const button = renderGuard('Stop');
  tap(button);

  button.rerender('Record');

  expect(tap(button)).toBe(false);
});

test('a later tap reaches the new control', () => {
  const [firstBin, secondBin] = [renderGuard('Delete'), renderGuard('Delete')];
  tap(firstBin);
  firstBin.unmount();

  act(() => jest.advanceTimersByTime(500));

  expect(tap(secondBin)).toBe(true);
});

test('a closed sheet takes no tap while it slides away', () => {
  const wrapper = props => (
    <IsOpenContext value={{current: false}} {...props} />
  );

  expect(tap(renderGuard('Duplicate', {wrapper}))).toBe(false);
});

test('quick taps all count on a control whose label has its value', () => {
  const onPress = jest.fn();
  const createControl = label => (
    <GestureHandlerRootView>
      <PressArea aria-label={label} onPress={onPress} />
    </GestureHandlerRootView>
  );
  const view = render(createControl('Type: Low-pass'));
  const tapControl = () =>
    view
      .UNSAFE_getByType(GestureDetector)
      .props.gesture.handlers.onStart(point);

  tapControl();
  view.rerender(createControl('Type: High-pass'));
  tapControl();

  expect(onPress).toHaveBeenCalledTimes(2);
});
