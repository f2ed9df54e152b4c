import {measureRmsEnvelope, toDecibels} from './measurements';

// ITU-R BS.1770 K-weighting at 48 kHz, as [b0, b1, b2, a1, a2] per stage.
const K_WEIGHTING = [
  [
    1.53512485958697, -2.69169618940638, 1.19839281085285, -1.69065929318241,
    0.73248077421585,
  ],
  [1, -2, 1, -1.99004745483398, 0.99007225036621],
];
const WINDOW_SECONDS = 0.4;
// Windows 10 dB below the mean power do not count toward the integrated loudness.
const RELATIVE_GATE_RATIO = 0.1;
const LUFS_OFFSET = -0.691;

const computeMean = values =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

function applyBiquad(samples, [b0, b1, b2, a1, a2]) {
  let state1 = 0;
  let state2 = 0;
  return samples.map(input => {
    const output = b0 * input + state1;
    state1 = b1 * input - a1 * output + state2;
    state2 = b2 * input - a2 * output;
    return output;
  });
}

/** Returns the K-weighted power of each consecutive 400 ms, summed over the channels. */
function measureWindowPowers({left, right}) {
  const [leftLevels, rightLevels] = [left, right].map(channel =>
    measureRmsEnvelope(
      K_WEIGHTING.reduce(applyBiquad, channel),
      WINDOW_SECONDS,
    ),
  );
  return leftLevels.map((level, index) => level ** 2 + rightLevels[index] ** 2);
}

/** Returns the K-weighted level, in dB, of the loudest 400 ms of 48 kHz audio. */
export function measureLoudness(audio) {
  return toDecibels(Math.sqrt(Math.max(...measureWindowPowers(audio))));
}

/** Returns the gated loudness, in LUFS, of 48 kHz audio. The windows do not overlap. */
export function measureIntegratedLoudness(audio) {
  const powers = measureWindowPowers(audio);
  const gatePower = RELATIVE_GATE_RATIO * computeMean(powers);
  const power = computeMean(powers.filter(value => value >= gatePower));
  return LUFS_OFFSET + toDecibels(Math.sqrt(power));
}
