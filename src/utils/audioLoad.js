export const HIGH_LOAD = 0.8;
const RECOVERED_LOAD = 0.7;

/** Has hysteresis, so that a load near the threshold does not flash a hint. */
export function isLoadHigh(load, wasHigh) {
  return load > (wasHigh ? RECOVERED_LOAD : HIGH_LOAD);
}
