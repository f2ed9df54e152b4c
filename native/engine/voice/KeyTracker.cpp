#include "engine/voice/KeyTracker.h"

#include <algorithm>
#include <utility>

namespace sirocco {
namespace {

// Longer than a sequencer's overlap, and shorter than a tap by hand.
constexpr double kMaxOverlapSeconds = 0.05;

// An on-screen key has a new touchId at each press. Touches with a position have no key.
bool isRepeatedBy(const Note& previous, const Note& note) {
  if (!note.isTouch()) {
    return previous.isMidiKey(note.channel, note.number);
  }
  const bool isSameScreenKey = previous.isTouch() && !previous.isKeyDown && !previous.position &&
                               !note.position && previous.number == note.number;
  return isSameScreenKey || previous.touchId == note.touchId;
}

}  // namespace

KeyTracker::KeyTracker(const RenderContext& context, VoicePool& voices)
    : context_(context), voices_(voices) {
  keys_.reserve(kMaxKeyCount);
}

void KeyTracker::pressKey(const Note& note) {
  if (note.isTouch() && resumeTouch(note)) {
    return;
  }
  Key key{note, context_.clock.getElapsedSeconds()};
  key.note.keyId = ++pressCount_;
  key.note.isKeyDown = true;
  replacePreviousPress(key);
  if (keys_.size() == kMaxKeyCount) {
    voices_.releaseNote(keys_.front().note);
    keys_.erase(keys_.begin());
  }
  playNote(key.note, findNewestKeyDown() != nullptr);
  keys_.push_back(key);
  updateVoices();
}

// Counting note-ons would leave a note stuck whenever a note-off is missing, so only a note-off
// that closely follows a repeated note-on is attributed to the previous press.
void KeyTracker::applyNoteOff(int channel, int number) {
  for (Key& key : keys_) {
    if (key.note.isMidiKey(channel, static_cast<float>(number)) &&
        context_.clock.getElapsedSeconds() >= std::exchange(key.overlapEndSeconds, 0)) {
      markKeyUp(key.note);
    }
  }
  updateVoices();
}

// The pedals of a member channel are stored, but no note reads them.
void KeyTracker::setPedal(Pedal pedal, int channel, std::optional<int> port) {
  const int setIndex = context_.midi.getSetIndex(channel);
  if (pedal == Pedal::kSustain) {
    pedals_[setIndex].sustainPort = port;
  } else if (!std::exchange(pedals_[setIndex].sostenutoPort, port)) {
    for (Key& key : keys_) {
      if (getPedalSetIndex(key.note) == setIndex) {
        key.isHeldBySostenuto = key.note.isKeyDown;
      }
    }
  }
  updateVoices();
}

void KeyTracker::releasePedalsOfPort(int port) {
  for (Pedals& pedals : pedals_) {
    for (std::optional<int>* pedalPort : {&pedals.sustainPort, &pedals.sostenutoPort}) {
      if (*pedalPort == port) {
        pedalPort->reset();
      }
    }
  }
  updateVoices();
}

void KeyTracker::releasePedals(int channel) {
  pedals_[context_.midi.getSetIndex(channel)] = {};
  updateVoices();
}

void KeyTracker::setHold(bool isOn) {
  isHoldOn_ = isOn;
  updateVoices();
}

bool KeyTracker::resumeTouch(const Note& note) {
  const auto key =
      std::ranges::find(keys_, note.touchId, [](const Key& other) { return other.note.touchId; });
  if (key == keys_.end() || !voices_.isPlaying(key->note)) {
    return false;
  }
  key->note.isKeyDown = true;
  key->note.number = note.number;
  key->note.position = note.position;
  key->note.pressure = note.pressure;
  voices_.updateNote(key->note);
  return true;
}

// A repeated key ends its previous note even under a pedal, and lets the release ring.
void KeyTracker::replacePreviousPress(Key& key) {
  const auto previous = std::ranges::find_if(
      keys_, [&](const Key& other) { return isRepeatedBy(other.note, key.note); });
  if (previous == keys_.end()) {
    return;
  }
  if (previous->note.isKeyDown) {
    // No longer than the previous note, so that a duplicated note-on awaits no second note-off.
    key.overlapEndSeconds =
        key.pressSeconds + std::min(key.pressSeconds - previous->pressSeconds, kMaxOverlapSeconds);
  }
  key.isHeldBySostenuto = previous->isHeldBySostenuto;
  markKeyUp(previous->note);
  voices_.releaseNote(previous->note);
  keys_.erase(previous);
}

void KeyTracker::playNote(const Note& note, bool isOverlapping) {
  lastPlayedKeyId_ = note.keyId;
  switch (getVoiceMode()) {
    case VoiceMode::kPoly:
      voices_.startPolyNote(note);
      break;
    case VoiceMode::kMono:
      voices_.startMonoNote(note, true);
      break;
    case VoiceMode::kLegato:
      if (isOverlapping) {
        voices_.startLegatoNote(note);
      } else {
        voices_.startMonoNote(note, false);
      }
      break;
  }
}

void KeyTracker::markKeyUp(Note& note) const {
  if (note.isKeyDown) {
    note.isKeyDown = false;
    note.controllersAtKeyUp = context_.midi.getControllers(context_.midi.getChannel(note));
    voices_.updateNote(note);
  }
}

// A key that is up is erased with its voice, so nothing can return to it.
void KeyTracker::updateVoices() {
  returnToKeyDown();
  for (const Key& key : keys_) {
    if (!isHeld(key)) {
      voices_.releaseNote(key.note);
    }
  }
  std::erase_if(keys_, [this](const Key& key) {
    return !key.note.isKeyDown && !voices_.isPlaying(key.note);
  });
}

void KeyTracker::returnToKeyDown() {
  const Key* key = findNewestKeyDown();
  // The last played key may have no voice because its envelope has ended.
  if (getVoiceMode() != VoiceMode::kPoly && key != nullptr && key->note.keyId != lastPlayedKeyId_ &&
      !voices_.isPlaying(key->note)) {
    playNote(key->note, true);
  }
}

const KeyTracker::Key* KeyTracker::findNewestKeyDown() const {
  const auto key = std::find_if(keys_.rbegin(), keys_.rend(),
                                [](const Key& other) { return other.note.isKeyDown; });
  return key != keys_.rend() ? &*key : nullptr;
}

bool KeyTracker::isHeld(const Key& key) const {
  const Pedals& pedals = pedals_[getPedalSetIndex(key.note)];
  return !key.isCancelled && (key.note.isKeyDown || isHoldOn_ || pedals.sustainPort ||
                              (pedals.sostenutoPort && key.isHeldBySostenuto));
}

int KeyTracker::getPedalSetIndex(const Note& note) const {
  const MpeZones& zones = context_.midi.getZones();
  const int channel = context_.midi.getChannel(note);
  return context_.midi.getSetIndex(zones.isMember(channel) ? zones.findManager(channel) : channel);
}

VoiceMode KeyTracker::getVoiceMode() const {
  return static_cast<VoiceMode>(context_.baseValues[param::kVoiceMode]);
}

}  // namespace sirocco
