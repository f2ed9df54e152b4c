#pragma once

#include <array>
#include <cstdint>
#include <vector>

#include "dsp/Envelope.h"
#include "engine/Status.h"

namespace sirocco {

struct ModRoute {
  int source;
  int destination;
  float amount;  // In knob ranges, -1 to 1.
  // MIDI controllers arrive in steps, so they are smoothed like knobs; see ModulatedValues.
  bool isStepped;
};

struct ModMatrix {
  std::vector<ModRoute> routes;  // Sorted by source, so each source is computed once.
  ParameterSet destinations;
};

// The parts of the state that have no host parameter, in the form that the audio thread reads.
// Immutable once published.
struct CompiledPatch {
  std::uint32_t patchSerial = 0;
  std::array<EnvelopeTable, limits::kEnvelopeCount> envelopes;
  ModMatrix voiceMatrix;
  ModMatrix globalMatrix;  // The routes to the effects and to the free LFOs.
  std::array<double, kMidiNoteCount> semitonesFromA4{};
};

// Control thread. `state` is valid.
CompiledPatch compilePatch(const EngineState& state, std::uint32_t patchSerial);

// The parameters of filter, envelope and LFO N follow those of N - 1 in the same order.
constexpr int getFilterAddress(int index, param::Index firstAddress) {
  return firstAddress + index * (param::kFilters1Enabled - param::kFilters0Enabled);
}

constexpr int getLfoAddress(int index, param::Index firstAddress) {
  return firstAddress + index * (param::kLfos1RateHz - param::kLfos0RateHz);
}

// Returns the index of the LFO that `address` belongs to, or -1.
constexpr int findLfoIndex(int address) {
  if (address < param::kLfos0RateHz || address > param::kLfos1Retrigger) {
    return -1;
  }
  return address < param::kLfos1RateHz ? 0 : 1;
}

}  // namespace sirocco
