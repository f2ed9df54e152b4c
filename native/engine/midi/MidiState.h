#pragma once

#include <array>

#include "engine/midi/MidiConfiguration.h"
#include "engine/midi/MidiControllers.h"
#include "engine/midi/Note.h"

namespace sirocco {

struct Expression {
  float bendSemitones = 0;
  float bend = 0;      // -1 to 1.
  float pressure = 0;  // 0 to 1.
  float timbre = 0;    // -1 to 1.
};

// The amplitude factors of CC7 and CC11.
struct ControllerGains {
  float volume = 1;
  float expression = 1;
};

// The controllers of all channels, and how they combine for one note. Audio thread.
class MidiState {
 public:
  MpeZones& getZones() { return zones_; }
  const MpeZones& getZones() const { return zones_; }

  // With MPE off all channels share one set, so bend and aftertouch apply to every voice.
  int getSetIndex(int channel) const { return zones_.isEnabled() ? channel : kMidiChannelCount; }
  ChannelControllers& getControllers(int channel) { return sets_[getSetIndex(channel)]; }
  const ChannelControllers& getControllers(int channel) const {
    return sets_[getSetIndex(channel)];
  }

  // A touch is never on a member channel: it follows the controllers of a whole zone.
  int getChannel(const Note& note) const {
    return note.isTouch() ? zones_.getFirstManager() : note.channel;
  }
  // Returns whether a message on `messageChannel` addresses the notes on `noteChannel`.
  bool isAddressed(int messageChannel, int noteChannel) const;

  // The on-screen wheels reach every note. The mod wheel shares its value with CC1.
  void setPitchWheel(float bend) { pitchWheel_ = bend; }
  void setModWheel(float value);
  float getModWheel() const;

  MidiConfiguration getConfiguration() const;
  void setBendRanges(const MidiConfiguration& configuration);

  // `pbOverride` is 0 when off.
  Expression getExpression(const Note& note, float presetBendRange, float pbOverride) const;
  ControllerGains getGains(const Note& note) const;
  // Returns 0 to 1.
  float getControllerValue(const Note& note, int controller) const;

 private:
  Expression getMidiExpression(const Note& note, float presetBendRange, float pbOverride) const;
  const ChannelControllers& getMemberControllers(const Note& note) const;
  const ChannelControllers& getManagerControllers(const Note& note) const;

  MpeZones zones_;
  std::array<ChannelControllers, kControllerSetCount> sets_;
  float pitchWheel_ = 0;
};

}  // namespace sirocco
