import {createTouchId} from '../../../../utils/createTouchId';
import {clamp} from '../../../../utils/parameterScale';

// How far past a row's edge, in rows, a finger goes before its note steps.
const ROW_HYSTERESIS = 0.12;
// The fraction of a ring's pressure that remains after each status poll.
const PRESSURE_DECAY = 0.92;
const MIN_PRESSURE = 0.01;

const getDistance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

/** Returns a ring's centre in points. */
export function getRingPoint({position, note}, {grid, width}) {
  return {x: position * width, y: grid.getY(grid.getRowOfNote(note))};
}

function chooseNote(ring, row, {grid, isGlideOn}) {
  if (isGlideOn) {
    return grid.getNote(row + ring.glideRowOffset);
  }
  const distance = Math.abs(row - grid.getRowOfNote(ring.note));
  const isInRow = distance < 0.5 + ROW_HYSTERESIS;
  return isInRow ? ring.note : grid.getNote(Math.round(row));
}

/**
 * Turns each pointer on the Play surface into one of the engine's touches, for
 * useMultiTouchGesture. Each touch is a ring: `{touchId, position, note,
 * pressure, pointerId}`, whose `pointerId` is null while Hold keeps it.
 * `getLayout()` returns `{grid, width, isGlideOn, grabRadius, tapSlop,
 * rubTravel}`, with distances in points.
 */
export function createSurfaceTracker({audioEngine, getLayout}) {
  let rings = [];
  let onChange = null;

  const findRing = id => rings.find(ring => ring.pointerId === id);
  const getTouchValues = ({note, position, pressure}) => ({
    note,
    position,
    pressure,
  });
  const sendMove = ring =>
    audioEngine.moveTouch(ring.touchId, getTouchValues(ring));

  function removeRings(shouldRemove) {
    const removedRings = rings.filter(shouldRemove);
    if (removedRings.length > 0) {
      removedRings.forEach(ring => audioEngine.cancelTouch(ring.touchId));
      rings = rings.filter(ring => !removedRings.includes(ring));
      onChange?.();
    }
  }

  function findLatchedRingAt(pointer, layout) {
    const measureDistance = ring =>
      getDistance(pointer, getRingPoint(ring, layout));
    return rings
      .filter(ring => ring.pointerId === null)
      .filter(ring => measureDistance(ring) <= layout.grabRadius)
      .sort((a, b) => measureDistance(a) - measureDistance(b))[0];
  }

  function addRing({x, y}, {grid, width}) {
    const ring = {
      touchId: createTouchId(),
      position: clamp(x / width, 0, 1),
      note: grid.getNote(Math.round(grid.getRowAt(y))),
      pressure: 0,
    };
    rings = [...rings, ring];
    return ring;
  }

  /** The status lags, so a voice counts as lost only once it has been seen. */
  function hasLostVoice(ring, {voices, isHoldOn}) {
    const isSounding = voices.some(
      voice => voice.touchId === ring.touchId && !voice.isReleased,
    );
    ring.hasSounded ||= isSounding;
    return !isHoldOn || (ring.hasSounded && !isSounding);
  }

  return {
    getRings: () => rings,
    setListener(listener) {
      onChange = listener;
    },
    pressPointer(pointer) {
      const layout = getLayout();
      const latchedRing = findLatchedRingAt(pointer, layout);
      const ring = latchedRing ?? addRing(pointer, layout);
      const {grid} = layout;
      // The offsets keep a grabbed ring from jumping, and start a glide in tune.
      Object.assign(ring, {
        pointerId: pointer.id,
        isTap: latchedRing !== undefined,
        lastPointer: pointer,
        positionOffset: ring.position - pointer.x / layout.width,
        glideRowOffset: grid.getRowOfNote(ring.note) - grid.getRowAt(pointer.y),
      });
      audioEngine.startTouch(ring.touchId, getTouchValues(ring));
      onChange?.();
    },
    /** Movement adds pressure, as a bow does, since screens report no force. */
    movePointer(pointer) {
      const ring = findRing(pointer.id);
      if (!ring) {
        return;
      }
      const layout = getLayout();
      const distance = getDistance(pointer, ring.lastPointer);
      if (ring.isTap && distance < layout.tapSlop) {
        return;
      }
      Object.assign(ring, {
        isTap: false,
        hasMoved: true,
        lastPointer: pointer,
        position: clamp(pointer.x / layout.width + ring.positionOffset, 0, 1),
        note: chooseNote(ring, layout.grid.getRowAt(pointer.y), layout),
        pressure: Math.min(1, ring.pressure + distance / layout.rubTravel),
      });
      sendMove(ring);
      onChange?.();
    },
    /** A tap on a latched ring ends it. */
    liftPointer({id}) {
      const ring = findRing(id);
      if (!ring || ring.isTap) {
        removeRings(otherRing => otherRing === ring);
        return;
      }
      audioEngine.endTouch(ring.touchId);
      ring.pointerId = null;
      if (!audioEngine.getStatus().isHoldOn) {
        rings = rings.filter(otherRing => otherRing !== ring);
      }
      onChange?.();
    },
    cancelPointer: ({id}) => removeRings(ring => ring.pointerId === id),
    cancelAllPointers: () => removeRings(ring => ring.pointerId !== null),
    removeAllRings: () => removeRings(() => true),
    /** Removes the latched rings that no longer sound, and relaxes pressure. */
    handleStatus(status) {
      removeRings(
        ring => hasLostVoice(ring, status) && ring.pointerId === null,
      );
      const pressedRings = rings.filter(
        ring => ring.pointerId !== null && ring.pressure > 0,
      );
      pressedRings.forEach(ring => {
        const pressure = ring.pressure * PRESSURE_DECAY;
        ring.pressure = pressure < MIN_PRESSURE ? 0 : pressure;
        // A moving finger's next event carries the new pressure.
        if (!ring.hasMoved) {
          sendMove(ring);
        }
        ring.hasMoved = false;
      });
      if (pressedRings.length > 0) {
        onChange?.();
      }
    },
  };
}
