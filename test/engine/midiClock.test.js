import {createRandom} from './harness';
import {createSettings, createToneEngine} from './support/toneEngine';

const PULSES_PER_BEAT = 24;
const [CLOCK, START, CONTINUE, STOP, SONG_POSITION] = [
  0xf8, 0xfa, 0xfb, 0xfc, 0xf2,
];

/** Its first LFO takes one bar, so that its phase shows the beat position. */
const createClockEngine = (followMidiClock = true) =>
  createToneEngine({
    params: {'lfos.0.sync': true, 'lfos.0.division': '1/1'},
    settings: {followMidiClock},
  });

const getBeatInBar = engine => 4 * engine.getStatus().lfoPhases[0];

/** Sends `firstBytes`, then the pulses. Returns the tempo after each block. */
function playClock(
  engine,
  tempoBpm,
  beatCount,
  {firstBytes = [], jitterSeconds = 0} = {},
) {
  const drawNumber = createRandom(3);
  const pulses = Array.from(
    {length: beatCount * PULSES_PER_BEAT},
    (_, index) => ({
      seconds:
        (60 * index) / PULSES_PER_BEAT / tempoBpm +
        jitterSeconds * drawNumber(),
      midi: [CLOCK],
    }),
  );
  const tempos = [];

  engine.render((60 * beatCount) / tempoBpm, {
    events: [...firstBytes.map(byte => ({midi: [byte]})), ...pulses],
    blockSize: 2048,
    onBlock: () => tempos.push(engine.getStatus().tempoBpm),
  });
  return tempos;
}

test('the clock is ignored while Follow MIDI clock is off', () => {
  expect(playClock(createClockEngine(false), 90, 2).at(-1)).toBe(120);
});

test.each([20, 90, 127.5, 300])(
  'a clock at %f BPM sets the tempo within a beat',
  tempoBpm => {
    expect(playClock(createClockEngine(), tempoBpm, 1).at(-1)).toBeCloseTo(
      tempoBpm,
      3,
    );
  },
);

test('4 ms of jitter leaves the tempo constant after the first bar', () => {
  const tempos = playClock(createClockEngine(), 90, 32, {jitterSeconds: 0.004});

  expect(new Set(tempos.slice(tempos.length / 8))).toEqual(new Set([90]));
});

test('a jump in tempo is followed within a beat', () => {
  const engine = createClockEngine();
  playClock(engine, 90, 8);

  expect(playClock(engine, 140, 1).at(-1)).toBeCloseTo(140, 3);
});

test('Start puts the next pulse on the first beat', () => {
  const engine = createClockEngine();
  playClock(engine, 90, 1.5);

  playClock(engine, 90, 1, {firstBytes: [START]});

  expect(getBeatInBar(engine)).toBeCloseTo(1, 2);
});

test('the position locks to a jittery clock', () => {
  const engine = createClockEngine();

  playClock(engine, 93.33, 33, {firstBytes: [START], jitterSeconds: 0.004});

  expect(getBeatInBar(engine)).toBeCloseTo(1, 2);
});

test.each([
  ['where Stop left it', [], 2],
  ['at a song position', [SONG_POSITION, 6, 0], 2.5],
])('Continue resumes %s', (_, bytes, expectedBeat) => {
  const engine = createClockEngine();
  playClock(engine, 90, 1, {firstBytes: [START]});
  playClock(engine, 90, 1.25, {firstBytes: [STOP]});

  playClock(engine, 90, 1, {firstBytes: [...bytes, CONTINUE]});

  expect(getBeatInBar(engine)).toBeCloseTo(expectedBeat, 2);
});

test('the tempo stays when the pulses stop', () => {
  const engine = createClockEngine();
  playClock(engine, 90, 2);

  engine.render(3);

  expect(engine.getStatus()).toMatchObject({
    tempoBpm: 90,
    isMidiClockFollowed: true,
  });
});

test('a second clock does not disturb the first', () => {
  const engine = createClockEngine();
  playClock(engine, 90, 2);

  engine.sendDeviceMidi(1, new Array(20).fill(CLOCK));

  expect(new Set(playClock(engine, 90, 1))).toEqual(new Set([90]));
});

test('a host’s tempo beats the clock', () => {
  const engine = createClockEngine();
  engine.setTransport({tempoBpm: 100, beatPosition: 0, isPlaying: false});

  expect(playClock(engine, 90, 2).at(-1)).toBe(100);
});

test.each([
  ['its device is unplugged', engine => engine.closeMidiPort(1)],
  ['the switch turns off', engine => engine.setSettings(createSettings())],
])('the tempo setting returns when %s', (_, stopFollowing) => {
  const engine = createClockEngine();
  for (let index = 0; index < PULSES_PER_BEAT; index++) {
    engine.sendDeviceMidi(1, [CLOCK]);
    engine.render(0.025);
  }
  expect(engine.getStatus().tempoBpm).toBe(100);

  stopFollowing(engine);
  engine.render(0.01);

  expect(engine.getStatus().tempoBpm).toBe(120);
});
