import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {Path} from 'react-native-svg';
import {KEYS} from '../../src/components/feature/keyboard/Keys/keyboardLayout';
import {performAction, pressControl, setAppState} from './support/panel';
import {advanceTime, openTab, renderApp, setLayout} from './support/renderApp';

const KEYS_SIZE = {width: 360, height: 100};
const LOWEST_NOTE = 48;
const TOUCH_MANAGER = {activate() {}, end() {}};

async function renderKeyboard() {
  const {audioEngine} = (await renderApp()).services;
  setLayout(screen.getByTestId('keys'), KEYS_SIZE);
  await advanceTime();
  const getHeldNotes = () =>
    audioEngine.getStatus().voices.map(({note}) => note);
  return {audioEngine, getHeldNotes};
}

// fireGestureHandler cannot send touch events.
async function sendTouch(handlerName, note, manager = TOUCH_MANAGER) {
  const {left, width, height} = KEYS[note - LOWEST_NOTE];
  const touch = {
    id: note,
    x: (left + width / 2) * KEYS_SIZE.width,
    y: (height / 2) * KEYS_SIZE.height,
  };
  getByGestureTestId('keys').handlers[handlerName](
    {changedTouches: [touch], numberOfTouches: 1},
    manager,
  );
  await advanceTime();
}

const pressKey = note => sendTouch('onTouchesDown', note);
const releaseKey = note => sendTouch('onTouchesUp', note);
const openTools = () => pressControl('button', 'Wheels, Panic and Record');

async function dragWheel(label, distance) {
  const events = [0, distance].map(translationX => ({translationX}));
  await act(async () => fireGestureHandler(getByGestureTestId(label), events));
  await advanceTime();
}

/** Each lit key is one closed subpath of the white or the black layer. */
function countLitKeys() {
  const [white, black] = screen
    .UNSAFE_getAllByType(Path)
    .filter(({props}) => props.testID === 'lit keys')
    .map(({props}) => props.jestAnimatedProps.value.d.split('Z').length - 1);
  return {white, black};
}

test('a touch plays its key with the velocity of its height', async () => {
  const {audioEngine} = await renderKeyboard();
  await pressKey(61);
  expect(audioEngine.getCalls('noteOn')).toEqual([[61, 1, 80]]);
});

test('a key is lit only while it is touched', async () => {
  await renderKeyboard();
  await pressKey(61);
  await advanceTime(100);
  expect(countLitKeys()).toEqual({white: 0, black: 1});
  await releaseKey(61);
  await advanceTime(100);
  expect(countLitKeys()).toEqual({white: 0, black: 0});
});

test('MIDI notes light their keys, within the shown octaves', async () => {
  const {audioEngine} = await renderKeyboard();
  [36, 60, 64].forEach(note => audioEngine.noteOn(note, 2, 100));
  await advanceTime(100);
  expect(countLitKeys()).toEqual({white: 2, black: 0});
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
  const {audioEngine} = await renderKeyboard();
  await pressKey(60);
  await endTouch(audioEngine);
  expect(audioEngine.getCalls('noteOff')).toEqual([[60, 1, 64]]);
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
  ['Pitch wheel', 'springs back', [0xe0, 127, 127], [0xe0, 0, 64]],
  ['Mod wheel', 'stays', [0xb0, 1, 127], [0xb0, 1, 127]],
])('the %s %s after a drag', async (label, _, ...expectedMessages) => {
  const {audioEngine} = await renderKeyboard();
  await openTools();
  await dragWheel(label, 500);
  expect(audioEngine.getCalls('sendMidi').flat()).toEqual(expectedMessages);
});

test("the grain counter lists each voice's grains on a tap", async () => {
  const {audioEngine} = await renderKeyboard();
  [60, 67].forEach(note => audioEngine.noteOn(note, 2, 100));
  await advanceTime(40);
  await pressControl('button', 'Voices: 2, 8 grains');
  expect(screen.getByLabelText('G4: 4 grains')).toBeVisible();
});
