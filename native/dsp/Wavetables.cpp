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
  for (Band& band : bands_) {
    const int harmonicCount = std::max(sum.harmonicCount + 1, sum.harmonicCount * 4 / 3);
    for (int harmonic = sum.harmonicCount + 1; harmonic <= harmonicCount; ++harmonic) {
      const double triangleSign = harmonic % 2 == 0 ? 0 : 2 - harmonic % 4;
      const auto triangleGain = static_cast<float>(triangleSign * 8 / std::pow(pi * harmonic, 2));
      const auto sawGain = static_cast<float>(2 / (pi * harmonic));
      for (int index = 0; index <= kFrameCount; ++index) {
        const float partial = sine_[harmonic * index % kFrameCount];
        sum.triangle[index] += triangleGain * partial;
        sum.saw[index] += sawGain * partial;
      }
    }
    sum.harmonicCount = harmonicCount;
    band = sum;
  }
}

const Wavetables::Band& Wavetables::getBand(double cyclesPerFrame) const {
  const auto isBelowNyquist = [&](const Band& band) {
    return band.harmonicCount * cyclesPerFrame < 0.5;
  };
  return *(std::partition_point(bands_.begin() + 1, bands_.end(), isBelowNyquist) - 1);
}

}  // namespace sirocco
