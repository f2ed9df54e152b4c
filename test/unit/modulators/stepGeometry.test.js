import {createTheme} from '../../../src/constants/theme';
import {
  createStepGeometry,
  dragStepField,
  findLoopTarget,
  findStepTarget,
  getHandlePoints,
  getPositionX,
  getRevealingScrollX,
} from '../../../src/components/feature/modulators/StepGraph/stepGeometry';

const {sizes} = createTheme({width: 390, height: 844, uiScale: 1});
const STEPS = [1, 1, 0].map(level => ({level, curve: 0}));

function createGeometry(stepCount, scrollX = 0) {
  const size = {width: 364, height: 300};
  return createStepGeometry({size, sizes, stepCount, scrollX});
}

const geometry = createGeometry(STEPS.length);
const getHandles = index => getHandlePoints(geometry, STEPS, index);

test('a step stays a full touch target at 99 steps', () => {
  expect(createGeometry(99).stepWidth).toBeGreaterThanOrEqual(44);
});

test('revealing the last step scrolls to the end', () => {
  const long = createGeometry(99);
  expect(getRevealingScrollX(long, 98)).toBe(long.maxScrollX);
});

test('a touch on a curve handle edits the curve', () => {
  expect(findStepTarget(geometry, STEPS, getHandles(2).curve)).toEqual({
    index: 2,
    field: 'curve',
  });
});

test('a touch just past a level handle edits that level, not the next', () => {
  const {x, y} = getHandles(0).level;
  expect(findStepTarget(geometry, STEPS, {x: x + 10, y}).index).toBe(0);
});

test('a touch on the middle of a flat step edits its level', () => {
  expect(findStepTarget(geometry, STEPS, getHandles(1).curve)).toEqual({
    index: 1,
    field: 'level',
  });
});

test.each([
  ['rising', 0],
  ['falling', 2],
])('the curve handle of a %s step follows the finger', (_, index) => {
  const curve = dragStepField(geometry, STEPS, {index, field: 'curve'}, -40);
  const steps = STEPS.map(step => ({...step, curve}));
  const movedY = getHandlePoints(geometry, steps, index).curve.y;
  expect(Math.abs(movedY - (getHandles(index).curve.y - 40))).toBeLessThan(2);
});

test('a curve stops at its limit', () => {
  expect(dragStepField(geometry, STEPS, {index: 0, field: 'curve'}, -999)).toBe(
    1,
  );
});

test('in a graph that scrolls, only its flag moves a loop marker', () => {
  const long = createGeometry(99);
  const findAtY = y =>
    findLoopTarget(
      long,
      {loopStart: 2, loopEnd: 5},
      {x: getPositionX(long, 2), y},
    );
  expect([findAtY(10), findAtY(150)]).toEqual(['loopStart', undefined]);
});
