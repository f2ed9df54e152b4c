import {LIMITS} from '../constants/limits';
import {DESIGNER_TAG} from '../constants/presets';
import {countCharacters, normalizeText, truncateText} from './text';

export const UNTITLED_NAME = 'Untitled';

export const splitTags = text => text.split(',');

/** Returns the distinct, non-empty tags in lower case. */
function normalizeTags(tags) {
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
const getNameKey = name => normalizeText(name).toLowerCase();

export function findPresetByName(presets, name) {
  const key = getNameKey(name);
  return presets.find(preset => preset.name.toLowerCase() === key);
}

/**
 * Returns `allocateName(name)`, which adds a numeric suffix to a name that one
 * of `presets` has or that it returned before.
 */
export function createNameAllocator(presets) {
  const usedKeys = new Set(presets.map(preset => preset.name.toLowerCase()));
  const lastNumbers = new Map();
  return function allocateName(name) {
    let candidate = name;
    let number = lastNumbers.get(name) ?? 1;
    while (usedKeys.has(getNameKey(candidate))) {
      const suffix = ` ${++number}`;
      const stemLength = LIMITS.maxPresetNameLength - suffix.length;
      candidate = truncateText(name, stemLength).trim() + suffix;
    }
    lastNumbers.set(name, number);
    usedKeys.add(getNameKey(candidate));
    return candidate;
  };
}

/** The factory's credit and collection do not describe the user's version of a sound. */
export function removeFactoryCredit(preset) {
  if (preset.bank !== 'factory') {
    return preset;
  }
  const tags = preset.tags.filter(tag => tag !== DESIGNER_TAG);
  return {name: preset.name, author: '', tags};
}

/** Returns what Save as suggests for a sound that came from `preset`, or from none. */
export function getSaveAsMetadata(preset, userPresets) {
  if (!preset) {
    return {name: '', author: '', tags: []};
  }
  const {name, author, tags} = removeFactoryCredit(preset);
  return {name: createNameAllocator(userPresets)(name), author, tags};
}

function checkLength(text, maxLength) {
  return (
    countCharacters(normalizeText(text)) <= maxLength ||
    `Use at most ${maxLength} characters.`
  );
}

/** The form's rules: each returns true or the message to show. */
export const METADATA_VALIDATORS = {
  name(name, otherPresets) {
    if (getNameKey(name) === '') {
      return 'Enter a name.';
    }
    return findPresetByName(otherPresets, name)
      ? 'You already have a preset with this name.'
      : checkLength(name, LIMITS.maxPresetNameLength);
  },
  author: author => checkLength(author, LIMITS.maxAuthorLength),
  tags(text) {
    const tags = splitTags(text);
    if (normalizeTags(tags).length > LIMITS.maxTagCount) {
      return `Use at most ${LIMITS.maxTagCount} tags.`;
    }
    return (
      tags.every(tag => checkLength(tag, LIMITS.maxTagLength) === true) ||
      `Keep each tag within ${LIMITS.maxTagLength} characters.`
    );
  },
};
