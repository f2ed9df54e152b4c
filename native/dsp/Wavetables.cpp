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
    const int harmonicCount = std::max(harmonic + 1, harmonic * 4 / 3);
    std::fill(bandIndices_.begin() + harmonicCount, bandIndices_.end(), bandIndex);
    while (harmonic < harmonicCount) {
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
    std::copy_n(sum.saw.begin() + 1, kFrameCount, sum.saw.begin() + kFrameCount + 1);
    bands_[bandIndex] = sum;
  }
}

}  // namespace sirocco
