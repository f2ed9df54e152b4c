#include "Shell.h"

#include <algorithm>
#include <cstring>
#include <optional>
#include <utility>

#include "Imports.h"
#include "binding/Replies.h"
#include "binding/SampleReplies.h"
#include "dsp/Limiter.h"
#include "io/FileOperations.h"
#include "io/codec/WavWriter.h"

namespace sirocco::wasm {
namespace {

std::unique_ptr<Shell> shell;

// JavaScript's Uint8Array arrives as a string.
std::span<const uint8_t> viewBytes(const std::string& text) {
  return {reinterpret_cast<const uint8_t*>(text.data()), text.size()};
}

// So does its Float32Array.
std::vector<float> readFloats(const Argument& argument) {
  const std::string bytes = argument.readString();
  std::vector<float> values(bytes.size() / sizeof(float));
  std::memcpy(values.data(), bytes.data(), values.size() * sizeof(float));
  return values;
}

Dynamic replyWithBytes(std::span<const std::byte> bytes, Dynamic reply = Dynamic::createObject()) {
  setReplyBytes(bytes.data(), bytes.size());
  return reply;
}

ParameterChange readParameterChange(CommandCall& call) {
  const std::string path = call["path"].readString();
  const std::optional<int> address = findParameterAddress(path);
  if (!address) {
    call["path"].reject("a host parameter");
    return {};
  }
  return {*address, call.getArgumentAs("value", path).readValue(kParameters[*address])};
}

CommandResult queueEvent(CommandCall& call, const RenderEvent& event) {
  return call.ifValid([&] { shell->renderEvents.push_back(event); });
}

CommandResult queueMidi(CommandCall& call) {
  const std::vector<uint8_t> bytes = call["bytes"].readBytes();
  const int frameOffset = call["frameOffset"].readInteger();
  return call.ifValid([&] {
    std::array<uint8_t, 3> chunk{};
    for (size_t start = 0; start < bytes.size(); start += chunk.size()) {
      const auto byteCount = static_cast<int>(std::min(chunk.size(), bytes.size() - start));
      std::copy_n(&bytes[start], byteCount, chunk.begin());
      shell->renderEvents.push_back(RenderEvent::createMidi(frameOffset, chunk, byteCount));
    }
  });
}

CommandResult queueParameter(CommandCall& call) {
  const auto [address, value] = readParameterChange(call);
  return queueEvent(
      call, RenderEvent::createParameter(call["frameOffset"].readInteger(), address, value));
}

CommandResult queueTransport(CommandCall& call) {
  const Argument transport = call["transport"];
  return queueEvent(call, RenderEvent::createTransport(call["frameOffset"].readInteger(),
                                                       {transport["tempoBpm"].readNumber(),
                                                        transport["beatPosition"].readNumber(),
                                                        transport["isPlaying"].readBool()}));
}

CommandResult setHostParameter(CommandCall& call) {
  const ParameterChange change = readParameterChange(call);
  return call.withEngine(
      [&](AudioEngine& engine) { engine.setHostParameter(change.address, change.value); });
}

CommandResult prepare(CommandCall& call) {
  const double sampleRate = call["sampleRate"].readNumber();
  return call.ifValid([&] { return shell->instrument.prepare(sampleRate); });
}

CommandResult getLatencyFrames(CommandCall& call) {
  const double sampleRate = call["sampleRate"].readNumber();
  return call.ifValid([&] { return Dynamic(Limiter::getLatencyFrames(sampleRate)); });
}

CommandResult runHousekeeping(CommandCall& call) {
  const double elapsedSeconds = call["elapsedSeconds"].readNumber();
  return call.ifValid([&] {
    shell->instrument.runHousekeeping(elapsedSeconds);
    return std::exchange(shell->events, Dynamic::createArray());
  });
}

CommandResult saveState(CommandCall&) {
  const std::vector<uint8_t> blob = shell->instrument.saveState();
  return replyWithBytes(std::as_bytes(std::span(blob)));
}

CommandResult restoreState(CommandCall& call) {
  const std::string blob = call["blob"].readString();
  return call.ifValid([&] { return shell->instrument.restoreState(viewBytes(blob)); });
}

CommandResult sendDeviceMidi(CommandCall& call) {
  const int port = call["port"].readInteger();
  const std::vector<uint8_t> bytes = call["bytes"].readBytes();
  return call.withEngine([&](AudioEngine& engine) { engine.sendMidi(port, bytes); });
}

CommandResult closeMidiPort(CommandCall& call) {
  const int port = call["port"].readInteger();
  return call.withEngine([&](AudioEngine& engine) { engine.closeMidiPort(port); });
}

CommandResult setMidiPermission(CommandCall& call) {
  const auto permission =
      call["isGranted"].readBool() ? MidiPermission::kGranted : MidiPermission::kDenied;
  return call.ifValid([&] { shell->instrument.getMidiInputs().setPermission(permission); });
}

CommandResult addMidiInput(CommandCall& call) {
  const std::string id = call["id"].readString();
  const std::string name = call["name"].readString();
  return call.ifValid([&] { shell->instrument.getMidiInputs().addInput(id, name); });
}

CommandResult removeMidiInput(CommandCall& call) {
  const std::string id = call["id"].readString();
  return call.ifValid([&] { shell->instrument.getMidiInputs().removeInput(id); });
}

CommandResult receiveMidi(CommandCall& call) {
  const std::string id = call["id"].readString();
  const std::vector<uint8_t> bytes = call["bytes"].readBytes();
  return call.ifValid([&] { shell->instrument.getMidiInputs().receive(id, bytes); });
}

// `frames` is interleaved stereo floats.
CommandResult encodeWav(CommandCall& call) {
  const auto sampleRate = static_cast<uint32_t>(call["sampleRate"].readNumber(1, UINT32_MAX));
  const std::vector<float> frames = readFloats(call["frames"]);
  return call.ifValid([&]() -> CommandResult {
    MemorySink sink;
    if (!WavWriter(sink, {sampleRate}).appendFrames(frames)) {
      return createWriteError();
    }
    return replyWithBytes(std::as_bytes(std::span(sink.getBytes())));
  });
}

CommandResult listFileCommands(CommandCall&) {
  return Dynamic::createArray(getFileCommands(),
                              [](const Command& command) { return std::string(command.name); });
}

// An AudioWorklet cannot wait for a decoder, so a Worker's instance exports the sample.
CommandResult exportSample(CommandCall& call) {
  FileResult<SamplePointer> result =
      loadSampleFile(call["path"].readString(), readByteRange(call["base64Range"]));
  if (!result.isOk()) {
    return result.getError();
  }
  const DecodedSample& decoded = result.getValue()->decoded;
  return replyWithBytes(decoded.sample->getStorage(),
                        Dynamic::createObject({{"description", encodeSample(decoded)},
                                               {"frameCount", decoded.sample->getFrameCount()}}));
}

CommandResult importSampleChunk(CommandCall& call) {
  const int frameCount = call["frameCount"].readInteger(1);
  const size_t offset = call["offset"].readInteger(0);
  const std::string bytes = call["bytes"].readString();
  return call.ifValid([&] {
    if (offset == 0) {
      shell->importedSample = std::make_shared<Sample>(frameCount);
    }
    const std::span<std::byte> storage = shell->importedSample->getStorage();
    if (offset + bytes.size() > storage.size()) {
      return Result::failure("offset and bytes exceed the sample's storage");
    }
    std::memcpy(&storage[offset], bytes.data(), bytes.size());
    return Result::success();
  });
}

// Returns the handle of the imported sample, whose encoded file is at `path`.
CommandResult finishSampleImport(CommandCall& call) {
  const Argument description = call["description"];
  const SampleFileInfo info = {
      .format = description["format"].readString(),
      .sha256 = description["sha256"].readString(),
      .sampleRate = description["rate"].readNumber(),
      .channelCount = static_cast<uint32_t>(description["channels"].readInteger(0)),
      .frameCount = static_cast<uint64_t>(description["frames"].readInteger(0)),
      .rms = {description["rms"].getElement(0).readNumber(),
              description["rms"].getElement(1).readNumber()}};
  const std::string path = call["path"].readString();
  const std::optional<ByteRange> base64Range = readByteRange(call["base64Range"]);
  return call.ifValid([&] {
    return Dynamic(shell->samples.add(std::make_shared<const LoadedSample>(LoadedSample{
        {std::move(shell->importedSample), info}, openSampleFile(path, base64Range)})));
  });
}

// Listen's segments cross from the Worker in the same way.
CommandResult exportAuditionSegment(CommandCall& call) {
  const std::string path = call["path"].readString();
  const AudioSection section = readAudioSection(call);
  const int sampleRate = call["sampleRate"].readInteger(1);
  return call.ifValid([&]() -> CommandResult {
    FileResult<AuditionSegment> segment = decodeFileSegment(path, section, sampleRate);
    if (!segment.isOk()) {
      return segment.getError();
    }
    return replyWithBytes(std::as_bytes(std::span(segment.getValue().samples)));
  });
}

CommandResult importAuditionSegment(CommandCall& call) {
  const int playbackId = call["playbackId"].readInteger();
  AuditionSegment segment{call["startSeconds"].readNumber(), call["sampleRate"].readInteger(1),
                          readFloats(call["frames"])};
  return call.ifValid([&] {
    return Dynamic(shell->instrument.getAudition().queueSegment(playbackId, std::move(segment)));
  });
}

CommandResult beginInput(CommandCall& call) {
  const double sampleRate = call["sampleRate"].readNumber(1);
  return call.ifValid([&] { shell->instrument.getCapture().beginStream(sampleRate); });
}

CommandResult pushInput(CommandCall& call) {
  const std::vector<float> frames = readFloats(call["frames"]);
  return call.ifValid([&] { shell->instrument.getCapture().pushFrames(frames); });
}

}  // namespace

Shell::Shell(InstrumentCoreOptions options) : instrument(std::move(options)) {
  instrument.getEvents().addListener(
      [this](const InstrumentEvent& event) { events.append(encodeEvent(event)); });
}

void createShell(InstrumentCoreOptions options) {
  shell = std::make_unique<Shell>(std::move(options));
}
Shell& getShell() { return *shell; }

std::span<const Command> getShellCommands() {
  static const std::vector<Command> commands = {
      {"queueMidi", {"bytes", "frameOffset"}, queueMidi},
      {"queueParameter", {"path", "value", "frameOffset"}, queueParameter},
      {"queueTransport", {"transport", "frameOffset"}, queueTransport},
      {"setHostParameter", {"path", "value"}, setHostParameter},
      {"prepare", {"sampleRate"}, prepare},
      {"getLatencyFrames", {"sampleRate"}, getLatencyFrames},
      {"runHousekeeping", {"elapsedSeconds"}, runHousekeeping},
      {"saveState", {}, saveState},
      {"restoreState", {"blob"}, restoreState},
      {"sendDeviceMidi", {"port", "bytes"}, sendDeviceMidi},
      {"closeMidiPort", {"port"}, closeMidiPort},
      {"setMidiPermission", {"isGranted"}, setMidiPermission},
      {"addMidiInput", {"id", "name"}, addMidiInput},
      {"removeMidiInput", {"id"}, removeMidiInput},
      {"receiveMidi", {"id", "bytes"}, receiveMidi},
      {"encodeWav", {"sampleRate", "frames"}, encodeWav},
      {"listFileCommands", {}, listFileCommands},
      {"exportSample", {"path", "base64Range"}, exportSample},
      {"importSampleChunk", {"frameCount", "offset", "bytes"}, importSampleChunk},
      {"finishSampleImport", {"path", "base64Range", "description"}, finishSampleImport},
      {"exportAuditionSegment",
       {"path", "startSeconds", "durationSeconds", "sampleRate"},
       exportAuditionSegment},
      {"importAuditionSegment",
       {"playbackId", "startSeconds", "sampleRate", "frames"},
       importAuditionSegment},
      {"beginInput", {"sampleRate"}, beginInput},
      {"pushInput", {"frames"}, pushInput},
  };
  return commands;
}

}  // namespace sirocco::wasm
