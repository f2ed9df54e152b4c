let lastTouchId = 0;

/** Unlike a pointer's id, it is not reused while Hold keeps its voice. */
export function createTouchId() {
  lastTouchId += 1;
  return lastTouchId;
}
