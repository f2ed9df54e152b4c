// The commands that edit and play the engine.
#include <cstdint>

#include "binding/Command.h"
#include "binding/Replies.h"
#include "binding/StateEncoding.h"

namespace sirocco {
namespace command {
namespace {

CommandResult setParam(CommandCall& call) {
  const std::string path = call["path"].readString();
  const std::optional<int> address = findParameterAddress(path);
  const float value =
      address ? call.getArgumentAs("value", path).readValue(kParameters[*address]) : 0;
  return call.withEngine([&](AudioEngine& engine) { return engine.setParam(path, value); });
}

CommandResult setEnvelope(CommandCall& call) {
  const int index = call["index"].readInteger();
  const EnvelopeShape shape = readEnvelopeShape(call["envelope"]);
  const bool isSynced = call["envelope"]["sync"].readBool();
  return call.withEngine([&](AudioEngine& engine) {
    const Result result = engine.setEnvelope(index, shape);
    return result.isOk()
               ? engine.setParam(kParameters[kEnvelopeAddresses[index].sync].path, isSynced ? 1 : 0)
               : result;
  });
}

CommandResult setModSlots(CommandCall& call) {
  const std::vector<ModSlot> modSlots = readModSlots(call["modSlots"]);
  return call.withEngine([&](AudioEngine& engine) { return engine.setModSlots(modSlots); });
}

CommandResult setSettings(CommandCall& call) {
  const Settings settings = readSettings(call["settings"]);
  return call.withEngine([&](AudioEngine& engine) { return engine.setSettings(settings); });
}

CommandResult setTuning(CommandCall& call) {
  std::vector<double> cents;
  if (!call["cents"].isNull()) {
    cents = call["cents"].readArray([](const Argument& offset) { return offset.readNumber(); });
  }
  return call.withEngine([&](AudioEngine& engine) { return engine.setTuning(cents); });
}

CommandResult setViewState(CommandCall& call) {
  const std::string viewState = call["viewState"].readString();
  return call.withEngine([&](AudioEngine& engine) { engine.setViewState(viewState); });
}

CommandResult sendNote(CommandCall& call, decltype(&AudioEngine::noteOn) send) {
  const int note = call["note"].readInteger();
  const int channel = call["channel"].readInteger();
  const int velocity = call["velocity"].readInteger();
  return call.withEngine(
      [&](AudioEngine& engine) { return (engine.*send)(note, channel, velocity); });
}

CommandResult noteOn(CommandCall& call) { return sendNote(call, &AudioEngine::noteOn); }
CommandResult noteOff(CommandCall& call) { return sendNote(call, &AudioEngine::noteOff); }

CommandResult sendMidi(CommandCall& call) {
  const std::vector<std::uint8_t> bytes = call["bytes"].readBytes();
  return call.withEngine([&](AudioEngine& engine) { engine.sendMidi(kControlMidiPort, bytes); });
}

CommandResult panic(CommandCall& call) {
  return call.withEngine([](AudioEngine& engine) { engine.panic(); });
}

CommandResult getGrains(CommandCall& call) {
  return call.withEngine([](AudioEngine& engine) { return encodeGrains(engine.getGrains()); });
}

CommandResult getLfoShape(CommandCall& call) {
  const auto readControl = [&](const char* name) {
    return static_cast<float>(call["lfo"][name].readNumber(0, 1));
  };
  const std::array controls = {readControl("phase"), readControl("shape"), readControl("skew"),
                               readControl("warp")};
  const int pointCount = call["pointCount"].readInteger();
  return call.ifValid([&]() -> CommandResult {
    std::vector<float> points;
    const Result result = sirocco::getLfoShape(controls[0], controls[1], controls[2], controls[3],
                                               pointCount, points);
    return result.isOk() ? CommandResult(Dynamic::createArray(points)) : result;
  });
}

}  // namespace
}  // namespace command

std::span<const Command> getEngineCommands() {
  static const std::vector<Command> commands = {
      {"setParam", {"path", "value"}, command::setParam},
      {"setEnvelope", {"index", "envelope"}, command::setEnvelope},
      {"setModSlots", {"modSlots"}, command::setModSlots},
      {"setSettings", {"settings"}, command::setSettings},
      {"setTuning", {"cents"}, command::setTuning},
      {"setViewState", {"viewState"}, command::setViewState},
      {"noteOn", {"note", "channel", "velocity"}, command::noteOn},
      {"noteOff", {"note", "channel", "velocity"}, command::noteOff},
      {"sendMidi", {"bytes"}, command::sendMidi},
      {"panic", {}, command::panic},
      {"getGrains", {}, command::getGrains},
      {"getLfoShape", {"lfo", "pointCount"}, command::getLfoShape},
  };
  return commands;
}

}  // namespace sirocco
