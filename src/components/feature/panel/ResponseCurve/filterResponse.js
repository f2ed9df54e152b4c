// The transfer functions of native/dsp/Filter.cpp and FilterPair.h. Complex
// numbers are `[real, imaginary]`.

const SAMPLE_RATE = 48000;
const TWO_POLE_DAMPINGS = [Math.SQRT2];
const FOUR_POLE_DAMPINGS = [0.7653669, 1.8477591];
const RESONANCE_OCTAVES = 4.5;
const UNITY = [1, 0];

// Over the denominator s² + damping·s + 1, where s = i·ratio.
const NUMERATORS = {
  lp: () => UNITY,
  hp: ratio => [-ratio * ratio, 0],
  bp: (ratio, damping) => [0, damping * ratio],
  notch: ratio => [1 - ratio * ratio, 0],
};

const multiply = ([a, b], [c, d]) => [a * c - b * d, a * d + b * c];
const invert = ([a, b]) => [a / (a * a + b * b), -b / (a * a + b * b)];
const average = ([a, b], [c, d]) => [(a + c) / 2, (b + d) / 2];
const warpFrequency = hertz => Math.tan((Math.PI * hertz) / SAMPLE_RATE);

function getFilterResponse({type, poles, cutoff, resonance}, frequencyHz) {
  const ratio = warpFrequency(frequencyHz) / warpFrequency(cutoff);
  const [firstDamping, ...otherDampings] =
    poles === 4 ? FOUR_POLE_DAMPINGS : TWO_POLE_DAMPINGS;
  const resonantDamping = firstDamping * 2 ** (-RESONANCE_OCTAVES * resonance);
  return [resonantDamping, ...otherDampings]
    .map(damping =>
      multiply(
        NUMERATORS[type](ratio, damping),
        invert([1 - ratio * ratio, damping * ratio]),
      ),
    )
    .reduce(multiply);
}

/** Returns the gain of both filters together at `frequencyHz`, in decibels. */
export function getResponseDb({filters, filterRouting}, frequencyHz) {
  const responses = filters
    .filter(filter => filter.enabled)
    .map(filter => getFilterResponse(filter, frequencyHz));
  const isParallel = filterRouting === 'parallel' && responses.length === 2;
  const response = isParallel
    ? average(...responses)
    : responses.reduce(multiply, UNITY);
  return 20 * Math.log10(Math.hypot(...response));
}
