#pragma once

#include <numbers>
#include <span>

#include "dsp/ControlRate.h"

namespace sirocco {

// A one-pole highpass that lowers 20 Hz by 0.3 dB. Audio thread.
class DcBlocker {
 public:
  void start(double sampleRate) {
    coefficient_ = computeSmoothing(1 / sampleRate, 1 / (2 * std::numbers::pi * kCutoffHz));
    offset_ = StereoVector{};
  }

  void process(std::span<StereoVector> frames) {
    StereoVector offset = offset_;
    const float coefficient = coefficient_;
    for (StereoVector& frame : frames) {
      frame = (frame + kAntiDenormal) - offset;
      offset += frame * coefficient;
    }
    offset_ = offset;
  }

 private:
  static constexpr double kCutoffHz = 5;

  float coefficient_ = 0;
  StereoVector offset_{};
};

}  // namespace sirocco
