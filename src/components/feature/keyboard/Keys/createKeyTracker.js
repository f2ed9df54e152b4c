import {createTouchId} from '../../../../utils/createTouchId';
import {clamp} from '../../../../utils/parameterScale';
import {findKeyAt, isOverKey} from './keyboardLayout';

// At a key's back edge; it rises to 1 at the front.
const MIN_VELOCITY = 0.25;
// The upward slide for full pressure, as a fraction of the keyboard's height.
const PRESSURE_TRAVEL = 0.6;
// The sideways drift, in key widths, that a slide up one key may have.
const MAX_DRIFT = 0.4;

/** A finger that slides straight up a white key passes under the black keys. */
function findNextKey(keyboard, {key, entryX}, point) {
  const isSlidingAlongKey =
    isOverKey(key, point.x) &&
    Math.abs(point.x - entryX) < MAX_DRIFT * key.width;
  return isSlidingAlongKey ? key : findKeyAt(keyboard, point);
}

/**
 * Turns each pointer on the keys into one of the engine's touches, for
 * useMultiTouchGesture. `getLayout()` returns `{keyboard, lowestNote, size}`.
 */
export function createKeyTracker({
  audioEngine,
  getLayout,
  onTouchedNotesChange,
}) {
  // By pointer id: `{touchId, note, key, entryX, entryY}`, in fractions.
  const touches = new Map();

  const reportNotes = () =>
    onTouchedNotesChange([...touches.values()].map(({note}) => note));

  function toFractions({x, y}) {
    const {width, height} = getLayout().size;
    return {x: x / width, y: y / height};
  }

  const enterKey = (key, {x, y}) => ({
    key,
    note: getLayout().lowestNote + key.index,
    entryX: x,
    entryY: y,
  });

  function findLatchedTouchId(note) {
    return audioEngine
      .getStatus()
      .voices.find(
        voice =>
          voice.isLatched && voice.note === note && voice.touchId !== null,
      )?.touchId;
  }

  function removeTouch(pointerId, commandName) {
    if (touches.has(pointerId)) {
      audioEngine[commandName](touches.get(pointerId).touchId);
      touches.delete(pointerId);
      reportNotes();
    }
  }

  return {
    /** A press on a key that Hold has latched only releases it. */
    pressPointer(pointer) {
      const point = toFractions(pointer);
      const entry = enterKey(findKeyAt(getLayout().keyboard, point), point);
      const latchedTouchId = findLatchedTouchId(entry.note);
      if (latchedTouchId !== undefined) {
        audioEngine.cancelTouch(latchedTouchId);
        return;
      }
      const depth = clamp(point.y / entry.key.height, 0, 1);
      const touchId = createTouchId();
      audioEngine.startTouch(touchId, {
        note: entry.note,
        velocity: MIN_VELOCITY + depth * (1 - MIN_VELOCITY),
      });
      touches.set(pointer.id, {touchId, ...entry});
      reportNotes();
    },
    movePointer(pointer) {
      const touch = touches.get(pointer.id);
      if (!touch) {
        return;
      }
      const point = toFractions(pointer);
      const key = findNextKey(getLayout().keyboard, touch, point);
      if (key !== touch.key) {
        Object.assign(touch, enterKey(key, point));
        reportNotes();
      }
      audioEngine.moveTouch(touch.touchId, {
        note: touch.note,
        pressure: clamp((touch.entryY - point.y) / PRESSURE_TRAVEL, 0, 1),
      });
    },
    liftPointer: ({id}) => removeTouch(id, 'endTouch'),
    cancelPointer: ({id}) => removeTouch(id, 'cancelTouch'),
    cancelAllPointers: () =>
      [...touches.keys()].forEach(id => removeTouch(id, 'cancelTouch')),
  };
}
