#pragma once

#include <utility>

#include "engine/OutputChain.h"
#include "engine/midi/MidiParser.h"
#include "engine/voice/VoicePool.h"

namespace sirocco {

// Applies MIDI 1.0 and MPE messages to the controllers and the voices. Audio thread.
class MidiReceiver {
 public:
  MidiReceiver(MidiState& state, VoicePool& voices, OutputChain& output)
      : state_(state), voices_(voices), output_(output) {}

  void applyMessage(int port, const MidiMessage& message);
  // Keeps the zones of a configuration message when MPE is on already.
  void setMpeEnabled(bool isEnabled);
  // Lifts every key and pedal.
  void releaseAllNotes();
  // Fades out every voice and tail and resets the controllers. Keeps zones and bend ranges.
  void panic();

  const ControllerStatus& getLastController() const { return lastController_; }

 private:
  static constexpr int kNullRpnByte = 127;

  struct RpnSelection {
    int msb = kNullRpnByte;
    int lsb = kNullRpnByte;
  };

  void applyControlChange(int port, int channel, int controller, int value);
  void applyChannelMode(int channel, int controller);
  void applyDataEntry(int channel, bool isMsb, int value);
  void setBendRange(int channel, float semitones);
  void configureZone(int manager, int memberCount);
  void changeZones(const MpeZones& zones);
  void resetControllers(int channel);
  void closePort(int port);

  MidiState& state_;
  VoicePool& voices_;
  OutputChain& output_;
  std::array<RpnSelection, kMidiChannelCount> rpnSelections_;
  ControllerStatus lastController_;
};

}  // namespace sirocco
