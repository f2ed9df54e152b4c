#include "dsp/Wavetables.h"

#include <algorithm>
#include <cmath>
#include <numbers>

namespace sirocco {

const Wavetables& Wavetables::getInstance() {
  static const Wavetables kInstance;
  return kInstance;
}

Wavetables::Wavetables() {
  using std::numbers::pi;
  for (int index = 0; index <= kFrameCount; ++index) {
    sine_[index] = static_cast<float>(std::sin(2 * pi * index / kFrameCount));
  }
  // Each band is the one before it plus further terms of the Fourier series.
  Band sum{};
  int harmonic = 0;
  for (int bandIndex = 0; bandIndex < kBandCount; ++bandIndex) {
    harmonicCounts_[bandIndex] = std::max(harmonic + 1, harmonic * 4 / 3);
    while (harmonic < harmonicCounts_[bandIndex]) {
      ++harmonic;
      const double triangleSign = harmonic % 2 == 0 ? 0 : 2 - harmonic % 4;
      const auto triangleGain = static_cast<float>(triangleSign * 8 / std::pow(pi * harmonic, 2));
      const auto sawGain = static_cast<float>(2 / (pi * harmonic));
      for (int index = 0; index <= kFrameCount; ++index) {
        const float partial = sine_[harmonic * index % kFrameCount];
        sum.triangle[index] += triangleGain * partial;
        sum.saw[index] += sawGain * partial;
      }
    }
    bands_[bandIndex] = sum;
  }
}

const Wavetables::Band& Wavetables::getBand(double cyclesPerFrame) const {
  const auto isBelowNyquist = [&](int harmonicCount) {
    return harmonicCount * cyclesPerFrame < 0.5;
  };
  const auto bandCount = std::ranges::count_if(harmonicCounts_, isBelowNyquist);
  return bands_[bandCount - 1];
}

}  // namespace sirocco
