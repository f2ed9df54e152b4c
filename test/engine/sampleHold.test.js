import {createControlChange} from './support/midi';
import {
  createEnvelope,
  createToneEngine,
  expectTimesWithin1Ms,
  traceNote,
} from './support/toneEngine';

/** The level is the S&H of a ramp that rises from 0 to 1 in one second. */
function createStaircaseEngine(params, settings) {
  const engine = createToneEngine({
    params: {volume: 0, 'sh.source': 'env2', ...params},
    slots: [['sh', 'volume', 100]],
    settings,
  });
  engine.setEnvelope(1, createEnvelope([[1, 1000]]));
  return engine;
}

/** A sample taken at time t steps to level t, so a step's middle is known. */
function expectSamplesAt(trace, expectedTimes) {
  const times = expectedTimes.flatMap((time, index) => {
    const previousTime = expectedTimes[index - 1] ?? 0;
    return trace.findCrossings((previousTime + time) / 2000);
  });
  expectTimesWithin1Ms(times, expectedTimes);
}

const SYNCED = {'sh.sync': true, 'sh.division': '1/16'};

test('samples at its free rate', () => {
  const engine = createStaircaseEngine({'sh.rateHz': 8});

  expectSamplesAt(traceNote(engine, 0.55), [125, 250, 375, 500]);
});

test('samples at its division of the internal tempo', () => {
  const engine = createStaircaseEngine(SYNCED, {tempoBpm: 100});

  expectSamplesAt(traceNote(engine, 0.5), [150, 300, 450]);
});

test('samples on the beats of a playing host, also after a jump', () => {
  const playFrom = beatPosition => ({
    tempoBpm: 60,
    beatPosition,
    isPlaying: true,
  });

  const trace = traceNote(createStaircaseEngine(SYNCED), 0.6, [
    {seconds: 0, transport: playFrom(4.15)},
    {seconds: 0.2, transport: playFrom(0.1)},
  ]);

  expectSamplesAt(trace, [100, 200, 350]);
});

test('holds a controller until the next sample', () => {
  const engine = createStaircaseEngine({'sh.source': 'cc20', 'sh.rateHz': 5});

  const trace = traceNote(engine, 0.3, [
    {seconds: 0.05, midi: createControlChange(1, 20, 127)},
  ]);

  expectTimesWithin1Ms(trace.findCrossings(0.5), [200]);
});

test('holds a new noise value for each cycle', () => {
  const engine = createToneEngine({
    params: {volume: 0.5, 'sh.rateHz': 10},
    slots: [['sh', 'volume', 40]],
  });

  const trace = traceNote(engine, 0.2);

  expect(trace.getLevel(0.09)).toBeCloseTo(trace.getLevel(0.02), 3);
  expect(trace.getLevel(0.12)).not.toBeCloseTo(trace.getLevel(0.09), 2);
});
