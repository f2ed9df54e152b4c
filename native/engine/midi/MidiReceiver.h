#pragma once

#include <utility>

#include "engine/OutputChain.h"
#include "engine/midi/MidiClockFollower.h"
#include "engine/voice/KeyTracker.h"

namespace sirocco {

// Applies MIDI 1.0 and MPE messages to the controllers, the keys and the clock. Audio thread.
class MidiReceiver {
 public:
  MidiReceiver(RenderContext& context, KeyTracker& keys, const VoicePool& voices,
               OutputChain& output)
      : settings_(context.settings),
        state_(context.midi),
        keys_(keys),
        voices_(voices),
        output_(output),
        clockFollower_(context.clock) {}

  void applyMessage(int port, const MidiMessage& message);
  // Call before each block, once the context has its settings.
  void applySettings();
  void restoreConfiguration(const MidiConfiguration& configuration);
  // Lifts every MIDI key and pedal.
  void releaseAllNotes();
  // Lifts the keys and pedals of `port`, and resets the bend and pressure that it set last.
  void releasePort(int port);
  // Fades out every voice and tail and resets the controllers. Keeps zones and bend ranges.
  void panic();

  const ControllerStatus& getLastController() const { return lastController_; }

 private:
  static constexpr int kNullRpnByte = 127;

  struct RpnSelection {
    int msb = kNullRpnByte;
    int lsb = kNullRpnByte;
  };

  // The port that last set each value of one set of controllers.
  struct SourcePorts {
    std::optional<int> bend;
    std::optional<int> pressure;
    std::optional<int> volume;
    std::optional<int> expression;
    std::optional<int> bendRange;
  };

  bool isChannelEnabled(int channel) const;
  SourcePorts& getSourcePorts(int channel) { return sourcePorts_[state_.getSetIndex(channel)]; }
  void applyChannelMessage(int port, const MidiMessage& message);
  void applyControlChange(int port, int channel, int controller, int value);
  void setControllerValue(int port, int channel, int controller, float value);
  void reportForLearn(int channel, int controller);
  void applyChannelMode(int channel, int controller);
  void resetControllers(int channel);
  void closePort(int port);

  // In MidiParameterNumbers.cpp.
  void applyParameterNumberMessage(int port, int channel, int controller, int value);
  void applyDataEntry(int port, int channel, bool isMsb, int value);
  void setBendRange(int port, int channel, float semitones);
  void configureZone(int manager, int memberCount);
  void changeZones(const MpeZones& zones);

  const Settings& settings_;
  MidiState& state_;
  KeyTracker& keys_;
  const VoicePool& voices_;
  OutputChain& output_;
  MidiClockFollower clockFollower_;
  int appliedMidiChannel_ = 0;
  std::array<RpnSelection, kMidiChannelCount> rpnSelections_;
  std::array<SourcePorts, kControllerSetCount> sourcePorts_;
  // The last value of controllers 0 to 31, which their LSB refines.
  std::array<std::array<std::optional<std::uint8_t>, cc::kFirstLsb>, kMidiChannelCount> msbValues_;
  ControllerStatus lastController_;
};

}  // namespace sirocco
