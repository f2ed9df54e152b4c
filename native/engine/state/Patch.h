#pragma once

#include <array>
#include <optional>
#include <string>
#include <string_view>
#include <vector>

#include "engine/midi/MidiConfiguration.h"
#include "engine/state/ParameterTable.h"

namespace sirocco {

inline constexpr int kParameterCount = static_cast<int>(kParameters.size());
inline constexpr int kSourceCount = static_cast<int>(kModulationSourceLabels.size());
inline constexpr int kMidiNoteCount = 128;
inline constexpr int kNoLoop = -1;
inline constexpr float kMaxModAmount = 100;

// Indexed by permanent address (param::Index).
using ParameterValues = std::array<float, kParameterCount>;

constexpr ParameterValues getDefaultValues() {
  ParameterValues values{};
  for (int address = 0; address < kParameterCount; ++address) {
    values[address] = kParameters[address].defaultValue;
  }
  return values;
}

constexpr std::optional<int> findParameterAddress(std::string_view path) {
  for (int address = 0; address < kParameterCount; ++address) {
    if (path == kParameters[address].path) {
      return address;
    }
  }
  return std::nullopt;
}

// An envelope's `sync` flag is a host parameter, so it is in ParameterValues.
struct EnvelopeShape {
  std::vector<EnvelopeStep> steps{kDefaultEnvelopeSteps.begin(), kDefaultEnvelopeSteps.end()};
  int loopStart = kDefaultLoopStart;  // Zero-based; both are kNoLoop without a loop.
  int loopEnd = kDefaultLoopEnd;

  bool operator==(const EnvelopeShape&) const = default;
};

struct ModSlot {
  int source = 0;       // source::Id; controller N is source::kFirstController + N.
  int destination = 0;  // param::Index.
  float amount = 0;     // -100 to 100.

  bool operator==(const ModSlot&) const = default;
};

// Default-constructed, this is the Init patch.
struct Patch {
  ParameterValues values = getDefaultValues();
  std::array<EnvelopeShape, limits::kEnvelopeCount> envelopes;
  std::vector<ModSlot> modSlots;

  bool operator==(const Patch&) const = default;
};

// Everything that a host saves for one instance, except the sample file.
struct EngineState {
  Patch patch;
  Settings settings;
  std::vector<double> tuningCents;  // 128 offsets from 12-TET, or empty without a table.
  std::string viewState;            // Opaque; owned by JavaScript.
  MidiConfiguration midiConfiguration{};

  bool operator==(const EngineState&) const = default;
};

}  // namespace sirocco
