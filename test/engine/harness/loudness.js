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

/** Returns the K-weighted level, in dB, of the loudest 400 ms of 48 kHz audio. */
export function measureLoudness({left, right}) {
  const [leftLevels, rightLevels] = [left, right].map(channel =>
    measureRmsEnvelope(
      K_WEIGHTING.reduce(applyBiquad, channel),
      WINDOW_SECONDS,
    ),
  );
  return toDecibels(
    Math.max(
      ...leftLevels.map((level, index) =>
        Math.hypot(level, rightLevels[index]),
      ),
    ),
  );
}
