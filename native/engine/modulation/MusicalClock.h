#pragma once

#include <algorithm>
#include <cmath>
#include <cstdint>

#include "engine/RenderEvent.h"

namespace sirocco {

// The tempo and beat position: the host's, else those of a MIDI clock, else the internal clock's.
// The position is computed from an anchor, so it does not depend on the block size. Audio thread.
class MusicalClock {
 public:
  static constexpr double kMaxTempoBpm = 1000;

  void setSampleRate(double sampleRate) {
    moveAnchor(getBeatPosition());
    secondsAtRateChange_ = getElapsedSeconds();
    framesSinceRateChange_ = 0;
    sampleRate_ = sampleRate;
  }

  void setInternalTempo(double tempoBpm) { changeTempo(internalTempoBpm_, tempoBpm); }

  // While the host is stopped the position keeps running, so synced modulators still move.
  void setTransport(const Transport& transport) {
    isHostPlaying_ = transport.isPlaying && std::abs(transport.beatPosition) < kMaxBeatPosition;
    changeTempo(hostTempoBpm_, transport.tempoBpm > 0
                                   ? std::clamp(transport.tempoBpm, kMinTempoBpm, kMaxTempoBpm)
                                   : 0);
    if (isHostPlaying_) {
      moveAnchor(transport.beatPosition);
    }
  }

  // 0 when no MIDI clock is followed.
  void setMidiTempo(double tempoBpm) { changeTempo(midiTempoBpm_, tempoBpm); }

  // Call at each pulse of a playing MIDI clock. A small error is corrected over the next beat, so
  // that jitter never moves the position backward.
  void followMidiPosition(double beatPosition) {
    if (hostTempoBpm_ > 0) {
      return;
    }
    const double errorBeats = beatPosition - getBeatPosition();
    if (isMidiPlaying_ && std::abs(errorBeats) < kMaxCorrectionBeats) {
      moveAnchor(getBeatPosition());
      correctionBeats_ = errorBeats;
    } else {
      moveAnchor(beatPosition);
    }
    isMidiPlaying_ = true;
  }

  void stopMidiTransport() { isMidiPlaying_ = false; }

  void advance(int frameCount) {
    framesSinceAnchor_ += frameCount;
    framesSinceRateChange_ += frameCount;
  }

  // True while a host or a MIDI clock gives the beat position.
  bool isTransportPlaying() const { return isHostPlaying_ || isMidiPlaying_; }
  bool hasMidiTempo() const { return hostTempoBpm_ == 0 && midiTempoBpm_ > 0; }

  double getTempoBpm() const {
    if (hostTempoBpm_ > 0) {
      return hostTempoBpm_;
    }
    return midiTempoBpm_ > 0 ? midiTempoBpm_ : internalTempoBpm_;
  }

  double getBeatsPerSecond() const { return getTempoBpm() / 60; }

  double getBeatPosition(int framesAhead = 0) const {
    const auto frameCount = static_cast<double>(framesSinceAnchor_ + framesAhead);
    const double beats = frameCount * getBeatsPerSecond() / sampleRate_;
    return anchorBeat_ + beats + correctionBeats_ * std::min(beats, 1.0);
  }

  // The duration of all frames rendered so far.
  double getElapsedSeconds() const {
    return secondsAtRateChange_ + static_cast<double>(framesSinceRateChange_) / sampleRate_;
  }

 private:
  static constexpr double kMinTempoBpm = 1;
  static constexpr double kMaxBeatPosition = 1e12;
  static constexpr double kMaxCorrectionBeats = 0.5;

  void changeTempo(double& sourceTempoBpm, double tempoBpm) {
    const double beatPosition = getBeatPosition();
    const double previousTempoBpm = getTempoBpm();
    sourceTempoBpm = tempoBpm;
    if (getTempoBpm() != previousTempoBpm) {
      moveAnchor(beatPosition);
    }
  }

  void moveAnchor(double beatPosition) {
    anchorBeat_ = beatPosition;
    framesSinceAnchor_ = 0;
    correctionBeats_ = 0;
  }

  double sampleRate_ = 1;
  double secondsAtRateChange_ = 0;
  std::int64_t framesSinceRateChange_ = 0;

  double internalTempoBpm_ = 0;
  double midiTempoBpm_ = 0;
  double hostTempoBpm_ = 0;
  bool isMidiPlaying_ = false;
  bool isHostPlaying_ = false;

  double anchorBeat_ = 0;
  std::int64_t framesSinceAnchor_ = 0;
  double correctionBeats_ = 0;
};

}  // namespace sirocco
