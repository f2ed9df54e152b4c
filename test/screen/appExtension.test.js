import {fireEvent, screen} from '@testing-library/react-native';
import {StyleSheet, Text, TextInput} from 'react-native';
import {TABS} from '../../src/navigator/config/tabs';
import {createFakeServices} from '../fakes/services';
import {layOutPanel, pressControl} from './support/panel';
import {advanceTime, openTab, renderApp, VIEW_SIZES} from './support/renderApp';

// The library's mock uses TextInput itself, which would hide the difference.
jest.mock('@gorhom/bottom-sheet', () => {
  const {TextInput: Input} = require('react-native');
  return {
    ...require('@gorhom/bottom-sheet/mock'),
    BottomSheetTextInput: props => <Input {...props} testID="sheet input" />,
  };
});

const renderPlugin = options =>
  renderApp({services: createFakeServices({isPlugin: true}), ...options});

function listScaledTexts() {
  return [Text, TextInput]
    .flatMap(type => screen.UNSAFE_getAllByType(type))
    .filter(({props}) => props.allowFontScaling !== false);
}

async function openValueSheet() {
  await openTab('Settings');
  fireEvent.press(screen.getAllByRole('button', {name: /^Type /})[0]);
  await advanceTime();
}

function getSheetStyle() {
  const sheet = screen.UNSAFE_getByProps({role: 'dialog'});
  return StyleSheet.flatten(sheet.props.style);
}

describe('in a plug-in', () => {
  test('no text follows the system font size, which an extension reads as 0', async () => {
    await renderPlugin();
    layOutPanel();
    for (const {name} of TABS) {
      await openTab(name);
    }
    await openValueSheet();

    expect(listScaledTexts().map(({props}) => props.children)).toEqual([]);
  });

  test("a text field stays out of the sheet library's keyboard handling", async () => {
    await renderPlugin();
    await openValueSheet();

    expect(screen.UNSAFE_getAllByType(TextInput)).toHaveLength(1);
    expect(screen.queryByTestId('sheet input')).toBeNull();
  });

  test('a sheet with a text field reaches the top of the view', async () => {
    await renderPlugin();
    await openValueSheet();

    expect(getSheetStyle().minHeight).toBe(VIEW_SIZES.phone.height);
  });

  test('a sheet without a text field fits its content', async () => {
    await renderPlugin();
    await openTab('Settings');
    await pressControl('button', 'Credits');

    expect(getSheetStyle().minHeight).toBeUndefined();
  });
});

describe('in the app', () => {
  test('text follows the system font size', async () => {
    await renderApp();

    expect(screen.getByText('Synth').props.allowFontScaling).toBe(true);
  });

  test('the sheet library keeps a text field above the keyboard', async () => {
    await renderApp();
    await openValueSheet();

    expect(screen.getByTestId('sheet input')).toBeOnTheScreen();
    expect(getSheetStyle().minHeight).toBeUndefined();
  });
});
