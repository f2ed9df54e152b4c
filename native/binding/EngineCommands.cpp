#include "binding/EngineCommands.h"

#include <algorithm>
#include <array>
#include <cstdint>
#include <functional>
#include <span>
#include <string>
#include <tuple>
#include <type_traits>
#include <vector>

#include "binding/PatchMessages.h"
#include "binding/StatusMessages.h"

namespace sirocco {
namespace {

struct CommandContext {
  AudioEngine& engine;
  MessageReader reader;
  Message& reply;

  // Calls `function` with `arguments`, provided that reading them consumed the whole message.
  // Callers build the tuple with braces, which evaluate the reads from left to right.
  template <typename Function, typename... Arguments>
  Result call(Function function, const std::tuple<Arguments...>& arguments) {
    if (!reader.isComplete()) {
      return Result::failure("The command's arguments have the wrong length");
    }
    const auto invoke = [&] { return std::apply(std::bind_front(function, &engine), arguments); };
    if constexpr (std::is_void_v<decltype(invoke())>) {
      invoke();
      return Result::success();
    } else {
      return invoke();
    }
  }

  Result respond(Message message) {
    reply = std::move(message);
    return Result::success();
  }
};

Result sendMidiCommand(CommandContext& context) {
  std::vector<std::uint8_t> bytes(context.reader.readLength());
  for (std::uint8_t& byte : bytes) {
    byte = static_cast<std::uint8_t>(context.reader.readInt());
  }
  return context.call(&AudioEngine::sendMidi, std::tuple{kControlMidiPort, bytes, 0U});
}

Result getGrainsCommand(CommandContext& context) {
  const GrainSnapshot grains = context.engine.getGrains();
  const int valueCount = grains.grainCount * GrainSnapshot::kValuesPerGrain;
  return context.respond({{grains.values.begin(), grains.values.begin() + valueCount}, {}});
}

Result getLfoShapeCommand(CommandContext& context) {
  MessageReader& reader = context.reader;
  const auto [phase, shape, skew, warp] =
      std::array{reader.readFloat(), reader.readFloat(), reader.readFloat(), reader.readFloat()};
  std::vector<float> points;
  Result result = getLfoShape(phase, shape, skew, warp, reader.readInt(), points);
  context.reply.numbers.assign(points.begin(), points.end());
  return result;
}

}  // namespace

Result runEngineCommand(AudioEngine& engine, std::string_view name, const Message& arguments,
                        Message& reply) {
  CommandContext context{engine, MessageReader(arguments), reply};
  MessageReader& reader = context.reader;
  if (name == "setParam") {
    return context.call(&AudioEngine::setParam,
                        std::tuple{reader.readString(), reader.readNumber()});
  }
  if (name == "setEnvelope") {
    return context.call(&AudioEngine::setEnvelope,
                        std::tuple{reader.readInt(), readEnvelope(reader)});
  }
  if (name == "setModSlots") {
    return context.call(&AudioEngine::setModSlots, std::tuple{readModSlots(reader)});
  }
  if (name == "setPatch") {
    return context.call(&AudioEngine::setPatch, std::tuple{readPatch(reader)});
  }
  if (name == "setSettings") {
    return context.call(&AudioEngine::setSettings, std::tuple{readSettings(reader)});
  }
  if (name == "setTuning") {
    return context.call(&AudioEngine::setTuning, std::tuple{reader.readList()});
  }
  if (name == "setViewState") {
    return context.call(&AudioEngine::setViewState, std::tuple{reader.readString()});
  }
  if (name == "noteOn" || name == "noteOff") {
    return context.call(name == "noteOn" ? &AudioEngine::noteOn : &AudioEngine::noteOff,
                        std::tuple{reader.readInt(), reader.readInt(), reader.readInt()});
  }
  if (name == "sendMidi") {
    return sendMidiCommand(context);
  }
  if (name == "panic") {
    return context.call(&AudioEngine::panic, std::tuple{});
  }
  if (name == "getStatus") {
    return context.respond(describeStatus(engine.getStatus()));
  }
  if (name == "getGrains") {
    return getGrainsCommand(context);
  }
  if (name == "getLfoShape") {
    return getLfoShapeCommand(context);
  }
  if (name == "getState") {
    return context.respond(describeState(engine.getState()));
  }
  return Result::failure("Unknown engine command: " + std::string(name));
}

}  // namespace sirocco
