#pragma once

#include <optional>
#include <span>
#include <string>
#include <string_view>
#include <utility>
#include <vector>

#include "binding/Argument.h"
#include "binding/SampleHandles.h"
#include "io/InstrumentCore.h"

// The calls that JavaScript makes. Any thread but the audio thread.
namespace sirocco {

// The fields of the JavaScript error. One that has a `code` is worded for the user.
struct CommandError {
  std::string message;
  std::string code;
  std::string detail;
};

struct CommandResult {
  CommandResult() = default;
  CommandResult(Dynamic reply) : value(std::move(reply)) {}
  CommandResult(const Result& result);
  CommandResult(const FileError& fileError);

  template <typename Value>
  CommandResult(FileResult<Value> result) {
    if (!result.isOk()) {
      *this = result.getError();
    } else if constexpr (!std::is_same_v<Value, std::monostate>) {
      value = std::move(result.getValue());
    }
  }

  Dynamic value;
  std::optional<CommandError> error;
};

class CommandCall;

struct Command {
  std::string_view name;
  std::vector<std::string_view> parameterNames;
  // Reads all of its arguments, then acts through CommandCall::ifValid or withEngine.
  CommandResult (*function)(CommandCall&);
};

// One call's arguments, and what it may act on.
class CommandCall {
 public:
  CommandCall(const Command& command, const Dynamic& arguments, InstrumentCore& instrument,
              SampleHandles& samples)
      : command_(command), arguments_(arguments), instrument_(instrument), samples_(samples) {}

  Argument operator[](std::string_view parameterName);
  // Reads the argument under another name, for its failure message.
  Argument getArgumentAs(std::string_view parameterName, std::string name);

  InstrumentCore& getInstrument() { return instrument_; }
  SampleHandles& getSamples() { return samples_; }

  // Runs `action()` unless an argument was invalid. It returns void, or any type that converts to
  // CommandResult.
  template <typename Action>
  CommandResult ifValid(Action action) {
    if (!status_.isOk()) {
      return status_;
    }
    if constexpr (std::is_void_v<decltype(action())>) {
      action();
      return {};
    } else {
      return action();
    }
  }

  // The same for `action(AudioEngine&)`.
  template <typename Action>
  CommandResult withEngine(Action action) {
    return ifValid([&] { return instrument_.withEngine(action); });
  }

 private:
  const Command& command_;
  const Dynamic& arguments_;
  InstrumentCore& instrument_;
  SampleHandles& samples_;
  Result status_ = Result::success();
};

// The parts of the command table. A file command uses only its arguments, which are paths.
std::span<const Command> getEngineCommands();
std::span<const Command> getTouchCommands();
std::span<const Command> getInstrumentCommands();
std::span<const Command> getCaptureCommands();
std::span<const Command> getFileCommands();

// Reads `{offset, length}`, or nothing from an omitted argument.
std::optional<ByteRange> readByteRange(const Argument& range);

// Read the arguments `startSeconds` and `durationSeconds`, or the first alone.
AudioSection readAudioSection(CommandCall& call);
double readStartSeconds(CommandCall& call);

// `arguments` is an array. An unknown name or an invalid argument fails and changes nothing.
CommandResult runCommand(std::string_view name, const Dynamic& arguments,
                         InstrumentCore& instrument, SampleHandles& samples);

}  // namespace sirocco
