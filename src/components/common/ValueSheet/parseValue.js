import {formatValue, WAVEFORM_NAMES} from '../../../utils/formatValue';
import {formatNoteName, parseNoteName} from '../../../utils/noteName';

const QUANTITY = /^([+-]?(?:\d+\.?\d*|\.\d+))(.*)$/;
// "1,000" and "1.000" are a thousand in some locales. The app itself writes
// fractions with a point and no trailing zero, so "1.125" is not matched.
const THOUSANDS_GROUP = /^[+-]?[1-9]\d{0,2}(,\d{3}|\.\d\d0)(?!\d)/;

// `suffixes` maps a typed suffix to its multiple of the bare number, and the
// bare number is the parameter's value times `factor`.
const TYPED_UNITS = {
  amount: {name: 'Amount'},
  bpm: {name: 'Beats per minute', suffixes: {bpm: 1}},
  cents: {name: 'Cents', suffixes: {ct: 1}},
  count: {name: 'Number'},
  decibels: {name: 'Decibels', suffixes: {db: 1}},
  degrees: {name: 'Degrees', factor: 360, suffixes: {'°': 1}},
  hertz: {name: 'Hertz', suffixes: {hz: 1, k: 1000, khz: 1000}},
  milliseconds: {name: 'Milliseconds', suffixes: {ms: 1, s: 1000}},
  note: {name: 'Note name or MIDI number'},
  pan: {name: 'Percent, negative for left', factor: 100, suffixes: {'%': 1}},
  percent: {name: 'Percent', factor: 100, suffixes: {'%': 1}},
  ratio: {name: 'Speed', suffixes: {x: 1, '×': 1}},
  semitones: {name: 'Semitones', suffixes: {st: 1}},
  waveform: {name: 'Percent', factor: 100, suffixes: {'%': 1}},
};

function parseQuantity(unit, text) {
  const {factor = 1, suffixes = {}} = TYPED_UNITS[unit];
  const [, number, suffix] = QUANTITY.exec(text) ?? [];
  const value = (number * (suffix === '' ? 1 : suffixes[suffix])) / factor;
  // Drops the conversion's binary remainder: 1.1 s is 1100.0000000000002 ms.
  return Number.isFinite(value) ? Number(value.toPrecision(12)) : null;
}

function parsePanName(text) {
  return text === 'centre'
    ? 0
    : parseQuantity('pan', text.replace(/^l/, '-').replace(/^r/, ''));
}

function parseWaveformName(text) {
  const index = WAVEFORM_NAMES.findIndex(name => name.toLowerCase() === text);
  return index < 0 ? null : index / (WAVEFORM_NAMES.length - 1);
}

const NAME_PARSERS = {
  note: parseNoteName,
  pan: parsePanName,
  waveform: parseWaveformName,
};

function parseText(unit, text) {
  return parseQuantity(unit, text) ?? NAME_PARSERS[unit]?.(text) ?? null;
}

/** Returns the values within range that `typedText` can mean. */
function listLegalValues({unit, min, max}, typedText) {
  const text = typedText.toLowerCase().replace(/\s/g, '').replace(/[−–]/, '-');
  const spellings = [text.replace(',', '.')];
  if (THOUSANDS_GROUP.test(text)) {
    spellings.push(text.replace(/[,.]/, ''));
  }
  return spellings
    .map(spelling => parseText(unit, spelling))
    .filter(value => value !== null && value >= min && value <= max);
}

/** Reads a bare number or any formatValue text. Returns null unless it has one legal value. */
export function parseValue(definition, typedText) {
  const values = listLegalValues(definition, typedText);
  return values.length === 1 ? values[0] : null;
}

/** Whether no value in range needs a sign, a name or a suffix such as "k". */
export function isUnsignedNumber({unit, min, max}) {
  const hasUsefulSuffix = Object.values(TYPED_UNITS[unit].suffixes ?? {}).some(
    multiple => multiple > 1 && multiple <= max,
  );
  return min >= 0 && !(unit in NAME_PARSERS) && !hasUsefulSuffix;
}

/** Names the unit in which parseValue reads a bare number. */
export function getTypedUnitName({unit}) {
  return TYPED_UNITS[unit].name;
}

/** Returns `value` as the text that a field starts with. */
export function formatEditableValue({unit}, value) {
  const {factor = 1} = TYPED_UNITS[unit];
  return unit === 'note'
    ? formatNoteName(value)
    : `${Number((value * factor).toFixed(3))}`;
}

export function formatRange(definition) {
  const {min, max} = definition;
  return `${formatValue(definition, min)} to ${formatValue(definition, max)}`;
}

/** Returns the user's message for text that is not a legal value, or null. */
export function findTypedValueError(definition, text) {
  const [value, otherValue] = listLegalValues(definition, text);
  if (value === undefined) {
    return `Enter a value from ${formatRange(definition)}.`;
  }
  if (otherValue !== undefined) {
    const [fraction, thousands] = [value, otherValue].map(meaning =>
      formatEditableValue(definition, meaning),
    );
    return `Do you mean ${fraction} or ${thousands}? Type one of them.`;
  }
  return definition.type === 'int' && !Number.isInteger(value)
    ? 'Enter a whole number.'
    : null;
}
