import {
  getBarsPath,
  getGrainPaths,
} from '../../../src/components/feature/panel/waveformShape';

const SIZE = {width: 8, height: 100};

test('a bar shows the highest peak of its span', () => {
  expect(getBarsPath([0, 0, 0.1, 0.5], SIZE, 4)).toBe(
    'M2.0 50.0v0.1M6.0 7.0v86.0',
  );
});

test('a grain is drawn at its position and pan, in the tier of its level', () => {
  const grains = [0.25, -1, 0.1, ...Array(7).fill(0), 0.5, 0, 0.8];
  expect(getGrainPaths(grains, SIZE, 3)).toEqual([
    'M2.0 6.0h.1',
    '',
    'M4.0 50.0h.1',
  ]);
});
