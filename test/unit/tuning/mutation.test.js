import {UserError} from '../../../src/utils/UserError';
import {createRandom} from '../../engine/harness/signals';
import {parseFiles} from './support';

const MUTATION_COUNT = 1500;
const INSERTIONS = [
  ...'\n\r\0 ;!"\\[]=#*/%+~>-.,()x09',
  'e999',
  '9'.repeat(20),
];

const SCALE = '! a.scl\nName\n3\n5/4\n701.955\n2/1\n';
const CASES = {
  'cents.tun': {
    'cents.tun':
      '[Info]\nName="A"\n[Tuning]\nnote 0=0\n[Exact Tuning]\nBaseFreq=8.2\nnote 1=90.5\nnote 2=204\n',
  },
  'formulas.tun': {
    'formulas.tun':
      '[Scale Begin]\n[Functional Tuning]\nInitEqual=(69,440)\nnote 7="#>-7 *3 /2 %2 +1 ~999"\nnote 69="!440"\n[Mapping]\nLoopSize=12\nKeyboard 1=2\n[Scale End]\n',
  },
  'a.scl': {'a.scl': SCALE},
  'a.kbm': {
    'a.scl': SCALE,
    'a.kbm': '4\n0\n127\n60\n69\n440.0\n3\n0\n1\nx\n2\n',
  },
};

function mutateText(text, random) {
  const pickIndex = length => Math.floor(random() * length);
  let result = text;
  for (let count = pickIndex(3); count >= 0; count -= 1) {
    const start = pickIndex(result.length);
    const insertion = INSERTIONS[pickIndex(2 * INSERTIONS.length)] ?? '';
    result =
      result.slice(0, start) + insertion + result.slice(start + pickIndex(6));
  }
  return result;
}

function classifyOutcome(files) {
  try {
    const {centsPerNote} = parseFiles(files);
    const isValid =
      centsPerNote.length === 128 && centsPerNote.every(Number.isFinite);
    return isValid ? 'table' : `invalid table for ${JSON.stringify(files)}`;
  } catch (error) {
    const isClear =
      error instanceof UserError &&
      /line [1-9]\d* of/.test(error.message) &&
      !/undefined|NaN/.test(error.detail);
    return isClear ? 'rejection' : `${error} for ${JSON.stringify(files)}`;
  }
}

test.each(Object.entries(CASES))(
  'a mutated %s gives 128 finite offsets or names its line',
  (name, files) => {
    const random = createRandom(7);
    const outcomes = Array.from({length: MUTATION_COUNT}, () =>
      classifyOutcome({...files, [name]: mutateText(files[name], random)}),
    );
    expect([...new Set(outcomes)].sort()).toEqual(['rejection', 'table']);
  },
);
