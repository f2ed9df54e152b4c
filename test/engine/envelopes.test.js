import {measurePeak} from './harness';
import {noteOff} from './support/midi';
import {
  CARRIER_NOTE,
  createEnvelope,
  createToneEngine,
  expectTimesWithin1Ms,
  traceLevel,
  traceNote,
} from './support/toneEngine';

const releaseAt = seconds => [{seconds, midi: noteOff(1, CARRIER_NOTE)}];
const createTriangleSteps = duration => [
  [1, duration],
  [0, duration],
];
const createEngine = (steps, loop, options) =>
  createToneEngine({envelope: createEnvelope(steps, loop), ...options});

test.each([44100, 48000, 96000])(
  'each step takes its duration at %i Hz',
  sampleRate => {
    const steps = [
      [1, 10],
      [0, 130],
      [1, 50],
    ];
    const trace = traceNote(createEngine(steps, undefined, {sampleRate}), 0.3);

    expectTimesWithin1Ms(trace.findCrossings(0.5), [5, 75, 165]);
  },
);

test('99 steps do not drift', () => {
  const steps = Array.from({length: 99}, (_, index) => [(index + 1) % 2, 7]);

  const trace = traceNote(createEngine(steps), 0.8);

  const midpoints = steps.map((_, index) => 7 * index + 3.5);
  expectTimesWithin1Ms(trace.findCrossings(0.5), midpoints);
});

test.each([-1, 0.5])('a curve of %f follows its exponential', curve => {
  const trace = traceNote(createEngine([[1, 200, curve]]), 0.2);

  const expected = Math.expm1(-4 * curve) / Math.expm1(-8 * curve);
  expect(trace.getLevel(0.1)).toBeCloseTo(expected, 2);
});

test('a loop repeats while the key is held', () => {
  const trace = traceNote(createEngine(createTriangleSteps(50), [0, 1]), 0.3);

  expectTimesWithin1Ms(trace.findCrossings(0.5), [25, 75, 125, 175, 225, 275]);
});

test('a one-step loop sustains until note-off', () => {
  const engine = createEngine(createTriangleSteps(40), [0, 0]);

  const trace = traceNote(engine, 0.6, releaseAt(0.5));

  expectTimesWithin1Ms(trace.findCrossings(0.5), [20, 520]);
});

test('note-off continues after the loop from the current level', () => {
  const engine = createEngine(createTriangleSteps(200), [0, 0]);

  const trace = traceNote(engine, 0.4, releaseAt(0.1));

  expectTimesWithin1Ms(trace.findCrossings(0.25), [50, 200]);
});

test('without a loop the envelope runs to its end despite note-off', () => {
  const engine = createEngine(createTriangleSteps(100));

  const trace = traceNote(engine, 0.3, releaseAt(0.01));

  expectTimesWithin1Ms(trace.findCrossings(0.5), [50, 150]);
});

test('a held voice ends when Envelope 1 ends at level 0', () => {
  const engine = createEngine(createTriangleSteps(20));

  traceNote(engine, 0.045);

  expect(engine.getStatus().voices).toEqual([]);
});

test.each([
  ['no loop', undefined],
  ['a loop on its last step', [0, 0]],
])('an envelope with %s that ends above 0 fades at note-off', (_, loop) => {
  const engine = createEngine([[1, 10]], loop);

  const trace = traceNote(engine, 0.11, releaseAt(0.1));

  expect(trace.getLevel(0.099)).toBeCloseTo(1, 2);
  expect(measurePeak(trace.getLevels(0.106))).toBeLessThan(0.001);
});

test('an envelope modulates with its own timing', () => {
  const engine = createToneEngine({
    params: {volume: 0},
    slots: [['env3', 'volume', 100]],
  });
  engine.setEnvelope(2, createEnvelope(createTriangleSteps(100)));

  expectTimesWithin1Ms(traceNote(engine, 0.3).findCrossings(0.5), [50, 150]);
});

test('deleting a step before the sustain point keeps a held note', () => {
  const engine = createEngine([[1, 5], ...createTriangleSteps(5)], [1, 1]);
  traceNote(engine, 0.1);

  engine.setEnvelope(0, createEnvelope(createTriangleSteps(5), [0, 0]));

  expect(traceLevel(engine.render(0.1)).getLevel(0.09)).toBeCloseTo(1, 2);
});

describe('a synced envelope', () => {
  const steps = createTriangleSteps('1/8');

  test('follows the internal tempo', () => {
    const engine = createEngine(steps, undefined, {settings: {tempoBpm: 150}});

    expectTimesWithin1Ms(traceNote(engine, 0.5).findCrossings(0.5), [100, 300]);
  });

  test('follows a change of the host tempo inside a step', () => {
    const trace = traceNote(createEngine(steps), 0.7, [
      {seconds: 0, transport: {tempoBpm: 60}},
      {seconds: 0.1, transport: {tempoBpm: 120}},
    ]);

    expectTimesWithin1Ms(trace.findCrossings(0.5), [175, 425]);
  });
});
