import {VALUES_PER_GRAIN} from '../../src/constants/grainMarkers';
import {LIMITS} from '../../src/constants/limits';
import {createSine} from './harness';
import {noteOff, noteOn} from './support/midi';
import {
  createEnvelope,
  createToneEngine,
  VOICE_AMPLITUDE,
} from './support/toneEngine';

const SLOW_ENVELOPE = createEnvelope(
  [
    [1, 100],
    [0.5, 400],
    [0, 400],
  ],
  [1, 1],
);

function playStatus(engine, seconds, ...messages) {
  engine.sendMidi(messages.flat());
  engine.render(seconds);
  return engine.getStatus();
}

test('an idle engine reports no voice, playhead or grain', () => {
  const engine = createToneEngine();

  expect(playStatus(engine, 0.01)).toMatchObject({
    outputPeak: [0, 0],
    voices: [],
    modulatedPositions: {},
    envelopePositions: [-1, -1, -1, -1],
    playPosition: -1,
  });
  expect(engine.getGrains()).toEqual([]);
});

test('voices are listed oldest first', () => {
  const engine = createToneEngine({envelope: SLOW_ENVELOPE});

  const {voices} = playStatus(
    engine,
    0.01,
    noteOn(3, 72),
    noteOn(1, 60),
    noteOff(3, 72),
  );

  expect(voices).toMatchObject([
    {note: 72, channel: 3, isReleased: true},
    {note: 60, channel: 1, isReleased: false},
  ]);
});

describe('the newest voice gives', () => {
  let status;
  beforeAll(() => {
    const engine = createToneEngine({
      params: {'lfos.1.retrigger': true, 'sh.source': 'velocity', volume: 0.25},
      slots: [['velocity', 'volume', 50]],
      envelope: SLOW_ENVELOPE,
    });
    playStatus(engine, 0.5, noteOn(1, 60, 10));
    status = playStatus(engine, 0.2, noteOn(1, 64, 127));
  });

  test('the envelope position', () => {
    expect(status.envelopePositions[0]).toBeCloseTo(1.25, 2);
  });

  test('the phase of a retriggered LFO', () => {
    expect(status.lfoPhases[1]).toBeCloseTo(0.2);
  });

  test('the S&H value', () => {
    expect(status.sampleHoldValue).toBe(1);
  });

  test('the modulated knob positions', () => {
    expect(status.modulatedPositions).toEqual({volume: 0.75});
  });
});

test('a free LFO reports its phase with no voice', () => {
  expect(playStatus(createToneEngine(), 0.7).lfoPhases[0]).toBeCloseTo(0.7);
});

test('the output peak is that of the rendered audio', () => {
  const {outputPeak} = playStatus(createToneEngine(), 0.2, noteOn(1, 81));

  expect(outputPeak[0]).toBeCloseTo(VOICE_AMPLITUDE, 2);
});

test('six dense voices share the markers, around the play position', async () => {
  const engine = createToneEngine({
    params: {grainRate: 200, length: 200, position: 0.5},
  });
  await engine.loadSignal(createSine(440, {seconds: 2}));
  const chord = [55, 56, 57, 58, 59, 60].flatMap(note => noteOn(1, note));

  const {playPosition} = playStatus(engine, 0.19, chord);

  const positions = engine
    .getGrains()
    .filter((_, index) => index % VALUES_PER_GRAIN === 0);
  expect(playPosition).toBe(0.5);
  expect(positions.length).toBeGreaterThan(0.8 * LIMITS.maxGrainMarkers);
  expect(positions.length).toBeLessThanOrEqual(LIMITS.maxGrainMarkers);
  positions.forEach(position => expect(position).toBeCloseTo(0.54, 0.8));
});
