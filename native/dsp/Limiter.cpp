#include "dsp/Limiter.h"

#include <algorithm>
#include <cmath>
#include <utility>

namespace sirocco {
namespace {

constexpr double kLimiterLookaheadSeconds = 64.0 / 48000;
constexpr float kLimiterThreshold = 0.708f;
constexpr float kLimiterCeiling = 0.999f;
// Longer than half a cycle at 20 Hz, so the gain does not ripple on a steady tone.
constexpr double kLimiterHoldSeconds = 0.03;
constexpr double kLimiterReleaseSeconds = 0.15;
// A lower level needs no hold: the release covers less than this margin during the look-ahead.
constexpr float kLimiterHoldTolerance = 0.99f;
// The integer for a gain reduction of 1.
constexpr double kLimiterReductionScale = 0x1p30;

}  // namespace

void Limiter::MovingAverage::start(int length) {
  std::fill_n(values_.begin(), length, 0);
  length_ = length;
  index_ = 0;
  sum_ = 0;
}

int32_t Limiter::MovingAverage::process(int32_t value) {
  sum_ += value - std::exchange(values_[index_], value);
  index_ = index_ + 1 == length_ ? 0 : index_ + 1;
  return static_cast<int32_t>(static_cast<double>(sum_) / length_);
}

// Even, since each of the two smoothers spans half of it.
int Limiter::getLatencyFrames(double sampleRate) {
  return 2 * static_cast<int>(std::lround(kLimiterLookaheadSeconds * sampleRate / 2));
}

void Limiter::start(double sampleRate) {
  latencyFrames_ = getLatencyFrames(sampleRate);
  holdFrames_ = static_cast<int>(kLimiterHoldSeconds * sampleRate);
  releaseCoefficient_ = computeSmoothing(1 / sampleRate, kLimiterReleaseSeconds);
  peak_ = 0;
  remainingActiveFrames_ = 0;
  for (MovingAverage& smoother : smoothers_) {
    smoother.start(latencyFrames_ / 2 + 1);
  }
  std::fill_n(delayedFrames_.begin(), latencyFrames_, StereoVector{});
  delayIndex_ = 0;
}

void Limiter::process(std::span<StereoVector> frames) {
  for (StereoVector& frame : frames) {
    const float level = std::max(std::abs(frame[0]), std::abs(frame[1]));
    std::swap(frame, delayedFrames_[delayIndex_]);
    delayIndex_ = delayIndex_ + 1 == latencyFrames_ ? 0 : delayIndex_ + 1;
    if (level > kLimiterThreshold || peak_ > kLimiterThreshold) {
      trackPeak(level);
      remainingActiveFrames_ = latencyFrames_ + 2;
    }
    if (remainingActiveFrames_ > 0) {
      --remainingActiveFrames_;
      frame *= smoothGain(computeTargetGain());
    }
  }
}

void Limiter::trackPeak(float level) {
  if (level >= peak_ * kLimiterHoldTolerance) {
    peak_ = std::max(peak_, level);
    remainingHoldFrames_ = holdFrames_;
  } else if (remainingHoldFrames_ > 0) {
    --remainingHoldFrames_;
  } else {
    peak_ -= peak_ * releaseCoefficient_;
  }
}

float Limiter::computeTargetGain() const {
  if (peak_ <= kLimiterThreshold) {
    return 1;
  }
  constexpr float kKneeRange = kLimiterCeiling - kLimiterThreshold;
  const float excess = peak_ - kLimiterThreshold;
  return (kLimiterThreshold + kKneeRange * excess / (kKneeRange + excess)) / peak_;
}

// The two averages together span the delay, so a step of the target is complete just as the peak
// that caused it comes out.
float Limiter::smoothGain(float targetGain) {
  auto reduction = static_cast<int32_t>((1.0 - targetGain) * kLimiterReductionScale);
  for (MovingAverage& smoother : smoothers_) {
    reduction = smoother.process(reduction);
  }
  return static_cast<float>(1 - reduction / kLimiterReductionScale);
}

}  // namespace sirocco
