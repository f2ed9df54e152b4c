import {createTapTempo} from '../../../src/components/feature/settings/ClockCard/createTapTempo';

test.each([
  ['one tap gives no tempo', [0], null],
  ['uneven taps are averaged', [0, 650, 1350, 1990, 2667], 90],
  ['a tap after a pause gives no tempo', [0, 500, 1000, 2500], null],
  ['taps after a pause give their own tempo', [0, 500, 9000, 10000], 60],
  ['a much faster series replaces the last', [0, 1000, 1400, 1800], 150],
  ['the tempo stays within its range', [0, 50], 300],
])('%s', (_, timesMs, expectedBpm) => {
  const addTap = createTapTempo();

  expect(timesMs.map(timeMs => addTap(timeMs)).at(-1)).toBe(expectedBpm);
});
