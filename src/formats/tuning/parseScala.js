import {
  checkFrequency,
  createLineError,
  createValueError,
  parseDecimal,
  parseFrequency,
  parseInteger,
  splitLines,
} from './lines';
import {
  NOTE_RANGE,
  centsToRatio,
  getEqualTemperedHz,
  mapNotes,
  modulo,
} from './pitch';

const MAX_DEGREE = 100000;
const MIDDLE_C = 60;

const LINEAR_MAPPING = {
  size: 0,
  firstNote: NOTE_RANGE.min,
  lastNote: NOTE_RANGE.max,
  middleNote: MIDDLE_C,
  referenceNote: MIDDLE_C,
  referenceHz: getEqualTemperedHz(MIDDLE_C),
};

/** Returns the lines that hold values, each with its first word as `value`. */
function createValueReader(lines) {
  const valueLines = lines.filter(({text}) => /^[^!]/.test(text));
  let index = 0;
  return {
    hasNext: () => index < valueLines.length,
    read(parse, ...options) {
      const line = valueLines[index];
      if (!line) {
        const detail = 'The file ends here, before all its values are listed.';
        throw createLineError(lines[lines.length - 1], detail);
      }
      index += 1;
      // Text after a value is a comment, but a ratio may contain spaces.
      const [value] = /^(?:[^\s!/]|\s*\/\s*)*/.exec(line.text);
      return parse(line, value, ...options);
    },
  };
}

function parsePitch(line, text) {
  if (text.includes('.')) {
    return {line, cents: parseDecimal(line, text)};
  }
  const [, numerator, denominator = 1] =
    /^(\d+)(?:\s*\/\s*(\d+))?$/.exec(text) ?? [];
  const cents = 1200 * Math.log2(numerator / denominator);
  if (!Number.isFinite(cents)) {
    const expected = 'cents such as 701.955 or a ratio such as 3/2';
    throw createValueError(line, text, expected);
  }
  return {line, cents};
}

/** Returns `{line, cents}` for degrees 1 to N; degree N is the period. */
function parseScale(file) {
  const lines = splitLines(file);
  // The description is the first line that is no comment, and may be blank.
  const description = lines.find(({text}) => !text.startsWith('!'));
  const reader = createValueReader(
    lines.map(line => (line === description ? {...line, text: ''} : line)),
  );
  const length = reader.read(parseInteger, {min: 1, max: MAX_DEGREE});
  return Array.from({length}, () => reader.read(parsePitch));
}

function parseDegree(line, text) {
  return text.toLowerCase() === 'x' ? null : parseInteger(line, text);
}

function parseMapping(file) {
  const reader = createValueReader(splitLines(file));
  const mapping = {
    size: reader.read(parseInteger, {min: 0, max: MAX_DEGREE}),
    firstNote: reader.read(parseInteger, NOTE_RANGE),
    lastNote: reader.read(parseInteger, NOTE_RANGE),
    middleNote: reader.read(parseInteger),
    ...reader.read((line, text) => ({
      referenceLine: line,
      referenceNote: parseInteger(line, text),
    })),
    referenceHz: reader.read(parseFrequency),
    octaveDegree: reader.read(parseInteger),
    degrees: [],
  };
  // Unmapped keys at the end of the pattern may be left out.
  while (mapping.degrees.length < mapping.size && reader.hasNext()) {
    mapping.degrees.push(reader.read(parseDegree));
  }
  return mapping;
}

function getDegreeCents(pitches, degree) {
  const index = modulo(degree, pitches.length);
  const periodCents = pitches[pitches.length - 1].cents;
  const periodCount = Math.floor(degree / pitches.length);
  return periodCount * periodCents + (pitches[index - 1]?.cents ?? 0);
}

/** Returns the cents of `note` above the middle note, or null if unmapped. */
function getNoteCents(pitches, mapping, note) {
  const {size, middleNote, octaveDegree, degrees} = mapping;
  const offset = note - middleNote;
  if (size === 0) {
    return getDegreeCents(pitches, offset);
  }
  const degree = degrees[modulo(offset, size)] ?? null;
  const octaveCents = getDegreeCents(pitches, octaveDegree || pitches.length);
  return degree === null
    ? null
    : getDegreeCents(pitches, degree) + Math.floor(offset / size) * octaveCents;
}

/** Reads a Scala scale and its optional keyboard mapping, each `{name, text}`. */
export function parseScala(scaleFile, mappingFile) {
  const pitches = parseScale(scaleFile);
  const mapping = mappingFile ? parseMapping(mappingFile) : LINEAR_MAPPING;
  const {firstNote, lastNote, referenceNote, referenceHz} = mapping;
  const referenceCents = getNoteCents(pitches, mapping, referenceNote);
  if (referenceCents === null) {
    const detail = `The reference note, ${referenceNote}, is an unmapped key.`;
    throw createLineError(mapping.referenceLine, detail);
  }

  const widestPitch = pitches.reduce((widest, pitch) =>
    Math.abs(pitch.cents) > Math.abs(widest.cents) ? pitch : widest,
  );
  const noteCents = mapNotes(note => getNoteCents(pitches, mapping, note));
  let cents = noteCents.find(value => value !== null) ?? referenceCents;
  const frequencies = mapNotes(note => {
    // An unmapped key repeats the mapped key below it.
    cents = noteCents[note] ?? cents;
    const hertz = referenceHz * centsToRatio(cents - referenceCents);
    return note < firstNote || note > lastNote
      ? getEqualTemperedHz(note)
      : checkFrequency(widestPitch.line, note, hertz);
  });
  return {frequencies};
}
