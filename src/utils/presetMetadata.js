import {LIMITS} from '../constants/limits';
import {normalizeText, truncateText} from './text';

export const UNTITLED_NAME = 'Untitled';

export const splitTags = text => text.split(',');

/** Returns the distinct, non-empty tags in lower case. */
export function normalizeTags(tags) {
  const texts = tags.map(tag =>
    normalizeText(tag.toLowerCase(), LIMITS.maxTagLength),
  );
  return [...new Set(texts)].filter(Boolean);
}

export function normalizeMetadata({name, author, tags}) {
  return {
    name: normalizeText(name, LIMITS.maxPresetNameLength),
    author: normalizeText(author, LIMITS.maxAuthorLength),
    tags: normalizeTags(tags).slice(0, LIMITS.maxTagCount),
  };
}

/** Names that differ only in case count as the same name. */
export const getNameKey = name => normalizeText(name).toLowerCase();

/** Returns `name`, with a numeric suffix if one of `presets` already has it. */
export function getUniqueName(name, presets) {
  const usedKeys = new Set(presets.map(preset => preset.name.toLowerCase()));
  let candidate = name;
  for (let number = 2; usedKeys.has(getNameKey(candidate)); number++) {
    const suffix = ` ${number}`;
    const stemLength = LIMITS.maxPresetNameLength - suffix.length;
    candidate = truncateText(name, stemLength).trim() + suffix;
  }
  return candidate;
}
