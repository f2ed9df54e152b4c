#include "EngineHost.h"

#include <string>

#include "Imports.h"
#include "binding/EngineCommands.h"
#include "binding/StatusMessages.h"
#include "dsp/Sample.h"
#include "engine/state/StateBlob.h"

namespace sirocco::wasm {

Result EngineHost::runCommand(std::string_view name, const Message& arguments, Message& reply) {
  MessageReader reader(arguments);
  if (name == "prepare") {
    return engine_.prepare(reader.readNumber());
  }
  if (name == "writeSample") {
    return writeSample(reader);
  }
  if (name == "setSample") {
    return setSample(reader.readInt());
  }
  if (name == "restoreState") {
    return restoreState();
  }
  if (name == "removeSample") {
    engine_.setSample(nullptr);
  } else if (name == "releaseSample") {
    samplesByHandle_.erase(reader.readInt());
  } else if (name == "saveState") {
    setReplyBytes(encodeState(engine_.getState(), readWholeInput<uint8_t>()));
  } else if (name == "queueEvent") {
    queueEvent(reader);
  } else if (name == "sendDeviceMidi") {
    engine_.sendMidi(reader.readInt(), readWholeInput<uint8_t>());
  } else if (name == "closeMidiPort") {
    engine_.closeMidiPort(reader.readInt());
  } else if (name == "setHostParameter") {
    const int address = reader.readInt();
    engine_.setHostParameter(address, reader.readFloat());
  } else if (name == "takeHostParameterChanges") {
    reply = describeParameters(engine_.takeHostParameterChanges(), engine_);
  } else if (name == "takeViewParameterChanges") {
    reply = describeParameters(engine_.takeViewParameterChanges(), engine_);
  } else if (name == "takeMpeConfiguration") {
    if (const std::optional<bool> isEnabled = engine_.takeMpeConfiguration()) {
      reply.addNumbers(*isEnabled);
    }
  } else {
    return runEngineCommand(engine_, name, arguments, reply);
  }
  return Result::success();
}

const float* EngineHost::render(int frameCount) {
  output_.resize(2 * static_cast<size_t>(frameCount));
  engine_.render(output_.data(), output_.data() + frameCount, frameCount, events_);
  events_.clear();
  return output_.data();
}

// Copies the input to one part of a sample's storage; the first part allocates the sample.
Result EngineHost::writeSample(MessageReader& reader) {
  std::shared_ptr<Sample>& sample = samplesByHandle_[reader.readInt()];
  const int frameCount = reader.readInt();
  if (!sample) {
    sample = std::make_shared<Sample>(frameCount);
  }
  const std::span<std::byte> storage = sample->getStorage();
  const size_t offset = reader.readInt();
  const auto byteCount = static_cast<size_t>(getInputSize());
  if (offset > storage.size() || byteCount > storage.size() - offset) {
    return Result::failure("writeSample exceeds the sample's storage");
  }
  readInput(0, storage.data() + offset, byteCount);
  return Result::success();
}

Result EngineHost::setSample(int handle) {
  const auto entry = samplesByHandle_.find(handle);
  if (entry == samplesByHandle_.end()) {
    return Result::failure("Unknown sample handle " + std::to_string(handle));
  }
  engine_.setSample(entry->second);
  return Result::success();
}

Result EngineHost::restoreState() {
  const std::vector<uint8_t> blob = readWholeInput<uint8_t>();
  EngineState state;
  std::span<const uint8_t> sampleFile;
  const Result result = decodeState(blob, state, sampleFile);
  return result.isOk() ? engine_.setState(state) : result;
}

// The counterpart of dev/engine/renderEvents.js.
void EngineHost::queueEvent(MessageReader& reader) {
  const std::string type = reader.readString();
  const int frameOffset = reader.readInt();
  if (type == "midi") {
    const int byteCount = reader.readInt();
    const auto readByte = [&reader] { return static_cast<uint8_t>(reader.readInt()); };
    events_.push_back(
        RenderEvent::createMidi(frameOffset, {readByte(), readByte(), readByte()}, byteCount));
  } else if (type == "parameter") {
    const int address = reader.readInt();
    events_.push_back(RenderEvent::createParameter(frameOffset, address, reader.readFloat()));
  } else {
    events_.push_back(RenderEvent::createTransport(
        frameOffset, {reader.readNumber(), reader.readNumber(), reader.readInt() != 0}));
  }
}

}  // namespace sirocco::wasm
