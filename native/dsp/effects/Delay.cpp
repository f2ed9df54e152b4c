#include "dsp/effects/Delay.h"

#include <numbers>

namespace sirocco {
namespace {

constexpr double kDelayCrossfadeSeconds = 0.04;
constexpr double kDelayLowpassHz = 7000;

}  // namespace

void Delay::prepare(double sampleRate) {
  sampleRate_ = sampleRate;
  crossfadeStep_ = static_cast<float>(1 / (kDelayCrossfadeSeconds * sampleRate));
  lowpassCoefficient_ =
      computeSmoothing(1 / sampleRate, 1 / (2 * std::numbers::pi * kDelayLowpassHz));
  line_.allocate(computeDelayFrames(kMaxSeconds));
}

void Delay::start(const Params& params) {
  line_.clear();
  delayFrames_ = nextDelayFrames_ = computeDelayFrames(params.seconds);
  feedback_.jumpTo(params.feedback);
  lowpass_ = StereoVector{};
}

void Delay::update(const Params& params) {
  feedback_.rampTo(params.feedback);
  if (delayFrames_ == nextDelayFrames_) {
    nextDelayFrames_ = computeDelayFrames(params.seconds);
    crossfade_ = 0;
  }
}

void Delay::process(std::span<StereoVector> frames) {
  for (StereoVector& frame : frames) {
    StereoVector echo = readTap(delayFrames_);
    if (delayFrames_ != nextDelayFrames_) {
      crossfade_ = std::min(crossfade_ + crossfadeStep_, 1.0f);
      echo = interpolate(echo, readTap(nextDelayFrames_), easeFade(crossfade_));
      if (crossfade_ == 1) {
        delayFrames_ = nextDelayFrames_;
      }
    }
    lowpass_ = interpolate(lowpass_, echo + kAntiDenormal, lowpassCoefficient_);
    const StereoVector feedback = lowpass_ * feedback_.advance();
    line_.write(frame + createStereoVector(feedback[1], feedback[0]));
    frame = echo;
  }
}

int Delay::computeDelayFrames(double seconds) const {
  while (seconds > kMaxSeconds) {
    seconds /= 2;
  }
  return std::max(1, static_cast<int>(std::lround(seconds * sampleRate_)));
}

StereoVector Delay::readTap(int delayFrames) const { return line_.read(Int4{} + delayFrames); }

}  // namespace sirocco
