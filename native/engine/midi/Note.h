#pragma once

#include <array>
#include <cstdint>
#include <optional>

#include "engine/state/Patch.h"

namespace sirocco {

// The controllers of one channel. They persist while no note sounds.
struct ChannelControllers {
  float bend = 0;        // -1 to 1.
  float pressure = 0;    // 0 to 1.
  float timbre = 0;      // CC74, -1 to 1.
  float volume = 1;      // CC7, 0 to 1.
  float expression = 1;  // CC11, 0 to 1.
  // As matrix sources, 0 to 1. These start at 0, unlike `volume` and `expression`.
  std::array<float, limits::kControllerSourceCount> values{};
  std::optional<float> bendRange;  // Semitones, once RPN 0 has set it.
};

// A MIDI note or a touch.
struct Note {
  bool isTouch() const { return touchId.has_value(); }
  bool isMidiKey(int keyChannel, float keyNumber) const {
    return !isTouch() && channel == keyChannel && number == keyNumber;
  }

  float number = 60;  // 0 to 127; fractional only for a touch.
  int channel = 0;    // 0 to 15. MidiState::getChannel gives a touch's.
  int port = 0;
  std::optional<int> touchId;
  std::optional<float> position;  // Replaces the Position knob.
  float velocity = 0;             // 0 to 1.
  float pressure = 0;             // Poly pressure or the touch's, 0 to 1.

  // Set by KeyTracker.
  std::uint64_t keyId = 0;  // Unique to one press of a key.
  bool isKeyDown = false;
  // After note-off a member channel belongs to the next note, and this snapshot replaces it.
  ChannelControllers controllersAtKeyUp;
};

}  // namespace sirocco
