import {readFileSync} from 'node:fs';
import {parseArgs} from 'node:util';
import {isValidValue} from '../../src/utils/validation';

const DEFAULT_EVENTS = [[0, 0x90, 60, 100]];

const OPTIONS = {
  state: {type: 'string'},
  preset: {type: 'string'},
  sample: {type: 'string'},
  trim: {type: 'boolean', default: false},
  tuning: {type: 'string'},
  mapping: {type: 'string'},
  set: {type: 'string', multiple: true, default: []},
  events: {type: 'string'},
  'duration-seconds': {type: 'string', default: '2'},
  'sample-rate': {type: 'string', default: '48000'},
  'block-size': {type: 'string', default: '128'},
  seed: {type: 'string', default: '1'},
  'output-file': {type: 'string'},
  'save-preset': {type: 'string'},
  'save-state': {type: 'string'},
};

/** Returns a number, a boolean or null where `text` spells one, else the text. */
function parseValue(text) {
  const isNumber = text.trim() !== '' && Number.isFinite(Number(text));
  if (isNumber) {
    return Number(text);
  }
  return ['true', 'false', 'null'].includes(text) ? JSON.parse(text) : text;
}

function parseAssignment(text) {
  const match = /^([^=]+)=(.*)$/.exec(text);
  if (!match) {
    throw new Error(`--set must be PATH=VALUE; got "${text}"`);
  }
  return {path: match[1], value: parseValue(match[2])};
}

const isIntegerInRange = (value, min, max) =>
  Number.isInteger(value) && value >= min && value <= max;

function parseEvent(row, index) {
  const [seconds, status, ...data] = Array.isArray(row) ? row : [];
  const isValid =
    Number.isFinite(seconds) &&
    seconds >= 0 &&
    isIntegerInRange(status, 0x80, 0xff) &&
    data.length <= 2 &&
    data.every(byte => isIntegerInRange(byte, 0, 0x7f));
  if (!isValid) {
    throw new Error(
      `--events entry ${index} must be [seconds, statusByte, data1, data2]; got ${JSON.stringify(row)}`,
    );
  }
  // Program change and channel pressure have one data byte. Under running
  // status a second would be read as another message.
  const dataLength = status >= 0xc0 && status < 0xe0 ? 1 : 2;
  return {seconds, midi: [status, ...data.slice(0, dataLength)]};
}

function readEvents(path) {
  const rows = path ? JSON.parse(readFileSync(path, 'utf8')) : DEFAULT_EVENTS;
  if (!Array.isArray(rows)) {
    throw new Error('--events must name a file that holds a JSON array');
  }
  return rows.map(parseEvent);
}

export function parseOptions(args) {
  const {values} = parseArgs({args, options: OPTIONS});
  function readNumber(name, type, min, max) {
    const value = parseValue(values[name]);
    if (!isValidValue({type, min, max}, value)) {
      const kind = type === 'int' ? 'an integer' : 'a number';
      throw new RangeError(
        `--${name} must be ${kind} from ${min} to ${max}; got ${values[name]}`,
      );
    }
    return value;
  }
  return {
    statePath: values.state,
    presetPath: values.preset,
    samplePath: values.sample,
    shouldTrim: values.trim,
    tuningPaths: [values.tuning, values.mapping].filter(Boolean),
    assignments: values.set.map(parseAssignment),
    events: readEvents(values.events),
    durationSeconds: readNumber('duration-seconds', 'float', 0, 1800),
    sampleRate: readNumber('sample-rate', 'float', 1000, 768000),
    blockSize: readNumber('block-size', 'int', 1, 2 ** 20),
    seed: readNumber('seed', 'int', 0, 2 ** 32 - 1),
    outputPath: values['output-file'],
    savedPresetPath: values['save-preset'],
    savedStatePath: values['save-state'],
  };
}
