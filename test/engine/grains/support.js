import {
  LATENCY_FRAMES,
  createOfflineEngine,
  createRandom,
  createSignal,
  measureFrequency,
  measurePeak,
  measureRms,
  removeLatency,
  sliceSeconds,
  toDecibels,
} from '../harness';
import {createEnvelope} from '../support/toneEngine';

const {PI, abs, exp, floor, max, min, sin} = Math;

/** Separate 40 ms grains, ten a second. */
export const SPARSE_GRAINS = {grainRate: 10, length: 40};
/** The frequency of each second of createToneSteps. */
const STEP_FREQUENCIES_HZ = [500, 1100, 1700, 2300];

/** Returns an engine whose filters are off, with `signal` loaded if given. */
export async function createGrainEngine({signal, params, ...options} = {}) {
  const engine = createOfflineEngine({
    ...options,
    params: {'filters.0.enabled': false, 'filters.1.enabled': false, ...params},
  });
  if (signal) {
    await engine.loadSignal(signal);
  }
  return engine;
}

/** Silences `engine`, applies `params` and renders a held note from its start. */
export function playNote(
  engine,
  {note = 60, seconds = 1, params = {}, ...options} = {},
) {
  engine.panic();
  engine.setParams(params);
  engine.render(0.02);
  engine.noteOn(note, 1, 127);
  const {left, right, sampleRate} = engine.render(
    seconds + LATENCY_FRAMES / 48000,
    options,
  );
  return {left: removeLatency(left), right: removeLatency(right), sampleRate};
}

export function createToneSteps() {
  return createSignal(
    time => sin(2 * PI * STEP_FREQUENCIES_HZ[floor(time)] * time),
    {seconds: STEP_FREQUENCIES_HZ.length},
  );
}

/** Returns the second of createToneSteps that each of SPARSE_GRAINS reads. */
export function findToneSteps(samples) {
  return splitGrainSlots(samples).map(slot => {
    const frequencyHz = measureFrequency(slot.subarray(0, 2048), 48000);
    return STEP_FREQUENCIES_HZ.findIndex(hz => abs(hz - frequencyHz) < 100);
  });
}

/** Returns the same burst of noise, decaying by 1/e in 8 ms, at each of `times`. */
export function createHits(times, seconds) {
  const getRandom = createRandom();
  const hit = createSignal(time => (2 * getRandom() - 1) * exp(-time / 0.008), {
    seconds: 0.08,
  });
  const samples = new Float32Array(Math.round(seconds * 48000));
  times.forEach(time => samples.set(hit, Math.round(time * 48000)));
  return samples;
}

/** Returns an engine whose envelope leaves a hit at note-on its attack. */
export async function createHitEngine(signal, params) {
  const engine = await createGrainEngine({signal, params});
  const steps = [
    [1, 1],
    [0, 5],
  ];
  engine.setEnvelope(0, createEnvelope(steps, [0, 0]));
  return engine;
}

/**
 * Returns `{startMs, levelDb}` of each attack: a rise to a fifth of the peak
 * after 10 ms below that. The level is that of its first 20 ms.
 */
export function findHits(samples) {
  const threshold = measurePeak(samples) / 5;
  const hits = [];
  let lastLoudFrame = -Infinity;
  samples.forEach((value, frame) => {
    if (abs(value) < threshold) {
      return;
    }
    if (frame - lastLoudFrame > 480) {
      const attack = samples.subarray(max(0, frame - 48), frame + 912);
      hits.push({startMs: frame / 48, levelDb: measureLevelDb(attack)});
    }
    lastLoudFrame = frame;
  });
  return hits;
}

/** Expects one hit within 1.5 ms of each of `expectedTimesMs`, and no other. */
export function expectHitsAt(samples, expectedTimesMs) {
  const timesMs = findHits(samples).map(({startMs}, index) =>
    abs(startMs - expectedTimesMs[index]) <= 1.5
      ? expectedTimesMs[index]
      : startMs,
  );
  expect(timesMs).toEqual(expectedTimesMs);
}

/** Returns the 100 ms that each of SPARSE_GRAINS has to itself. */
export function splitGrainSlots(samples) {
  return Array.from({length: floor(samples.length / 4800)}, (_, index) =>
    sliceSeconds(samples, index / 10, (index + 1) / 10),
  );
}

/** Returns `{startMs, lengthMs, peakMs}` of each burst above -60 dB. */
export function findBursts(samples) {
  const maxGapFrames = 48;
  const threshold = samples.reduce((peak, x) => max(peak, abs(x)), 0) / 1000;
  const bursts = [];
  samples.forEach((value, frame) => {
    if (abs(value) < threshold) {
      return;
    }
    if (!(frame - bursts.at(-1)?.end <= maxGapFrames)) {
      bursts.push({start: frame, peak: frame});
    }
    const burst = bursts.at(-1);
    burst.end = frame;
    burst.peak = abs(value) > abs(samples[burst.peak]) ? frame : burst.peak;
  });
  return bursts.map(({start, end, peak}) => ({
    startMs: start / 48,
    lengthMs: (end - start) / 48,
    peakMs: peak / 48,
  }));
}

export const measureLevelDb = samples => toDecibels(measureRms(samples));
export const getSpread = values => max(...values) - min(...values);
export const getLargestMagnitude = values => max(...values.map(abs));
export const getMean = values =>
  values.reduce((sum, value) => sum + value) / values.length;
export const createRange = (first, last) =>
  Array.from({length: last - first + 1}, (_, index) => first + index);
