// Each access to a global is slow inside Jest's vm context, so loops use these.
const {abs, log10, log2, max, round, sqrt} = Math;

export const toDecibels = ratio => 20 * log10(ratio);
export const getCentsBetween = (frequencyHz, referenceHz) =>
  1200 * log2(frequencyHz / referenceHz);
export const getNoteFrequency = (note, aRefHz = 440) =>
  aRefHz * 2 ** ((note - 69) / 12);

export function sliceSeconds(samples, start, end, sampleRate = 48000) {
  const endIndex = end === undefined ? samples.length : round(end * sampleRate);
  return samples.subarray(round(start * sampleRate), endIndex);
}

export function measureRms(samples) {
  let sum = 0;
  for (let index = 0; index < samples.length; index++) {
    sum += samples[index] * samples[index];
  }
  return sqrt(sum / samples.length);
}

/** Returns NaN if any sample is NaN, so that a comparison with it fails. */
export function measurePeak(samples) {
  let peak = 0;
  for (let index = 0; index < samples.length; index++) {
    peak = max(peak, abs(samples[index]));
  }
  return peak;
}

/** Returns the RMS of each complete, consecutive window. */
export function measureRmsEnvelope(samples, windowSeconds, sampleRate = 48000) {
  const size = round(windowSeconds * sampleRate);
  const levels = [];
  for (let start = 0; start + size <= samples.length; start += size) {
    levels.push(measureRms(samples.subarray(start, start + size)));
  }
  return levels;
}

/** Returns the largest difference between two signals; 0 when they are equal. */
export function measureMaxDifference(first, second) {
  if (first.length !== second.length) {
    throw new Error(`Lengths differ: ${first.length} and ${second.length}`);
  }
  return measurePeak(first.map((value, index) => value - second[index]));
}

/** Returns the largest change from one sample to the next. */
function measureMaxStep(samples) {
  return measureMaxDifference(samples.subarray(1), samples.subarray(0, -1));
}

/**
 * Returns the largest second difference, relative to the peak. A step of the
 * whole peak gives 1; a clean sine gives (2 pi f / rate)^2, 0.003 at 440 Hz.
 */
export function measureClickLevel(samples) {
  const steps = samples
    .subarray(1)
    .map((value, index) => value - samples[index]);
  return measureMaxStep(steps) / measurePeak(samples);
}

/** Returns the index of the first sample above `threshold`, or -1. */
export function findOnsetFrame(samples, threshold = 0) {
  return samples.findIndex(value => abs(value) > threshold);
}
