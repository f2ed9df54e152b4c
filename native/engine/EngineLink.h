#pragma once

#include <algorithm>
#include <array>
#include <atomic>
#include <memory>

#include "engine/AudioEngine.h"
#include "engine/lockfree/Handoff.h"
#include "engine/lockfree/ParameterStore.h"
#include "engine/lockfree/TripleBuffer.h"
#include "engine/midi/MidiPort.h"
#include "engine/modulation/CompiledPatch.h"

namespace sirocco {

// The settings are independent of one another, so each is its own atomic. Any thread.
class SettingsStore {
 public:
  SettingsStore() { store({}); }

  void setValue(setting::Index id, float value) { values_[id] = value; }

  float getValue(setting::Index id) const { return values_[id]; }

  void store(const Settings& settings) {
    std::ranges::copy(getSettingValues(settings), values_.begin());
  }

  Settings load() const {
    SettingValues values;
    std::ranges::copy(values_, values.begin());
    return createSettings(values);
  }

 private:
  std::array<std::atomic<float>, kSettings.size()> values_;
};

using TouchQueue = EventQueue<TouchEvent>;

struct VersionedMidiConfiguration {
  MidiConfiguration configuration;
  std::uint32_t restoreCount = 0;  // The number of states restored before it.
};

// Everything that the audio thread shares with other threads. All of it is lock-free.
struct EngineLink {
  // To the audio thread.
  ParameterStore parameters;
  SettingsStore settings;
  // Increases before a patch's sample and values are written. The audio thread accepts them only
  // while this equals its CompiledPatch's patchSerial, so it never plays half of a patch.
  std::atomic<std::uint32_t> patchSerial{0};
  Handoff<CompiledPatch> compiledPatch{compilePatch({})};
  Handoff<std::shared_ptr<const Sample>> sample{nullptr};
  std::array<MidiPort, kMidiPortCount> midiPorts;
  TouchQueue touches;
  std::atomic<std::uint32_t> panicCount{0};
  TripleBuffer<VersionedMidiConfiguration> restoredMidiConfiguration;

  // From the audio thread.
  TripleBuffer<Status> status;
  TripleBuffer<GrainSnapshot> grains;
  TripleBuffer<VersionedMidiConfiguration> midiConfiguration;
  std::atomic<bool> isMpeReconfigured{false};
  std::atomic<double> sampleRate{0};
  std::atomic<std::uint64_t> frameTime{0};
};

}  // namespace sirocco
