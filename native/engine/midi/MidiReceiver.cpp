#include "engine/midi/MidiReceiver.h"

namespace sirocco {
namespace {

constexpr int kControllerCenter = 64;
constexpr int kBendCenter = 8192;
constexpr float kMax14BitValue = 16383;

float normalizeUnipolar(int value) { return static_cast<float>(value) / kMaxMidiValue; }

// Maps 0, center and 2 * center - 1 to exactly -1, 0 and 1.
float normalizeBipolar(int value, int center) {
  return static_cast<float>(value - center) /
         static_cast<float>(value < center ? center : center - 1);
}

Note createMidiNote(int port, const MidiMessage& noteOn) {
  Note note;
  note.number = noteOn.data1;
  note.channel = noteOn.channel;
  note.port = port;
  note.velocity = normalizeUnipolar(noteOn.data2);
  return note;
}

}  // namespace

void MidiReceiver::applyMessage(int port, const MidiMessage& message) {
  if (message.type == MidiMessage::kPortClosed) {
    closePort(port);
  } else if (message.type == MidiMessage::kSystemReset) {
    panic();
  } else if (message.isClockMessage()) {
    if (settings_.followMidiClock) {
      clockFollower_.applyMessage(port, message);
    }
  } else if (isChannelEnabled(message.channel)) {
    applyChannelMessage(port, message);
  }
}

void MidiReceiver::applySettings() {
  // The zones of a configuration message stay while the setting is on.
  if (settings_.mpe != state_.getZones().isEnabled()) {
    changeZones(settings_.mpe ? MpeZones::createDefault() : MpeZones());
  }
  if (!settings_.followMidiClock) {
    clockFollower_.reset();
  }
  // A channel that is now ignored could no longer undo what it has sent.
  if (std::exchange(appliedMidiChannel_, settings_.midiChannel) != settings_.midiChannel) {
    releaseAllNotes();
    for (int channel = 0; channel < kMidiChannelCount; ++channel) {
      resetControllers(channel);
      state_.getControllers(channel).volume = 1;
    }
  }
}

void MidiReceiver::releaseAllNotes() {
  for (int channel = 0; channel < kMidiChannelCount; ++channel) {
    keys_.releasePedals(channel);
  }
  keys_.releaseKeys([](const Note& note) { return !note.isTouch(); });
}

void MidiReceiver::releasePort(int port) {
  keys_.releaseKeys([port](const Note& note) { return !note.isTouch() && note.port == port; });
  keys_.releasePedalsOfPort(port);
  for (int channel = 0; channel < kMidiChannelCount; ++channel) {
    ChannelControllers& controllers = state_.getControllers(channel);
    const SourcePorts& sources = getSourcePorts(channel);
    controllers.bend = sources.bend == port ? 0 : controllers.bend;
    controllers.pressure = sources.pressure == port ? 0 : controllers.pressure;
  }
}

void MidiReceiver::panic() {
  keys_.silence([](const Note& /*note*/) { return true; });
  output_.clearTails();
  state_.setPitchWheel(0);
  for (int channel = 0; channel < kMidiChannelCount; ++channel) {
    resetControllers(channel);
  }
}

// A zone needs all of its channels.
bool MidiReceiver::isChannelEnabled(int channel) const {
  return settings_.midiChannel == 0 || settings_.midiChannel == channel + 1 ||
         state_.getZones().findManager(channel) != MpeZones::kNoZone;
}

void MidiReceiver::applyChannelMessage(int port, const MidiMessage& message) {
  const int channel = message.channel;
  switch (message.type) {
    case MidiMessage::kNoteOn:
      keys_.pressKey(createMidiNote(port, message));
      break;
    case MidiMessage::kNoteOff:
      keys_.applyNoteOff(channel, message.data1);
      break;
    case MidiMessage::kPolyPressure:
      keys_.editNotes([&](const Note& note) { return note.isMidiKey(channel, message.data1); },
                      [&](Note& note) { note.pressure = normalizeUnipolar(message.data2); });
      break;
    case MidiMessage::kChannelPressure:
      state_.getControllers(channel).pressure = normalizeUnipolar(message.data1);
      getSourcePorts(channel).pressure = port;
      break;
    case MidiMessage::kPitchBend:
      state_.getControllers(channel).bend = normalizeBipolar(message.get14BitValue(), kBendCenter);
      getSourcePorts(channel).bend = port;
      break;
    case MidiMessage::kControlChange:
      applyControlChange(port, channel, message.data1, message.data2);
      break;
    default:  // A program change: presets are files, with no program numbers.
      break;
  }
}

void MidiReceiver::applyControlChange(int port, int channel, int controller, int value) {
  if (controller >= cc::kAllSoundOff) {
    applyChannelMode(channel, controller);
    return;
  }
  setControllerValue(port, channel, controller, normalizeUnipolar(value));
  if (cc::isParameterNumberMessage(controller)) {
    applyParameterNumberMessage(port, channel, controller, value);
    return;
  }
  reportForLearn(channel, controller);
  if (controller < cc::kFirstLsb) {
    msbValues_[channel][controller] = value;
  } else if (cc::isLsb(controller)) {
    const int msbController = controller - cc::kFirstLsb;
    if (const auto msb = msbValues_[channel][msbController]) {
      setControllerValue(port, channel, msbController,
                         static_cast<float>(128 * *msb + value) / kMax14BitValue);
    }
  } else if (controller == cc::kSustain || controller == cc::kSostenuto) {
    keys_.setPedal(controller == cc::kSustain ? Pedal::kSustain : Pedal::kSostenuto, channel,
                   value >= kControllerCenter ? std::optional(port) : std::nullopt);
  } else if (controller == cc::kTimbre) {
    state_.getControllers(channel).timbre = normalizeBipolar(value, kControllerCenter);
  }
}

void MidiReceiver::setControllerValue(int port, int channel, int controller, float value) {
  ChannelControllers& controllers = state_.getControllers(channel);
  controllers.values[controller] = value;
  if (controller == cc::kVolume) {
    controllers.volume = value;
    getSourcePorts(channel).volume = port;
  } else if (controller == cc::kExpression) {
    controllers.expression = value;
    getSourcePorts(channel).expression = port;
  }
}

// Learn must find the control that the player moved, not what accompanies it or a key.
void MidiReceiver::reportForLearn(int channel, int controller) {
  const bool isPartOfNote = controller == cc::kVelocityPrefix ||
                            (controller == cc::kTimbre && state_.getZones().isMember(channel));
  if (isPartOfNote) {
    return;
  }
  // Without its MSB before it, an LSB's number is an ordinary controller.
  const bool isLsbOfLast =
      cc::isLsb(controller) && controller - cc::kFirstLsb == lastController_.number;
  lastController_ = {isLsbOfLast ? lastController_.number : controller,
                     lastController_.eventCount + 1};
}

// A sequencer sends these when it stops, which must not end a touch that is still down.
void MidiReceiver::applyChannelMode(int channel, int controller) {
  const auto isAddressed = [&](const Note& note) {
    const bool isTouchDown = note.isTouch() && note.isKeyDown;
    return !isTouchDown && state_.isAddressed(channel, state_.getChannel(note));
  };
  if (controller == cc::kAllSoundOff) {
    keys_.silence(isAddressed);
    if (!voices_.hasActiveVoice()) {  // Otherwise the tails belong to other notes too.
      output_.clearTails();
    }
  } else if (controller == cc::kResetAllControllers) {
    keys_.editNotes(isAddressed, [](Note& note) { note.pressure = 0; });
    for (int other = 0; other < kMidiChannelCount; ++other) {
      if (state_.isAddressed(channel, other)) {
        resetControllers(other);
      }
    }
  } else if (controller >= cc::kAllNotesOff) {
    keys_.releaseKeys(isAddressed);
  }
}

void MidiReceiver::resetControllers(int channel) {
  ChannelControllers& controllers = state_.getControllers(channel);
  controllers.bend = 0;
  controllers.pressure = 0;
  controllers.expression = 1;
  for (const int controller : {cc::kModWheel, cc::kSustain, cc::kSostenuto}) {
    controllers.values[controller] = 0;
  }
  keys_.releasePedals(channel);
  rpnSelections_[channel] = {};
  msbValues_[channel] = {};
}

// The device can no longer undo anything that it has set.
void MidiReceiver::closePort(int port) {
  releasePort(port);
  clockFollower_.closePort(port);
  for (int channel = 0; channel < kMidiChannelCount; ++channel) {
    ChannelControllers& controllers = state_.getControllers(channel);
    const SourcePorts& sources = getSourcePorts(channel);
    controllers.volume = sources.volume == port ? 1 : controllers.volume;
    controllers.expression = sources.expression == port ? 1 : controllers.expression;
    controllers.bendRange = sources.bendRange == port ? std::nullopt : controllers.bendRange;
  }
}

}  // namespace sirocco
