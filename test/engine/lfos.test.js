import {
  createToneEngine,
  expectTimesWithin1Ms,
  traceNote,
} from './support/toneEngine';

const NEUTRAL_SHAPE = {phase: 0, shape: 0, skew: 0.5, warp: 0.5};

/** The level is 0.5 + 0.4 * LFO 2, so it passes 0.5 where the LFO passes 0. */
function createLfoEngine(lfo, options) {
  const entries = Object.entries(lfo).map(([name, value]) => [
    `lfos.1.${name}`,
    value,
  ]);
  return createToneEngine({
    params: {volume: 0.5, ...Object.fromEntries(entries)},
    slots: [['lfo2', 'volume', 40]],
    ...options,
  });
}

function findZeroCrossings(engine, seconds, events) {
  return traceNote(engine, seconds, events).findCrossings(0.5, 0.01);
}

const playFrom = (seconds, beatPosition, tempoBpm) => ({
  seconds,
  transport: {tempoBpm, beatPosition, isPlaying: true},
});

test.each([0, 0.5, 1])('shape %f keeps its rate within 1 ms', shape => {
  const engine = createLfoEngine({rateHz: 4, shape});

  expectTimesWithin1Ms(findZeroCrossings(engine, 0.55), [125, 250, 375, 500]);
});

test('a retriggered LFO starts with the note', () => {
  const engine = createLfoEngine({rateHz: 5, retrigger: true});
  engine.render(0.03);

  expectTimesWithin1Ms(findZeroCrossings(engine, 0.25), [100, 200]);
});

test('a free LFO runs between notes', () => {
  const engine = createLfoEngine({rateHz: 5});
  engine.render(0.03);

  expectTimesWithin1Ms(findZeroCrossings(engine, 0.25), [70, 170]);
});

describe('a synced LFO', () => {
  const lfo = {sync: true, division: '1/8'};

  test.each([false, true])(
    'follows the internal tempo with retrigger %s',
    retrigger => {
      const settings = {tempoBpm: 100};
      const engine = createLfoEngine({...lfo, retrigger}, {settings});

      expectTimesWithin1Ms(findZeroCrossings(engine, 0.5), [150, 300, 450]);
    },
  );

  test.each([
    ['1/8D', 187.5],
    ['1/4T', 166.7],
  ])('%s has a half cycle of %f ms at 120 BPM', (division, halfCycleMs) => {
    const engine = createLfoEngine({...lfo, division});

    expectTimesWithin1Ms(findZeroCrossings(engine, 0.25), [halfCycleMs]);
  });

  test('locks to the beat position of the host', () => {
    const events = [playFrom(0, 16.15, 60)];

    const times = findZeroCrossings(createLfoEngine(lfo), 0.5, events);

    expectTimesWithin1Ms(times, [100, 350]);
  });

  test('follows a jump in position and tempo', () => {
    const events = [playFrom(0, 0, 60), playFrom(0.1, 8.05, 120)];

    const times = findZeroCrossings(createLfoEngine(lfo), 0.4, events);

    expectTimesWithin1Ms(times, [200, 325]);
  });

  test('keeps moving at the host tempo while the host is stopped', () => {
    const events = [{seconds: 0, transport: {tempoBpm: 150, isPlaying: false}}];

    const times = findZeroCrossings(createLfoEngine(lfo), 0.25, events);

    expectTimesWithin1Ms(times, [100, 200]);
  });
});

describe('the preview', () => {
  test.each([
    ['a sine', {}, [0, 0.707, 1, 0.707, 0]],
    ['a triangle', {shape: 0.5}, [0, 0.5, 1, 0.5, 0]],
    ['a saw at full skew', {shape: 0.5, skew: 1}, [0, 0.251, 0.503, 0.754, 0]],
    ['a cosine at phase 0.25', {phase: 0.25}, [1, 0.707, 0, -0.707, -1]],
    ['a square', {shape: 1, phase: 1 / 16}, [1, 1, 1, 1, -1]],
    ['a warped triangle', {shape: 0.5, warp: 1}, [0.9, 0.966, 1, 0.966, 0.9]],
  ])('draws the first half of %s', async (_, controls, expected) => {
    const shape = {...NEUTRAL_SHAPE, ...controls};

    const points = await createToneEngine().getLfoShape(shape, 9);

    const matchers = expected.map(value => expect.closeTo(value, 2));
    expect(points.slice(0, 5)).toEqual(matchers);
  });

  test('matches the modulation that is heard', async () => {
    const shape = {phase: 0.1, shape: 0.3, skew: 0.7, warp: 0.35};
    const engine = createLfoEngine({...shape, rateHz: 1, retrigger: true});
    const points = await engine.getLfoShape(shape, 11);

    const trace = traceNote(engine, 1.1);

    points.slice(1).forEach((point, index) => {
      const level = trace.getLevel((index + 1) / 10);
      expect(level).toBeCloseTo(0.5 + 0.4 * point, 2);
    });
  });
});
