// The commands that read and write files, and use no instrument.
#include <cstdint>
#include <optional>

#include "binding/Command.h"
#include "io/FileOperations.h"
#include "io/FileStream.h"

namespace sirocco {
namespace command {
namespace {

// JavaScript's Number.MAX_SAFE_INTEGER.
constexpr double kMaxByteOffset = 9007199254740991;

CommandResult convertToWav(CommandCall& call) {
  const std::string path = call["path"].readString();
  const std::string wavPath = call["wavPath"].readString();
  std::optional<double> startSeconds;
  if (!call["startSeconds"].isUndefined()) {
    startSeconds = readStartSeconds(call);
  }
  return call.ifValid([&]() -> CommandResult {
    FileResult<ConversionSource> result = convertFileToWav(path, wavPath, startSeconds);
    if (!result.isOk()) {
      return result.getError();
    }
    const ConversionSource& source = result.getValue();
    return Dynamic::createObject({{"format", source.format},
                                  {"rate", source.sampleRate},
                                  {"channels", source.channelCount},
                                  {"frames", source.frameCount},
                                  {"rms", Dynamic::createArray(source.rms)}});
  });
}

CommandResult measureSection(CommandCall& call) {
  const std::string path = call["path"].readString();
  const double startSeconds = readStartSeconds(call);
  return call.ifValid([&]() -> CommandResult {
    FileResult<SectionOverview> result = measureFileSection(path, startSeconds);
    if (!result.isOk()) {
      return result.getError();
    }
    const SectionOverview& overview = result.getValue();
    return Dynamic::createObject({{"peaks", Dynamic::createArray(overview.peaks)},
                                  {"rms", Dynamic::createArray(overview.rms)},
                                  {"isLastSection", overview.isLastSection},
                                  {"fileSeconds", overview.fileSeconds}});
  });
}

CommandResult trimTake(CommandCall& call) {
  const std::string path = call["path"].readString();
  return call.ifValid([&] { return trimTakeFile(path); });
}

CommandResult hashFile(CommandCall& call) {
  const std::string path = call["path"].readString();
  return call.ifValid([&] { return sirocco::hashFile(path); });
}

CommandResult flushFile(CommandCall& call) {
  const std::string path = call["path"].readString();
  return call.ifValid([&] { return flushToStorage(path) ? FileResult<>() : createWriteError(); });
}

CommandResult appendBase64(CommandCall& call) {
  const std::string sourcePath = call["sourcePath"].readString();
  const std::string targetPath = call["targetPath"].readString();
  return call.ifValid([&] { return appendFileAsBase64(sourcePath, targetPath); });
}

CommandResult extractBase64(CommandCall& call) {
  const std::string sourcePath = call["sourcePath"].readString();
  const auto offset = static_cast<uint64_t>(call["byteOffset"].readNumber(0, kMaxByteOffset));
  const std::string targetPath = call["targetPath"].readString();
  return call.ifValid([&] { return extractBase64ToFile(sourcePath, offset, targetPath); });
}

}  // namespace
}  // namespace command

std::span<const Command> getFileCommands() {
  static const std::vector<Command> commands = {
      {"trimTake", {"path"}, command::trimTake},
      {"convertToWav", {"path", "wavPath", "startSeconds"}, command::convertToWav},
      {"measureSection", {"path", "startSeconds"}, command::measureSection},
      {"hashFile", {"path"}, command::hashFile},
      {"flushFile", {"path"}, command::flushFile},
      {"appendBase64", {"sourcePath", "targetPath"}, command::appendBase64},
      {"extractBase64", {"sourcePath", "byteOffset", "targetPath"}, command::extractBase64},
  };
  return commands;
}

}  // namespace sirocco
