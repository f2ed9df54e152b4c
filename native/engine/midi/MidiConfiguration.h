#pragma once

#include <array>
#include <optional>

#include "engine/midi/MpeZones.h"

namespace sirocco {

// One set of controllers for each channel, and one that all channels share while MPE is off.
inline constexpr int kControllerSetCount = kMidiChannelCount + 1;

// What a controller has configured by RPN. It sends that once, so a saved state keeps it.
struct MidiConfiguration {
  static constexpr float kMaxBendRange = 96;

  MpeZones zones{};  // With no zone, the `mpe` setting alone decides the layout.
  std::array<std::optional<float>, kControllerSetCount> bendRanges{};

  bool operator==(const MidiConfiguration&) const = default;
};

}  // namespace sirocco
