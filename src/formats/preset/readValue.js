import {clampToRange} from '../../utils/parameterScale';
import {truncateText} from '../../utils/text';
import {InvalidPresetError} from './errors';

const MAX_QUOTED_LENGTH = 24;
const NUMBER_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const BOOLEANS = new Map([
  ['true', true],
  ['1', true],
  ['false', false],
  ['0', false],
]);

export const quoteValue = text => `“${truncateText(text, MAX_QUOTED_LENGTH)}”`;

/** Returns the value of the option that `text` spells in any case, or undefined. */
export function findOptionValue(options, text) {
  const lowerCaseText = text.toLowerCase();
  return options.find(({value}) => `${value}`.toLowerCase() === lowerCaseText)
    ?.value;
}

const NUMBER_TYPE = {
  expectation: 'a number such as 0.5',
  parse: (definition, text) =>
    NUMBER_PATTERN.test(text)
      ? clampToRange(definition, Number(text))
      : undefined,
};

const TYPES = {
  float: NUMBER_TYPE,
  int: NUMBER_TYPE,
  bool: {
    expectation: 'true or false',
    parse: (_, text) => BOOLEANS.get(text.toLowerCase()),
  },
  enum: {
    expectation: 'one of its known options',
    parse: ({options}, text) => findOptionValue(options, text),
  },
};

/** Converts `text` to the definition's type and range; `path` names it in errors. */
export function readValue(definition, text, path) {
  if (text === undefined) {
    return definition.default;
  }
  const {parse, expectation} = TYPES[definition.type];
  const value = parse(definition, text);
  if (value === undefined) {
    throw new InvalidPresetError(
      `${path} is ${quoteValue(text)}, but it must be ${expectation}.`,
    );
  }
  return value;
}
