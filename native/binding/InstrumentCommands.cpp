// The commands that use more of the instrument than its engine.
#include "binding/Command.h"
#include "binding/Replies.h"
#include "binding/SampleReplies.h"
#include "binding/StateEncoding.h"
#include "engine/state/Validation.h"

namespace sirocco {
namespace command {
namespace {

// Null stands for no sample.
SamplePointer readSampleHandle(const Argument& pcm, const SampleHandles& samples) {
  if (pcm.isNull()) {
    return nullptr;
  }
  SamplePointer sample = samples.find(pcm.readInteger());
  if (!sample) {
    pcm.reject("a live sample handle");
  }
  return sample;
}

CommandResult setSound(CommandCall& call) {
  const Argument argument = call["sound"];
  Sound sound;
  sound.patch = readPatch(argument);
  if (!argument["pcm"].isUndefined()) {
    sound.sample = readSampleHandle(argument["pcm"], call.getSamples());
  }
  if (!argument["viewState"].isUndefined()) {
    sound.viewState = argument["viewState"].readString();
  }
  if (!argument["restartsNotes"].isUndefined()) {
    sound.restartsNotes = argument["restartsNotes"].readBool();
  }
  return call.ifValid([&] { return call.getInstrument().setSound(sound); });
}

CommandResult setPendingSound(CommandCall& call) {
  const Argument argument = call["sound"];
  if (argument.isNull()) {
    call.getInstrument().setPendingSound(nullptr);
    return {};
  }
  const auto sound = std::make_shared<const PendingSound>(
      PendingSound{readPatch(argument), argument["viewState"].readString(),
                   openSampleFile(call["path"].readString(), readByteRange(call["base64Range"]))});
  return call.ifValid([&]() -> CommandResult {
    if (!sound->sampleFile) {
      return createOpenError();
    }
    const Result result = validatePatch(sound->patch);
    if (result.isOk()) {
      call.getInstrument().setPendingSound(sound);
    }
    return result;
  });
}

CommandResult decode(CommandCall& call) {
  const std::string path = call["path"].readString();
  const std::optional<ByteRange> base64Range = readByteRange(call["base64Range"]);
  return call.ifValid([&]() -> CommandResult {
    FileResult<SamplePointer> sample = call.getInstrument().loadSampleFile(path, base64Range);
    if (!sample.isOk()) {
      return sample.getError();
    }
    Dynamic reply = encodeSample(sample.getValue()->decoded);
    reply.addField("pcm", call.getSamples().add(sample.getValue()));
    return reply;
  });
}

// The second argument, `rate`, is already part of the handle.
CommandResult setSample(CommandCall& call) {
  const SamplePointer sample = readSampleHandle(call["pcm"], call.getSamples());
  return call.ifValid([&] { call.getInstrument().setSample(sample); });
}

CommandResult releaseSample(CommandCall& call) {
  const int handle = call["pcm"].readInteger();
  return call.ifValid([&] { call.getSamples().release(handle); });
}

CommandResult getWaveform(CommandCall& call) {
  constexpr int kMaxColumnCount = 4096;
  const Argument range = call["range"];
  const double startSeconds = range["startSeconds"].readNumber(0, limits::kMaxSampleSeconds);
  const double endSeconds = range["endSeconds"].readNumber(startSeconds, limits::kMaxSampleSeconds);
  const int columnCount = range["columnCount"].readInteger(1, kMaxColumnCount);
  return call.ifValid([&] {
    const SamplePointer sample = call.getInstrument().getSample();
    return encodeWaveform(sample ? sample->decoded.sample.get() : nullptr, startSeconds, endSeconds,
                          columnCount);
  });
}

CommandResult getStatus(CommandCall& call) {
  return encodeStatus(call.getInstrument().getStatus());
}

CommandResult getInstanceState(CommandCall& call) {
  FileResult<InstanceState> state = call.getInstrument().getInstanceState();
  return state.isOk() ? CommandResult(encodeInstanceState(state.getValue())) : state.getError();
}

CommandResult getMidiInputs(CommandCall& call) {
  return encodeMidiInputs(call.getInstrument().getMidiInputs().getList());
}

CommandResult setDisabledMidiInputs(CommandCall& call) {
  const auto ids = call["ids"].readArray([](const Argument& id) { return id.readString(); });
  return call.ifValid([&] { call.getInstrument().getMidiInputs().setDisabledInputs(ids); });
}

CommandResult startRecording(CommandCall& call) {
  const std::string path = call["path"].readString();
  return call.ifValid([&] { return call.getInstrument().startRecording(path); });
}

CommandResult stopRecording(CommandCall& call) {
  return Dynamic::createObject({{"durationSeconds", call.getInstrument().stopRecording()}});
}

}  // namespace
}  // namespace command

std::span<const Command> getInstrumentCommands() {
  static const std::vector<Command> commands = {
      {"setSound", {"sound"}, command::setSound},
      {"setPendingSound", {"sound", "path", "base64Range"}, command::setPendingSound},
      {"decode", {"path", "base64Range"}, command::decode},
      {"setSample", {"pcm"}, command::setSample},
      {"releaseSample", {"pcm"}, command::releaseSample},
      {"getWaveform", {"range"}, command::getWaveform},
      {"getStatus", {}, command::getStatus},
      {"getInstanceState", {}, command::getInstanceState},
      {"getMidiInputs", {}, command::getMidiInputs},
      {"setDisabledMidiInputs", {"ids"}, command::setDisabledMidiInputs},
      {"startRecording", {"path"}, command::startRecording},
      {"stopRecording", {}, command::stopRecording},
  };
  return commands;
}

}  // namespace sirocco
