import {
  EMPTY_OVERVIEW,
  addFailure,
  addSection,
  clampStart,
  findNextIndex,
  getFileSeconds,
  getLevels,
  hasUnreadableEnd,
  isSilentAt,
} from '../../../src/components/feature/trim/overview';

/** `sectionsByIndex` has each section's `level` and other fields. */
function createOverview(sectionsByIndex) {
  return Object.entries(sectionsByIndex).reduce(
    (overview, [index, {level = 0.5, ...fields}]) =>
      addSection(overview, Number(index), {
        peaks: Array(600).fill(level),
        rms: Array(600).fill(level / 2),
        isLastSection: false,
        fileSeconds: 600,
        ...fields,
      }),
    EMPTY_OVERVIEW,
  );
}

describe('the next section to measure', () => {
  test('is the first of a new overview', () => {
    expect(findNextIndex(EMPTY_OVERVIEW, 0)).toBe(0);
  });

  test('is the chosen one', () => {
    expect(findNextIndex(createOverview({0: {}}), 310)).toBe(5);
  });

  test('is the earliest missing one once the chosen ones are measured', () => {
    expect(findNextIndex(createOverview({0: {}, 5: {}, 6: {}}), 310)).toBe(1);
  });

  test('exists when the length is unknown', () => {
    expect(findNextIndex(createOverview({0: {fileSeconds: 0}}), 0)).toBe(1);
  });

  test('is null after the last', () => {
    const last = {isLastSection: true, fileSeconds: 90};
    expect(findNextIndex(createOverview({0: {}, 1: last}), 30)).toBeNull();
  });

  test('is null when the first has failed', () => {
    expect(findNextIndex(addFailure(EMPTY_OVERVIEW, 0), 0)).toBeNull();
  });
});

describe('a section that fails', () => {
  const overview = addFailure(createOverview({0: {}, 5: {}}), 2);

  test('ends the readable part', () => {
    expect(getFileSeconds(overview)).toBe(120);
    expect(hasUnreadableEnd(overview)).toBe(true);
  });

  test('is no error when it lay past the end of the file', () => {
    const last = {peaks: [], rms: [], isLastSection: true, fileSeconds: 90};
    expect(hasUnreadableEnd(addSection(overview, 1, last))).toBe(false);
  });
});

test.each([
  [-5, 0],
  [12.34, 12.3],
  [1000, 540],
])('a start of %d s in ten minutes becomes %d s', (seconds, expected) => {
  expect(clampStart(createOverview({0: {}}), seconds)).toBe(expected);
});

test.each([
  ['below −60 dB', 60, true],
  ['with a tenth of a second of sound', 59.9, false],
  ['that is partly unmeasured', 61, false],
])('a section %s, at %d s, is silent: %s', (_, startSeconds, expected) => {
  const overview = createOverview({0: {}, 1: {level: 0.0009}});
  expect(isSilentAt(overview, startSeconds)).toBe(expected);
});

test("levels are relative to the file's peak, and 0 where unmeasured", () => {
  const overview = createOverview({0: {level: 0.25}, 2: {level: 0.5}});
  expect(
    getLevels(overview, {startSeconds: 0, durationSeconds: 180, width: 3}),
  ).toEqual({peaks: [0.5, 0, 1], rmsLevels: [0.25, 0, 0.5]});
});
