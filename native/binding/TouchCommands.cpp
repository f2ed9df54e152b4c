// The commands of the on-screen keys, surface, wheels and Hold button.
#include "binding/Command.h"

namespace sirocco {
namespace command {
namespace {

int readTouchId(CommandCall& call) { return call["id"].readInteger(0); }

Touch readTouch(CommandCall& call) {
  const auto readFraction = [&](const char* name) -> std::optional<float> {
    const Argument field = call["touch"][name];
    if (field.isUndefined() || field.isNull()) {
      return std::nullopt;
    }
    return static_cast<float>(field.readNumber(0, 1));
  };
  Touch touch;
  touch.id = readTouchId(call);
  touch.note = static_cast<float>(call["touch"]["note"].readNumber(0, kMidiNoteCount - 1));
  touch.position = readFraction("position");
  touch.pressure = readFraction("pressure").value_or(touch.pressure);
  touch.velocity = readFraction("velocity").value_or(touch.velocity);
  return touch;
}

CommandResult startTouch(CommandCall& call) {
  const Touch touch = readTouch(call);
  return call.withEngine([&](AudioEngine& engine) { return engine.startTouch(touch); });
}

CommandResult moveTouch(CommandCall& call) {
  const Touch touch = readTouch(call);
  return call.withEngine([&](AudioEngine& engine) { return engine.moveTouch(touch); });
}

CommandResult endTouch(CommandCall& call) {
  const int id = readTouchId(call);
  return call.withEngine([&](AudioEngine& engine) { engine.endTouch(id); });
}

CommandResult cancelTouch(CommandCall& call) {
  const int id = readTouchId(call);
  return call.withEngine([&](AudioEngine& engine) { engine.cancelTouch(id); });
}

CommandResult setHold(CommandCall& call) {
  const bool isOn = call["isOn"].readBool();
  return call.withEngine([&](AudioEngine& engine) { engine.setHold(isOn); });
}

CommandResult setPitchWheel(CommandCall& call) {
  const auto bend = static_cast<float>(call["bend"].readNumber(-1, 1));
  return call.withEngine([&](AudioEngine& engine) { return engine.setPitchWheel(bend); });
}

CommandResult setModWheel(CommandCall& call) {
  const auto value = static_cast<float>(call["value"].readNumber(0, 1));
  return call.withEngine([&](AudioEngine& engine) { return engine.setModWheel(value); });
}

CommandResult releaseViewControls(CommandCall& call) {
  return call.withEngine([](AudioEngine& engine) { engine.releaseViewControls(); });
}

}  // namespace
}  // namespace command

std::span<const Command> getTouchCommands() {
  static const std::vector<Command> commands = {
      {"startTouch", {"id", "touch"}, command::startTouch},
      {"moveTouch", {"id", "touch"}, command::moveTouch},
      {"endTouch", {"id"}, command::endTouch},
      {"cancelTouch", {"id"}, command::cancelTouch},
      {"setHold", {"isOn"}, command::setHold},
      {"setPitchWheel", {"bend"}, command::setPitchWheel},
      {"setModWheel", {"value"}, command::setModWheel},
      {"releaseViewControls", {}, command::releaseViewControls},
  };
  return commands;
}

}  // namespace sirocco
