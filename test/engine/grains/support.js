import {
  createOfflineEngine,
  createSignal,
  measureRms,
  sliceSeconds,
  toDecibels,
} from '../harness';

const {PI, abs, floor, max, min, sin} = Math;

/** Separate 40 ms grains, ten a second. */
export const SPARSE_GRAINS = {grainRate: 10, length: 40};
/** The frequency of each second of createToneSteps. */
export const STEP_FREQUENCIES_HZ = [500, 1100, 1700, 2300];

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
  return engine.render(seconds, options);
}

export function createToneSteps() {
  return createSignal(
    time => sin(2 * PI * STEP_FREQUENCIES_HZ[floor(time)] * time),
    {seconds: STEP_FREQUENCIES_HZ.length},
  );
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
