#include "dsp/effects/Chorus.h"

#include <numbers>

#include "dsp/Lfo.h"

namespace sirocco {
namespace {

// The lanes are left, right, left, right. The last is the longest.
constexpr Float4 kChorusDelaySeconds{0.0083f, 0.0101f, 0.0139f, 0.0167f};
constexpr float kMaxSweepSeconds = 0.005f;
// 35 cents. A faster sweep is narrowed to stay within it.
constexpr float kMaxDetuneRatio = 0.02f;
// A quicker change of the sweep's width would be heard as a glide.
constexpr double kSweepSmoothingSeconds = 0.15;
constexpr float kRadiansPerCycle = 2 * std::numbers::pi_v<float>;

float computeSweepSeconds(const Chorus::Params& params) {
  return params.depth *
         std::min(kMaxSweepSeconds, kMaxDetuneRatio / (kRadiansPerCycle * params.rateHz));
}

}  // namespace

void Chorus::prepare(double sampleRate) {
  sampleRate_ = static_cast<float>(sampleRate);
  sweepSmoothing_ = computeSmoothing(kTickFrames / sampleRate, kSweepSmoothingSeconds);
  maxDelayFrames_ = 1 + static_cast<int>((kChorusDelaySeconds[3] + kMaxSweepSeconds) * sampleRate_);
  line_.allocate(maxDelayFrames_);
}

void Chorus::start(const Params& params) {
  line_.clear();
  phaseCycles_ = 0;
  sweepSeconds_ = computeSweepSeconds(params);
  delayFrames_ = computeDelayFrames();
  delayStep_ = Float4{};
}

void Chorus::update(const Params& params) {
  phaseCycles_ = wrapCycles(phaseCycles_ + params.rateHz * kTickFrames / sampleRate_);
  sweepSeconds_ =
      interpolate(sweepSeconds_, computeSweepSeconds(params) + kAntiDenormal, sweepSmoothing_);
  delayStep_ = (computeDelayFrames() - delayFrames_) / kTickFrames;
}

void Chorus::process(std::span<StereoVector> frames) {
  constexpr float kEqualPowerGain = std::numbers::sqrt2_v<float> / 2;
  for (StereoVector& frame : frames) {
    delayFrames_ += delayStep_;
    const Float4 taps = line_.readInterpolated(delayFrames_);
    line_.write(frame);
    frame = kEqualPowerGain * createStereoVector(taps[0] + taps[2], taps[1] + taps[3]);
  }
}

Float4 Chorus::computeDelayFrames() const {
  const float radians = kRadiansPerCycle * static_cast<float>(phaseCycles_);
  const float sine = std::sin(radians);
  const float cosine = std::cos(radians);
  return (kChorusDelaySeconds + sweepSeconds_ * Float4{sine, -sine, cosine, -cosine}) * sampleRate_;
}

}  // namespace sirocco
