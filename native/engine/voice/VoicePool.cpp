#include "engine/voice/VoicePool.h"

#include <algorithm>
#include <tuple>

#include "engine/voice/DspParams.h"

namespace sirocco {
namespace {

auto matchPlayingVoice(const Note& note) {
  return [&note](const Voice& voice) {
    return voice.isHeld() && voice.modulators.getNote().keyId == note.keyId;
  };
}

auto getRecency(const Voice& voice) { return std::tuple(voice.isActive(), voice.startOrder); }

}  // namespace

void VoicePool::prepare(double sampleRate) {
  for (Voice& voice : voices_) {
    voice.sound.prepare(sampleRate);
  }
  for (VoiceSound& slot : spareSlots_) {
    slot.stop();
  }
  fadingCount_ = 0;
}

void VoicePool::startPolyNote(const Note& note) {
  const float startNumber = getGlideStartNumber(note);
  Voice& voice = findVoiceToStart();
  moveToSpareSlot(voice);
  startVoice(voice, note, 0, startNumber);
  voice.startOrder = ++startCount_;
}

void VoicePool::startMonoNote(const Note& note, bool shouldGlide) {
  Voice& voice = releaseAllButNewestVoice();
  restartVoice(voice, note, shouldGlide ? getGlideStartNumber(note) : note.number);
  voice.startOrder = ++startCount_;
}

void VoicePool::startLegatoNote(const Note& note) {
  Voice& voice = releaseAllButNewestVoice();
  if (voice.isHeld() && !voice.isEnding) {
    voice.modulators.changeNote(context_, note);
  } else {
    startMonoNote(note, true);
  }
}

bool VoicePool::isPlaying(const Note& note) const {
  return std::ranges::any_of(voices_, matchPlayingVoice(note));
}

void VoicePool::updateNote(const Note& note) {
  if (const auto voice = std::ranges::find_if(voices_, matchPlayingVoice(note));
      voice != voices_.end()) {
    voice->modulators.changeNote(context_, note);
  }
}

void VoicePool::releaseNote(const Note& note) {
  if (const auto voice = std::ranges::find_if(voices_, matchPlayingVoice(note));
      voice != voices_.end()) {
    voice->modulators.release();
  }
}

// Idle voices too: a global destination may still read the one that started last.
void VoicePool::changeCompiledPatch(const CompiledPatch& previous) {
  for (Voice& voice : voices_) {
    voice.modulators.changeCompiledPatch(context_, previous);
  }
}

void VoicePool::changePatch(const CompiledPatch& previous) {
  changeCompiledPatch(previous);
  for (Voice& voice : voices_) {
    if (voice.isHeld()) {
      restartVoice(voice, voice.modulators.getNote(), voice.modulators.getGlideNumber());
    } else {
      moveToSpareSlot(voice);
    }
  }
}

void VoicePool::changeSample() {
  for (Voice& voice : voices_) {
    if (voice.isEnding) {
      moveToSpareSlot(voice);
    } else if (voice.isActive()) {
      if (voice.sound.getGain() > 0) {
        fadeOutCopy(voice.sound);
        voice.sound.fadeIn(context_.timing.fadeTickCount);
      }
      voice.sound.changeSample(context_.sample, seeds_.nextBits());
    }
  }
}

void VoicePool::render(std::span<StereoVector> frames) {
  for (Voice& voice : voices_) {
    voice.sound.render(frames, context_.clock,
                       [&](SoundParams& params) { advanceTick(voice, params); });
  }
  if (fadingCount_ > 0) {
    fadingCount_ = 0;
    for (VoiceSound& slot : spareSlots_) {
      slot.render(frames, context_.clock, [](SoundParams& /*frozenParams*/) {});
      fadingCount_ += slot.isSounding() ? 1 : 0;
    }
  }
}

bool VoicePool::hasActiveVoice() const { return std::ranges::any_of(voices_, &Voice::isActive); }

const Voice& VoicePool::findNewestVoice() const {
  return *std::ranges::max_element(voices_, {}, getRecency);
}

// A free voice, else one in release, else one that only a pedal or Hold keeps, else one whose key
// is down; the oldest of its kind.
Voice& VoicePool::findVoiceToStart() {
  return *std::ranges::min_element(voices_, {}, [](const Voice& voice) {
    const bool isKeyDown = voice.isHeld() && voice.modulators.getNote().isKeyDown;
    return std::tuple(voice.isActive(), voice.isHeld(), isKeyDown, voice.startOrder);
  });
}

// The others were started in poly mode.
Voice& VoicePool::releaseAllButNewestVoice() {
  Voice& newestVoice = *std::ranges::max_element(voices_, {}, getRecency);
  for (Voice& voice : voices_) {
    if (&voice != &newestVoice) {
      voice.modulators.release();
    }
  }
  return newestVoice;
}

float VoicePool::getGlideStartNumber(const Note& note) const {
  return startCount_ > 0 ? findNewestVoice().modulators.getGlideNumber() : note.number;
}

void VoicePool::startVoice(Voice& voice, const Note& note, float startLevel, float startNumber) {
  voice.isEnding = false;
  voice.modulators.start(context_, note, seeds_.nextBits(), startLevel, startNumber);
  voice.sound.start(context_.sample, seeds_.nextBits(), createSoundParams(voice.modulators));
}

// Crossfades, and Envelope 1 starts from its present level, so that a slow attack leaves no gap.
void VoicePool::restartVoice(Voice& voice, const Note& note, float startNumber) {
  const bool isAudible = voice.isActive() && voice.sound.getGain() > 0;
  const float startLevel =
      voice.isActive() ? voice.modulators.readSource(context_, source::kEnv1) : 0;
  moveToSpareSlot(voice);
  startVoice(voice, note, startLevel, startNumber);
  if (isAudible) {
    voice.sound.fadeIn(context_.timing.fadeTickCount);
  }
}

// With every spare slot in use, the quietest sound is cut.
void VoicePool::fadeOutCopy(const VoiceSound& sound) {
  VoiceSound& slot = *std::ranges::min_element(spareSlots_, {}, [](const VoiceSound& other) {
    return other.isSounding() ? other.getGain() : -1;
  });
  if (!slot.isSounding() || slot.getGain() < sound.getGain()) {
    slot = sound;
    slot.fadeOut(context_.timing.fadeTickCount);
    fadingCount_ += slot.isSounding() ? 1 : 0;
  }
}

void VoicePool::moveToSpareSlot(Voice& voice) {
  if (voice.isActive()) {
    fadeOutCopy(voice.sound);
    voice.sound.stop();
  }
}

SoundParams VoicePool::createSoundParams(const Modulators& modulators) const {
  const ModulatedValues& values = modulators.getValues();
  GrainParams grains = createGrainParams(values, modulators.getNoteFrequencyHz(context_));
  if (modulators.getNote().position) {
    grains.scanSpeed = 0;  // The sound stays under the finger.
  }
  return {grains, createFilterPairParams(values), values[param::kOscLevel],
          values[param::kNoiseLevel], modulators.getAmplitude(context_)};
}

void VoicePool::advanceTick(Voice& voice, SoundParams& params) {
  // Checked before advancing, so that the tick in which the envelope ends plays in full.
  if (!voice.isEnding && voice.modulators.isFinished(context_)) {
    voice.isEnding = true;
    voice.sound.fadeOut(context_.timing.fadeTickCount);
  }
  voice.modulators.advanceTick(context_);
  params = createSoundParams(voice.modulators);
}

}  // namespace sirocco
