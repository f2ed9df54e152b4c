import {normalizeText} from './text';

// At up to four bytes each, this leaves room for a suffix in a 255-byte name.
export const MAX_STEM_LENGTH = 48;

/** Returns `text` as the stem of a file name that every platform accepts. */
export function createFileStem(text) {
  const stem = text.replace(/[/\\:*?"<>|%#]/g, ' ').replace(/^[.\s]+/, '');
  return normalizeText(stem, MAX_STEM_LENGTH) || 'Sirocco';
}

export const removeExtension = fileName => fileName.replace(/\.\w+$/, '');
