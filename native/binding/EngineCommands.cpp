#include "binding/EngineCommands.h"

#include <array>
#include <cstdint>
#include <functional>
#include <optional>
#include <string>
#include <vector>

#include "binding/PatchMessages.h"
#include "binding/StatusMessages.h"

namespace sirocco {
namespace {

// A command whose arguments have been read. It runs only if they were complete.
using Command = std::function<Result(AudioEngine&)>;

Command readEdit(std::string_view name, MessageReader& reader) {
  if (name == "setParam") {
    return [path = reader.readString(), value = reader.readNumber()](AudioEngine& engine) {
      return engine.setParam(path, value);
    };
  }
  if (name == "setEnvelope") {
    const int index = reader.readInt();
    return [index, envelope = readEnvelope(reader)](AudioEngine& engine) {
      return engine.setEnvelope(index, envelope);
    };
  }
  if (name == "setModSlots") {
    return
        [slots = readModSlots(reader)](AudioEngine& engine) { return engine.setModSlots(slots); };
  }
  if (name == "setPatch") {
    return [patch = readPatch(reader)](AudioEngine& engine) { return engine.setPatch(patch); };
  }
  if (name == "setSettings") {
    return [settings = readSettings(reader)](AudioEngine& engine) {
      return engine.setSettings(settings);
    };
  }
  if (name == "setTuning") {
    return [cents = reader.readList()](AudioEngine& engine) { return engine.setTuning(cents); };
  }
  if (name == "setViewState") {
    return [viewState = reader.readString()](AudioEngine& engine) {
      engine.setViewState(viewState);
      return Result::success();
    };
  }
  return nullptr;
}

Command readPerformance(std::string_view name, MessageReader& reader) {
  if (name == "noteOn" || name == "noteOff") {
    const int note = reader.readInt();
    const int channel = reader.readInt();
    const int velocity = reader.readInt();
    return [=, isNoteOn = name == "noteOn"](AudioEngine& engine) {
      return isNoteOn ? engine.noteOn(note, channel, velocity)
                      : engine.noteOff(note, channel, velocity);
    };
  }
  if (name == "sendMidi") {
    std::vector<std::uint8_t> bytes(reader.readLength());
    for (std::uint8_t& byte : bytes) {
      byte = static_cast<std::uint8_t>(reader.readInt());
    }
    return [bytes](AudioEngine& engine) {
      engine.sendMidi(kControlMidiPort, bytes);
      return Result::success();
    };
  }
  if (name == "panic") {
    return [](AudioEngine& engine) {
      engine.panic();
      return Result::success();
    };
  }
  return nullptr;
}

std::optional<Message> readSnapshot(std::string_view name, AudioEngine& engine) {
  if (name == "getStatus") {
    return describeStatus(engine.getStatus());
  }
  if (name == "getGrains") {
    return describeGrains(engine.getGrains());
  }
  if (name == "getState") {
    return describeState(engine.getState());
  }
  return std::nullopt;
}

Result computeLfoShape(MessageReader& reader, Message& reply) {
  const auto [phase, shape, skew, warp] =
      std::array{reader.readFloat(), reader.readFloat(), reader.readFloat(), reader.readFloat()};
  std::vector<float> points;
  Result result = getLfoShape(phase, shape, skew, warp, reader.readInt(), points);
  reply.numbers.assign(points.begin(), points.end());
  return result;
}

}  // namespace

Result runEngineCommand(AudioEngine& engine, std::string_view name, const Message& arguments,
                        Message& reply) {
  if (std::optional<Message> snapshot = readSnapshot(name, engine)) {
    reply = std::move(*snapshot);
    return Result::success();
  }
  MessageReader reader(arguments);
  if (name == "getLfoShape") {
    return computeLfoShape(reader, reply);
  }
  Command command = readEdit(name, reader);
  if (!command) {
    command = readPerformance(name, reader);
  }
  if (!command) {
    return Result::failure("Unknown engine command: " + std::string(name));
  }
  if (!reader.isComplete()) {
    return Result::failure("The arguments of " + std::string(name) + " have the wrong length");
  }
  return command(engine);
}

}  // namespace sirocco
