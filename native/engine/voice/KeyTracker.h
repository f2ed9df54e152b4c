#pragma once

#include <vector>

#include "engine/voice/VoicePool.h"

namespace sirocco {

enum class Pedal : std::uint8_t { kSustain, kSostenuto };

// In the order of the `voiceMode` options.
enum class VoiceMode : std::uint8_t { kPoly, kMono, kLegato };

// The one record of why each note continues: its key or finger is down, or a pedal or Hold keeps
// it. It starts, moves and releases the voices to match, in each voice mode. Audio thread, except
// the constructor.
class KeyTracker {
 public:
  KeyTracker(const RenderContext& context, VoicePool& voices);

  // With the touchId of a touch that still sounds, it resumes that voice instead.
  void pressKey(const Note& note);
  void applyNoteOff(int channel, int number);
  // `port` is the port that holds the pedal down, or none to lift it.
  void setPedal(Pedal pedal, int channel, std::optional<int> port);
  void releasePedalsOfPort(int port);
  void releasePedals(int channel);
  void setHold(bool isOn);
  bool isHoldOn() const { return isHoldOn_; }

  // Each applies to the notes for which `matches(const Note&)` is true.

  // A pedal or Hold may keep these notes.
  template <typename Predicate>
  void releaseKeys(Predicate matches) {
    for (Key& key : keys_) {
      if (matches(key.note)) {
        markKeyUp(key.note);
      }
    }
    updateVoices();
  }

  // Nothing keeps these notes.
  template <typename Predicate>
  void cancelKeys(Predicate matches) {
    for (Key& key : keys_) {
      key.isCancelled = matches(key.note);
    }
    releaseKeys(matches);
  }

  // These notes fade out at once, even in release.
  template <typename Predicate>
  void silence(Predicate matches) {
    voices_.silence(matches);
    cancelKeys(matches);
  }

  // Calls `edit(Note&)`, which may change a note's number, position and pressure.
  template <typename Predicate, typename Edit>
  void editNotes(Predicate matches, Edit edit) {
    for (Key& key : keys_) {
      if (matches(key.note)) {
        edit(key.note);
        voices_.updateNote(key.note);
      }
    }
  }

 private:
  // More than this drops the oldest, whose voice has long been stolen.
  static constexpr size_t kMaxKeyCount = 64;

  struct Key {
    Note note;
    double pressSeconds = 0;
    // Until then a note-off belongs to the previous press of the same key.
    double overlapEndSeconds = 0;
    bool isHeldBySostenuto = false;
    bool isCancelled = false;
  };

  // The port that holds each pedal down.
  struct Pedals {
    std::optional<int> sustainPort;
    std::optional<int> sostenutoPort;
  };

  bool resumeTouch(const Note& note);
  void replacePreviousPress(Key& key);
  void playNote(const Note& note, bool isOverlapping);
  void markKeyUp(Note& note) const;
  void updateVoices();
  void returnToKeyDown();
  const Key* findNewestKeyDown() const;
  bool isHeld(const Key& key) const;
  int getPedalSetIndex(const Note& note) const;
  VoiceMode getVoiceMode() const;

  const RenderContext& context_;
  VoicePool& voices_;
  std::vector<Key> keys_;  // Oldest first. It never outgrows its reserved capacity.
  std::array<Pedals, kControllerSetCount> pedals_;
  bool isHoldOn_ = false;
  std::uint64_t pressCount_ = 0;
  std::uint64_t lastPlayedKeyId_ = 0;
};

}  // namespace sirocco
