#include "engine/midi/MidiState.h"

namespace sirocco {
namespace {

constexpr float kMemberBendRange = 48;
constexpr float kManagerBendRange = 2;

float resolveBendRange(std::optional<float> rpnRange, float fallback, float pbOverride) {
  return pbOverride > 0 ? pbOverride : rpnRange.value_or(fallback);
}

// General MIDI's curve, 40 log10(value), which puts 64 at -12 dB.
ControllerGains computeControllerGains(const ChannelControllers& controllers) {
  return {controllers.volume * controllers.volume, controllers.expression * controllers.expression};
}

}  // namespace

bool MidiState::isAddressed(int messageChannel, int noteChannel) const {
  return !zones_.isEnabled() || messageChannel == noteChannel ||
         messageChannel == zones_.findManager(noteChannel);
}

void MidiState::setModWheel(float value) {
  for (int channel = 0; channel < kMidiChannelCount; ++channel) {
    if (!zones_.isMember(channel)) {
      getControllers(channel).values[cc::kModWheel] = value;
    }
  }
}

float MidiState::getModWheel() const {
  return getControllers(zones_.getFirstManager()).values[cc::kModWheel];
}

MidiConfiguration MidiState::getConfiguration() const {
  MidiConfiguration configuration{zones_ == MpeZones::createDefault() ? MpeZones() : zones_, {}};
  std::ranges::transform(sets_, configuration.bendRanges.begin(), &ChannelControllers::bendRange);
  return configuration;
}

void MidiState::setBendRanges(const MidiConfiguration& configuration) {
  for (int index = 0; index < kControllerSetCount; ++index) {
    sets_[index].bendRange = configuration.bendRanges[index];
  }
}

Expression MidiState::getExpression(const Note& note, float presetBendRange,
                                    float pbOverride) const {
  Expression expression = getMidiExpression(note, presetBendRange, pbOverride);
  // RPN 0 describes a device's own wheel, so the on-screen one ignores it.
  expression.bendSemitones += pitchWheel_ * resolveBendRange({}, presetBendRange, pbOverride);
  expression.bend = std::clamp(expression.bend + pitchWheel_, -1.0f, 1.0f);
  return expression;
}

ControllerGains MidiState::getGains(const Note& note) const {
  if (!zones_.isMember(getChannel(note))) {
    return computeControllerGains(getControllers(getChannel(note)));
  }
  const ControllerGains member = computeControllerGains(getMemberControllers(note));
  const ControllerGains manager = computeControllerGains(getManagerControllers(note));
  return {member.volume * manager.volume, member.expression * manager.expression};
}

float MidiState::getControllerValue(const Note& note, int controller) const {
  return zones_.isMember(getChannel(note))
             ? std::max(getMemberControllers(note).values[controller],
                        getManagerControllers(note).values[controller])
             : getControllers(getChannel(note)).values[controller];
}

Expression MidiState::getMidiExpression(const Note& note, float presetBendRange,
                                        float pbOverride) const {
  const int channel = getChannel(note);
  if (!zones_.isMember(channel)) {
    const ChannelControllers& own = getControllers(channel);
    const float fallback = zones_.isManager(channel) ? kManagerBendRange : presetBendRange;
    // An override meant for per-note bend would also make the device's pitch wheel that wide.
    const float range =
        resolveBendRange(own.bendRange, fallback, zones_.isEnabled() ? 0 : pbOverride);
    return {own.bend * range, own.bend, std::max(own.pressure, note.pressure), own.timbre};
  }
  const ChannelControllers& member = getMemberControllers(note);
  const ChannelControllers& manager = getManagerControllers(note);
  return {member.bend * resolveBendRange(member.bendRange, kMemberBendRange, pbOverride) +
              manager.bend * resolveBendRange(manager.bendRange, kManagerBendRange, 0),
          std::clamp(member.bend + manager.bend, -1.0f, 1.0f),
          std::min(member.pressure + manager.pressure, 1.0f),
          std::clamp(member.timbre + manager.timbre, -1.0f, 1.0f)};
}

const ChannelControllers& MidiState::getMemberControllers(const Note& note) const {
  return note.isKeyDown ? sets_[note.channel] : note.controllersAtKeyUp;
}

const ChannelControllers& MidiState::getManagerControllers(const Note& note) const {
  return sets_[zones_.findManager(note.channel)];
}

}  // namespace sirocco
