#pragma once

#include "engine/EngineLink.h"
#include "engine/voice/VoicePool.h"

namespace sirocco {

// Brings what other threads have edited into the render context. Audio thread.
class EditReceiver {
 public:
  EditReceiver(EngineLink& link, RenderContext& context, VoicePool& voices);

  // Call before each block.
  void applyEdits(std::uint64_t frameTime);
  // Applies host automation from the next frame, and stores it for the view and the state.
  void applyHostParameter(int address, float value);
  // Call after the context's timing has changed; no sound is running then.
  void restart();

 private:
  void applySettings(const Settings& settings);
  void applyBaseValue(int address, float value);
  // Returns whether it replaced the sound of the voices, which starts a crossfade.
  bool applySoundEdits(bool canCrossfade);
  void adoptCompiledPatch(bool restartsNotes);

  EngineLink& link_;
  RenderContext& context_;
  VoicePool& voices_;
  std::uint32_t parameterVersion_ = 0;
  // Until then the spare slots are busy with a crossfade, and may read the previous sample.
  std::uint64_t crossfadeEndTime_ = 0;
};

}  // namespace sirocco
