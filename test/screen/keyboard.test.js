import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {STANDARD_KEYBOARD} from '../../src/components/feature/keyboard/Keys/keyboardLayout';
import {getSlider} from './support/editors';
import {
  performAction,
  pressControl,
  sendTouchEvent,
  setAppState,
} from './support/panel';
import {advanceTime, openTab, renderApp, setLayout} from './support/renderApp';

const KEYS_SIZE = {width: 360, height: 100};
const LOWEST_NOTE = 48;

async function renderKeyboard() {
  const {audioEngine} = (await renderApp()).services;
  setLayout(screen.getByTestId('keys'), KEYS_SIZE);
  await advanceTime();
  const getHeldNotes = () =>
    audioEngine.getStatus().voices.map(({note}) => note);
  return {audioEngine, getHeldNotes};
}

function sendTouch(handlerName, note, manager) {
  const {left, width, height} = STANDARD_KEYBOARD.keys[note - LOWEST_NOTE];
  const pointer = {
    id: note,
    x: (left + width / 2) * KEYS_SIZE.width,
    y: (height / 2) * KEYS_SIZE.height,
  };
  return sendTouchEvent('keys', handlerName, pointer, manager);
}

const pressKey = note => sendTouch('onTouchesDown', note);
const releaseKey = note => sendTouch('onTouchesUp', note);
const openTools = () => pressControl('button', 'Wheels, Panic and Record');

async function dragWheel(label, distance) {
  const events = [0, distance].map(translationX => ({translationX}));
  await act(async () => fireGestureHandler(getByGestureTestId(label), events));
  await advanceTime();
}

function countLitKeys() {
  return screen.queryAllByTestId('key light', {includeHiddenElements: true})
    .length;
}

test('a touch plays its key', async () => {
  const {getHeldNotes} = await renderKeyboard();
  await pressKey(61);
  expect(getHeldNotes()).toEqual([61]);
});

test('a key is lit only while it is touched', async () => {
  await renderKeyboard();
  await pressKey(61);
  await advanceTime(100);
  expect(countLitKeys()).toBe(1);
  await releaseKey(61);
  await advanceTime(100);
  expect(countLitKeys()).toBe(0);
});

test('MIDI notes light their keys, within the shown octaves', async () => {
  const {audioEngine} = await renderKeyboard();
  [36, 60, 64].forEach(note => audioEngine.noteOn(note, 2, 100));
  await advanceTime(100);
  expect(countLitKeys()).toBe(2);
});

test('Octave up transposes the keys', async () => {
  const {getHeldNotes} = await renderKeyboard();
  await pressControl('button', 'Octave up');
  await pressKey(48);
  expect(getHeldNotes()).toEqual([60]);
});

test.each([
  ['a cancelled touch', () => sendTouch('onTouchesCancelled', 60)],
  ['an octave shift', () => pressControl('button', 'Octave down')],
  ['a collapse', () => pressControl('button', 'Hide keyboard')],
  ['going to the background', () => setAppState('background')],
  ['a tab change', () => openTab('Matrix').then(() => releaseKey(60))],
  [
    'an interruption',
    engine =>
      act(() => engine.emit({type: 'audioState', state: 'interrupted'})),
  ],
  ['closing the view', () => screen.unmount()],
])('no note sticks after %s', async (_, endTouch) => {
  const {audioEngine, getHeldNotes} = await renderKeyboard();
  await pressKey(60);
  await endTouch(audioEngine);
  expect(getHeldNotes()).toEqual([]);
});

test('no note sticks when another gesture refuses the touch', async () => {
  const {getHeldNotes} = await renderKeyboard();
  const {onFinalize} = getByGestureTestId('keys').handlers;
  await sendTouch('onTouchesDown', 60, {activate: onFinalize});
  expect(getHeldNotes()).toEqual([]);
});

describe('a note under Hold', () => {
  async function renderWithLatchedNote() {
    const keyboard = await renderKeyboard();
    await pressControl('switch', 'Hold');
    await pressKey(60);
    await releaseKey(60);
    await advanceTime(100);
    return keyboard;
  }

  test('outlasts its touch and a collapse', async () => {
    const {getHeldNotes} = await renderWithLatchedNote();
    await pressControl('button', 'Hide keyboard');
    expect(getHeldNotes()).toEqual([60]);
  });

  test('ends when Hold is turned off', async () => {
    const {getHeldNotes} = await renderWithLatchedNote();
    await pressControl('switch', 'Hold');
    expect(getHeldNotes()).toEqual([]);
  });

  test('plays again on one touch after Panic', async () => {
    const {audioEngine, getHeldNotes} = await renderWithLatchedNote();
    await openTools();
    await pressControl('button', 'Panic');
    await pressKey(60);
    expect(audioEngine.getCalls('panic')).toHaveLength(1);
    expect(getHeldNotes()).toEqual([60]);
  });
});

test.each([
  ['TalkBack', key => performAction(key, 'activate')],
  ['VoiceOver', key => fireEvent(key, 'accessibilityTap')],
])(
  "%s's double tap plays a note that ends by itself",
  async (_, activateKey) => {
    const {getHeldNotes} = await renderKeyboard();
    activateKey(screen.getByRole('button', {name: 'A4'}));
    expect(getHeldNotes()).toEqual([69]);
    await advanceTime(1000);
    expect(getHeldNotes()).toEqual([]);
  },
);

test.each([
  ['Pitch wheel', 'springs back', 'setPitchWheel', [1, 0]],
  ['Mod wheel', 'stays', 'setModWheel', [1, 1]],
])('the %s %s after a drag', async (label, _, callName, expectedValues) => {
  const {audioEngine} = await renderKeyboard();
  await openTools();
  await dragWheel(label, 500);
  expect(audioEngine.getCalls(callName).flat()).toEqual(expectedValues);
});

describe("the mod wheel shows the engine's value", () => {
  test('when it opens', async () => {
    const {audioEngine} = await renderKeyboard();
    audioEngine.setModWheel(0.75);
    await advanceTime(100);
    await openTools();
    await advanceTime(100);
    expect(getSlider('Mod wheel')).toHaveAccessibilityValue({text: '75%'});
  });

  test('when something else changes it', async () => {
    const {audioEngine} = await renderKeyboard();
    await openTools();
    await dragWheel('Mod wheel', 500);
    await advanceTime(100);
    audioEngine.setModWheel(0);
    await advanceTime(100);
    await advanceTime();
    expect(getSlider('Mod wheel')).toHaveAccessibilityValue({text: '0%'});
  });
});

describe('Keyboard options', () => {
  async function openOptions() {
    await renderKeyboard();
    await openTools();
    await pressControl('button', 'Keyboard options');
  }

  test('Wide keys ends the keyboard at the second E', async () => {
    await openOptions();
    await pressControl('switch', 'Wide keys');
    await pressControl('button', 'Close');
    expect(screen.getByRole('button', {name: 'E4'})).toBeVisible();
    expect(screen.queryByRole('button', {name: 'F4'})).toBeNull();
  });

  test('the chosen scale is marked on its keys', async () => {
    await openOptions();
    await pressControl('radio', 'Major pentatonic');
    await pressControl('button', 'Close');
    const marks = screen.getAllByTestId(/3 scale mark$/);
    expect(marks.map(({props}) => props.testID[0]).join('')).toBe('CDEGA');
  });
});

test("the grain counter lists each voice's grains on a tap", async () => {
  const {audioEngine} = await renderKeyboard();
  [60, 67].forEach(note => audioEngine.noteOn(note, 2, 100));
  await advanceTime(40);
  await pressControl('button', 'Voices: 2, 8 grains');
  expect(screen.getByLabelText('G4: 4 grains')).toBeVisible();
});
