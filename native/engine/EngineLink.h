#pragma once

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
struct SettingsStore {
  void store(const Settings& settings) {
    mpe = settings.mpe;
    atSmoothingMs = settings.atSmoothingMs;
    pbOverride = settings.pbOverride;
    aRefHz = settings.aRefHz;
    tempoBpm = settings.tempoBpm;
  }

  Settings load() const { return {mpe, atSmoothingMs, pbOverride, aRefHz, tempoBpm}; }

  std::atomic<bool> mpe;
  std::atomic<float> atSmoothingMs;
  std::atomic<float> pbOverride;
  std::atomic<float> aRefHz;
  std::atomic<float> tempoBpm;
};

// Everything that the audio thread shares with other threads. All of it is lock-free.
struct EngineLink {
  // To the audio thread.
  ParameterStore parameters;
  SettingsStore settings;
  // Increases before a patch's first value is written. The audio thread accepts values only
  // while this equals its CompiledPatch's patchSerial, so it never plays half of a patch.
  std::atomic<std::uint32_t> patchSerial{0};
  Handoff<CompiledPatch> compiledPatch{compilePatch({}, 0)};
  Handoff<std::shared_ptr<const Sample>> sample{nullptr};
  std::array<MidiPort, kMidiPortCount> midiPorts;
  std::atomic<std::uint32_t> panicCount{0};

  // From the audio thread.
  TripleBuffer<Status> status;
  TripleBuffer<GrainSnapshot> grains;
  std::atomic<bool> isMpeReconfigured{false};
  std::atomic<float> load{0};
  std::atomic<double> sampleRate{0};
  std::atomic<std::uint64_t> frameTime{0};
};

}  // namespace sirocco
