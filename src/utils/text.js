// Control characters, unpaired surrogates and non-characters, which XML forbids.
const UNPRINTABLE_CHARACTERS =
  /[^\u0020-\u007e\u00a0-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

// Longer than any field, even when its accents are decomposed.
const MAX_TEXT_LENGTH = 1000;

/** Counts code points, so that an emoji is one character and is never split. */
export const countCharacters = text => Array.from(text).length;

export function truncateText(text, maxLength) {
  // A code point has at most two UTF-16 units.
  return Array.from(text.slice(0, 2 * maxLength))
    .slice(0, maxLength)
    .join('');
}

/** Returns one trimmed line of printable characters, with composed accents. */
export function normalizeText(text, maxLength = MAX_TEXT_LENGTH) {
  const line = text.replace(UNPRINTABLE_CHARACTERS, ' ').replace(/\s+/g, ' ');
  // Cut first: normalize() takes quadratic time in a run of combining marks.
  const boundedLine = truncateText(line.trim(), MAX_TEXT_LENGTH);
  return truncateText(boundedLine.normalize('NFC'), maxLength).trim();
}
