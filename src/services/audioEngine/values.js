const FLOAT32_MAX_DIGITS = 9;

const optionIndexesByList = new WeakMap();

/** A matrix edit looks up 128 sources among 135, too many to search in turn. */
function getOptionIndexes(options) {
  if (!optionIndexesByList.has(options)) {
    const entries = options.map(({value}, index) => [value, index]);
    optionIndexesByList.set(options, new Map(entries));
  }
  return optionIndexesByList.get(options);
}

/** `definition` has the form of an entry in parameters.json. */
export function isValidValue({type, min, max, options}, value) {
  if (type === 'bool') {
    return typeof value === 'boolean';
  }
  if (type === 'enum') {
    return getOptionIndexes(options).has(value);
  }
  const isTypeCorrect =
    type === 'int' ? Number.isInteger(value) : Number.isFinite(value);
  return isTypeCorrect && value >= min && value <= max;
}

function describeValidValues({type, min, max}) {
  return {
    bool: 'true or false',
    enum: 'one of its options',
    int: `an integer from ${min} to ${max}`,
    float: `a number from ${min} to ${max}`,
  }[type];
}

/**
 * Validates `value` against a definition from parameters.json and returns the
 * engine's number for it: 0 or 1 for a bool, the option index for an enum.
 */
export function encodeValue(definition, value, name = definition.path) {
  if (!isValidValue(definition, value)) {
    const actual = typeof value === 'string' ? `"${value}"` : String(value);
    throw new RangeError(
      `${name} must be ${describeValidValues(definition)}; got ${actual}`,
    );
  }
  return definition.type === 'enum'
    ? getOptionIndexes(definition.options).get(value)
    : Number(value);
}

export function encodeInteger(name, value, min, max) {
  return encodeValue({type: 'int', min, max}, value, name);
}

/** The engine stores 32-bit floats: this turns 0.800000011920929 back into 0.8. */
export function roundToShortestFloat32(number) {
  for (let digitCount = 1; digitCount < FLOAT32_MAX_DIGITS; digitCount++) {
    const rounded = Number(number.toPrecision(digitCount));
    if (Math.fround(rounded) === number) {
      return rounded;
    }
  }
  return number;
}

/** The inverse of encodeValue. */
export function decodeValue({type, options}, number) {
  if (type === 'bool') {
    return number !== 0;
  }
  return type === 'enum'
    ? options[number].value
    : roundToShortestFloat32(number);
}
