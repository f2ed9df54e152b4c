import {clamp} from '../../utils/parameterScale';
import {
  checkFrequency,
  createLineError,
  parseDecimal,
  parseFrequency,
  parseInteger,
} from './lines';
import {
  NOTE_COUNT,
  NOTE_RANGE,
  centsToRatio,
  getEqualTemperedHz,
  mapNotes,
} from './pitch';
import {parseFunctionalSection} from './tunFormulas';
import {
  SECTION,
  createEmptySectionError,
  findEntry,
  parseNoteKey,
  parseSections,
} from './tunSections';

const DEFAULT_BASE_HZ = getEqualTemperedHz(0);

/** Returns a Map from N to `{line, value}` for the keys `<prefix> N`. */
function parseNoteEntries(section, prefix, parseValue) {
  const entries = new Map();
  section.entries.forEach(entry => {
    const {line, value} = entry;
    const note = parseNoteKey(entry, prefix);
    if (note !== null) {
      entries.set(note, {line, value: parseValue(line, value)});
    }
  });
  return entries;
}

/** Repeats the listed notes upwards, with the highest one as the period. */
function completeCents(cents, highestNote) {
  const completed = [...cents];
  for (let note = highestNote; note < NOTE_COUNT; note += 1) {
    completed[note] = completed[note - highestNote] + cents[highestNote];
  }
  return completed;
}

/** Reads [Tuning], or with `isExact`, [Exact Tuning]. */
function parseCentsSection(section, {isExact}) {
  const notes = parseNoteEntries(section, 'note', parseDecimal);
  const base = isExact && findEntry(section, 'basefreq');
  if (notes.size === 0 && !base) {
    throw createEmptySectionError(section);
  }
  const baseHz = base ? parseFrequency(base.line, base.value) : DEFAULT_BASE_HZ;
  const listedCents = mapNotes(note => notes.get(note)?.value ?? 100 * note);
  const highestNote = Math.max(0, ...notes.keys());
  const cents =
    isExact && highestNote < NOTE_RANGE.max
      ? completeCents(listedCents, highestNote)
      : listedCents;
  const getLine = note =>
    (notes.get(note) ?? notes.get(highestNote) ?? base).line;
  return {
    isComplete: notes.size === NOTE_COUNT,
    getFrequencies: () =>
      mapNotes(note =>
        checkFrequency(getLine(note), note, baseHz * centsToRatio(cents[note])),
      ),
  };
}

/** Returns the scale index that each key plays. */
function parseMappingSection(section = {entries: []}) {
  const keys = parseNoteEntries(section, 'keyboard', parseInteger);
  const loop = findEntry(section, 'loopsize');
  const loopSize = loop ? parseInteger(loop.line, loop.value) : 0;
  return mapNotes(key => {
    const loopKey = loopSize > 0 ? key % loopSize : key;
    const index = (keys.get(loopKey)?.value ?? loopKey) + key - loopKey;
    return clamp(index, NOTE_RANGE.min, NOTE_RANGE.max);
  });
}

function getFrequencies(file, sections) {
  const parseIfPresent = (name, parse, options) =>
    sections.has(name) ? parse(sections.get(name), options) : null;
  const basic = parseIfPresent(SECTION.tuning, parseCentsSection, {});
  const exact = parseIfPresent(SECTION.exact, parseCentsSection, {
    isExact: true,
  });
  const functional = parseIfPresent(SECTION.functional, parseFunctionalSection);
  const scaleIndexes = parseMappingSection(sections.get(SECTION.mapping));

  // Common exporters write formulas that contradict their own complete table.
  if (functional && !exact?.isComplete) {
    const scale = functional.getFrequencies();
    return scaleIndexes.map(index => scale[index]);
  }
  if (!exact && !basic) {
    throw createLineError(
      {fileName: file.name, number: 1},
      'It has no [Tuning], [Exact Tuning] or [Functional Tuning] section.',
    );
  }
  return (exact ?? basic).getFrequencies();
}

/** Reads an AnaMark TUN `{name, text}` into `{title, frequencies}`. */
export function parseTun(file) {
  const sections = parseSections(file);
  return {
    title: findEntry(sections.get(SECTION.info), 'name')?.value,
    frequencies: getFrequencies(file, sections),
  };
}
