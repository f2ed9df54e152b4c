#pragma once

#include <span>

#include "dsp/ControlRate.h"

namespace sirocco {

// A stereo-linked peak limiter with no latency. The gain is exactly 1 until a peak passes
// -3 dBFS; above that a soft knee keeps the output below full scale. Audio thread.
class Limiter {
 public:
  void start(double sampleRate) {
    holdFrames_ = static_cast<int>(kHoldSeconds * sampleRate);
    releaseCoefficient_ = computeSmoothing(1 / sampleRate, kReleaseSeconds);
    peak_ = 0;
  }

  void process(std::span<StereoVector> frames) {
    for (StereoVector& frame : frames) {
      const float level = std::max(std::abs(frame[0]), std::abs(frame[1]));
      if (level > kThreshold || peak_ > kThreshold) {
        trackPeak(level);
        frame *= computeGain();
      }
    }
  }

 private:
  static constexpr float kThreshold = 0.708f;
  static constexpr float kCeiling = 0.999f;
  // Longer than half a cycle at 20 Hz, so the gain does not ripple on a steady tone.
  static constexpr double kHoldSeconds = 0.03;
  static constexpr double kReleaseSeconds = 0.15;
  static constexpr float kHoldTolerance = 0.99f;

  void trackPeak(float level) {
    if (level >= peak_ * kHoldTolerance) {
      peak_ = std::max(peak_, level);
      remainingHoldFrames_ = holdFrames_;
    } else if (remainingHoldFrames_ > 0) {
      --remainingHoldFrames_;
    } else {
      peak_ -= peak_ * releaseCoefficient_;
    }
  }

  float computeGain() const {
    if (peak_ <= kThreshold) {
      return 1;
    }
    constexpr float kKneeRange = kCeiling - kThreshold;
    const float excess = peak_ - kThreshold;
    return (kThreshold + kKneeRange * excess / (kKneeRange + excess)) / peak_;
  }

  int holdFrames_ = 0;
  float releaseCoefficient_ = 0;
  float peak_ = 0;
  int remainingHoldFrames_ = 0;
};

}  // namespace sirocco
