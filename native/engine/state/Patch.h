#pragma once

#include <array>
#include <string>
#include <vector>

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

// An envelope's `sync` flag is a host parameter, so it is in ParameterValues.
struct EnvelopeShape {
  std::vector<EnvelopeStep> steps{kDefaultEnvelopeSteps.begin(), kDefaultEnvelopeSteps.end()};
  int loopStart = kDefaultLoopStart;  // Zero-based; both are kNoLoop without a loop.
  int loopEnd = kDefaultLoopEnd;

  bool operator==(const EnvelopeShape&) const = default;
};

struct ModSlot {
  int source = 0;       // source::Index; controller N is source::kFirstController + N.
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

struct Settings {
  bool mpe = kSettings[setting::kMpe].defaultValue != 0;
  float atSmoothingMs = kSettings[setting::kAtSmoothingMs].defaultValue;
  float pbOverride = 0;  // Semitones; 0 is off.
  float aRefHz = kSettings[setting::kARefHz].defaultValue;
  float tempoBpm = kSettings[setting::kTempoBpm].defaultValue;

  bool operator==(const Settings&) const = default;
};

// Everything that a host saves for one instance, except the sample file.
struct EngineState {
  Patch patch;
  Settings settings;
  std::vector<double> tuningCents;  // 128 offsets from 12-TET, or empty without a table.
  std::string viewState;            // Opaque; owned by JavaScript.

  bool operator==(const EngineState&) const = default;
};

}  // namespace sirocco
