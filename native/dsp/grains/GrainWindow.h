#pragma once

#include <algorithm>

#include "dsp/ControlRate.h"
#include "dsp/grains/GrainParams.h"

namespace sirocco {

// A stretch of a run over which a window is taken as linear.
struct WindowSegment {
  int firstFrame;
  int frameCount;
  float startValue;
  float endValue;

  float getSlope() const { return (endValue - startValue) / static_cast<float>(frameCount); }

  // Returns the part from `minFrame` up to `endFrame`; its frameCount is below 1 if there is none.
  WindowSegment clip(int minFrame, int endFrame) const {
    const int first = std::max(firstFrame, minFrame);
    const int end = std::min(firstFrame + frameCount, endFrame);
    const auto getValue = [&](int frame) {
      return startValue + getSlope() * static_cast<float>(frame - firstFrame);
    };
    return {first, end - first, getValue(first), getValue(end)};
  }
};

// Returns the time from a grain's onset to its window's peak. Any thread.
inline double computeAttackSeconds(double lengthSeconds, float shape) {
  // The shortest attack or decay, unless that would be over a fifth of the grain.
  constexpr double kMinSlopeSeconds = 0.002;
  const double minSlope = std::min(kMinSlopeSeconds, lengthSeconds / 5);
  return minSlope + shape * (lengthSeconds - 2 * minSlope);
}

// A grain's envelope: a raised cosine up to its peak and another one down, so its mean is 0.5
// wherever the peak lies. Frames are counted from the start of the current run. Audio thread.
class GrainWindow {
 public:
  GrainWindow() = default;

  GrainWindow(double onsetFrame, double attackFrames, double decayFrames)
      : ageFrames_(-onsetFrame),
        attackFrames_(attackFrames),
        decayFrames_(decayFrames),
        runStartValue_(getValue(0)),
        runEndValue_(getValue(kGrainRunFrames)) {}

  bool hasBegun() const { return ageFrames_ > 0; }
  double getLengthFrames() const { return attackFrames_ + decayFrames_; }
  double getAttackFrames() const { return attackFrames_; }
  double getRemainingFrames() const { return getLengthFrames() - ageFrames_; }
  // Returns the factor on the window at the end of this run.
  float getScale() const { return runEndScale_; }

  // Returns the approximate mean over this run.
  float getRunMean() const { return (runStartValue_ + runEndValue_) / 2; }

  // Returns the value at `frame`: 0..1 times the scale.
  float getValue(int frame) const {
    const double age = ageFrames_ + frame;
    const double height =
        age < attackFrames_ ? age / attackFrames_ : (getLengthFrames() - age) / decayFrames_;
    const auto x = static_cast<float>(std::max(height, 0.0));
    const float x2 = x * x;
    // sin(pi x / 2), within 1e-6.
    const float sine = x * (1.5707910f + x2 * (-0.6458928f + x2 * (0.0794343f - x2 * 0.0043331f)));
    const float fraction = static_cast<float>(frame) / kGrainRunFrames;
    return sine * sine * interpolate(runStartScale_, runEndScale_, fraction);
  }

  void advanceRun() {
    ageFrames_ += kGrainRunFrames;
    runStartScale_ = runEndScale_;
    runStartValue_ = runEndValue_;
    runEndValue_ = getValue(kGrainRunFrames);
  }

  // Ramps the factor on the window to `scale` across this run.
  void rampScale(float scale) {
    runEndScale_ = scale;
    runEndValue_ = getValue(kGrainRunFrames);
  }

  // Speeds the window up, from its current value, so that it closes in `remainingFrames`.
  void shorten(double remainingFrames) {
    const double scale = remainingFrames / getRemainingFrames();
    ageFrames_ *= scale;
    attackFrames_ *= scale;
    decayFrames_ *= scale;
    runEndValue_ = getValue(kGrainRunFrames);
  }

  // Calls `visit(segment)` for the frames of this run in which the window is open. A long grain
  // takes one segment per run, and a short one no more in total, which bounds the cost per voice.
  template <typename Visit>
  void forEachSegment(Visit visit) const {
    const bool isAttack = ageFrames_ < attackFrames_;
    const double slopeFrames = isAttack ? attackFrames_ : decayFrames_;
    const double slopeEnd = isAttack ? attackFrames_ : getLengthFrames();
    if (hasBegun() && ageFrames_ + kGrainRunFrames < slopeEnd &&
        slopeFrames >= kSegmentsPerSlope * kGrainRunFrames) {
      visit(WindowSegment{0, kGrainRunFrames, runStartValue_, runEndValue_});
    } else {
      forEachShortSegment(visit);
    }
  }

 private:
  // With this many segments in the attack and in the decay, their corners stay below -75 dB.
  static constexpr double kSegmentsPerSlope = 32;

  template <typename Visit>
  void forEachShortSegment(Visit visit) const {
    const int peakFrame = findFrame(attackFrames_);
    const int endFrame = findFrame(getLengthFrames());
    for (int frame = findFrame(0); frame < endFrame;) {
      const bool isAttack = frame < peakFrame;
      const double maxFrames = (isAttack ? attackFrames_ : decayFrames_) / kSegmentsPerSlope;
      const int nextFrame =
          std::min(frame + 1 + static_cast<int>(maxFrames), isAttack ? peakFrame : endFrame);
      visit(WindowSegment{frame, nextFrame - frame, getValue(frame), getValue(nextFrame)});
      frame = nextFrame;
    }
  }

  // Returns the first frame of the run, or its end, at which the window is at least `age` old.
  int findFrame(double age) const {
    const double framesToRunEnd = ageFrames_ + kGrainRunFrames - age;
    return kGrainRunFrames -
           static_cast<int>(std::clamp<double>(framesToRunEnd, 0, kGrainRunFrames));
  }

  double ageFrames_ = 0;
  double attackFrames_ = 1;
  double decayFrames_ = 1;
  float runStartScale_ = 1;
  float runEndScale_ = 1;
  float runStartValue_ = 0;
  float runEndValue_ = 0;
};

}  // namespace sirocco
