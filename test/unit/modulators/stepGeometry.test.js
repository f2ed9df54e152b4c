import {createTheme} from '../../../src/constants/theme';
import {getStepLevel} from '../../../src/components/feature/modulators/envelopeShape';
import {
  createStepGeometry,
  dragCurve,
  drawLevels,
  findLoopTarget,
  getLevelY,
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
const ENVELOPE = {steps: STEPS, loopStart: null, loopEnd: null};

test('a step stays a full touch target at 99 steps', () => {
  expect(createGeometry(99).stepWidth).toBeGreaterThanOrEqual(44);
});

test('revealing the last step scrolls to the end', () => {
  const long = createGeometry(99);
  expect(getRevealingScrollX(long, 98)).toBe(long.maxScrollX);
});

test.each([
  ['rising', 0],
  ['falling', 2],
])('the middle of a %s step moves with a curve drag', (_, index) => {
  const curve = dragCurve(geometry, ENVELOPE, index, -40);
  const curved = {...ENVELOPE, steps: STEPS.map(step => ({...step, curve}))};
  const rise =
    getLevelY(geometry, 0.5) -
    getLevelY(geometry, getStepLevel(curved, index, 0.5));
  expect(Math.abs(rise - 40)).toBeLessThan(2);
});

test('a curve stops at its limit', () => {
  expect(dragCurve(geometry, ENVELOPE, 0, -999)).toBe(1);
});

test('a quick stroke draws the steps that it skips', () => {
  const [from, to] = [
    [0.5, 0],
    [2.5, 1],
  ].map(([position, level]) => ({
    x: getPositionX(geometry, position),
    y: getLevelY(geometry, level),
  }));
  expect(drawLevels(geometry, 3, from, to)).toEqual({0: 0, 1: 0.5, 2: 1});
});

test('only its flag moves a loop marker', () => {
  const findAtY = y =>
    findLoopTarget(
      geometry,
      {loopStart: 1, loopEnd: 2},
      {x: getPositionX(geometry, 1), y},
    );
  expect([findAtY(10), findAtY(150)]).toEqual(['loopStart', undefined]);
});

test("a loop's first step is drawn from the level that it repeats from", () => {
  const steps = [0, 1].map(level => ({level, curve: 0}));
  expect(getStepLevel({steps, loopStart: 0, loopEnd: 1}, 0, 0)).toBe(1);
});
