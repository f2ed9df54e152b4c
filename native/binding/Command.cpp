#include "binding/Command.h"

#include <algorithm>
#include <map>

namespace sirocco {
namespace {

std::map<std::string_view, const Command*> createCommandTable() {
  std::map<std::string_view, const Command*> table;
  for (const auto commands : {getEngineCommands(), getTouchCommands(), getInstrumentCommands(),
                              getCaptureCommands(), getFileCommands()}) {
    for (const Command& command : commands) {
      table[command.name] = &command;
    }
  }
  return table;
}

}  // namespace

CommandResult::CommandResult(const Result& result) {
  if (!result.isOk()) {
    error = CommandError{result.getMessage(), "", ""};
  }
}

CommandResult::CommandResult(const FileError& fileError)
    : error(CommandError{fileError.getMessage(), fileError.getCodeName(), fileError.detail}) {}

Argument CommandCall::operator[](std::string_view parameterName) {
  return getArgumentAs(parameterName, std::string(parameterName));
}

Argument CommandCall::getArgumentAs(std::string_view parameterName, std::string name) {
  const auto& names = command_.parameterNames;
  const size_t index = std::ranges::find(names, parameterName) - names.begin();
  return {arguments_.getItem(index), std::move(name), status_};
}

std::optional<ByteRange> readByteRange(const Argument& range) {
  if (range.isUndefined() || range.isNull()) {
    return std::nullopt;
  }
  return ByteRange{static_cast<uint64_t>(range["offset"].readInteger(0)),
                   static_cast<uint64_t>(range["length"].readInteger(0))};
}

double readStartSeconds(CommandCall& call) {
  constexpr double kMaxStartSeconds = 1e7;
  return call["startSeconds"].readNumber(0, kMaxStartSeconds);
}

AudioSection readAudioSection(CommandCall& call) {
  return {readStartSeconds(call), call["durationSeconds"].readNumber(0, limits::kMaxSampleSeconds)};
}

CommandResult runCommand(std::string_view name, const Dynamic& arguments,
                         InstrumentCore& instrument, SampleHandles& samples) {
  static const auto table = createCommandTable();
  const auto entry = table.find(name);
  if (entry == table.end()) {
    return Result::failure("Unknown command: " + std::string(name));
  }
  CommandCall call(*entry->second, arguments, instrument, samples);
  return entry->second->function(call);
}

}  // namespace sirocco
