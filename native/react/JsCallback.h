#pragma once

#include <ReactCommon/CallInvoker.h>
#include <jsi/jsi.h>
#include <react/bridging/CallbackWrapper.h>

#include <functional>
#include <memory>

namespace sirocco {

namespace jsi = facebook::jsi;
using JsInvoker = std::shared_ptr<facebook::react::CallInvoker>;

// Builds a JavaScript value later, on the JavaScript thread.
using ValueFactory = std::function<jsi::Value(jsi::Runtime&)>;

// A JavaScript function that other threads may call. React Native owns the function and drops it
// with the runtime, so this object may outlive the runtime; its calls then do nothing.
class JsCallback {
 public:
  // JavaScript thread.
  JsCallback(jsi::Runtime& runtime, jsi::Function function, JsInvoker invoker);
  // Any thread but the audio thread, like call.
  ~JsCallback();
  JsCallback(const JsCallback&) = delete;
  JsCallback& operator=(const JsCallback&) = delete;

  void call(ValueFactory createArgument) const;

 private:
  JsInvoker invoker_;
  // Locked only on the JavaScript thread, so that no other thread can destroy the function.
  std::weak_ptr<facebook::react::CallbackWrapper> wrapper_;
};

}  // namespace sirocco
