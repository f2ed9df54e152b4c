import {DESIGNER_TAG} from '../constants/presets';
import {normalizeText} from './text';

const SORT_DIGIT_COUNT = 10;
const UPPER_CASE_TAGS = ['fx', 'lfo', 'mpe'];

/** Drops case and accents. */
function foldText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

/**
 * Returns one record per preset, in name order, with "Pad 2" before "Pad 10".
 * Building them once per bank leaves a keystroke only substring checks.
 */
export function createSearchRecords(presets) {
  return presets
    .map(preset => {
      const name = foldText(preset.name);
      const paddedName = name.replace(/\d+/g, digits =>
        digits.padStart(SORT_DIGIT_COUNT, '0'),
      );
      return {
        preset,
        sortKey: `${paddedName}\n${preset.id}`,
        text: `${name} ${foldText([preset.author, ...preset.tags].join(' '))}`,
      };
    })
    .sort((record, other) => (record.sortKey < other.sortKey ? -1 : 1));
}

/**
 * Returns the presets that are among `ids` and have `tag`, and each word of
 * `query` in their name, author or tags.
 */
export function searchPresets(
  records,
  {query = '', tag = null, ids = null} = {},
) {
  const idSet = new Set(ids);
  const words = foldText(normalizeText(query)).split(/\s+/).filter(Boolean);
  return records
    .filter(
      ({preset, text}) =>
        (ids === null || idSet.has(preset.id)) &&
        (tag === null || preset.tags.includes(tag)) &&
        words.every(word => text.includes(word)),
    )
    .map(({preset}) => preset);
}

/** Returns up to `maxCount` tags by frequency, categories before the others. */
export function listCommonTags(presets, maxCount) {
  const scores = new Map();
  presets.forEach(({tags}) =>
    tags.forEach((tag, index) => {
      const isCategory = index === 0 || tag === DESIGNER_TAG;
      const weight = isCategory ? presets.length : 1;
      scores.set(tag, (scores.get(tag) ?? 0) + weight);
    }),
  );
  return [...scores.keys()]
    .sort((tag, other) => scores.get(other) - scores.get(tag))
    .slice(0, maxCount);
}

export function formatTag(tag) {
  return UPPER_CASE_TAGS.includes(tag)
    ? tag.toUpperCase()
    : tag.charAt(0).toUpperCase() + tag.slice(1);
}

export const formatTags = tags => tags.map(formatTag).join(' · ');
