#include "engine/modulation/CompiledPatch.h"

#include <algorithm>

namespace sirocco {
namespace {

constexpr int kA4Note = 69;
// Far outside hearing. It only keeps an absurd table from overflowing a frequency.
constexpr double kMaxTunedSemitones = 1200;

EnvelopeTable compileEnvelope(const EnvelopeShape& envelope) {
  EnvelopeTable table{{}, envelope.loopStart, envelope.loopEnd};
  for (const EnvelopeStep& step : envelope.steps) {
    table.segments.push_back(EnvelopeSegment::create(
        step.level, step.curve, step.durationMs / 1000.0, kDivisionBeats[step.division]));
  }
  return table;
}

void addRoute(ModMatrix& matrix, const ModSlot& slot) {
  const ModRoute route{slot.source, slot.destination, slot.amount / kMaxModAmount,
                       kIsSourceSmoothed[slot.source]};
  const auto position =
      std::upper_bound(matrix.routes.begin(), matrix.routes.end(), slot.source,
                       [](int source, const ModRoute& other) { return source < other.source; });
  matrix.routes.insert(position, route);
  matrix.destinations.set(slot.destination);
}

}  // namespace

CompiledPatch compilePatch(const EngineState& state) {
  CompiledPatch compiledPatch;
  for (int index = 0; index < limits::kEnvelopeCount; ++index) {
    compiledPatch.envelopes[index] = compileEnvelope(state.patch.envelopes[index]);
  }
  for (const ModSlot& slot : state.patch.modSlots) {
    // Whether an LFO is free is a host parameter, so its routes are in both matrices.
    const bool isGlobal = kParameters[slot.destination].isGlobal;
    if (isGlobal || std::string_view(kParameters[slot.destination].path).starts_with("lfos.")) {
      addRoute(compiledPatch.globalMatrix, slot);
    }
    if (!isGlobal) {
      addRoute(compiledPatch.voiceMatrix, slot);
    }
  }
  for (int note = 0; note < kMidiNoteCount; ++note) {
    const double offset = state.tuningCents.empty() ? 0 : state.tuningCents[note] / 100;
    compiledPatch.semitonesFromA4[note] =
        std::clamp(note - kA4Note + offset, -kMaxTunedSemitones, kMaxTunedSemitones);
  }
  return compiledPatch;
}

}  // namespace sirocco
