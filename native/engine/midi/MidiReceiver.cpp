#include "engine/midi/MidiReceiver.h"

namespace sirocco {
namespace {

enum MidiController {
  kDataEntryMsb = 6,
  kDataEntryLsb = 38,
  kSustainPedal = 64,
  kTimbreController = 74,
  kNrpnLsb = 98,
  kNrpnMsb = 99,
  kRpnLsb = 100,
  kRpnMsb = 101,
  kAllSoundOff = 120,
  kResetAllControllers = 121,
  kAllNotesOff = 123,  // 124 to 127 end notes too.
};

constexpr int kBendRangeRpn = 0;
constexpr int kMpeConfigurationRpn = 6;
constexpr int kControllerCenter = 64;
constexpr int kBendCenter = 8192;
constexpr float kMaxBendRange = kParameters[param::kPitchBendRange].maxValue;

// Maps 0, center and 2 * center - 1 to exactly -1, 0 and 1.
float normalizeBipolar(int value, int center) {
  return static_cast<float>(value - center) /
         static_cast<float>(value < center ? center : center - 1);
}

bool matchAnyNote(const Note& /*note*/) { return true; }

}  // namespace

void MidiReceiver::applyMessage(int port, const MidiMessage& message) {
  const int channel = message.channel;
  switch (message.type) {
    case MidiMessage::kNoteOn:
      voices_.startNote({message.data1,
                         channel,
                         port,
                         static_cast<float>(message.data2) / kMaxMidiValue,
                         0,
                         true,
                         {}});
      break;
    case MidiMessage::kNoteOff:
      voices_.releaseKey(channel, message.data1);
      break;
    case MidiMessage::kPolyPressure:
      voices_.setPolyPressure(channel, message.data1,
                              static_cast<float>(message.data2) / kMaxMidiValue);
      break;
    case MidiMessage::kChannelPressure:
      state_.getControllers(channel).pressure = static_cast<float>(message.data1) / kMaxMidiValue;
      state_.getControllers(channel).pressurePort = port;
      break;
    case MidiMessage::kPitchBend:
      state_.getControllers(channel).bend =
          normalizeBipolar(message.data1 + 128 * message.data2, kBendCenter);
      state_.getControllers(channel).bendPort = port;
      break;
    case MidiMessage::kControlChange:
      applyControlChange(port, channel, message.data1, message.data2);
      break;
    case MidiMessage::kPortClosed:
      closePort(port);
      break;
    case MidiMessage::kSystemReset:
      panic();
      break;
    case MidiMessage::kProgramChange:  // Presets are files, with no program numbers.
      break;
  }
}

void MidiReceiver::setMpeEnabled(bool isEnabled) {
  if (isEnabled != state_.getZones().isEnabled()) {
    changeZones(isEnabled ? MpeZones::createDefault() : MpeZones());
  }
}

void MidiReceiver::releaseAllNotes() {
  for (int channel = 0; channel < kMidiChannelCount; ++channel) {
    state_.getControllers(channel).sustainPort.reset();
  }
  voices_.releaseKeys(matchAnyNote);
}

void MidiReceiver::panic() {
  voices_.silence(matchAnyNote);
  output_.clearTails();
  for (int channel = 0; channel < kMidiChannelCount; ++channel) {
    resetControllers(channel);
  }
}

void MidiReceiver::applyControlChange(int port, int channel, int controller, int value) {
  if (controller >= kAllSoundOff) {
    applyChannelMode(channel, controller);
    return;
  }
  ChannelControllers& controllers = state_.getControllers(channel);
  controllers.values[controller] = static_cast<std::uint8_t>(value);
  lastController_ = {controller, lastController_.eventCount + 1};
  switch (controller) {
    case kSustainPedal:  // MidiState::isSustained ignores it on a member channel.
      controllers.sustainPort = value >= kControllerCenter ? std::optional(port) : std::nullopt;
      voices_.releaseUnsustained();
      break;
    case kTimbreController:
      controllers.timbre = normalizeBipolar(value, kControllerCenter);
      break;
    case kRpnMsb:
      rpnSelections_[channel].msb = value;
      break;
    case kRpnLsb:
      rpnSelections_[channel].lsb = value;
      break;
    case kNrpnMsb:
    case kNrpnLsb:
      rpnSelections_[channel] = {};
      break;
    case kDataEntryMsb:
    case kDataEntryLsb:
      applyDataEntry(channel, controller == kDataEntryMsb, value);
      break;
    default:
      break;
  }
}

void MidiReceiver::applyChannelMode(int channel, int controller) {
  const auto isAddressed = [&](const Note& note) {
    return state_.isAddressed(channel, note.channel);
  };
  if (controller == kAllSoundOff) {
    voices_.silence(isAddressed);
    if (!voices_.hasActiveVoice()) {  // Otherwise the tails belong to other notes too.
      output_.clearTails();
    }
  } else if (controller == kResetAllControllers) {
    for (int other = 0; other < kMidiChannelCount; ++other) {
      if (state_.isAddressed(channel, other)) {
        resetControllers(other);
      }
    }
    voices_.resetPolyPressure(isAddressed);
    voices_.releaseUnsustained();
  } else if (controller >= kAllNotesOff) {
    voices_.releaseKeys(isAddressed);
  }
}

void MidiReceiver::applyDataEntry(int channel, bool isMsb, int value) {
  const int rpn = 128 * rpnSelections_[channel].msb + rpnSelections_[channel].lsb;
  const std::optional<float> range = state_.getControllers(channel).bendRange;
  const bool canManage = channel == MpeZones::kLowerManager || channel == MpeZones::kUpperManager;
  if (rpn == kBendRangeRpn && isMsb) {
    setBendRange(channel, static_cast<float>(value));
  } else if (rpn == kBendRangeRpn && range) {
    setBendRange(channel, std::floor(*range) + static_cast<float>(std::min(value, 99)) / 100);
  } else if (rpn == kMpeConfigurationRpn && isMsb && canManage) {
    configureZone(channel, value);
  }
}

// The members of a zone share one range.
void MidiReceiver::setBendRange(int channel, float semitones) {
  const MpeZones& zones = state_.getZones();
  for (int other = 0; other < kMidiChannelCount; ++other) {
    const bool isSameZoneMember = zones.isMember(channel) && zones.isMember(other) &&
                                  zones.findManager(other) == zones.findManager(channel);
    if (other == channel || isSameZoneMember) {
      state_.getControllers(other).bendRange = std::min(semitones, kMaxBendRange);
    }
  }
}

void MidiReceiver::configureZone(int manager, int memberCount) {
  MpeZones zones = state_.getZones();
  zones.configure(manager, memberCount);
  changeZones(zones);
  for (int channel = 0; channel < kMidiChannelCount; ++channel) {
    if (zones.findManager(channel) == manager) {
      state_.getControllers(channel).bendRange.reset();
    }
  }
}

// Stops the notes and resets the controllers of each channel that enters or leaves a zone.
void MidiReceiver::changeZones(const MpeZones& zones) {
  const MpeZones previous = std::exchange(state_.getZones(), zones);
  const auto hasMoved = [&](int channel) {
    return previous.findManager(channel) != zones.findManager(channel);
  };
  voices_.silence([&](const Note& note) { return hasMoved(note.channel); });
  for (int channel = 0; channel < kMidiChannelCount; ++channel) {
    // Turning MPE on or off switches every channel to another set of controllers.
    if (hasMoved(channel) || previous.isEnabled() != zones.isEnabled()) {
      state_.getControllers(channel) = {};
    }
  }
  voices_.releaseUnsustained();
}

void MidiReceiver::resetControllers(int channel) {
  ChannelControllers& controllers = state_.getControllers(channel);
  controllers.bend = 0;
  controllers.pressure = 0;
  controllers.values[kModWheelController] = 0;
  controllers.values[kSustainPedal] = 0;
  controllers.sustainPort.reset();
  rpnSelections_[channel] = {};
}

// The device can no longer lift its pedal, its pressure or its bend.
void MidiReceiver::closePort(int port) {
  voices_.releaseKeys([port](const Note& note) { return note.port == port; });
  for (int channel = 0; channel < kMidiChannelCount; ++channel) {
    ChannelControllers& controllers = state_.getControllers(channel);
    if (controllers.sustainPort == port) {
      controllers.sustainPort.reset();
    }
    if (controllers.bendPort == port) {
      controllers.bend = 0;
    }
    if (controllers.pressurePort == port) {
      controllers.pressure = 0;
    }
  }
  voices_.releaseUnsustained();
}

}  // namespace sirocco
