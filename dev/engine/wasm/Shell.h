#pragma once

#include <memory>
#include <span>
#include <vector>

#include "binding/Command.h"

namespace sirocco::wasm {

// What the platform code holds on a phone. Each WebAssembly instance has one, and one thread.
struct Shell {
  explicit Shell(InstrumentCoreOptions options);

  InstrumentCore instrument;
  SampleHandles samples;
  // For the next render call.
  std::vector<RenderEvent> renderEvents;
  // Emitted, but not yet taken by JavaScript.
  Dynamic events = Dynamic::createArray();
  // Being copied from the instance that decoded it.
  std::shared_ptr<Sample> importedSample;
};

void createShell(InstrumentCoreOptions options);
Shell& getShell();

// The calls that a host and a platform make, which JavaScript makes in their place.
std::span<const Command> getShellCommands();

}  // namespace sirocco::wasm
