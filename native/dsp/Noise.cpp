#include "dsp/Noise.h"

#include <algorithm>
#include <cmath>
#include <numbers>

namespace sirocco {
namespace {

// Four bilinear one-pole lowpass filters split white noise into five bands, each kNoiseBandRatio
// above the one before.
constexpr double kLowestNoiseCornerHz = 80;
constexpr float kNoiseBandRatio = 4.5f;
constexpr double kNoiseReferenceRate = 48000;
// Above this rate the spectral density falls, so that the ultrasonic part cannot overload a voice.
constexpr double kMaxConstantDensityRate = 192000;

Float4 computeNoiseCoefficients(double sampleRate) {
  Float4 coefficients{};
  for (int band = 0; band < 4; ++band) {
    const double cornerHz = kLowestNoiseCornerHz * std::pow(kNoiseBandRatio, band);
    const double warped = std::tan(std::numbers::pi * std::min(cornerHz / sampleRate, 0.45));
    coefficients[band] = static_cast<float>(2 * warped / (1 + warped));
  }
  return coefficients;
}

}  // namespace

void Noise::prepare(double sampleRate) {
  coefficients_ = computeNoiseCoefficients(sampleRate);
  referenceCoefficients_ = computeNoiseCoefficients(kNoiseReferenceRate);
  densityGain_ = static_cast<float>(
      std::sqrt(std::min(sampleRate, kMaxConstantDensityRate) / kNoiseReferenceRate));
}

void Noise::start(uint64_t seed) {
  random_ = Random(seed);
  state_ = Float4{};
  hasRendered_ = false;
}

Noise::Weights Noise::computeWeights(float color) const {
  // Band n has the gain ratio^n. The bands overlap, so the extremes of color slope by 4 to 5 dB per
  // octave. A lowpass contributes the difference between the bands on either side of its corner.
  const float ratio = std::pow(kNoiseBandRatio, color);
  const Float4 bandGains{1, ratio, ratio * ratio, ratio * ratio * ratio};
  const Float4 lowpass = bandGains * (1 - ratio);
  const float white = bandGains[3] * ratio;

  // On unit noise, filters with the coefficients a and b have the covariance
  // ab (4 - a - b) / 4 (a + b - ab), and one has the covariance a / 2 with the noise itself.
  const Float4 a = referenceCoefficients_;
  float variance = white * (white + sumLanes(lowpass * a));
  for (int band = 0; band < 4; ++band) {
    const float b = a[band];
    variance += lowpass[band] * sumLanes(lowpass * a * b * (4 - a - b) / (4 * (a + b - a * b)));
  }
  // Uniform noise in [-1, 1) has the variance 1/3.
  const float gain = kRms * densityGain_ / std::sqrt(variance / 3);
  return {lowpass * gain, white * gain};
}

void Noise::render(float color, float* output, int frameCount) {
  const Weights target = hasRendered_ && color == color_ ? weights_ : computeWeights(color);
  Weights weights = hasRendered_ ? weights_ : target;
  const float rampScale = 1 / static_cast<float>(frameCount);
  const Weights step{(target.lowpass - weights.lowpass) * rampScale,
                     (target.white - weights.white) * rampScale};
  const Float4 feedback = 1 - coefficients_;
  Float4 state = state_;
  for (int frame = 0; frame < frameCount; ++frame) {
    const float white = random_.nextBipolar();
    const Float4 nextState = feedback * state + coefficients_ * white;
    const Float4 lowpass = 0.5f * (state + nextState);
    state = nextState;
    output[frame] = sumLanes(weights.lowpass * lowpass) + weights.white * white;
    weights.lowpass += step.lowpass;
    weights.white += step.white;
  }
  state_ = state;
  weights_ = target;
  color_ = color;
  hasRendered_ = true;
}

}  // namespace sirocco
