#include "dsp/analysis/BandPowers.h"

#include <algorithm>
#include <cmath>
#include <numbers>

#include "dsp/analysis/Biquad4.h"

namespace sirocco {
namespace {

// Returns the bilinear transform of (low + band * s / q + high * s^2) / (1 + s / q + s^2).
BiquadCoefficients designBand(double frequencyHz, double q, double low, double band, double high) {
  const double k = std::tan(std::numbers::pi * frequencyHz / kSampleBaseRate);
  const double scale = 1 / (1 + k / q + k * k);
  return {(low * k * k + band * k / q + high) * scale, 2 * (low * k * k - high) * scale,
          (low * k * k - band * k / q + high) * scale, 2 * (k * k - 1) * scale,
          (1 - k / q + k * k) * scale};
}

}  // namespace

BandPowers measureBandPowers(const Sample& sample) {
  constexpr int kBlockFrames = kSampleBaseRate / kBandPowerRate;
  // The filters are causal, so no band rises before its onset.
  Biquad4 leftFilter({designBand(200, 0.7, 1, 0, 0), designBand(600, 1.2, 0, 1, 0),
                      designBand(2000, 1.2, 0, 1, 0), designBand(5000, 0.7, 0, 0, 1)});
  Biquad4 rightFilter = leftFilter;
  // Every second frame of the finest level is at kSampleBaseRate.
  const int16_t* frames = sample.getLevel(0).frames;
  BandPowers powers;
  for (int first = 0; first < sample.getFrameCount(); first += kBlockFrames) {
    Float4 energy{};
    for (int frame = first; frame < std::min(first + kBlockFrames, sample.getFrameCount());
         ++frame) {
      const Float4 left = leftFilter.process(broadcastFloat4(frames[4 * frame]));
      const Float4 right = rightFilter.process(broadcastFloat4(frames[4 * frame + 1]));
      energy += left * left + right * right;
    }
    powers.push_back(energy / (2 * kBlockFrames * kMipFullScale * kMipFullScale));
  }
  return powers;
}

}  // namespace sirocco
