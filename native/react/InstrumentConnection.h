#pragma once

#include <memory>
#include <optional>
#include <span>
#include <string>

#include "io/Instrument.h"
#include "react/JsPromise.h"

namespace sirocco {

// The object that `AudioEngine.connect(instanceId)` returns; see docs/audio-engine-api.md.
// The host owns the instrument and may destroy it while its view still runs. From then on promises
// reject, and synchronous commands run on a core that never renders, so each still returns its
// usual type. JavaScript thread.
class InstrumentConnection {
 public:
  static jsi::Value createJsModule(jsi::Runtime& runtime, const std::string& instanceId,
                                   JsInvoker invoker);

  InstrumentConnection(jsi::Runtime& runtime, const std::string& instanceId, JsInvoker invoker);
  // Any thread but the audio thread: the garbage collector calls it.
  ~InstrumentConnection();
  InstrumentConnection(const InstrumentConnection&) = delete;
  InstrumentConnection& operator=(const InstrumentConnection&) = delete;

 private:
  using Arguments = std::span<const jsi::Value>;

  // Both take a command's name and an array of its arguments. The second returns a promise, and
  // runs the command on the instrument's loader thread.
  jsi::Value runCommand(Arguments arguments);
  jsi::Value postCommand(Arguments arguments);
  jsi::Value setListener(Arguments arguments);
  jsi::Value startAudio(Arguments arguments);

  InstrumentCore& getDetachedCore();
  void removeListener();

  jsi::Runtime& runtime_;
  JsInvoker invoker_;
  std::weak_ptr<Instrument> instrument_;
  // Null until a command finds no instrument.
  std::unique_ptr<InstrumentCore> detachedCore_;
  std::optional<int> listenerId_;
  // Shared with the commands that are still waiting for the loader thread.
  std::shared_ptr<SampleHandles> samples_ = std::make_shared<SampleHandles>();
};

}  // namespace sirocco
