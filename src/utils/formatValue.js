import {formatNoteName} from './noteName';

/** The oscillator's shapes, evenly spaced over `oscShape`. */
export const WAVEFORM_NAMES = ['Sine', 'Triangle', 'Saw', 'Pulse'];

const WAVEFORM_NAME_TOLERANCE = 0.02;

const roundTo = (value, decimalCount) => Number(value.toFixed(decimalCount));
const roundToDigits = value => Number(value.toPrecision(3));

/** Prefixes a true minus sign, and a plus sign when `isSigned`. */
function formatNumber(number, isSigned = false) {
  if (number < 0) {
    return `−${-number}`;
  }
  return isSigned && number > 0 ? `+${number}` : `${number}`;
}

function formatPercent(value) {
  return `${roundTo(value * 100, Math.abs(value) < 0.1 ? 1 : 0)}%`;
}

function formatHertz(value, {min}) {
  // A narrow range, such as the A reference's, needs its tenths.
  const hertz = min >= 100 ? roundTo(value, 1) : roundToDigits(value);
  return hertz >= 1000
    ? `${roundTo(hertz / 1000, 1)} kHz`
    : `${roundTo(hertz, 2)} Hz`;
}

function formatMilliseconds(value) {
  const milliseconds = roundTo(value, value < 10 ? 1 : 0);
  return milliseconds >= 1000
    ? `${roundToDigits(milliseconds / 1000)} s`
    : `${milliseconds} ms`;
}

function formatSemitones(value, {min}) {
  const semitones = roundTo(value, Math.abs(value) < 10 ? 2 : 1);
  return `${formatNumber(semitones, min < 0)} st`;
}

function formatPan(value) {
  const percent = Math.round(Math.abs(value) * 100);
  return percent === 0 ? 'Centre' : `${value < 0 ? 'L' : 'R'} ${percent}`;
}

function formatWaveform(value) {
  const position = value * (WAVEFORM_NAMES.length - 1);
  const index = Math.round(position);
  return Math.abs(position - index) <= WAVEFORM_NAME_TOLERANCE
    ? WAVEFORM_NAMES[index]
    : formatPercent(value);
}

const UNIT_FORMATTERS = {
  amount: (value, {min}) => formatNumber(roundTo(value, 2), min < 0),
  bpm: value => `${roundTo(value, 1)} BPM`,
  cents: value => `${formatNumber(roundTo(value, 0), true)} ct`,
  count: value => `${value}`,
  decibels: value => `${formatNumber(roundTo(value, 1), true)} dB`,
  degrees: value => `${Math.round(value * 360)}°`,
  hertz: formatHertz,
  milliseconds: formatMilliseconds,
  note: formatNoteName,
  pan: formatPan,
  percent: formatPercent,
  ratio: value => `${formatNumber(roundTo(value, 2), true)}×`,
  semitones: formatSemitones,
  waveform: formatWaveform,
};

/** Returns the text shown for `value`; `definition` is from parameters.json. */
export function formatValue(definition, value) {
  switch (definition.type) {
    case 'bool':
      return value ? 'On' : 'Off';
    case 'enum':
      return definition.options.find(option => option.value === value).label;
    default:
      return UNIT_FORMATTERS[definition.unit](value, definition);
  }
}
