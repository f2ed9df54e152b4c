// The entry points of the WebAssembly module. dev/engine/instantiateWasm.js builds each call's
// values on a stack: an array or an object replaces the items that were pushed before it.
#include <algorithm>
#include <string>
#include <utility>
#include <vector>

#include "Imports.h"
#include "Shell.h"

#define SIROCCO_EXPORT(name) __attribute__((export_name(name)))

namespace sirocco::wasm {
namespace {

std::vector<Dynamic> valueStack;
std::string stringBuffer;
std::vector<float> renderOutput;

Dynamic popValue() {
  Dynamic value = std::move(valueStack.back());
  valueStack.pop_back();
  return value;
}

void pushReply(const Dynamic& value) {
  const std::vector<Dynamic>& items = value.getItems();
  if (value.getType() == Dynamic::Type::kString) {
    pushReplyString(value.getString().data(), value.getString().size());
  } else if (value.getType() == Dynamic::Type::kArray) {
    std::ranges::for_each(items, pushReply);
    pushReplyArray(items.size());
  } else if (value.getType() == Dynamic::Type::kObject) {
    for (size_t index = 0; index < items.size(); ++index) {
      pushReplyString(value.getKeys()[index].data(), value.getKeys()[index].size());
      pushReply(items[index]);
    }
    pushReplyObject(items.size());
  } else {
    pushReplyScalar(static_cast<int>(value.getType()), value.getNumber());
  }
}

CommandResult runShellOrViewCommand(std::string_view name, const Dynamic& arguments) {
  Shell& shell = getShell();
  const auto commands = getShellCommands();
  const auto command = std::ranges::find(commands, name, &Command::name);
  if (command == commands.end()) {
    return runCommand(name, arguments, shell.instrument, shell.samples);
  }
  CommandCall call(*command, arguments, shell.instrument, shell.samples);
  return command->function(call);
}

}  // namespace

SIROCCO_EXPORT("pushUndefined") void pushUndefined() { valueStack.emplace_back(); }
SIROCCO_EXPORT("pushNull") void pushNull() { valueStack.emplace_back(nullptr); }
SIROCCO_EXPORT("pushBool") void pushBool(bool value) { valueStack.emplace_back(value); }
SIROCCO_EXPORT("pushNumber") void pushNumber(double value) { valueStack.emplace_back(value); }

// Returns the memory to fill before pushString.
SIROCCO_EXPORT("allocateString") char* allocateString(size_t byteCount) {
  stringBuffer.resize(byteCount);
  return stringBuffer.data();
}

SIROCCO_EXPORT("pushString") void pushString() {
  valueStack.emplace_back(std::exchange(stringBuffer, {}));
}

SIROCCO_EXPORT("pushArray") void pushArray(size_t length) {
  const size_t start = valueStack.size() - length;
  Dynamic array = Dynamic::createArray();
  for (size_t index = start; index < valueStack.size(); ++index) {
    array.append(std::move(valueStack[index]));
  }
  valueStack.resize(start);
  valueStack.push_back(std::move(array));
}

// Each field was pushed as its key, then its value.
SIROCCO_EXPORT("pushObject") void pushObject(size_t fieldCount) {
  Dynamic object = Dynamic::createObject();
  for (size_t field = 0; field < fieldCount; ++field) {
    Dynamic value = popValue();
    object.addField(popValue().getString(), std::move(value));
  }
  valueStack.push_back(std::move(object));
}

// Pops the samples directory.
SIROCCO_EXPORT("createInstrument") void createInstrument(bool isPlugin, std::uint32_t seed) {
  createShell({.samplesDirectory = popValue().getString(), .isPlugin = isPlugin, .seed = seed});
}

// Pops the arguments and the name. Replies with the result, or returns false and with the error.
SIROCCO_EXPORT("runCommand") bool runPushedCommand() {
  const Dynamic arguments = popValue();
  const CommandResult result = runShellOrViewCommand(popValue().getString(), arguments);
  if (const auto& error = result.error) {
    pushReply(Dynamic::createObject(
        {{"message", error->message}, {"code", error->code}, {"detail", error->detail}}));
    return false;
  }
  pushReply(result.value);
  return true;
}

// Applies the queued events, and returns frameCount left samples followed by the right ones.
SIROCCO_EXPORT("render") const float* render(int frameCount) {
  Shell& shell = getShell();
  renderOutput.resize(2 * static_cast<size_t>(frameCount));
  float* left = renderOutput.data();
  shell.instrument.render(left, left + frameCount, frameCount, shell.renderEvents);
  shell.renderEvents.clear();
  return left;
}

}  // namespace sirocco::wasm
