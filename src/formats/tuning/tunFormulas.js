import {
  checkFrequency,
  createLineError,
  createValueError,
  parseDecimal,
  parseFrequency,
  parseInteger,
} from './lines';
import {centsToRatio, getEqualTemperedHz, isNote, mapNotes} from './pitch';
import {createEmptySectionError, parseNoteKey} from './tunSections';

// An operator and its operand, whose own sign or exponent may hold a plus.
const TOKEN = /([#*/%+~!])([=>]?)([+-]?(?:e\+|[^#*/%+~!])*)/gi;

/** Returns `(frequencies, note) => hertz` for the operand of `#` or `+`. */
function parseHertzOperand(line, referenceMode, text) {
  if (referenceMode === '') {
    const hertz = parseDecimal(line, text);
    return () => hertz;
  }
  const index = parseInteger(line, text);
  return (frequencies, note) => {
    const reference = referenceMode === '>' ? note + index : index;
    if (!isNote(reference)) {
      const detail = `It refers to note ${reference}, outside 0 to 127.`;
      throw createLineError(line, detail);
    }
    return frequencies[reference];
  };
}

function parseFormula({line, value}) {
  const text = value.replace(/\s/g, '');
  if (text.replace(TOKEN, '') !== '' || text === '') {
    throw createValueError(line, value, 'a formula such as "#=69 %700"');
  }
  const formula = {
    '#': (frequencies, note) => frequencies[note],
    '+': () => 0,
    '*': 1,
    '/': 1,
    '%': 0,
    '~': 1,
  };
  for (const [, operator, referenceMode, operand] of text.matchAll(TOKEN)) {
    if (operator === '#' || operator === '+') {
      formula[operator] = parseHertzOperand(line, referenceMode, operand);
    } else {
      const parse = operator === '~' ? parseInteger : parseDecimal;
      formula[operator] = parse(line, referenceMode + operand);
    }
  }
  return formula;
}

function applyFormula(frequencies, {line, firstNote, formula}) {
  if (formula['!'] !== undefined) {
    const factor = formula['!'] / frequencies[firstNote];
    return frequencies.map((hertz, note) =>
      checkFrequency(line, note, hertz * factor),
    );
  }
  const result = [...frequencies];
  const ratio = (formula['*'] / formula['/']) * centsToRatio(formula['%']);
  const repeatCount = formula['~'] || 1;
  const endNote = firstNote + repeatCount;
  const step = Math.sign(repeatCount);
  for (let note = firstNote; note !== endNote && isNote(note); note += step) {
    const hertz =
      formula['#'](result, note) * ratio + formula['+'](result, note);
    result[note] = checkFrequency(line, note, hertz);
  }
  return result;
}

function parseInitEqual({line, value}) {
  const match = /^\(([^,]*),([^,]*)\)$/.exec(value);
  if (!match) {
    throw createValueError(line, value, 'a note and frequency: (69, 440)');
  }
  const baseNote = parseInteger(line, match[1].trim());
  const baseHz = parseFrequency(line, match[2].trim());
  return () =>
    mapNotes(note =>
      checkFrequency(
        line,
        note,
        baseHz * centsToRatio(100 * (note - baseNote)),
      ),
    );
}

/** Returns `frequencies => frequencies`, or null for an entry to ignore. */
function parseOperation(entry) {
  if (entry.key === 'initequal') {
    return parseInitEqual(entry);
  }
  const firstNote = parseNoteKey(entry, 'note');
  if (firstNote === null) {
    return null;
  }
  const formula = parseFormula(entry);
  return frequencies =>
    applyFormula(frequencies, {line: entry.line, firstNote, formula});
}

/** Checks the syntax of [Functional Tuning]; `getFrequencies` evaluates it. */
export function parseFunctionalSection(section) {
  const operations = section.entries.map(parseOperation).filter(Boolean);
  if (operations.length === 0) {
    throw createEmptySectionError(section);
  }
  return {
    getFrequencies: () =>
      operations.reduce(
        (frequencies, applyOperation) => applyOperation(frequencies),
        mapNotes(getEqualTemperedHz),
      ),
  };
}
