import {findInactiveReason} from '../../../src/components/feature/matrix/inactiveRoutes';
import {
  createAmountScale,
  formatRouteEffect,
} from '../../../src/components/feature/matrix/routeAmount';
import {createDefaultParams} from '../../../src/utils/defaultPatch';
import {setAtPath} from '../../../src/utils/objectPath';

test.each([
  ['grainPitch', 12.5, '+12 st'],
  ['grainPitch', -1, '−0.96 st'],
  ['fineTuneCents', 25, '+50 ct'],
  ['position', 25, '+25%'],
  ['pan', -25, '−50%'],
  ['grainCount', 10, '+10'],
  ['filters.0.cutoff', 10, '+1 oct'],
  ['length', -100 / 3, '÷10'],
  ['pitchRandom', 50, '+3 st'],
  ['position', 0, 'No change'],
])(
  'a route to %s with amount %f reads "%s"',
  (destination, amount, expected) => {
    expect(formatRouteEffect({destination, amount}, 0)).toBe(expected);
  },
);

test.each([12, 7, -5])(
  'a pitch route can be exactly %i semitones',
  semitones => {
    const {toAmount, toValue} = createAmountScale('oscPitch');
    expect(toValue(Math.fround(toAmount(semitones)))).toBe(semitones);
  },
);

test.each([
  ['lfos.1.rateHz', 'lfos.1.sync', true, 'Sync is on'],
  ['sh.rateHz', 'sh.sync', true, 'Sync is on'],
  ['delayTimeMs', 'delaySync', true, 'Sync is on'],
  ['grainRate', 'grainRateSync', true, 'Sync is on'],
  ['filters.1.cutoff', 'filters.1.enabled', false, 'Filter is off'],
  ['lfos.0.rateHz', 'lfos.1.sync', true, null],
])(
  'a route to %s with %s %s is inactive because: %s',
  (destination, path, value, expected) => {
    const params = createDefaultParams();
    setAtPath(params, path, value);
    expect(findInactiveReason(params, destination)).toBe(expected);
  },
);
