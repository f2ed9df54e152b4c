import {getFrequency, parseFiles} from './support';

const MIDDLE_C_HZ = 261.6256;
const TRIAD = ['! triad.scl', 'A just triad', '3', '5/4', '3/2', '2/1'];

function createMapping({
  degrees = [],
  size = degrees.length,
  firstNote = 0,
  referenceNote = 60,
  octaveDegree = 3,
}) {
  return [
    size,
    firstNote,
    127,
    60,
    referenceNote,
    200,
    octaveDegree,
    ...degrees,
  ];
}

function getMappedHz(options, note) {
  const files = {'triad.scl': TRIAD, 'keys.kbm': createMapping(options)};
  return getFrequency(parseFiles(files), note);
}

describe('a scale', () => {
  test.each([
    [60, 1],
    [62, 3 / 2],
    [64, 5 / 2],
    [59, 3 / 4],
  ])('puts note %d at %f times middle C', (note, ratio) => {
    const table = parseFiles({'triad.scl': TRIAD});
    expect(getFrequency(table, note)).toBeCloseTo(ratio * MIDDLE_C_HZ);
  });

  test.each([
    ['1200.', 2],
    ['-1200.0', 1 / 2],
    ['3', 3],
    ['3 / 2', 3 / 2],
    ['3/2 a fifth', 3 / 2],
    ['3/2!fifth', 3 / 2],
  ])('reads the pitch "%s"', (pitch, ratio) => {
    const table = parseFiles({'one.scl': ['One pitch', '1', pitch]});
    expect(getFrequency(table, 61)).toBeCloseTo(ratio * MIDDLE_C_HZ);
  });

  test('may have a blank description', () => {
    const table = parseFiles({'one.scl': ['!', '', '1', '2/1']});
    expect(getFrequency(table, 61)).toBeCloseTo(2 * MIDDLE_C_HZ);
  });

  test('is recognized with an appended .txt', () => {
    expect(parseFiles({'Triad.SCL.txt': TRIAD}).name).toBe('Triad');
  });

  test.each([
    ['a count that is no number', ['Name', 'three'], 2],
    ['too few pitches', ['Name', '3', '5/4', '3/2'], 4],
    ['a decimal comma', ['Name', '1', '701,955'], 3],
    ['a zero denominator', ['Name', '1', '3/0'], 3],
    ['a negative ratio', ['Name', '1', '-3/2'], 3],
    ['a pitch that overflows', ['Name', '2', '3/2', '99999999.0'], 4],
  ])('is rejected for %s, with the line', (_, lines, lineNumber) => {
    expect(() => parseFiles({'bad.scl': lines})).toThrow(
      `line ${lineNumber} of “bad.scl”`,
    );
  });
});

describe('a mapping', () => {
  test('tunes its reference note to its frequency', () => {
    expect(getMappedHz({referenceNote: 62}, 60)).toBeCloseTo(200 / 1.5);
  });

  test('repeats its pattern at the octave degree', () => {
    expect(getMappedHz({degrees: [0, 1], octaveDegree: 2}, 63)).toBeCloseTo(
      375,
    );
  });

  test('gives an unmapped key the pitch of the mapped key below', () => {
    expect(getMappedHz({degrees: [0, 1, 'x', 2]}, 62)).toBeCloseTo(250);
  });

  test('treats keys left out of the pattern as unmapped', () => {
    expect(getMappedHz({degrees: [0, 2], size: 4}, 63)).toBeCloseTo(300);
  });

  test('leaves notes outside its range equal-tempered', () => {
    expect(getMappedHz({firstNote: 60}, 57)).toBeCloseTo(220);
  });

  test('is rejected when its reference note is unmapped', () => {
    expect(() => getMappedHz({degrees: ['x', 1]}, 60)).toThrow(
      'line 5 of “keys.kbm”',
    );
  });

  test('picked alone applies to the current scale', () => {
    const currentTable = parseFiles({'triad.scl': TRIAD});
    const table = parseFiles({'keys.kbm': createMapping({})}, currentTable);
    expect(getFrequency(table, 61)).toBeCloseTo(250);
  });

  test('is rejected without a scale', () => {
    expect(() => parseFiles({'keys.kbm': createMapping({})})).toThrow(
      'needs a Scala scale',
    );
  });
});

test('two scales at once are rejected', () => {
  expect(() => parseFiles({'a.scl': TRIAD, 'b.scl': TRIAD})).toThrow(
    'Choose one tuning at a time',
  );
});
