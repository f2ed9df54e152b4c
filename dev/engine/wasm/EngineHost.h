#pragma once

#include <map>
#include <memory>
#include <string_view>
#include <vector>

#include "binding/Message.h"
#include "engine/AudioEngine.h"

namespace sirocco::wasm {

// Does for the preview and the offline renderer what io/Instrument does on a phone: it owns the
// engine and its samples, and adds a host's commands to the engine's own.
class EngineHost {
 public:
  explicit EngineHost(std::uint32_t seed) : engine_({.seed = seed}) {}

  Result runCommand(std::string_view name, const Message& arguments, Message& reply);

  // Applies the queued events, and returns frameCount left samples followed by the right ones.
  const float* render(int frameCount);

 private:
  Result writeSample(MessageReader& reader);
  Result setSample(int handle);
  Result restoreState();
  void queueEvent(MessageReader& reader);

  AudioEngine engine_;
  std::map<int, std::shared_ptr<Sample>> samplesByHandle_;
  std::vector<RenderEvent> events_;
  std::vector<float> output_;
};

}  // namespace sirocco::wasm
