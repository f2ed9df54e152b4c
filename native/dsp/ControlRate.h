#pragma once

#include <algorithm>
#include <array>
#include <cmath>

#include "dsp/Simd.h"

// Controls change once per tick and ramp across it. Every function is safe on any thread.
namespace sirocco {

inline constexpr int kTickFrames = 32;

// One stereo frame as {left, right, left, right}, the layout that the filter computes in.
using StereoVector = Float4;
using TickBuffer = std::array<StereoVector, kTickFrames>;

inline StereoVector createStereoVector(float left, float right) {
  return StereoVector{left, right, left, right};
}

// Added inside feedback loops so that they never decay into subnormal numbers, which are slow.
// WebAssembly has no flush-to-zero mode.
inline constexpr float kAntiDenormal = 1e-20f;

template <typename Value>
Value interpolate(Value from, Value to, float fraction) {
  return from + (to - from) * fraction;
}

inline float moveToward(float value, float target, float maxStep) {
  return std::clamp(target, value - maxStep, value + maxStep);
}

// Eases a fade from 0 to 1. A fade in and the opposite fade out sum to 1.
inline float easeFade(float fraction) { return fraction * fraction * (3 - 2 * fraction); }

// Returns the fraction of the remaining distance that a one-pole smoother covers in one step.
inline float computeSmoothing(double stepSeconds, double timeConstantSeconds) {
  return timeConstantSeconds > 0
             ? static_cast<float>(-std::expm1(-stepSeconds / timeConstantSeconds))
             : 1;
}

// A value that reaches each new target linearly in one tick.
class TickRamp {
 public:
  void jumpTo(float value) { *this = TickRamp(value); }

  void rampTo(float target) {
    value_ = target_;
    step_ = (target - value_) / kTickFrames;
    target_ = target;
  }

  // Returns the value for the next frame.
  float advance() { return value_ += step_; }
  float getTarget() const { return target_; }

  explicit TickRamp(float value = 0) : value_(value), target_(value) {}

 private:
  float value_;
  float target_;
  float step_ = 0;
};

}  // namespace sirocco
