#pragma once

#include <span>

#include "engine/modulation/Modulators.h"
#include "engine/voice/VoiceSound.h"

namespace sirocco {

struct Voice {
  bool isActive() const { return sound.isSounding(); }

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

  void startNote(const Note& note);
  void releaseKey(int channel, int number);
  void setPolyPressure(int channel, int number, float pressure);
  // Releases the voices whose key is up and whose pedal is up.
  void releaseUnsustained();

  // Each applies to the active voices for which `matches(const Note&)` is true.
  template <typename Predicate>
  void releaseKeys(Predicate matches) {
    forEachVoice(matches, [this](Voice& voice) { releaseKey(voice.modulators.getNote()); });
    releaseUnsustained();
  }

  template <typename Predicate>
  void silence(Predicate matches) {
    forEachVoice(matches, [this](Voice& voice) { moveToSpareSlot(voice); });
  }

  template <typename Predicate>
  void resetPolyPressure(Predicate matches) {
    forEachVoice(matches, [](Voice& voice) { voice.modulators.getNote().polyPressure = 0; });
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

  template <typename Predicate, typename Action>
  void forEachVoice(Predicate matches, Action apply) {
    for (Voice& voice : voices_) {
      if (voice.isActive() && matches(voice.modulators.getNote())) {
        apply(voice);
      }
    }
  }

  Voice& findVoiceToStart();
  void startVoice(Voice& voice, const Note& note, float startLevel);
  void releaseKey(Note& note) const;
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
