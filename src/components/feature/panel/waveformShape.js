import {VALUES_PER_GRAIN} from '../../../constants/grainMarkers';
import {WAVEFORM_NAMES} from '../../../utils/formatValue';

// Raises quiet passages, which a linear scale would draw as a flat line.
const PEAK_EXPONENT = 0.7;
const POINTS_PER_CYCLE = 96;

/** Returns one vertical stroke per `pitch` points, each the peak of its span. */
export function getBarsPath(peaks, {width, height}, pitch) {
  const barCount = Math.min(peaks.length, Math.floor(width / pitch));
  const maxPeak = Math.max(...peaks) || 1;
  return Array.from({length: barCount}, (_, index) => {
    const start = Math.floor((index * peaks.length) / barCount);
    const end = Math.floor(((index + 1) * peaks.length) / barCount);
    const peak = Math.max(...peaks.slice(start, end)) / maxPeak;
    const length = Math.max(0.1, peak ** PEAK_EXPONENT * height * 0.86);
    const x = ((index + 0.5) * width) / barCount;
    const y = (height - length) / 2;
    return `M${x.toFixed(1)} ${y.toFixed(1)}v${length.toFixed(1)}`;
  }).join('');
}

/**
 * Turns the engine's flat `[position, pan, level, …]` into `tierCount` paths of
 * dots, from the quietest grains to the loudest. A left pan is drawn higher.
 */
export function getGrainPaths(grains, {width, height}, tierCount) {
  const paths = Array(tierCount).fill('');
  const levels = grains.filter((_, index) => index % VALUES_PER_GRAIN === 2);
  const maxLevel = Math.max(...levels) || 1;
  levels.forEach((level, index) => {
    const x = grains[VALUES_PER_GRAIN * index] * width;
    const y = (0.5 + grains[VALUES_PER_GRAIN * index + 1] * 0.44) * height;
    const tier = Math.floor((level / maxLevel) * tierCount);
    paths[Math.min(tier, tierCount - 1)] +=
      `M${x.toFixed(1)} ${y.toFixed(1)}h.1`;
  });
  return paths;
}

function getOscillatorLevel(phase, {oscShape, pulseWidth}) {
  const sine = Math.sin(2 * Math.PI * phase);
  const levels = [
    sine,
    (2 / Math.PI) * Math.asin(sine),
    1 - 2 * phase,
    phase < pulseWidth ? 1 : -1,
  ];
  const position = oscShape * (WAVEFORM_NAMES.length - 1);
  const index = Math.min(Math.floor(position), levels.length - 2);
  const blend = position - index;
  return levels[index] * (1 - blend) + levels[index + 1] * blend;
}

// A fixed pseudo-random sequence, so that the picture holds still.
function getNoiseLevel(index) {
  return (Math.abs(Math.sin(index * 12.9898) * 43758.5453) % 1) * 2 - 1;
}

/** Returns levels from -1 to 1 that illustrate the injected mix. */
export function getInjectedLevels(params, cycleCount) {
  const {oscAmount, noiseAmount, noiseColor} = params;
  const totalAmount = oscAmount + noiseAmount || 1;
  const smoothing = Math.max(0, -noiseColor) * 0.85;
  let noise = 0;
  return Array.from({length: cycleCount * POINTS_PER_CYCLE}, (_, index) => {
    const phase = (index % POINTS_PER_CYCLE) / POINTS_PER_CYCLE;
    noise = noise * smoothing + getNoiseLevel(index) * (1 - smoothing);
    const oscillator = getOscillatorLevel(phase, params);
    return (oscillator * oscAmount + noise * noiseAmount) / totalAmount;
  });
}
