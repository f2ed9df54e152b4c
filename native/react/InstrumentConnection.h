#pragma once

#include <functional>
#include <map>
#include <memory>
#include <optional>
#include <span>
#include <string>

#include "io/Instrument.h"
#include "react/JsPromise.h"

namespace sirocco {

// The object that `AudioEngine.connect(instanceId)` returns; see docs/audio-engine-api.md.
// The host owns the instrument and may destroy it while its view still runs. From then on commands
// do nothing and promises reject, since an exception would end every view in the process.
// JavaScript thread.
class InstrumentConnection : public std::enable_shared_from_this<InstrumentConnection> {
 public:
  static jsi::Value createJsModule(jsi::Runtime& runtime, const std::string& instanceId,
                                   JsInvoker invoker);

  InstrumentConnection(jsi::Runtime& runtime, const std::string& instanceId, JsInvoker invoker);
  // Any thread but the audio thread: the garbage collector calls it.
  ~InstrumentConnection() { removeListener(); }
  InstrumentConnection(const InstrumentConnection&) = delete;
  InstrumentConnection& operator=(const InstrumentConnection&) = delete;

 private:
  using Arguments = std::span<const jsi::Value>;
  using Task = std::function<void(Instrument&, const JsPromise&)>;

  jsi::Value runCommand(Arguments arguments);
  jsi::Value setListener(Arguments arguments);
  jsi::Value startAudio(Arguments arguments);
  jsi::Value getInstanceState(Arguments arguments);
  jsi::Value decode(Arguments arguments);
  jsi::Value setSample(Arguments arguments);
  jsi::Value releaseSample(Arguments arguments);
  jsi::Value convertToWav(Arguments arguments);
  jsi::Value hashFile(Arguments arguments);
  jsi::Value appendBase64(Arguments arguments);
  jsi::Value extractBase64(Arguments arguments);
  jsi::Value getMidiInputs(Arguments arguments);
  jsi::Value setDisabledMidiInputs(Arguments arguments);
  jsi::Value startRecording(Arguments arguments);
  jsi::Value stopRecording(Arguments arguments);
  jsi::Value getRecordedSeconds(Arguments arguments);

  // Returns a promise that `task` settles on the instrument's loader thread.
  jsi::Value postTask(Task task);
  jsi::Value createSampleHandle(const std::shared_ptr<const LoadedSample>& sample);
  std::string readString(const jsi::Value& value);
  void removeListener();

  jsi::Runtime& runtime_;
  JsInvoker invoker_;
  std::weak_ptr<Instrument> instrument_;
  std::optional<int> listenerId_;
  std::map<double, std::shared_ptr<const LoadedSample>> samplesByHandle_;
  double nextSampleHandle_ = 1;
};

}  // namespace sirocco
