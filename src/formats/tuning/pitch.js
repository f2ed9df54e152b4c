export const NOTE_COUNT = 128;
export const NOTE_RANGE = {min: 0, max: NOTE_COUNT - 1};

const A4_NOTE = 69;
const A4_HZ = 440;

export function mapNotes(getValue) {
  return Array.from({length: NOTE_COUNT}, (_, note) => getValue(note));
}

export function isNote(note) {
  return note >= 0 && note < NOTE_COUNT;
}

export function centsToRatio(cents) {
  return 2 ** (cents / 1200);
}

export function getEqualTemperedHz(note) {
  return A4_HZ * centsToRatio(100 * (note - A4_NOTE));
}

/** Returns the offset of `frequency` from `note` in 12-TET at A = 440 Hz. */
export function getOffsetCents(frequency, note) {
  // A quotient of the two could overflow.
  return 1200 * (Math.log2(frequency) - Math.log2(getEqualTemperedHz(note)));
}

export function modulo(value, divisor) {
  return value - divisor * Math.floor(value / divisor);
}
