#include "engine/voice/VoicePool.h"

#include <algorithm>
#include <tuple>

#include "engine/voice/DspParams.h"

namespace sirocco {
namespace {

auto matchKey(int channel, int number) {
  return [=](const Note& note) { return note.channel == channel && note.number == number; };
}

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

void VoicePool::startNote(const Note& note) {
  // A repeated key ends its previous note even under the pedal, and lets the release ring.
  forEachVoice(matchKey(note.channel, note.number), [this](Voice& voice) {
    releaseKey(voice.modulators.getNote());
    voice.modulators.release();
  });
  Voice& voice = findVoiceToStart();
  moveToSpareSlot(voice);
  startVoice(voice, note, 0);
  voice.startOrder = ++startCount_;
}

void VoicePool::releaseKey(int channel, int number) { releaseKeys(matchKey(channel, number)); }

void VoicePool::setPolyPressure(int channel, int number, float pressure) {
  forEachVoice(matchKey(channel, number),
               [=](Voice& voice) { voice.modulators.getNote().polyPressure = pressure; });
}

void VoicePool::releaseUnsustained() {
  for (Voice& voice : voices_) {
    const Note& note = voice.modulators.getNote();
    if (!note.isKeyDown && !context_.midi.isSustained(note.channel)) {
      voice.modulators.release();
    }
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
    const bool isHeld = voice.isActive() && !voice.modulators.isReleased();
    const bool isAudible = voice.sound.getGain() > 0;
    moveToSpareSlot(voice);
    if (isHeld) {
      // From its present level, so that a slow attack leaves no gap.
      startVoice(voice, voice.modulators.getNote(),
                 voice.modulators.readSource(context_, source::kEnv1));
      if (isAudible) {
        voice.sound.fadeIn(context_.timing.fadeTickCount);
      }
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
  return *std::ranges::max_element(voices_, {}, [](const Voice& voice) {
    return std::tuple(voice.isActive(), voice.startOrder);
  });
}

// A free voice, else the oldest one in release, else the oldest.
Voice& VoicePool::findVoiceToStart() {
  return *std::ranges::min_element(voices_, {}, [](const Voice& voice) {
    return std::tuple(voice.isActive(), !voice.modulators.isReleased(), voice.startOrder);
  });
}

void VoicePool::startVoice(Voice& voice, const Note& note, float startLevel) {
  voice.isEnding = false;
  voice.modulators.start(context_, note, seeds_.nextBits(), startLevel);
  voice.sound.start(context_.sample, seeds_.nextBits(), createSoundParams(voice.modulators));
}

void VoicePool::releaseKey(Note& note) const {
  if (note.isKeyDown) {
    note.isKeyDown = false;
    note.controllersAtKeyUp = context_.midi.getControllers(note.channel);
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
  return {createGrainParams(values, modulators.getNoteFrequencyHz(context_)),
          createFilterPairParams(values), values[param::kOscLevel], values[param::kNoiseLevel],
          modulators.getAmplitude(context_)};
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
