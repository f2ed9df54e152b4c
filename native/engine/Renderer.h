#pragma once

#include "engine/EditReceiver.h"
#include "engine/LoadMeter.h"
#include "engine/midi/MidiDispatcher.h"
#include "engine/voice/TouchReceiver.h"

namespace sirocco {

// The audio thread's half of AudioEngine. It splits a block at every event and every tick, so the
// output does not depend on the block size. Audio thread, except the constructor and prepare.
class Renderer {
 public:
  Renderer(EngineLink& link, const EngineConfig& config);

  // Control thread, while render is not running.
  void prepare(double sampleRate);
  void render(float* left, float* right, int frameCount, std::span<const RenderEvent> events);

 private:
  void applyEditsAndTouches();
  void applyEvent(const RenderEvent& event);
  void renderChunk(float* left, float* right, int frameCount);
  void startOutput();
  void advanceTick();
  void updateGlobalValues();
  void updateFreeLfos();
  void publishStatus();

  EngineLink& link_;
  double (*readClockSeconds_)();
  RenderContext context_;
  VoicePool voices_;
  KeyTracker keys_;
  OutputChain output_;
  MidiReceiver midiReceiver_;
  MidiDispatcher midiDispatcher_;
  TouchReceiver touchReceiver_;
  EditReceiver editReceiver_;
  ModulatedValues globalValues_;          // For the effects and the free LFOs.
  std::uint64_t followedStartOrder_ = 0;  // Of the voice whose sources globalValues_ reads.
  LoadMeter loadMeter_;

  std::uint32_t appliedRestoreCount_ = 0;
  std::uint64_t frameTime_ = 0;
  int framesUntilTick_ = 0;
  std::uint64_t nextGrainSnapshotTime_ = 0;
};

}  // namespace sirocco
