#pragma once

#include <array>

#include "dsp/Simd.h"

namespace sirocco {

// b0, b1, b2, a1 and a2.
using BiquadCoefficients = std::array<double, 5>;

// Four independent biquads, one in each lane. Use each instance on one thread.
class Biquad4 {
 public:
  explicit Biquad4(const std::array<BiquadCoefficients, 4>& lanes) {
    for (size_t index = 0; index < coefficients_.size(); ++index) {
      for (int lane = 0; lane < 4; ++lane) {
        coefficients_[index][lane] = static_cast<float>(lanes[lane][index]);
      }
    }
  }

  // `input` is on the scale of int16.
  Float4 process(Float4 input) {
    // Keeps the states from decaying into subnormal numbers.
    constexpr float kOffset = 1e-3f;
    input += kOffset;
    const auto& [b0, b1, b2, a1, a2] = coefficients_;
    const Float4 output = b0 * input + firstState_;
    firstState_ = b1 * input + secondState_ - a1 * output;
    secondState_ = b2 * input - a2 * output;
    return output;
  }

 private:
  std::array<Float4, 5> coefficients_{};
  Float4 firstState_{};
  Float4 secondState_{};
};

}  // namespace sirocco
