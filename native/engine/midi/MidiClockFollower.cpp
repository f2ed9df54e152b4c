#include "engine/midi/MidiClockFollower.h"

#include <algorithm>
#include <cmath>
#include <numeric>

namespace sirocco {
namespace {

constexpr int kPulsesPerSixteenth = 6;
constexpr int kMinFittedPulseCount = 12;
// More than the jitter of Bluetooth MIDI. A larger residual restarts the fit.
constexpr double kMaxPulseErrorSeconds = 0.03;
// Every change of tempo makes a synced delay crossfade, so the tempo moves in steps.
constexpr double kTempoStepBpm = 0.1;
constexpr double kTempoHysteresisBpm = 0.08;
// After this long without a message, another port may take over.
constexpr double kClockPortTimeoutSeconds = 0.5;

}  // namespace

void MidiClockFollower::applyMessage(int port, const MidiMessage& message) {
  if (!acceptPort(port)) {
    return;
  }
  switch (message.type) {
    case MidiMessage::kTimingClock:
      addPulse();
      if (isRunning_) {
        clock_.followMidiPosition(static_cast<double>(songPulseIndex_++) / kPulsesPerBeat);
      }
      break;
    case MidiMessage::kStart:
      songPulseIndex_ = 0;
      isRunning_ = true;
      clock_.stopMidiTransport();  // The next pulse is the first beat, and jumps there.
      break;
    case MidiMessage::kContinue:
      isRunning_ = true;
      break;
    case MidiMessage::kStop:
      isRunning_ = false;
      clock_.stopMidiTransport();
      break;
    case MidiMessage::kSongPosition:
      songPulseIndex_ = kPulsesPerSixteenth * message.get14BitValue();
      break;
    default:
      break;
  }
}

void MidiClockFollower::closePort(int port) {
  if (port_ == port) {
    reset();
  }
}

void MidiClockFollower::reset() {
  port_.reset();
  pulseCount_ = 0;
  tempoBpm_ = 0;
  isRunning_ = false;
  clock_.setMidiTempo(0);
  clock_.stopMidiTransport();
}

bool MidiClockFollower::acceptPort(int port) {
  const double seconds = clock_.getElapsedSeconds();
  if (port_ && port_ != port) {
    if (seconds - lastMessageSeconds_ < kClockPortTimeoutSeconds) {
      return false;
    }
    reset();
  }
  port_ = port;
  lastMessageSeconds_ = seconds;
  return true;
}

void MidiClockFollower::addPulse() {
  const double seconds = clock_.getElapsedSeconds();
  const bool isOutlier = pulseCount_ >= kMinFittedPulseCount &&
                         std::abs(seconds - expectedPulseSeconds_) > kMaxPulseErrorSeconds;
  const bool hasPaused =
      pulseCount_ > 0 && seconds - pulseSeconds_[pulseCount_ - 1] > kClockPortTimeoutSeconds;
  if (isOutlier || hasPaused) {
    pulseCount_ = 0;
  } else if (pulseCount_ == kWindowSize) {
    std::shift_left(pulseSeconds_.begin(), pulseSeconds_.end(), 1);
    --pulseCount_;
  }
  pulseSeconds_[pulseCount_++] = seconds;
  if (pulseCount_ >= kMinFittedPulseCount) {
    updateTempo();
  }
}

// A least-squares line through the pulse times; its slope is the pulse interval.
void MidiClockFollower::updateTempo() {
  const double meanIndex = (pulseCount_ - 1) / 2.0;
  const double meanSeconds =
      std::accumulate(pulseSeconds_.begin(), pulseSeconds_.begin() + pulseCount_, 0.0) /
      pulseCount_;
  double covariance = 0;
  double variance = 0;
  for (int index = 0; index < pulseCount_; ++index) {
    covariance += (index - meanIndex) * (pulseSeconds_[index] - meanSeconds);
    variance += (index - meanIndex) * (index - meanIndex);
  }
  const double intervalSeconds = covariance / variance;
  expectedPulseSeconds_ = meanSeconds + (pulseCount_ - meanIndex) * intervalSeconds;

  // Pulses that waited in a queue arrive together, and say nothing about the tempo.
  const double tempoBpm = 60 / (kPulsesPerBeat * std::max(intervalSeconds, 1e-6));
  if (tempoBpm <= MusicalClock::kMaxTempoBpm &&
      std::abs(tempoBpm - tempoBpm_) > kTempoHysteresisBpm) {
    tempoBpm_ = std::round(tempoBpm / kTempoStepBpm) * kTempoStepBpm;
    clock_.setMidiTempo(tempoBpm_);
  }
}

}  // namespace sirocco
