#pragma once

#include <algorithm>
#include <cmath>

#include "dsp/GrainParams.h"

namespace sirocco {

/// One grain's state at the first frame of the current run.
struct Grain {
  /// The elapsed fraction of the window; negative before the onset.
  double progress;
  double lengthFrames;
  /// The read position in the sample.
  double sourceSeconds;
  /// The progress at which the window peaks.
  float peakProgress;
  /// The random pitch offset, as a ratio.
  float pitchFactor;
  /// 1 forward, -1 in reverse.
  float direction;
  /// grainLevel with its random amount, and that divided by the mean window sum.
  float level;
  float gain;
  float pan;
  float leftGain;
  float rightGain;
  /// The mip level of the previous run, or -1.
  int levelIndex;

  double getRemainingFrames() const { return (1 - progress) * lengthFrames; }
};

/// Returns the window, 0..1: a raised cosine up to `peakProgress`, and another one down.
inline float evaluateWindow(double progress, float peakProgress) {
  const auto time = static_cast<float>(progress);
  const float height = time < peakProgress ? time / peakProgress : (1 - time) / (1 - peakProgress);
  const float x = std::max(height, 0.0F);
  const float x2 = x * x;
  // sin(pi x / 2), within 1e-6.
  const float sine = x * (1.5707910F + x2 * (-0.6458928F + x2 * (0.0794343F - x2 * 0.0043331F)));
  return sine * sine;
}

/// A stretch of a run over which a grain's window is taken as linear.
struct WindowSegment {
  int firstFrame;
  int frameCount;
  float startValue;
  float endValue;

  float getSlope() const { return (endValue - startValue) / static_cast<float>(frameCount); }
  float getSum() const { return (startValue + endValue) / 2 * static_cast<float>(frameCount); }
};

/// Calls `visit(segment)` for the frames of this run in which `grain` sounds. A long grain takes
/// one segment per run, and a short one no more segments in total, so the cost per voice is
/// bounded.
template <typename Visit>
void forEachWindowSegment(const Grain& grain, Visit visit) {
  // With this many segments in the attack and in the decay, the corners stay below -75 dB.
  constexpr double kSegmentsPerSlope = 32;
  const double ageFrames = grain.progress * grain.lengthFrames;
  const double attackFrames = grain.peakProgress * grain.lengthFrames;
  // Returns the first frame of the run, or its end, at which the grain is at least `age` old.
  const auto findFrame = [&](double age) {
    const double framesBeforeEnd = kGrainRunFrames - (age - ageFrames);
    return kGrainRunFrames -
           static_cast<int>(std::clamp<double>(framesBeforeEnd, 0, kGrainRunFrames));
  };
  const auto getValue = [&](int frame) {
    return evaluateWindow(grain.progress + frame / grain.lengthFrames, grain.peakProgress);
  };

  const int peakFrame = findFrame(attackFrames);
  const int endFrame = findFrame(grain.lengthFrames);
  int frame = findFrame(0);
  float value = getValue(frame);
  while (frame < endFrame) {
    const bool isAttack = frame < peakFrame;
    const double slopeFrames = isAttack ? attackFrames : grain.lengthFrames - attackFrames;
    const int nextFrame = std::min(frame + 1 + static_cast<int>(slopeFrames / kSegmentsPerSlope),
                                   isAttack ? peakFrame : endFrame);
    const float nextValue = getValue(nextFrame);
    visit(WindowSegment{frame, nextFrame - frame, value, nextValue});
    frame = nextFrame;
    value = nextValue;
  }
}

}  // namespace sirocco
