import {getOutlinePath} from '../../../src/components/common/WaveformPlot/outlinePath';
import {
  createCloud,
  EMPTY_PATH,
} from '../../../src/components/feature/panel/GrainClouds/cloudShape';
import {createGrainHistory} from '../../../src/components/feature/panel/GrainClouds/createGrainHistory';
import {GRAIN_FIELDS} from '../../../src/constants/grainMarkers';

const PROJECTION = {
  getStartX: grain => 1000 * grain.position,
  getY: () => 200,
  getSpan: grain => 1000 * grain.length,
};
const METRICS = {
  side: 100,
  headRadius: 2,
  minLength: 8,
  scatterHeight: 0,
  octaveHeight: 40,
};

const createGrain = fields => ({
  position: 0.5,
  pan: 0,
  level: 1,
  length: 0.03,
  direction: 1,
  pitch: 0,
  id: 0.5,
  progress: 1,
  note: 60,
  touchId: -1,
  fade: 0,
  ...fields,
});

const drawGrains = (...fieldsOfGrains) =>
  createCloud(fieldsOfGrains.map(createGrain), PROJECTION, METRICS);

/** Returns the distance in points from the first streak's tail to its head. */
function measureStreak(fields) {
  const [, tailX, headX] = /M(\d+) \d+L(\d+)/.exec(drawGrains(fields).paths[1]);
  return (headX - tailX) / 10;
}

test('a one-column transient keeps its height in a narrower waveform', () => {
  const path = getOutlinePath([0, 0, 0, 1, 0, 0], {width: 4, height: 100});
  expect(path).toBe('M0.0 49.6L4.0 3.0L4.0 97.0L0.0 50.4Z');
});

describe('a waveform with a peak in every third column', () => {
  const levels = [1, 0, 0, 1, 0, 0, 1];
  const size = {width: 2 * levels.length, height: 100};

  test('is solid where they are the cycles of a low note', () => {
    expect(getOutlinePath(levels, size, 0.05)).toBe(
      getOutlinePath([1, 1, 1, 1, 1, 1, 1], size),
    );
  });

  test('keeps its gaps where they are the hits of a drum', () => {
    expect(getOutlinePath(levels, size, 1)).toBe(getOutlinePath(levels, size));
  });
});

describe('the grain history', () => {
  const encodeGrains = (...fieldsOfGrains) =>
    fieldsOfGrains
      .map(createGrain)
      .flatMap(grain => Object.keys(GRAIN_FIELDS).map(name => grain[name]));

  test('groups grains by touch, and by note where they have none', () => {
    const groups = createGrainHistory(40)(
      encodeGrains({touchId: 1}, {touchId: 2}, {}, {note: 64}, {touchId: 1}),
    );
    expect(groups.map(({length}) => length)).toEqual([2, 1, 1, 1]);
  });

  test('fades a grain that has ended, and only that one', () => {
    const addPoll = createGrainHistory(40);
    addPoll(encodeGrains({id: 0.1}, {id: 0.2}));
    const [grains] = addPoll(encodeGrains({id: 0.2}));
    expect(grains.map(({id, fade}) => [id, fade > 0])).toEqual([
      [0.2, false],
      [0.1, true],
    ]);
  });

  test('is empty soon after the last grain', () => {
    const addPoll = createGrainHistory(40);
    addPoll(encodeGrains({}));
    expect(Array.from({length: 40}, () => addPoll([])).at(-1)).toEqual([]);
  });
});

test("a streak is as long as its grain's part of the sample", () => {
  expect([0.02, 0.03].map(length => measureStreak({length}))).toEqual([20, 30]);
});

test('very short grains have streaks of differing lengths, from the minimum up', () => {
  expect([0, 0.5].map(id => measureStreak({id, length: 0.001}))).toEqual([
    8, 12,
  ]);
});

test('a reversed grain points left', () => {
  expect(measureStreak({direction: -1})).toBe(-30);
});

test.each([
  [12, 0],
  [0.1, 1],
  [-7, 2],
])('a pitch offset of %d semitones has colour %i', (pitch, expectedIndex) => {
  const {paths} = drawGrains({pitch});
  expect(paths.findIndex(path => path !== EMPTY_PATH)).toBe(expectedIndex);
});

test('a wide cloud stretches its drawing in place of enlarging it', () => {
  const {transform} = drawGrains({position: 0.12}, {position: 0.88});
  expect(Object.assign({}, ...transform)).toEqual({
    translateX: 500,
    translateY: 200,
    scaleX: 7.98,
    scaleY: 1,
  });
});
