// Each access to a global is slow inside Jest's vm context, so loops use these.
const {PI, ceil, cos, floor, log, log2, min, sin, sqrt} = Math;

// Four-term Blackman-Harris: side lobes are 92 dB down, beyond 4 bins.
const WINDOW_COEFFICIENTS = [0.35875, -0.48829, 0.14128, -0.01168];

function createWindow(length) {
  const [a0, a1, a2, a3] = WINDOW_COEFFICIENTS;
  return new Float64Array(length).map((_, index) => {
    const angle = (2 * PI * index) / length;
    return a0 + a1 * cos(angle) + a2 * cos(2 * angle) + a3 * cos(3 * angle);
  });
}

/** A Stockham FFT, which needs no bit reversal. The length is a power of two. */
function computeFft(signal) {
  const size = signal.length;
  const half = size / 2;
  let [real, imag] = [signal, new Float64Array(size)];
  let [nextReal, nextImag] = [new Float64Array(size), new Float64Array(size)];
  for (let stride = 1; stride < size; stride *= 2) {
    for (let start = 0; start < half; start += stride) {
      const twiddleReal = cos((PI * start) / half);
      const twiddleImag = -sin((PI * start) / half);
      for (let index = start; index < start + stride; index++) {
        const deltaReal = real[index] - real[index + half];
        const deltaImag = imag[index] - imag[index + half];
        const even = index + start;
        const odd = even + stride;
        nextReal[even] = real[index] + real[index + half];
        nextImag[even] = imag[index] + imag[index + half];
        nextReal[odd] = deltaReal * twiddleReal - deltaImag * twiddleImag;
        nextImag[odd] = deltaReal * twiddleImag + deltaImag * twiddleReal;
      }
    }
    [real, nextReal] = [nextReal, real];
    [imag, nextImag] = [nextImag, imag];
  }
  return {real, imag};
}

/**
 * Returns the windowed spectrum of `samples`. In `amplitudes`, a sine reads as
 * its own amplitude. Each function takes a band in hertz, by default all of it.
 */
export function computeSpectrum(samples, sampleRate = 48000) {
  const size = 2 ** ceil(log2(samples.length));
  const window = createWindow(samples.length);
  const padded = new Float64Array(size);
  padded.set(window.map((weight, index) => weight * samples[index]));
  const {real, imag} = computeFft(padded);
  const gain = 2 / (WINDOW_COEFFICIENTS[0] * samples.length);
  const amplitudes = new Float64Array(size / 2).map(
    (_, bin) => gain * sqrt(real[bin] ** 2 + imag[bin] ** 2),
  );
  const binHz = sampleRate / size;
  const getBinRange = (minHz = binHz, maxHz = sampleRate) => [
    ceil(minHz / binHz),
    min(floor(maxHz / binHz) + 1, amplitudes.length - 1),
  ];

  /** Returns `{frequencyHz, amplitude}` of the strongest component. */
  function findPeak(minHz, maxHz) {
    const [start, end] = getBinRange(minHz, maxHz);
    let peakBin = start;
    for (let bin = start; bin < end; bin++) {
      peakBin = amplitudes[bin] > amplitudes[peakBin] ? bin : peakBin;
    }
    const [before, center, after] = [-1, 0, 1].map(offset =>
      log(amplitudes[peakBin + offset]),
    );
    // A parabola through the logarithms locates a local maximum between bins.
    const isLocalMaximum = center > before && center >= after;
    const offset = isLocalMaximum
      ? (before - after) / (2 * (before - 2 * center + after))
      : 0;
    const correction = offset && ((after - before) * offset) / 4;
    return {
      frequencyHz: (peakBin + offset) * binHz,
      amplitude: Math.exp(center + correction),
    };
  }

  /** Returns the RMS of the signal's content in the band. */
  function measureBandRms(minHz, maxHz) {
    const sumSquares = values =>
      values.reduce((sum, value) => sum + value * value, 0);
    const band = amplitudes.subarray(...getBinRange(minHz, maxHz));
    return sqrt((2 * sumSquares(band)) / (size * sumSquares(window))) / gain;
  }

  return {amplitudes, binHz, findPeak, measureBandRms};
}

/** Returns the frequency of the strongest component between `minHz` and `maxHz`. */
export function measureFrequency(samples, sampleRate, {minHz, maxHz} = {}) {
  return computeSpectrum(samples, sampleRate).findPeak(minHz, maxHz)
    .frequencyHz;
}
