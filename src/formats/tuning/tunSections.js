import {
  createLineError,
  createValueError,
  parseInteger,
  splitLines,
} from './lines';
import {isNote} from './pitch';

export const SECTION = {
  begin: 'scale begin',
  end: 'scale end',
  info: 'info',
  tuning: 'tuning',
  exact: 'exact tuning',
  functional: 'functional tuning',
  mapping: 'mapping',
};

// Other sections may hold anything.
const VALIDATED_SECTIONS = [
  SECTION.tuning,
  SECTION.exact,
  SECTION.functional,
  SECTION.mapping,
];

const removeComment = text => text.split(';', 1)[0].trim();

function parseHeader(line) {
  const header = removeComment(line.text);
  if (!header.endsWith(']')) {
    throw createValueError(line, header, 'a section name such as [Tuning]');
  }
  return header.slice(1, -1).trim().toLowerCase();
}

function parseEntry(line) {
  const separatorIndex = line.text.indexOf('=');
  if (separatorIndex === -1) {
    return null;
  }
  const key = line.text.slice(0, separatorIndex).trim().toLowerCase();
  const text = line.text.slice(separatorIndex + 1).trim();
  // A quoted string may contain a semicolon.
  const quoted = /^"((?:[^"\\]|\\.)*)"\s*(;|$)/.exec(text);
  const value = quoted
    ? quoted[1].replace(/\\(["'\\])/g, '$1')
    : removeComment(text);
  return {line, key, value};
}

/** Returns a Map from each lowercase section name to `{line, entries}`. */
export function parseSections(file) {
  const lines = splitLines(file);
  const sections = new Map();
  let name = null;
  for (const line of lines) {
    if (line.text.startsWith('[')) {
      name = parseHeader(line);
      if (name === SECTION.end) {
        return sections;
      }
      sections.set(name, sections.get(name) ?? {line, entries: []});
    } else if (name !== null && removeComment(line.text) !== '') {
      const entry = parseEntry(line);
      if (entry) {
        sections.get(name).entries.push(entry);
      } else if (VALIDATED_SECTIONS.includes(name)) {
        throw createValueError(line, line.text, 'an entry such as note 0 = 0');
      }
    }
  }
  if (sections.has(SECTION.begin)) {
    const detail = 'The file ends here without [Scale End]. It may be cut off.';
    throw createLineError(lines[lines.length - 1], detail);
  }
  return sections;
}

/** Returns N for the key `<prefix> N`; null for other keys, or N past 0..127. */
export function parseNoteKey({line, key}, prefix) {
  if (!key.startsWith(prefix)) {
    return null;
  }
  const note = parseInteger(line, key.slice(prefix.length).trim());
  return isNote(note) ? note : null;
}

/** Returns the last entry with `key`, or undefined. */
export function findEntry(section, key) {
  return section?.entries.findLast(entry => entry.key === key);
}

export function createEmptySectionError({line}) {
  return createLineError(line, 'This section tunes no notes.');
}
