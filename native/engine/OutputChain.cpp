#include "engine/OutputChain.h"

#include <bit>

namespace sirocco {
namespace {

static_assert(limits::kMaxDelaySeconds == Delay::kMaxSeconds,
              "The interface offers the divisions that fit the delay line");

constexpr float kSilentOutputLevel = 1e-6f;
// Keeps kAntiDenormal out of the output.
constexpr float kFlushedOutputLevel = 1e-12f;
constexpr double kMeterSeconds = 0.3;
// The fade of the tails, then the settling of the DC blocker.
constexpr double kClearingSeconds = 0.04;

Chorus::Params createChorusParams(const ModulatedValues& values) {
  return {values[param::kChorusRateHz], values[param::kChorusDepth]};
}

Delay::Params createDelayParams(const ModulatedValues& values, const MusicalClock& clock) {
  const double seconds = values.isOn(param::kDelaySync)
                             ? values.getBeats(param::kDelayDivision) / clock.getBeatsPerSecond()
                             : values[param::kDelayTimeMs] / 1000.0;
  return {seconds, values[param::kDelayFeedback]};
}

Reverb::Params createReverbParams(const ModulatedValues& values) {
  return {values[param::kReverbSize], values[param::kReverbDamping], values[param::kReverbLowCutHz],
          values.isOn(param::kReverbFreeze)};
}

}  // namespace

void OutputChain::prepare(double sampleRate) {
  sampleRate_ = sampleRate;
  meterDecay_ = 1 - computeSmoothing(kTickFrames / sampleRate, kMeterSeconds);
  isRunning_ = false;
  meterPeak_ = StereoVector{};
  chorus_.prepare(sampleRate);
  delay_.prepare(sampleRate);
  reverb_.prepare(sampleRate);
}

void OutputChain::start(const ModulatedValues& values, const MusicalClock& clock) {
  isRunning_ = true;
  silentFrameCount_ = 0;
  clearingFrameCount_ = 0;
  drive_.start(values[param::kDrive], sampleRate_);
  chorus_.start(values[param::kChorusMix], createChorusParams(values));
  delay_.start(values[param::kDelayMix], createDelayParams(values, clock));
  reverb_.start(values[param::kReverbMix], createReverbParams(values));
  dcBlocker_.start(sampleRate_);
  limiter_.start(sampleRate_);
}

void OutputChain::update(const ModulatedValues& values, const MusicalClock& clock, bool hasInput) {
  const bool isSilent = !hasInput && std::max(tickPeak_[0], tickPeak_[1]) < kSilentOutputLevel;
  silentFrameCount_ = isSilent ? silentFrameCount_ + kTickFrames : 0;
  meterPeak_ = getLaneMaximums(meterPeak_ * meterDecay_ + kAntiDenormal, tickPeak_);
  tickPeak_ = StereoVector{};
  if (silentFrameCount_ > kTickFrames + chorus_.getMaxSilenceFrames() +
                              delay_.getMaxSilenceFrames() + reverb_.getMaxSilenceFrames()) {
    isRunning_ = false;
    meterPeak_ = StereoVector{};
    return;
  }
  clearingFrameCount_ = std::max(0, clearingFrameCount_ - kTickFrames);
  dcBlocker_.setFastSettling(clearingFrameCount_ > 0 && !hasInput);
  drive_.update(values[param::kDrive]);
  chorus_.update(values[param::kChorusMix], createChorusParams(values));
  delay_.update(values[param::kDelayMix], createDelayParams(values, clock));
  reverb_.update(values[param::kReverbMix], createReverbParams(values));
}

void OutputChain::process(std::span<StereoVector> frames) {
  drive_.process(frames);
  chorus_.process(frames);
  delay_.process(frames);
  reverb_.process(frames);
  dcBlocker_.process(frames);
  limiter_.process(frames);
  StereoVector peak = tickPeak_;
  for (StereoVector& frame : frames) {
    const Float4 magnitudes = getLaneMagnitudes(frame);
    frame = keepLanes(frame, magnitudes > kFlushedOutputLevel);
    peak = getLaneMaximums(peak, magnitudes);
  }
  tickPeak_ = peak;
}

void OutputChain::clearTails() {
  clearingFrameCount_ = static_cast<int>(kClearingSeconds * sampleRate_);
  chorus_.clearTail();
  delay_.clearTail();
  reverb_.clearTail();
}

}  // namespace sirocco
