const TAP_DURATION_MS = 800;

/** Holds a pointer on `point` for a moment: a screen reader's way to play. */
export function tapBriefly(tracker, point) {
  const pointer = {id: Symbol('activation'), ...point};
  tracker.pressPointer(pointer);
  setTimeout(() => tracker.liftPointer(pointer), TAP_DURATION_MS);
}
