#pragma once

#include <atomic>
#include <functional>
#include <memory>

#include "binding/Command.h"
#include "react/JsCallback.h"

namespace sirocco {

// Settles a JavaScript promise from any thread but the audio thread. The first outcome counts.
class JsPromise {
 public:
  using Pointer = std::shared_ptr<const JsPromise>;

  // JavaScript thread. Returns a promise, and passes its native side to `start` at once.
  static jsi::Value create(jsi::Runtime& runtime, const JsInvoker& invoker,
                           const std::function<void(Pointer)>& start);

  JsPromise(jsi::Runtime& runtime, jsi::Function resolve, jsi::Function reject,
            const JsInvoker& invoker);
  // Rejects if still pending, as when a closing instrument discards its waiting tasks.
  ~JsPromise();

  void settle(CommandResult result) const;

 private:
  JsCallback resolve_;
  JsCallback reject_;
  mutable std::atomic<bool> isSettled_ = false;
};

}  // namespace sirocco
