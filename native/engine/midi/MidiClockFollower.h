#pragma once

#include <array>
#include <optional>

#include "engine/midi/MidiParser.h"
#include "engine/modulation/MusicalClock.h"

namespace sirocco {

// Drives the musical clock from one port's MIDI clock, start, stop and song position. Pulses
// arrive with milliseconds of jitter, so the tempo is a line fitted to many. Audio thread.
class MidiClockFollower {
 public:
  explicit MidiClockFollower(MusicalClock& clock) : clock_(clock) {}

  void applyMessage(int port, const MidiMessage& message);
  void closePort(int port);
  // Returns the musical clock to the tempoBpm setting.
  void reset();

 private:
  static constexpr int kPulsesPerBeat = 24;
  static constexpr int kWindowSize = 4 * kPulsesPerBeat;

  bool acceptPort(int port);
  void addPulse();
  void updateTempo();

  MusicalClock& clock_;
  std::optional<int> port_;
  double lastMessageSeconds_ = 0;

  std::array<double, kWindowSize> pulseSeconds_{};  // Oldest first.
  int pulseCount_ = 0;
  double expectedPulseSeconds_ = 0;  // Valid once the window has been fitted.
  double tempoBpm_ = 0;

  bool isRunning_ = false;
  std::int64_t songPulseIndex_ = 0;  // Of the next pulse.
};

}  // namespace sirocco
