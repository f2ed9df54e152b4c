import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo, ScrollView} from 'react-native';
import {SettingsScreen} from '../../src/screens/Settings/Settings.screen';
import {createFakeServices} from '../fakes/services';
import {
  fireSlider,
  fireSliderTouch,
  getSlider,
  reportStatus,
} from './support/editors';
import {performAction, pressControl} from './support/panel';
import {advanceTime, renderApp} from './support/renderApp';

const VALID_TUN = '[Tuning]\nnote 69=6950';

async function renderSettings({isPlugin, midiInputs} = {}) {
  const services = createFakeServices({isPlugin});
  const {audioEngine, filePicker} = services;
  Object.assign(audioEngine.state.midiInputs, midiInputs);
  const {store} = await renderApp({services, tab: 'Settings'});
  return {
    store,
    services,
    getLastArgument: name => audioEngine.getCalls(name).at(-1)[0],
    async loadFiles(contentsByName) {
      filePicker.queueFiles(contentsByName);
      await pressControl('button', 'Load tuning table');
    },
  };
}

describe('engine settings', () => {
  test.each([
    ['Global tuning', {aRefHz: 441}],
    ['Tempo', {tempoBpm: 121}],
    ['Aftertouch smoothing', {atSmoothingMs: 25}],
  ])('a screen reader raises %s', async (name, expected) => {
    const {getLastArgument} = await renderSettings();
    performAction(getSlider(name), 'increment');
    expect(getLastArgument('setSettings')).toMatchObject(expected);
  });

  test('a typed A keeps its decimals', async () => {
    const {getLastArgument} = await renderSettings();
    await pressControl('button', 'Type Global tuning');
    fireEvent.changeText(screen.getByDisplayValue('440'), '430.54');
    await pressControl('button', 'Set');
    expect(getLastArgument('setSettings').aRefHz).toBe(430.54);
  });

  test('the bend override starts at the MPE range when MPE is on', async () => {
    const {getLastArgument} = await renderSettings();
    await pressControl('switch', 'MPE');
    await pressControl('switch', 'Pitch bend override');
    expect(getLastArgument('setSettings')).toMatchObject({
      mpe: true,
      pbOverride: 48,
    });
  });

  test('the bend override keeps its value while it is off', async () => {
    const {getLastArgument} = await renderSettings();
    await pressControl('switch', 'Pitch bend override');
    performAction(getSlider('Pitch bend range'), 'increment');
    await pressControl('switch', 'Pitch bend override');
    await pressControl('switch', 'Pitch bend override');
    expect(getLastArgument('setSettings').pbOverride).toBe(3);
  });

  test('a MIDI channel can be chosen', async () => {
    const {getLastArgument} = await renderSettings();
    await pressControl('button', 'MIDI channel: All');
    await pressControl('radio', '10');
    expect(getLastArgument('setSettings').midiChannel).toBe(10);
  });

  test('the bend override turns off again', async () => {
    const {getLastArgument} = await renderSettings();
    await pressControl('switch', 'Pitch bend override');
    await pressControl('switch', 'Pitch bend override');
    expect(getLastArgument('setSettings').pbOverride).toBeNull();
  });
});

describe('the clock', () => {
  test('two taps set the tempo', async () => {
    const {getLastArgument} = await renderSettings();
    const readTimeMs = jest.spyOn(performance, 'now').mockReturnValue(1000);
    await pressControl('button', 'Tap tempo');
    readTimeMs.mockReturnValue(1750);
    await pressControl('button', 'Tap tempo');
    readTimeMs.mockRestore();
    expect(getLastArgument('setSettings').tempoBpm).toBe(80);
  });

  test('keeps its slider while it waits for a MIDI clock', async () => {
    const {getLastArgument} = await renderSettings();
    await pressControl('switch', 'Follow MIDI clock');
    expect(getLastArgument('setSettings').followMidiClock).toBe(true);
    expect(screen.getByText(/Waiting for a clock/)).toBeOnTheScreen();
    expect(getSlider('Tempo')).toBeOnTheScreen();
  });

  test('shows the tempo of a MIDI clock in place of its slider', async () => {
    const {services} = await renderSettings();
    await pressControl('switch', 'Follow MIDI clock');
    await reportStatus(services, {isMidiClockFollowed: true, tempoBpm: 90});
    expect(screen.getByText('90 BPM')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Tempo')).toBeNull();
  });
});

describe('the tuning table', () => {
  test('a scale and its mapping load together', async () => {
    const {loadFiles, getLastArgument} = await renderSettings();
    await loadFiles({
      'a.scl': 'A\n1\n100.0',
      'b.kbm': '0\n0\n127\n60\n69\n880\n0',
    });
    expect(screen.getByText('a + b')).toBeOnTheScreen();
    expect(getLastArgument('setTuning')[69]).toBeCloseTo(1200);
  });

  test.each([
    ['a malformed file', '[Tuning]\nnote 1', /line 2 of “bad.tun”/],
    ['a file over 1 MB', VALID_TUN.padEnd(2 ** 20 + 1), /at most 1 MB/],
  ])('%s is explained and the old table stays', async (_, text, expected) => {
    const {loadFiles, getLastArgument} = await renderSettings();
    await loadFiles({'good.tun': VALID_TUN});
    await loadFiles({'bad.tun': text});
    expect(screen.getByRole('alert')).toHaveTextContent(expected);
    expect(getLastArgument('setTuning')[69]).toBeCloseTo(50);
  });

  test('a screen reader announces a rejection', async () => {
    const {loadFiles} = await renderSettings();
    await loadFiles({'bad.tun': '[Tuning]\nnote 1'});
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining('line 2'),
    );
  });

  test("a rejected file's copy is removed", async () => {
    const {loadFiles, services} = await renderSettings();
    const {fileSystem} = services;
    await loadFiles({'bad.tun': ''});
    expect(await fileSystem.listDirectory(fileSystem.cacheDirectory)).toEqual(
      [],
    );
  });

  test('a cancelled picker shows no error', async () => {
    const {loadFiles} = await renderSettings();
    await loadFiles({});
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('Clear returns to equal temperament', async () => {
    const {loadFiles, getLastArgument} = await renderSettings();
    await loadFiles({'good.tun': VALID_TUN});
    await pressControl('button', 'Clear tuning table');
    expect(getLastArgument('setTuning')).toBeNull();
  });
});

describe('the UI scale', () => {
  test('applies only when the slider is released', async () => {
    const {store} = await renderSettings();
    fireSliderTouch('UI scale', 'touchStart');
    fireSlider('UI scale', 'onValueChange', Math.fround(0.7));
    // iOS ends the thumb's own tracking when its pan recognizer begins.
    fireSlider('UI scale', 'onSlidingComplete');
    expect(store.getState().settings.uiScale).toBe(1);
    fireSliderTouch('UI scale', 'touchEnd');
    expect(store.getState().settings.uiScale).toBe(0.7);
  });

  test('that changes no layout does not scroll at a later change', async () => {
    await renderSettings();
    const scrollView = screen
      .UNSAFE_getByType(SettingsScreen)
      .findByType(ScrollView);
    const {measure} = scrollView.instance;
    fireSlider('UI scale', 'onValueChange', 1);
    fireSlider('UI scale', 'onSlidingComplete');
    measure.mockClear();

    fireEvent(scrollView, 'touchStart');
    fireEvent(scrollView, 'contentSizeChange');

    expect(measure).not.toHaveBeenCalled();
  });

  test('says when the view limits it', async () => {
    await renderSettings();
    fireSlider('UI scale', 'onValueChange', 2);
    fireSlider('UI scale', 'onSlidingComplete');
    expect(getSlider('UI scale')).toHaveAccessibilityValue({text: '200%'});
    expect(screen.getByText('Shown at 122%')).toBeOnTheScreen();
  });
});

describe('MIDI inputs', () => {
  const inputs = [{id: 'usb-1', name: 'Stage keys', isEnabled: true}];

  test.each([
    ['granted', 'No MIDI device'],
    ['denied', 'MIDI permission is missing'],
    ['unsupported', 'This device has no MIDI support'],
  ])('with permission %s and none, says "%s"', async (permission, text) => {
    await renderSettings({midiInputs: {permission}});
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('a device that is plugged in appears', async () => {
    const {audioEngine} = (await renderSettings()).services;
    audioEngine.state.midiInputs = {permission: 'granted', inputs};
    act(() => audioEngine.emit({type: 'midiInputsChanged'}));
    await advanceTime();
    expect(screen.getByRole('switch', {name: 'Stage keys'})).toBeChecked();
  });

  test('a device can be turned off', async () => {
    const {getLastArgument} = await renderSettings({midiInputs: {inputs}});
    await pressControl('switch', 'Stage keys');
    expect(getLastArgument('setDisabledMidiInputs')).toEqual(['usb-1']);
  });
});

test('a plug-in leaves tempo and MIDI inputs to its host', async () => {
  await renderSettings({isPlugin: true});
  expect(screen.getByText('Tempo follows the host')).toBeOnTheScreen();
  expect(screen.getByText('MIDI comes from the host')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Tempo')).toBeNull();
});

test("the CPU meter follows the engine's average and peak", async () => {
  const {services} = await renderSettings();
  await reportStatus(services, {load: 0.31, peakLoad: 0.92});
  expect(screen.getByLabelText('Average CPU load')).toHaveAccessibilityValue({
    text: '31%',
  });
  expect(screen.getByLabelText('Peak CPU load')).toHaveAccessibilityValue({
    text: '92%',
  });
});

test('About credits the recordings', async () => {
  await renderSettings();
  await pressControl('button', 'Credits');
  expect(screen.getByText(/Sonic Pi/)).toBeOnTheScreen();
});
