import {createNoteTracker} from '../../../src/components/feature/keyboard/KeyboardDock/createNoteTracker';
import {
  findKeyAt,
  KEYS,
} from '../../../src/components/feature/keyboard/Keys/keyboardLayout';
import {createPitchBendMessage} from '../../../src/components/feature/keyboard/midiMessages';

function startTracker({isHoldOn = false} = {}) {
  const events = [];
  const tracker = createNoteTracker({
    noteOn: note => events.push(`on ${note}`),
    noteOff: note => events.push(`off ${note}`),
    onTouchedNotesChange: () => {},
  });
  tracker.setHold(isHoldOn);
  const tapKey = note => {
    tracker.startTouch(1, note, 100);
    tracker.endTouch(1);
  };
  return {tracker, events, tapKey};
}

test('the centre of each key is that key', () => {
  const indexes = KEYS.map(
    ({left, width, height}) => findKeyAt(left + width / 2, height / 2).index,
  );
  expect(indexes).toEqual(KEYS.map(key => key.index));
});

test('velocity rises from the back of a key to its front', () => {
  expect([0, 1].map(y => findKeyAt(0.01, y).velocity)).toEqual([32, 127]);
});

test('a touch beyond the keyboard stays on the nearest key', () => {
  expect(findKeyAt(1.4, 2).index).toBe(24);
});

test('a glissando ends each note before it starts the next', () => {
  const {tracker, events} = startTracker();
  tracker.startTouch(1, 60, 100);
  tracker.moveTouch(1, 60, 100);
  tracker.moveTouch(1, 62, 100);
  expect(events).toEqual(['on 60', 'off 60', 'on 62']);
});

test('a note lasts until the last of two fingers leaves it', () => {
  const {tracker, events} = startTracker();
  tracker.startTouch(1, 60, 100);
  tracker.startTouch(2, 60, 100);
  tracker.endTouch(1);
  expect(events).toEqual(['on 60']);
});

test('a cancelled touch plays nothing when it moves', () => {
  const {tracker, events} = startTracker();
  tracker.startTouch(1, 60, 100);
  tracker.cancelTouches();
  tracker.moveTouch(1, 62, 100);
  expect(events).toEqual(['on 60', 'off 60']);
});

describe('with Hold on', () => {
  test('a second tap releases a latched note', () => {
    const {events, tapKey} = startTracker({isHoldOn: true});
    [60, 64, 60].forEach(tapKey);
    expect(events).toEqual(['on 60', 'on 64', 'off 60']);
  });

  test('a cancelled touch is not latched', () => {
    const {tracker, events} = startTracker({isHoldOn: true});
    tracker.startTouch(1, 60, 100);
    tracker.cancelTouches([1]);
    expect(events).toEqual(['on 60', 'off 60']);
  });

  test('a note that lost its voice plays again on one tap', () => {
    const {events, tapKey} = startTracker({isHoldOn: true});
    [60, 61, 62, 63, 64, 65, 66, 60].forEach(tapKey);
    expect(events.filter(event => event === 'on 60')).toHaveLength(2);
  });
});

test('the pitch wheel spans the 14-bit range around its centre', () => {
  expect([0, 0.5, 1].map(createPitchBendMessage)).toEqual([
    [0xe0, 0, 0],
    [0xe0, 0, 64],
    [0xe0, 127, 127],
  ]);
});
