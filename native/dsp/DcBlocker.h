#pragma once

#include <numbers>
#include <span>

#include "dsp/ControlRate.h"

namespace sirocco {

// A one-pole highpass that lowers 20 Hz by 0.3 dB. Audio thread.
class DcBlocker {
 public:
  void start(double sampleRate) {
    coefficient_ = computeCoefficient(kCutoffHz, sampleRate);
    fastCoefficient_ = computeCoefficient(kFastCutoffHz, sampleRate);
    isFast_ = false;
    offset_ = StereoVector{};
  }

  // After a loud, low signal the offset is audible for 300 ms. This settles it within 20 ms.
  void setFastSettling(bool isFast) { isFast_ = isFast; }

  void process(std::span<StereoVector> frames) {
    StereoVector offset = offset_;
    const float coefficient = isFast_ ? fastCoefficient_ : coefficient_;
    for (StereoVector& frame : frames) {
      frame = (frame + kAntiDenormal) - offset;
      offset += frame * coefficient;
    }
    offset_ = offset;
  }

 private:
  static constexpr double kCutoffHz = 5;
  static constexpr double kFastCutoffHz = 100;

  static float computeCoefficient(double cutoffHz, double sampleRate) {
    return computeSmoothing(1 / sampleRate, 1 / (2 * std::numbers::pi * cutoffHz));
  }

  float coefficient_ = 0;
  float fastCoefficient_ = 0;
  bool isFast_ = false;
  StereoVector offset_{};
};

}  // namespace sirocco
