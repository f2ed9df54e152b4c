#include "dsp/grains/Scanner.h"

#include <algorithm>
#include <cmath>

namespace sirocco {
namespace {

constexpr double kMinRegionSeconds = 0.01;
constexpr double kHostLockDelaySeconds = 0.25;

SampleRange createRegion(const GrainParams& params, double durationSeconds) {
  const auto [first, last] = std::minmax(params.regionStart, params.regionEnd);
  const double minLength = std::min(kMinRegionSeconds, durationSeconds);
  const double start = std::min(first * durationSeconds, durationSeconds - minLength);
  return {start, std::max(last * durationSeconds, start + minLength)};
}

double wrapToPeriod(double value, double period) {
  return value - period * std::floor(value / period);
}

}  // namespace

void Scanner::beginRun(const GrainParams& params, double durationSeconds, double runSeconds) {
  offset_ += offsetPerSecond_ * runSeconds;
  region_ = createRegion(params, durationSeconds);
  mode_ = params.scanMode;
  position_ = params.position;
  const double regionSeconds = params.regionBeats > 0
                                   ? params.regionBeats / params.beatTime.beatsPerSecond
                                   : region_.getLength();
  offsetPerSecond_ = params.scanSpeed / regionSeconds;
  followHost(params, runSeconds);
  wrapOffset();
  speed_ = computeSpeed();
}

double Scanner::getSeconds(double delaySeconds) const {
  if (delaySeconds < 0) {
    return getSeconds(0) + speed_ * delaySeconds;
  }
  const double offset = offset_ + offsetPerSecond_ * delaySeconds;
  double position = position_ + offset;
  if (mode_ == ScanMode::kLoop) {
    // A position of exactly 1 stays at the end.
    position = position_ + wrapToPeriod(offset, 1);
    position -= position > 1 ? 1 : 0;
  } else if (mode_ == ScanMode::kBounce) {
    position = 1 - std::abs(1 - wrapToPeriod(position, 2));
  }
  return region_.start + std::clamp(position, 0.0, 1.0) * region_.getLength();
}

// The locked offset is the host's position times scanSpeed, so late in a song any change of speed
// would move it by many regions. The scan therefore runs freely until the speed has settled.
void Scanner::followHost(const GrainParams& params, double runSeconds) {
  const bool isSpeedSteady = params.scanSpeed == scanSpeed_.value_or(params.scanSpeed);
  scanSpeed_ = params.scanSpeed;
  secondsUntilHostLock_ =
      isSpeedSteady ? std::max(0.0, secondsUntilHostLock_ - runSeconds) : kHostLockDelaySeconds;
  const bool isCyclic = params.scanSpeed != 0 && mode_ != ScanMode::kOnce;
  if (params.regionBeats > 0 && params.beatTime.isHostPlaying && isCyclic &&
      secondsUntilHostLock_ == 0) {
    offset_ = params.beatTime.position * params.scanSpeed / params.regionBeats;
  }
}

void Scanner::wrapOffset() {
  offset_ = mode_ == ScanMode::kOnce ? std::clamp(offset_, -position_, 1 - position_)
                                     : wrapToPeriod(offset_, mode_ == ScanMode::kBounce ? 2 : 1);
}

double Scanner::computeSpeed() const {
  const double speed = offsetPerSecond_ * region_.getLength();
  if (mode_ == ScanMode::kBounce) {
    return wrapToPeriod(position_ + offset_, 2) < 1 ? speed : -speed;
  }
  const bool isAtEnd = offset_ == (speed > 0 ? 1 - position_ : -position_);
  return mode_ == ScanMode::kOnce && isAtEnd ? 0 : speed;
}

}  // namespace sirocco
