// An engine that plays one plain sine per note, so that each note's pitch and
// level can be read from the output.
import {DEFAULT_ENGINE_SETTINGS} from '../../../src/constants/parameters';
import {
  LATENCY_FRAMES,
  computeSpectrum,
  createOfflineEngine,
  getNoteFrequency,
  removeLatency,
  sliceSeconds,
} from '../harness';

const {PI, abs, log2, round, sin, sqrt} = Math;

/** The amplitude of one voice at full level: 12 dB of headroom. */
export const VOICE_AMPLITUDE = 0.25;
/** High enough that traceLevel resolves a fraction of a millisecond. */
export const CARRIER_NOTE = 105;

/** Seven notes, one more than there are voices. */
export const NOTES = [72, 74, 76, 77, 79, 81, 83];

const TONE_PARAMS = {
  oscLevel: 1,
  volume: 1,
  velocityAmount: 0,
  'filters.0.enabled': false,
  'filters.1.enabled': false,
};

export function createSettings(overrides) {
  return {...DEFAULT_ENGINE_SETTINGS, ...overrides};
}

/** Each step is `[level, durationMs or division, curve]`. */
export function createEnvelope(steps, [loopStart, loopEnd] = [null, null]) {
  const isDivision = duration => typeof duration === 'string';
  return {
    steps: steps.map(([level, duration, curve = 0]) => ({
      level,
      curve,
      durationMs: isDivision(duration) ? 1 : duration,
      division: isDivision(duration) ? duration : '1/4',
    })),
    loopStart,
    loopEnd,
    sync: isDivision(steps[0][1]),
  };
}

/** Each slot is `[source, destination, amount]`. */
export function createModSlots(slots) {
  return slots.map(([source, destination, amount]) => ({
    source,
    destination,
    amount,
  }));
}

/** Sustains at full level; attack and release take 5 ms. */
export const GATE_ENVELOPE = createEnvelope(
  [
    [1, 5],
    [0, 5],
  ],
  [0, 0],
);

export function createToneEngine({
  params,
  settings,
  slots = [],
  envelope = GATE_ENVELOPE,
  ...options
} = {}) {
  const engine = createOfflineEngine({
    params: {...TONE_PARAMS, ...params},
    ...options,
  });
  engine.setSettings(createSettings(settings));
  engine.setModSlots(createModSlots(slots));
  engine.setEnvelope(0, envelope);
  return engine;
}

/** Sends the messages, waits for smoothing to end, and returns the spectrum. */
export function playSpectrum(engine, ...messages) {
  engine.sendMidi(messages.flat());
  engine.render(0.2);
  const {left, sampleRate} = engine.render(0.17);
  return computeSpectrum(left, sampleRate);
}

/** Returns the strongest tone as a fractional note number. */
export function findPitch(spectrum) {
  return 69 + 12 * log2(spectrum.findPeak().frequencyHz / 440);
}

/** Returns the level of the tone at `note`; 1 is a voice at full level. */
export function findLevel(spectrum, note) {
  const frequencyHz = getNoteFrequency(note);
  const {amplitude} = spectrum.findPeak(frequencyHz * 0.98, frequencyHz * 1.02);
  return amplitude / VOICE_AMPLITUDE;
}

/** Returns those of `notes` that are audible. */
export function findAudibleNotes(spectrum, notes) {
  return notes.filter(note => findLevel(spectrum, note) > 0.01);
}

/** Sends the messages, and returns those of NOTES that are then audible. */
export function playNotes(engine, ...messages) {
  return findAudibleNotes(playSpectrum(engine, ...messages), NOTES);
}

/**
 * Returns the level of CARRIER_NOTE at each frame. For a sine,
 * x[n]^2 - x[n-1] x[n+1] equals (amplitude * sin(step))^2.
 */
export function traceLevel({left, sampleRate}) {
  const step = (2 * PI * getNoteFrequency(CARRIER_NOTE)) / sampleRate;
  const scale = VOICE_AMPLITUDE * sin(step);
  const levels = removeLatency(left).map((value, index, samples) => {
    const energy = value ** 2 - samples[index - 1] * samples[index + 1];
    return sqrt(abs(energy || 0)) / scale;
  });
  levels[levels.length - 1] = levels[levels.length - 2];

  return {
    getLevel: seconds => levels[round(seconds * sampleRate)],
    getLevels: (start, end) => sliceSeconds(levels, start, end, sampleRate),
    /** Returns the times, in ms, at which the level passes `threshold`. */
    findCrossings(threshold, startSeconds = 0) {
      const times = [];
      const start = 1 + round(startSeconds * sampleRate);
      for (let index = start; index < levels.length; index++) {
        if (levels[index] > threshold !== levels[index - 1] > threshold) {
          times.push((1000 * index) / sampleRate);
        }
      }
      return times;
    },
  };
}

/** Holds CARRIER_NOTE from the next frame, and traces its level. */
export function traceNote(engine, seconds, events) {
  engine.noteOn(CARRIER_NOTE, 1, 127);
  return traceLevel(engine.render(seconds + LATENCY_FRAMES / 48000, {events}));
}

export function expectTimesWithin1Ms(times, expectedTimes) {
  const snappedTimes = times.map((time, index) =>
    abs(time - expectedTimes[index]) <= 1 ? expectedTimes[index] : time,
  );
  expect(snappedTimes).toEqual(expectedTimes);
}
