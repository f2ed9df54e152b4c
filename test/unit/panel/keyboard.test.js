import {createKeyTracker} from '../../../src/components/feature/keyboard/Keys/createKeyTracker';
import {
  findKeyAt,
  STANDARD_KEYBOARD,
  WIDE_KEYBOARD,
} from '../../../src/components/feature/keyboard/Keys/keyboardLayout';
import {createFakeServices} from '../../fakes/services';

// Each white key is 10 points wide, and the first is middle C.
const LAYOUT = {
  keyboard: STANDARD_KEYBOARD,
  lowestNote: 60,
  size: {width: 150, height: 100},
};

let audioEngine;
let tracker;

beforeEach(() => {
  ({audioEngine} = createFakeServices());
  tracker = createKeyTracker({
    audioEngine,
    getLayout: () => LAYOUT,
    onTouchedNotesChange() {},
  });
});

const listNotes = () => audioEngine.getStatus().voices.map(({note}) => note);
const getLastMove = () => audioEngine.getCalls('moveTouch').at(-1)[1];

function tapAt(x) {
  tracker.pressPointer({id: 0, x, y: 90});
  tracker.liftPointer({id: 0});
}

test.each([
  ['standard', STANDARD_KEYBOARD],
  ['wide', WIDE_KEYBOARD],
])('the centre of each %s key is that key', (_, keyboard) => {
  const foundKeys = keyboard.keys.map(({left, width, height}) =>
    findKeyAt(keyboard, {x: left + width / 2, y: height / 2}),
  );
  expect(foundKeys).toEqual(keyboard.keys);
});

test('a touch beyond the keyboard stays on the nearest key', () => {
  expect(findKeyAt(STANDARD_KEYBOARD, {x: 1.4, y: 2}).index).toBe(24);
});

test('velocity rises from the back of a key to its front', () => {
  [0, 100].forEach(y => tracker.pressPointer({id: y, x: 1, y}));
  expect(
    audioEngine.getCalls('startTouch').map(([, {velocity}]) => velocity),
  ).toEqual([0.25, 1]);
});

test('a slide across the keys keeps its one voice', () => {
  tracker.pressPointer({id: 0, x: 5, y: 90});
  [15, 25, 35].forEach(x => tracker.movePointer({id: 0, x, y: 90}));
  expect(audioEngine.getCalls('startTouch')).toHaveLength(1);
  expect(listNotes()).toEqual([65]);
});

test('a slide up a key sends pressure for its note', () => {
  tracker.pressPointer({id: 0, x: 5, y: 100});
  tracker.movePointer({id: 0, x: 5, y: 70});
  expect(getLastMove()).toEqual({note: 60, pressure: expect.closeTo(0.5)});
});

test('a slide up a white key passes under the black key beside it', () => {
  tracker.pressPointer({id: 0, x: 8, y: 90});
  tracker.movePointer({id: 0, x: 8, y: 10});
  expect(getLastMove()).toEqual({note: 60, pressure: 1});
});

test('a slide sideways onto a black key plays it', () => {
  tracker.pressPointer({id: 0, x: 4, y: 30});
  tracker.movePointer({id: 0, x: 9, y: 30});
  expect(listNotes()).toEqual([61]);
});

test('a cancelled touch plays nothing when it moves', () => {
  tracker.pressPointer({id: 0, x: 5, y: 90});
  tracker.cancelAllPointers();
  tracker.movePointer({id: 0, x: 15, y: 90});
  expect(listNotes()).toEqual([]);
});

describe('with Hold on', () => {
  beforeEach(() => audioEngine.setHold(true));

  test('a second tap releases a latched note', () => {
    [5, 25, 5].forEach(tapAt);
    expect(listNotes()).toEqual([64]);
  });

  test('a cancelled touch is not latched', () => {
    tracker.pressPointer({id: 0, x: 5, y: 90});
    tracker.cancelPointer({id: 0});
    expect(listNotes()).toEqual([]);
  });

  test('a note that lost its voice plays again on one tap', () => {
    [5, 15, 25, 35, 45, 55, 65, 5].forEach(tapAt);
    expect(listNotes()).toContain(60);
  });
});
