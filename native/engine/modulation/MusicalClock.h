#pragma once

#include <algorithm>
#include <cmath>
#include <cstdint>

#include "engine/RenderEvent.h"

namespace sirocco {

// The tempo and beat position: the host's when it gives them, otherwise the internal clock's.
// The position is computed from an anchor, so it does not depend on the block size. Audio thread.
class MusicalClock {
 public:
  void setSampleRate(double sampleRate) {
    moveAnchor(getBeatPosition());
    sampleRate_ = sampleRate;
  }

  void setInternalTempo(double tempoBpm) {
    if (hostTempoBpm_ == 0 && tempoBpm != internalTempoBpm_) {
      moveAnchor(getBeatPosition());
    }
    internalTempoBpm_ = tempoBpm;
  }

  // While the host is stopped the position keeps running, so synced modulators still move.
  void setTransport(const Transport& transport) {
    isHostPlaying_ = transport.isPlaying && std::abs(transport.beatPosition) < kMaxBeatPosition;
    const double tempoBpm =
        transport.tempoBpm > 0 ? std::clamp(transport.tempoBpm, kMinTempoBpm, kMaxTempoBpm) : 0;
    if (isHostPlaying_) {
      moveAnchor(transport.beatPosition);
    } else if (tempoBpm != hostTempoBpm_) {
      moveAnchor(getBeatPosition());
    }
    hostTempoBpm_ = tempoBpm;
  }

  void advance(int frameCount) { framesSinceAnchor_ += frameCount; }

  bool isHostPlaying() const { return isHostPlaying_; }

  double getBeatsPerSecond() const {
    return (hostTempoBpm_ > 0 ? hostTempoBpm_ : internalTempoBpm_) / 60;
  }

  double getBeatPosition(int framesAhead = 0) const {
    const auto frameCount = static_cast<double>(framesSinceAnchor_ + framesAhead);
    return anchorBeat_ + frameCount * getBeatsPerSecond() / sampleRate_;
  }

 private:
  static constexpr double kMinTempoBpm = 1;
  static constexpr double kMaxTempoBpm = 1000;
  static constexpr double kMaxBeatPosition = 1e12;

  void moveAnchor(double beatPosition) {
    anchorBeat_ = beatPosition;
    framesSinceAnchor_ = 0;
  }

  double sampleRate_ = 1;
  double internalTempoBpm_ = 0;
  double hostTempoBpm_ = 0;
  bool isHostPlaying_ = false;
  double anchorBeat_ = 0;
  std::int64_t framesSinceAnchor_ = 0;
};

}  // namespace sirocco
