import {getFrequency, listNoteEntries, parseFiles} from './support';

const parseTun = contents => parseFiles({'test.tun': contents});
const getCents = (contents, note) => parseTun(contents).centsPerNote[note];
const getFormulaHz = (entries, note) =>
  getFrequency(parseTun(['[Functional Tuning]', ...entries]), note);

describe('[Tuning]', () => {
  test('an absolute pitch becomes an offset from equal temperament', () => {
    expect(getCents(['[Tuning]', 'note 60 = 6016'], 60)).toBeCloseTo(16);
  });

  test('an omitted note stays equal-tempered', () => {
    expect(getCents(['[Tuning]', 'note 60 = 6016'], 120)).toBeCloseTo(0);
  });

  test('the last duplicate wins', () => {
    expect(getCents(['[Tuning]', 'note 1=150', 'note 1=90'], 1)).toBeCloseTo(
      -10,
    );
  });

  test('a large offset is not clamped', () => {
    expect(getCents(['[Tuning]', 'note 127=-5000'], 127)).toBeCloseTo(-17700);
  });
});

describe('[Exact Tuning]', () => {
  test('cents count from BaseFreq', () => {
    const table = parseTun(['[Exact Tuning]', 'BaseFreq=10', 'note 12=1200.0']);
    expect(getFrequency(table, 12)).toBeCloseTo(20);
  });

  test('the listed notes repeat with the highest as the period', () => {
    const lines = ['[Exact Tuning]', 'note 0=0', 'note 1=70', 'note 2=210'];
    expect(getCents(lines, 5)).toBeCloseTo(2 * 210 + 70 - 500);
  });

  test('completion shifts the highest note by note 0', () => {
    const lines = ['[Exact Tuning]', 'note 0=50', 'note 12=1250'];
    expect(getCents(lines, 12)).toBeCloseTo(100);
  });
});

describe('[Functional Tuning]', () => {
  test.each([
    ['a range in hertz', '#300', 300],
    ['a ratio of another note', '#=69 *3 /2', 660],
    ['cents from a relative note', '#>-1 %1200', 880],
    ['a shift in hertz', '+ 2.5 #=69', 442.5],
    ['a shift by another note', '#=69 +=57', 660],
    ['an exponent', '#4.5e+2', 450],
  ])('a formula takes %s', (_, formula, expectedHz) => {
    expect(getFormulaHz([`note 70="${formula}"`], 70)).toBeCloseTo(expectedHz);
  });

  test('InitEqual resets every note through its point', () => {
    expect(getFormulaHz(['InitEqual=(57, 216)'], 69)).toBeCloseTo(432);
  });

  test('a repeat runs to the end of the table', () => {
    expect(getFormulaHz(['note 70="#>-1 +1 ~999"'], 127)).toBeCloseTo(498);
  });

  test('a negative repeat descends for its count', () => {
    const entries = ['note 68="#>1 /2 ~-2"'];
    expect(getFormulaHz(entries, 67)).toBeCloseTo(110);
    expect(getFormulaHz(entries, 66)).toBeCloseTo(369.99);
  });

  test('! scales the whole table', () => {
    expect(getFormulaHz(['note 69="!432"'], 81)).toBeCloseTo(864);
  });

  test('[Mapping] repeats with its loop size', () => {
    const entries = [
      'InitEqual=(69,440)',
      '[Mapping]',
      'LoopSize=12',
      'Keyboard 0=9',
    ];
    expect(getFormulaHz(entries, 60)).toBeCloseTo(440);
  });
});

describe('precedence', () => {
  const formulas = ['[Functional Tuning]', 'note 60="%30"'];

  test('a complete exact table beats formulas', () => {
    const exact = [
      '[Exact Tuning]',
      ...listNoteEntries(note => 100 * note + 7),
    ];
    expect(getCents([...exact, ...formulas], 60)).toBeCloseTo(7);
  });

  test('formulas beat a partial exact table', () => {
    const exact = ['[Exact Tuning]', 'note 60=6007'];
    expect(getCents([...formulas, ...exact], 60)).toBeCloseTo(30);
  });

  test('an exact table beats [Tuning]', () => {
    const lines = [
      '[Exact Tuning]',
      'note 60=6007.5',
      '[Tuning]',
      'note 60=6008',
    ];
    expect(getCents(lines, 60)).toBeCloseTo(7.5);
  });
});

describe('syntax', () => {
  test.each([
    ['CRLF', '[Tuning]\r\nnote 1=110\r\n'],
    ['CR', '[Tuning]\rnote 1=110\r'],
    ['a byte order mark', '\uFEFF[Tuning]\nnote 1=110'],
    ['any case and spacing', ' [ TUNING ] \n\tNOTE  1 =\t+110 '],
    ['comments', '; one\n[Tuning] ; two\n; three\nnote 1=110 ; four'],
    ['text before the first section', 'My tuning\n[Tuning]\nnote 1=110'],
    ['unknown sections', '[Other]\nanything\n[Tuning]\nnote 1=110'],
    ['unknown keys and notes', '[Tuning]\nkey=x\nnote 128=1\nnote 1=110'],
    ['text after the end', '[Tuning]\nnote 1=110\n[Scale End]\n[Tuning]\n?'],
  ])('accepts %s', (_, text) => {
    expect(getCents(text, 1)).toBeCloseTo(10);
  });

  test.each([
    ['its title', 'Name = "A; \\"B\\""', 'A; "B"'],
    ['its file when the title is empty', 'Name = ""', 'test'],
    ['its file when the title is not UTF-8', 'Name = "R\uFFFD"', 'test'],
  ])('a table is named after %s', (_, entry, expectedName) => {
    const table = parseTun(['[Info]', entry, '[Tuning]', 'note 0=0']);
    expect(table.name).toBe(expectedName);
  });
});

test.each([
  ['an empty file', '', 1],
  ['a file with no tuning section', '[Info]\nName="x"', 1],
  ['a UTF-16 file', '[\0T\0', 1],
  ['an unclosed section name', '\n[Tuning', 2],
  ['an empty section', '[Tuning]\nnote 0=0\n[Exact Tuning]', 3],
  ['a line with no equals sign', '[Tuning]\nnote 0=0\nnote 1', 3],
  ['a missing value', '[Tuning]\n\nnote 1=', 3],
  ['text after a number', '[Tuning]\nnote 1=100 cents', 2],
  ['a decimal comma', '[Exact Tuning]\nnote 1=100,5', 2],
  ['a note that is no number', '[Tuning]\nnote one=100', 2],
  ['a base frequency of zero', '[Exact Tuning]\nnote 0=0\nBaseFreq=0', 3],
  ['an infinite frequency', '[Tuning]\nnote 0=0\nnote 1=9999999', 3],
  ['a formula with no operator', '[Functional Tuning]\nnote 1="440"', 2],
  ['an unclosed formula', '[Functional Tuning]\nnote 1="#=69 %7', 2],
  ['a reference past the table', '[Functional Tuning]\nnote 0="#>-1"', 2],
  ['a negative frequency', '[Functional Tuning]\nnote 0="+-99"', 2],
  ['a division by zero', '[Functional Tuning]\nnote 0="/0"', 2],
  ['a file that is cut off', '[Scale Begin]\n[Tuning]\nnote 1=1\n', 3],
])('rejects %s with its line', (_, text, lineNumber) => {
  expect(() => parseTun(text)).toThrow(
    `Can't read line ${lineNumber} of “test.tun”`,
  );
});
