import {act, screen, within} from '@testing-library/react-native';
import {Platform} from 'react-native';
import Svg from 'react-native-svg';
import {installUncaughtErrorHandler} from '../../src/services/uncaughtErrors';
import {selectParam} from '../../src/stores/selectors';
import {paramChanged} from '../../src/stores/slices/patch';
import {findMatches, readFile} from '../unit/platform/projectFiles';
import {performAction, pressControl, renderPanel} from './support/panel';
import {renderApp, VIEW_SIZES} from './support/renderApp';

describe('an uncaught error', () => {
  const error = new Error('Gesture callback failed');
  const defaultHandler = jest.fn();
  let handleError;
  installUncaughtErrorHandler({
    getGlobalHandler: () => defaultHandler,
    setGlobalHandler(handler) {
      handleError = handler;
    },
  });

  test('reaches React Native as a non-fatal one', () => {
    handleError(error, true);

    expect(defaultHandler.mock.lastCall).toEqual([error, false]);
  });

  test('offers to reload the screen, which keeps the edited sound', async () => {
    const {store} = await renderApp();
    act(() => store.dispatch(paramChanged({path: 'pan', value: 0.77})));

    act(() => handleError(error, true));
    await pressControl('button', 'Reload screen');

    expect(screen.getByRole('tab', {name: 'Synth'})).toBeSelected();
    expect(selectParam(store.getState(), 'pan')).toBe(0.77);
  });

  test('leaves the screen alone when it is not fatal', async () => {
    await renderApp();

    act(() => handleError(error, false));

    expect(screen.queryByText('Something went wrong')).toBeNull();
  });
});

describe('on Android', () => {
  const [nativeID] = findMatches(
    readFile('android/app/src/main/java/app/sirocco/SystemGestureExclusion.kt'),
    /NATIVE_ID = "(.+)"/g,
  );
  let replacedPlatform;

  beforeEach(() => {
    replacedPlatform = jest.replaceProperty(Platform, 'OS', 'android');
  });

  afterEach(() => replacedPlatform.restore());

  test('the keys hold a view that the shell excludes from the Back swipe', async () => {
    await renderApp({size: VIEW_SIZES.phoneLandscape});

    const keys = within(screen.getByTestId('keys'));

    expect(keys.UNSAFE_getByProps({nativeID}).props.pointerEvents).toBe('none');
  });
});

test('no vector shape has a percentage size, whose first path would be kept', async () => {
  await renderPanel();
  const hasPercentageSize = ({props}) =>
    [props.width, props.height].some(size => `${size}`.endsWith('%'));

  const shapes = screen
    .UNSAFE_getAllByType(Svg)
    .flatMap(svg => svg.findAll(({type}) => /^RNSVG(?!Svg)/.test(type)));

  expect(shapes.map(({type}) => type)).toContain('RNSVGRect');
  expect(shapes.filter(hasPercentageSize).map(({type}) => type)).toEqual([]);
});

test('a double tap on a control opens one sheet', async () => {
  await renderPanel();
  const knob = screen.getByLabelText('Grain length');

  performAction(knob, 'activate');
  performAction(knob, 'activate');

  expect(screen.getAllByLabelText('Milliseconds')).toHaveLength(1);
});
