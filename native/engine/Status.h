#pragma once

#include <array>
#include <bitset>
#include <cstdint>
#include <optional>

#include "engine/state/Patch.h"

namespace sirocco {

using ParameterSet = std::bitset<kParameterCount>;

struct VoiceStatus {
  float note = 0;   // Fractional for a touch.
  int channel = 1;  // 1 to 16.
  std::optional<int> touchId;
  std::optional<float> position;  // A touch's own.
  int grainCount = 0;
  bool isReleased = false;
  bool isLatched = false;  // Its key is up, and Hold keeps it.
};

struct ControllerStatus {
  int number = -1;  // The last controller moved that Learn accepts, 0 to 119; -1 before the first.
  std::uint32_t eventCount = 0;
};

// The engine as of the last rendered block. Per-voice values are the newest voice's.
struct Status {
  float load = 0;  // Average; 1 is the whole block time.
  float peakLoad = 0;
  std::array<float, 2> outputPeak{};

  int voiceCount = 0;
  std::array<VoiceStatus, limits::kVoiceCount> voices{};  // Oldest first.

  ParameterSet isModulated;              // The valid entries of modulatedPositions.
  ParameterValues modulatedPositions{};  // Knob positions, 0 to 1.

  // Step index plus fraction; -1 when idle.
  std::array<float, limits::kEnvelopeCount> envelopePositions{-1, -1, -1, -1};
  std::array<float, limits::kLfoCount> lfoPhases{};  // 0 to 1, the x axis of getLfoShape.
  float sampleHoldValue = 0;
  float playPosition = -1;  // 0 to 1, with scan and modulation; -1 when idle.
  ControllerStatus lastController;
  bool isHoldOn = false;
  float modWheel = 0;  // 0 to 1.
  float tempoBpm = 0;  // The host's, the MIDI clock's or the setting.
  bool isMidiClockFollowed = false;
};

struct GrainSnapshot {
  static constexpr int kValuesPerGrain = 10;

  int grainCount = 0;
  // Per grain: the members of GrainMarker in order, then its voice's note and touch id.
  std::array<float, kValuesPerGrain * limits::kMaxGrainMarkers> values{};
};

}  // namespace sirocco
