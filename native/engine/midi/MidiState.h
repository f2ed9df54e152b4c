#pragma once

#include <array>
#include <cstdint>
#include <optional>

#include "engine/midi/MpeZones.h"
#include "engine/state/Patch.h"

namespace sirocco {

inline constexpr float kMaxMidiValue = 127;
inline constexpr int kModWheelController = 1;

// The controllers of one channel. They persist while no note sounds.
struct ChannelControllers {
  float bend = 0;      // -1 to 1.
  float pressure = 0;  // 0 to 1.
  float timbre = 0;    // CC74, -1 to 1.
  std::array<std::uint8_t, limits::kControllerSourceCount> values{};
  std::optional<float> bendRange;  // Semitones, once RPN 0 has set it.
  // The ports that hold the pedal down, and that last set `bend` and `pressure`.
  std::optional<int> sustainPort;
  std::optional<int> bendPort;
  std::optional<int> pressurePort;
};

struct Note {
  int number = 60;
  int channel = 0;  // 0 to 15.
  int port = 0;
  float velocity = 0;  // 0 to 1.
  float polyPressure = 0;
  bool isKeyDown = false;
  // After note-off a member channel belongs to the next note, and this copy stands in for it.
  ChannelControllers controllersAtKeyUp;
};

struct Expression {
  float bendSemitones = 0;
  float bend = 0;      // -1 to 1.
  float pressure = 0;  // 0 to 1.
  float timbre = 0;    // -1 to 1.
};

// The controllers of all channels, and how they combine for one note. Audio thread.
class MidiState {
 public:
  MpeZones& getZones() { return zones_; }
  const MpeZones& getZones() const { return zones_; }

  // With MPE off all channels share one set, so bend and aftertouch apply to every voice.
  ChannelControllers& getControllers(int channel) { return channels_[getSetIndex(channel)]; }
  const ChannelControllers& getControllers(int channel) const {
    return channels_[getSetIndex(channel)];
  }

  // Returns whether a message on `messageChannel` addresses the notes on `noteChannel`.
  bool isAddressed(int messageChannel, int noteChannel) const;
  bool isSustained(int channel) const;

  // `pbOverride` is 0 when off.
  Expression getExpression(const Note& note, float presetBendRange, float pbOverride) const;
  // Returns 0 to 1.
  float getControllerValue(const Note& note, int controller) const;

 private:
  int getSetIndex(int channel) const { return zones_.isEnabled() ? channel : kMidiChannelCount; }
  const ChannelControllers& getMemberControllers(const Note& note) const;

  MpeZones zones_;
  std::array<ChannelControllers, kMidiChannelCount + 1> channels_;
};

}  // namespace sirocco
