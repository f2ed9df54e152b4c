// The part of MidiReceiver that registered parameter numbers configure: bend ranges and MPE zones.
#include "engine/midi/MidiReceiver.h"

namespace sirocco {
namespace {

constexpr int kBendRangeRpn = 0;
constexpr int kMpeConfigurationRpn = 6;

}  // namespace

void MidiReceiver::restoreConfiguration(const MidiConfiguration& configuration) {
  const MpeZones zones =
      configuration.zones.isEnabled() ? configuration.zones : MpeZones::createDefault();
  changeZones(settings_.mpe ? zones : MpeZones());
  state_.setBendRanges(configuration);
  for (SourcePorts& sources : sourcePorts_) {
    sources.bendRange.reset();
  }
}

void MidiReceiver::applyParameterNumberMessage(int port, int channel, int controller, int value) {
  switch (controller) {
    case cc::kRpnMsb:
      rpnSelections_[channel].msb = value;
      break;
    case cc::kRpnLsb:
      rpnSelections_[channel].lsb = value;
      break;
    case cc::kNrpnMsb:
    case cc::kNrpnLsb:
      rpnSelections_[channel] = {};
      break;
    case cc::kDataEntryMsb:
    case cc::kDataEntryLsb:
      applyDataEntry(port, channel, controller == cc::kDataEntryMsb, value);
      break;
    default:
      break;
  }
}

void MidiReceiver::applyDataEntry(int port, int channel, bool isMsb, int value) {
  const int rpn = 128 * rpnSelections_[channel].msb + rpnSelections_[channel].lsb;
  const std::optional<float> range = state_.getControllers(channel).bendRange;
  const bool canManage = channel == MpeZones::kLowerManager || channel == MpeZones::kUpperManager;
  if (rpn == kBendRangeRpn && isMsb) {
    setBendRange(port, channel, static_cast<float>(value));
  } else if (rpn == kBendRangeRpn && range) {
    setBendRange(port, channel, std::floor(*range) + static_cast<float>(std::min(value, 99)) / 100);
  } else if (rpn == kMpeConfigurationRpn && isMsb && canManage) {
    configureZone(channel, value);
  }
}

// The members of a zone share one range.
void MidiReceiver::setBendRange(int port, int channel, float semitones) {
  const MpeZones& zones = state_.getZones();
  for (int other = 0; other < kMidiChannelCount; ++other) {
    const bool isMemberOfSameZone = zones.isMember(channel) && zones.isMember(other) &&
                                    zones.findManager(other) == zones.findManager(channel);
    if (other == channel || isMemberOfSameZone) {
      state_.getControllers(other).bendRange =
          std::min(semitones, MidiConfiguration::kMaxBendRange);
      getSourcePorts(other).bendRange = port;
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
  const auto hasChangedZone = [&](int channel) {
    return previous.findManager(channel) != zones.findManager(channel);
  };
  keys_.silence([&](const Note& note) { return !note.isTouch() && hasChangedZone(note.channel); });
  for (int channel = 0; channel < kMidiChannelCount; ++channel) {
    // Turning MPE on or off switches every channel to another set of controllers.
    if (hasChangedZone(channel) || previous.isEnabled() != zones.isEnabled()) {
      state_.getControllers(channel) = {};
      keys_.releasePedals(channel);
    }
  }
}

}  // namespace sirocco
