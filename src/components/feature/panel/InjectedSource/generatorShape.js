import {WAVEFORM_NAMES} from '../../../../utils/formatValue';

const POINTS_PER_CYCLE = 96;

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
