// The commands of the microphone and of Listen.
#include <array>
#include <cmath>

#include "binding/Command.h"
#include "io/FileOperations.h"

namespace sirocco {
namespace command {
namespace {

// Indexed by InputState.
constexpr std::array kInputStateNames = {"closed", "open", "unavailable", "interrupted"};

Dynamic encodeTakeStopReason(TakeStopReason reason) {
  switch (reason) {
    case TakeStopReason::kLimit:
      return "limit";
    case TakeStopReason::kWriteFailed:
      return "writeFailed";
    case TakeStopReason::kInterrupted:
      return "interrupted";
    case TakeStopReason::kNone:
      break;
  }
  return nullptr;
}

CommandResult openInput(CommandCall& call) {
  call.getInstrument().openInput();
  return {};
}

CommandResult closeInput(CommandCall& call) {
  call.getInstrument().closeInput();
  return {};
}

CommandResult getInputStatus(CommandCall& call) {
  const InputStatus status = call.getInstrument().getCapture().getStatus();
  return Dynamic::createObject({
      {"state", kInputStateNames[static_cast<size_t>(status.state)]},
      {"level", status.levels.level},
      {"isClipping", status.levels.isClipping},
      {"isSilent", status.levels.isSilent},
      {"note", status.levels.note},
      {"peaks", Dynamic::createArray(status.levels.peaks)},
      {"rmsLevels", Dynamic::createArray(status.levels.rmsLevels)},
      {"takeSeconds", status.takeSeconds},
      {"stopReason", encodeTakeStopReason(status.stopReason)},
  });
}

CommandResult startTake(CommandCall& call) {
  const std::string path = call["path"].readString();
  return call.ifValid([&] { return call.getInstrument().startTake(path); });
}

CommandResult stopTake(CommandCall& call) {
  return encodeTakeStopReason(call.getInstrument().getCapture().stopTake());
}

CommandResult selectAudition(CommandCall& call) {
  const int playbackId = call["playbackId"].readInteger();
  return call.ifValid([&] { call.getInstrument().getAudition().selectPlayback(playbackId); });
}

// Replies with the time in the file at which the segment ends.
CommandResult queueAuditionSegment(CommandCall& call) {
  const int playbackId = call["playbackId"].readInteger();
  const std::string path = call["path"].readString();
  const AudioSection section = readAudioSection(call);
  return call.ifValid([&]() -> CommandResult {
    InstrumentCore& instrument = call.getInstrument();
    FileResult<AuditionSegment> segment = decodeFileSegment(
        path, section, static_cast<int>(std::lround(instrument.getEngine().getSampleRate())));
    if (!segment.isOk()) {
      return segment.getError();
    }
    return Dynamic(
        instrument.getAudition().queueSegment(playbackId, std::move(segment.getValue())));
  });
}

}  // namespace
}  // namespace command

std::span<const Command> getCaptureCommands() {
  static const std::vector<Command> commands = {
      {"openInput", {}, command::openInput},
      {"closeInput", {}, command::closeInput},
      {"getInputStatus", {}, command::getInputStatus},
      {"startTake", {"path"}, command::startTake},
      {"stopTake", {}, command::stopTake},
      {"selectAudition", {"playbackId"}, command::selectAudition},
      {"queueAuditionSegment",
       {"playbackId", "path", "startSeconds", "durationSeconds"},
       command::queueAuditionSegment},
  };
  return commands;
}

}  // namespace sirocco
