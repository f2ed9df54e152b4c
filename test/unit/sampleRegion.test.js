import {
  countBeats,
  findNextStop,
  getBeatGrid,
  moveEdge,
} from '../../src/components/feature/sample/region';
import {listRulerMarks} from '../../src/components/feature/sample/RegionView/rulerMarks';
import {fitViewport} from '../../src/components/feature/sample/viewport';

const LOOP_ANALYSIS = {startSeconds: 0, endSeconds: 4, beatCount: 8};

test('an edge between two beats does not shift the tempo', () => {
  const grid = getBeatGrid(LOOP_ANALYSIS, {start: 0, end: 0.8}, 2);
  expect(countBeats(grid, {start: 0, end: 4})).toBe(8);
});

test('an edge cannot pass the other edge', () => {
  const rules = {durationSeconds: 4, minLengthSeconds: 0.5};
  expect(moveEdge({start: 1, end: 3}, 'end', 0, rules).end).toBe(1.5);
});

test.each([
  ['the next onset', 1, 1.1],
  ['one step where no onset is nearer', -1, 0.75],
])('a screen reader moves an edge to %s', (_, direction, expectedSeconds) => {
  const rules = {grid: null, onsets: [0, 1, 1.1]};
  expect(findNextStop(1, direction, rules, 0.25)).toBeCloseTo(expectedSeconds);
});

test('a zoom stops at 50 ms', () => {
  const placement = {seconds: 30, fraction: 0.5, length: 0.001};
  expect(fitViewport(placement, 60).length).toBe(0.05);
});

test('a viewport stays within a sample shorter than 50 ms', () => {
  const placement = {seconds: 0.02, fraction: 0.5, length: 0.001};
  expect(fitViewport(placement, 0.02)).toEqual({start: 0, length: 0.02});
});

test("bars count from the sample's start, wherever the region starts", () => {
  const grid = {origin: 1.5, interval: 0.5};
  const marks = listRulerMarks({start: 0, length: 4}, 50, grid);
  expect(marks.filter(({label}) => label)).toMatchObject([
    {seconds: 0, label: '1'},
    {seconds: 2, label: '2'},
  ]);
});

test('the ruler has no label that the end of the sample would cut', () => {
  const marks = listRulerMarks({start: 0, length: 2.1}, 100, null);
  expect(marks.map(({label}) => label)).toEqual(['0 s', '1 s', null]);
});
