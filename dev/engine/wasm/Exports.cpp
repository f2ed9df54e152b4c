// The entry points of the WebAssembly module. For each call, dev/engine/instantiateWasm.js fills
// the arguments, whose last string is the command name, and receives the reply through imports.
#include <optional>
#include <string>
#include <utility>

#include "EngineHost.h"
#include "FileCommands.h"
#include "Imports.h"

#define SIROCCO_EXPORT(name) __attribute__((export_name(name)))

namespace sirocco::wasm {
namespace {

// Each WebAssembly instance has its own memory, and so its own copy of these.
Message pendingArguments;
std::optional<EngineHost> engineHost;

std::string takeCommandName() {
  std::string name = std::move(pendingArguments.strings.back());
  pendingArguments.strings.pop_back();
  return name;
}

void sendReply(const Message& reply) {
  setReplyNumbers(reply.numbers.data(), reply.numbers.size());
  for (const std::string& text : reply.strings) {
    addReplyString(text.data(), text.size());
  }
}

}  // namespace

SIROCCO_EXPORT("createEngine") void createEngine(std::uint32_t seed) { engineHost.emplace(seed); }

SIROCCO_EXPORT("render") const float* render(int frameCount) {
  return engineHost->render(frameCount);
}

SIROCCO_EXPORT("beginArguments") double* beginArguments(size_t numberCount) {
  pendingArguments.strings.clear();
  pendingArguments.numbers.resize(numberCount);
  return pendingArguments.numbers.data();
}

SIROCCO_EXPORT("addArgumentString") char* addArgumentString(size_t byteCount) {
  return pendingArguments.strings.emplace_back(byteCount, '\0').data();
}

// On failure, returns false and replies with the error's message.
SIROCCO_EXPORT("runEngineCommand") bool runPendingEngineCommand() {
  const std::string name = takeCommandName();
  Message reply;
  const Result result = engineHost->runCommand(name, pendingArguments, reply);
  sendReply(result.isOk() ? reply : Message{{}, {result.getMessage()}});
  return result.isOk();
}

// On failure, returns false and replies with the error's message, code and detail.
SIROCCO_EXPORT("runFileCommand") bool runPendingFileCommand() {
  const std::string name = takeCommandName();
  FileResult<Message> result = runFileCommand(name, pendingArguments);
  if (result.isOk()) {
    sendReply(result.getValue());
  } else {
    const FileError& error = result.getError();
    sendReply({{}, {error.getMessage(), error.getCodeName(), error.detail}});
  }
  return result.isOk();
}

}  // namespace sirocco::wasm
