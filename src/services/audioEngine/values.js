const FLOAT32_MAX_DIGITS = 9;

function isNumberValid({type, min, max}, value) {
  const isTypeCorrect =
    type === 'int' ? Number.isInteger(value) : Number.isFinite(value);
  return isTypeCorrect && value >= min && value <= max;
}

function createValueError(name, expected, value) {
  const actual = typeof value === 'string' ? `"${value}"` : String(value);
  return new RangeError(`${name} must be ${expected}; got ${actual}`);
}

/**
 * Validates `value` against a definition from parameters.json and returns the
 * engine's number for it: 0 or 1 for a bool, the option index for an enum.
 */
export function encodeValue(definition, value, name = definition.path) {
  const {type, min, max, options} = definition;
  if (type === 'bool') {
    if (typeof value !== 'boolean') {
      throw createValueError(name, 'true or false', value);
    }
    return Number(value);
  }
  if (type === 'enum') {
    const index = options.findIndex(option => option.value === value);
    if (index === -1) {
      throw createValueError(name, 'one of its options', value);
    }
    return index;
  }
  if (!isNumberValid(definition, value)) {
    const kind = type === 'int' ? 'an integer' : 'a number';
    throw createValueError(name, `${kind} from ${min} to ${max}`, value);
  }
  return value;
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
