#include "engine/midi/MidiState.h"

namespace sirocco {
namespace {

constexpr float kMemberBendRange = 48;
constexpr float kManagerBendRange = 2;

float resolveBendRange(const ChannelControllers& controllers, float fallback, float pbOverride) {
  return pbOverride > 0 ? pbOverride : controllers.bendRange.value_or(fallback);
}

}  // namespace

bool MidiState::isAddressed(int messageChannel, int noteChannel) const {
  return !zones_.isEnabled() || messageChannel == noteChannel ||
         messageChannel == zones_.findManager(noteChannel);
}

bool MidiState::isSustained(int channel) const {
  const int pedalChannel = zones_.isMember(channel) ? zones_.findManager(channel) : channel;
  return getControllers(pedalChannel).sustainPort.has_value();
}

Expression MidiState::getExpression(const Note& note, float presetBendRange,
                                    float pbOverride) const {
  if (!zones_.isMember(note.channel)) {
    const ChannelControllers& own = getControllers(note.channel);
    const float fallback = zones_.isManager(note.channel) ? kManagerBendRange : presetBendRange;
    // An override meant for per-note bend would also make the pitch wheel that wide.
    const float range = resolveBendRange(own, fallback, zones_.isEnabled() ? 0 : pbOverride);
    return {own.bend * range, own.bend, std::max(own.pressure, note.polyPressure), own.timbre};
  }
  const ChannelControllers& member = getMemberControllers(note);
  const ChannelControllers& manager = channels_[zones_.findManager(note.channel)];
  return {member.bend * resolveBendRange(member, kMemberBendRange, pbOverride) +
              manager.bend * resolveBendRange(manager, kManagerBendRange, 0),
          std::clamp(member.bend + manager.bend, -1.0f, 1.0f),
          std::min(member.pressure + manager.pressure, 1.0f),
          std::clamp(member.timbre + manager.timbre, -1.0f, 1.0f)};
}

float MidiState::getControllerValue(const Note& note, int controller) const {
  const std::uint8_t value =
      zones_.isMember(note.channel)
          ? std::max(getMemberControllers(note).values[controller],
                     channels_[zones_.findManager(note.channel)].values[controller])
          : getControllers(note.channel).values[controller];
  return static_cast<float>(value) / kMaxMidiValue;
}

const ChannelControllers& MidiState::getMemberControllers(const Note& note) const {
  return note.isKeyDown ? channels_[note.channel] : note.controllersAtKeyUp;
}

}  // namespace sirocco
