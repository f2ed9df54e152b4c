import {
  findTypedValueError,
  formatEditableValue,
  isUnsignedNumber,
  parseValue,
} from '../../../src/components/common/ValueSheet/parseValue';
import {
  ENGINE_SETTINGS,
  ENVELOPE_STEP_FIELDS,
  findParameter,
  PARAMETERS,
} from '../../../src/constants/parameters';
import {formatValue} from '../../../src/utils/formatValue';

const NUMERIC_DEFINITIONS = [
  ...PARAMETERS,
  ...Object.values(ENVELOPE_STEP_FIELDS),
  ...Object.values(ENGINE_SETTINGS),
].filter(definition => definition.unit);

test.each([
  ['grainRate', 42, '42 Hz'],
  ['filters.0.cutoff', 4210, '4.2 kHz'],
  ['filters.0.cutoff', 999.9, '1 kHz'],
  ['length', 380.4, '380 ms'],
  ['length', 999.8, '1 s'],
  ['grainPitch', 7, '+7 st'],
  ['grainPitch', -0.001, '0 st'],
  ['pitchRandom', 0.1, '0.1 st'],
  ['pan', -0.12, 'L 12'],
  ['pan', 0, 'Centre'],
  ['scanSpeed', 0.25, '+0.25×'],
  ['noiseColor', -0.3, '−0.3'],
  ['oscShape', 2 / 3, 'Saw'],
  ['oscShape', 0.5, '50%'],
  ['rootNote', 61, 'C♯4'],
  ['lfos.0.phase', 0.25, '90°'],
  ['delayDivision', '1/8D', '1/8 dot'],
])('%s at %p reads "%s"', (path, value, expectedText) => {
  expect(formatValue(findParameter(path), value)).toBe(expectedText);
});

test.each([
  ['filters.0.cutoff', '4.2k', 4200],
  ['length', '0,5 s', 500],
  ['envelopes.0.steps.0.durationMs', '1.1s', 1100],
  ['length', '0,125 s', 125],
  ['envelopes.0.steps.0.durationMs', '1,250 s', 1250],
  ['length', '1.125', 1.125],
  ['filters.0.cutoff', '1,000', 1000],
  ['filters.0.cutoff', '2.500 Hz', 2500],
  ['grainPitch', '–7', -7],
  ['position', '42', 0.42],
  ['pan', 'L 12', -0.12],
  ['rootNote', 'Bb2', 46],
  ['rootNote', '69', 69],
  ['oscShape', 'triangle', 1 / 3],
])('%s reads the typed text "%s" as %p', (path, text, expectedValue) => {
  expect(parseValue(findParameter(path), text)).toBe(expectedValue);
});

test.each([
  ['shown', formatValue],
  ['editable', formatEditableValue],
])('the %s text of each range limit is accepted as that limit', (_, format) => {
  NUMERIC_DEFINITIONS.forEach(definition => {
    const limits = [definition.min, definition.max];
    expect(
      limits.map(limit => parseValue(definition, format(definition, limit))),
    ).toEqual(limits);
  });
});

test.each(['', 'fast', '12 ms', '1e3', '5constructor', '0.4', '201'])(
  'the typed grain rate "%s" is rejected with the range',
  text => {
    expect(findTypedValueError(findParameter('grainRate'), text)).toBe(
      'Enter a value from 0.5 Hz to 200 Hz.',
    );
  },
);

test('an integer parameter rejects a fraction', () => {
  expect(findTypedValueError(findParameter('grainCount'), '2.5')).toBe(
    'Enter a whole number.',
  );
});

test.each(['1,000', '1.000'])(
  'the typed length "%s" is rejected as ambiguous',
  text => {
    expect(findTypedValueError(findParameter('length'), text)).toBe(
      'Do you mean 1 or 1000? Type one of them.',
    );
  },
);

test.each([
  ['position', true],
  ['grainRate', true],
  ['filters.0.cutoff', false],
  ['length', false],
  ['grainPitch', false],
  ['oscShape', false],
  ['rootNote', false],
])(
  'whether the decimal pad can type every value of %s is %p',
  (path, expected) => {
    expect(isUnsignedNumber(findParameter(path))).toBe(expected);
  },
);
