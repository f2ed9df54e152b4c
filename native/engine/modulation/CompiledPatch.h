#pragma once

#include <algorithm>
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
  // A source that arrives in steps, like a MIDI controller, is smoothed like a knob.
  bool isSmoothed;
};

struct ModMatrix {
  bool hasSource(int source) const {
    return std::ranges::binary_search(routes, source, {}, &ModRoute::source);
  }

  std::vector<ModRoute> routes;  // Sorted by source, so each source is computed once.
  ParameterSet destinations;
};

// The parts of the state that have no host parameter, in the form that the audio thread reads.
// Immutable once published.
struct CompiledPatch {
  std::uint32_t patchSerial = 0;
  // Held notes restart when this differs from the previous patch's.
  std::uint32_t restartCount = 0;
  std::array<EnvelopeTable, limits::kEnvelopeCount> envelopes;
  ModMatrix voiceMatrix;
  ModMatrix globalMatrix;  // The routes to the effects and to the free LFOs.
  std::array<double, kMidiNoteCount> semitonesFromA4{};
};

// Control thread. `state` is valid.
CompiledPatch compilePatch(const EngineState& state);

}  // namespace sirocco
