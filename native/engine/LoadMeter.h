#pragma once

#include <algorithm>

#include "dsp/ControlRate.h"

namespace sirocco {

// Render time as a share of the rendered audio's duration. Audio thread.
class LoadMeter {
 public:
  void addBlock(double renderSeconds, double audioSeconds) {
    // A host may render single frames, whose time is mostly the cost of reading the clock.
    renderSeconds_ += std::max(renderSeconds, 0.0);
    audioSeconds_ += audioSeconds;
    if (audioSeconds_ < kMinWindowSeconds) {
      return;
    }
    const double load = renderSeconds_ / audioSeconds_;
    average_ += (load - average_) * computeSmoothing(audioSeconds_, kAverageSeconds);
    peak_ += (average_ - peak_) * computeSmoothing(audioSeconds_, kPeakSeconds);
    peak_ = std::max(peak_, load);
    renderSeconds_ = 0;
    audioSeconds_ = 0;
  }

  float getAverage() const { return static_cast<float>(average_); }
  float getPeak() const { return static_cast<float>(peak_); }

 private:
  static constexpr double kMinWindowSeconds = 0.0025;
  static constexpr double kAverageSeconds = 0.3;
  static constexpr double kPeakSeconds = 2;

  double renderSeconds_ = 0;
  double audioSeconds_ = 0;
  double average_ = 0;
  double peak_ = 0;
};

}  // namespace sirocco
