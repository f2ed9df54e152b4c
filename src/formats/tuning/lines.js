import {UserError} from '../../utils/UserError';

const MAX_EXCERPT_LENGTH = 40;
const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

/** Returns `{fileName, number, text}` per line, trimmed and numbered from 1. */
export function splitLines({name, text}) {
  // trim() also removes a byte order mark.
  return text
    .replace(/(\r\n|\r|\n)$/, '')
    .split(/\r\n|\r|\n/)
    .map((line, index) => ({
      fileName: name,
      number: index + 1,
      text: line.trim(),
    }));
}

export function createLineError(line, detail) {
  return new UserError(
    `Can't read line ${line.number} of “${line.fileName}”`,
    detail,
  );
}

/** Rejects `text` as not being `expected`, a phrase such as "a number". */
export function createValueError(line, text, expected) {
  const excerpt =
    text.length > MAX_EXCERPT_LENGTH
      ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…`
      : text;
  const found = text === '' ? 'nothing' : `“${excerpt}”`;
  return createLineError(line, `Expected ${expected}, but found ${found}.`);
}

export function parseDecimal(line, text) {
  if (!DECIMAL.test(text) || !Number.isFinite(Number(text))) {
    throw createValueError(line, text, 'a number such as 701.955');
  }
  return Number(text);
}

export function parseInteger(line, text, {min, max} = {}) {
  const value = /^[+-]?\d+$/.test(text) ? Number(text) : NaN;
  if (!Number.isSafeInteger(value) || value < min || value > max) {
    const range = min === undefined ? '' : ` from ${min} to ${max}`;
    throw createValueError(line, text, `a whole number${range}`);
  }
  return value;
}

export function parseFrequency(line, text) {
  const frequency = parseDecimal(line, text);
  if (frequency <= 0) {
    throw createValueError(line, text, 'a frequency above 0 Hz');
  }
  return frequency;
}

/** Returns `frequency`, or rejects `line` for giving it to `note`. */
export function checkFrequency(line, note, frequency) {
  if (!(frequency > 0 && Number.isFinite(frequency))) {
    throw createLineError(line, `It gives note ${note} no playable pitch.`);
  }
  return frequency;
}
