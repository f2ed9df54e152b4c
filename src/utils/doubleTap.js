const DOUBLE_TAP_INTERVAL_MS = 500;

/** Whether a tap now is the second half of a double tap that began at `firstTapAt`. */
export function isDoubleTap(firstTapAt) {
  // The clock may have been set back.
  return Math.abs(Date.now() - firstTapAt) < DOUBLE_TAP_INTERVAL_MS;
}
