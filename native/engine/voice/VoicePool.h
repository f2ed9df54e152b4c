#pragma once

#include <span>

#include "engine/modulation/Modulators.h"
#include "engine/voice/VoiceSound.h"

namespace sirocco {

struct Voice {
  bool isActive() const { return sound.isSounding(); }
  bool isHeld() const { return isActive() && !modulators.isReleased(); }

  Modulators modulators;
  VoiceSound sound;
  std::uint64_t startOrder = 0;
  bool isEnding = false;
};

// Allocates the six voices. A sound that must end early is copied to a spare slot, outside the
// polyphony count, and fades out there. Audio thread, except prepare.
class VoicePool {
 public:
  VoicePool(const RenderContext& context, std::uint64_t seed) : context_(context), seeds_(seed) {}

  // Control thread. Ends all sound.
  void prepare(double sampleRate);

  void startPolyNote(const Note& note);
  // Each takes over the newest voice and releases any other. A mono note restarts the envelopes;
  // a legato note changes only the pitch and the controllers.
  void startMonoNote(const Note& note, bool shouldGlide);
  void startLegatoNote(const Note& note);

  // Each addresses the voice, if any, that has the keyId of `note` and is not released.
  bool isPlaying(const Note& note) const;
  void updateNote(const Note& note);
  void releaseNote(const Note& note);

  // Fades out the voices for which `matches(const Note&)` is true.
  template <typename Predicate>
  void silence(Predicate matches) {
    for (Voice& voice : voices_) {
      if (matches(voice.modulators.getNote())) {
        moveToSpareSlot(voice);
      }
    }
  }

  // Call after the context has changed. An edit keeps the notes running; a new patch restarts
  // the held ones; a new sample restarts only the grains.
  void changeCompiledPatch(const CompiledPatch& previous);
  void changePatch(const CompiledPatch& previous);
  void changeSample();

  // Adds the next frames of every voice and spare slot.
  void render(std::span<StereoVector> frames);

  bool hasActiveVoice() const;
  bool isSounding() const { return hasActiveVoice() || fadingCount_ > 0; }
  std::span<const Voice> getVoices() const { return voices_; }
  // Returns the newest active voice; with none, the voice that started last.
  const Voice& findNewestVoice() const;

 private:
  // Enough for six stolen voices during a change of patch under six held notes.
  static constexpr int kSpareSlotCount = 2 * limits::kVoiceCount;

  Voice& findVoiceToStart();
  Voice& releaseAllButNewestVoice();
  float getGlideStartNumber(const Note& note) const;
  void startVoice(Voice& voice, const Note& note, float startLevel, float startNumber);
  void restartVoice(Voice& voice, const Note& note, float startNumber);
  void fadeOutCopy(const VoiceSound& sound);
  void moveToSpareSlot(Voice& voice);
  SoundParams createSoundParams(const Modulators& modulators) const;
  void advanceTick(Voice& voice, SoundParams& params);

  const RenderContext& context_;
  Random seeds_;
  std::uint64_t startCount_ = 0;
  std::array<Voice, limits::kVoiceCount> voices_;
  std::array<VoiceSound, kSpareSlotCount> spareSlots_;
  int fadingCount_ = 0;
};

}  // namespace sirocco
