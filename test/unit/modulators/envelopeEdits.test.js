import {
  addStepAfter,
  copyStepTime,
  hasSustain,
  moveLoopPoint,
  removeStep,
  setSync,
} from '../../../src/utils/envelopeEdits';

function createEnvelope(levels, loopStart = null, loopEnd = null) {
  return {steps: levels.map(level => ({level, curve: 0})), loopStart, loopEnd};
}

const getLoop = ({loopStart, loopEnd}) => [loopStart, loopEnd];
const LOOPED = createEnvelope([1, 0.5, 0.8, 0.2, 0], 1, 3);

test('a new step lies halfway between its neighbours', () => {
  const {steps} = addStepAfter(createEnvelope([1, 0]), 0);
  expect(steps.map(step => step.level)).toEqual([1, 0.5, 0]);
});

test.each([
  ['before', 0, [2, 4]],
  ['inside', 1, [1, 4]],
  ['after', 4, [1, 3]],
])(
  'a step added %s the loop leaves its points on their steps',
  (_, index, loop) => {
    expect(getLoop(addStepAfter(LOOPED, index))).toEqual(loop);
  },
);

test.each([
  ['before', 0, [0, 2]],
  ['inside', 2, [1, 2]],
  ['after', 4, [1, 3]],
])(
  'a step removed %s the loop leaves its points on their steps',
  (_, index, loop) => {
    expect(getLoop(removeStep(LOOPED, index))).toEqual(loop);
  },
);

test.each([1, 3])('removing step %d, a loop point, clears the loop', index => {
  expect(getLoop(removeStep(LOOPED, index))).toEqual([null, null]);
});

test("a step added after a loop's last step extends the loop", () => {
  expect(getLoop(addStepAfter(LOOPED, 3))).toEqual([1, 4]);
});

test('a step added after a sustain leaves it a sustain', () => {
  expect(getLoop(addStepAfter(createEnvelope([1, 1, 0], 1, 1), 1))).toEqual([
    1, 1,
  ]);
});

describe('step times', () => {
  const timed = {
    steps: [1000, 1100, 2000].map(durationMs => ({
      durationMs,
      division: '1/64',
    })),
  };
  const listField = ({steps}, field) => steps.map(step => step[field]);

  test.each([
    [120, ['1/2', '1/2', '1/1']],
    [60, ['1/4', '1/4', '1/2']],
  ])('Sync at %i BPM chooses the nearest divisions', (tempoBpm, expected) => {
    expect(listField(setSync(timed, true, tempoBpm), 'division')).toEqual(
      expected,
    );
  });

  test('Sync on and off again restores them exactly', () => {
    const restored = setSync(setSync(timed, true, 120), false, 120);
    expect(listField(restored, 'durationMs')).toEqual([1000, 1100, 2000]);
  });

  test('Sync off keeps the length of an edited division', () => {
    expect(listField(setSync(timed, false, 125), 'durationMs')).toEqual([
      30, 30, 30,
    ]);
  });

  test("one step's time can be given to all", () => {
    expect(listField(copyStepTime(timed, 1), 'durationMs')).toEqual([
      1100, 1100, 1100,
    ]);
  });
});

test('the only step cannot be removed', () => {
  expect(removeStep(createEnvelope([1]), 0).steps).toHaveLength(1);
});

test('a hundredth step cannot be added', () => {
  const full = createEnvelope(Array(99).fill(1));
  expect(addStepAfter(full, 0).steps).toHaveLength(99);
});

test.each([
  ['loopStart', 9, [4, 4]],
  ['loopEnd', -2, [0, 0]],
])(
  '%s pushes the other point and stays inside the envelope',
  (point, index, loop) => {
    expect(getLoop(moveLoopPoint(LOOPED, point, index))).toEqual(loop);
  },
);

test.each([
  ['a loop above zero', createEnvelope([1, 0.5, 0], 1, 1), true],
  ['a loop at zero', createEnvelope([1, 0, 0], 1, 1), false],
  ['no loop and a last level above zero', createEnvelope([1, 0.5]), true],
  ['no loop and a last level of zero', createEnvelope([1, 0]), false],
])('whether an envelope with %s sustains', (_, envelope, expected) => {
  expect(hasSustain(envelope)).toBe(expected);
});
