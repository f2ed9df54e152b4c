#include "react/JsCallback.h"

#include <utility>

namespace sirocco {

JsCallback::JsCallback(jsi::Runtime& runtime, jsi::Function function, JsInvoker invoker)
    : invoker_(std::move(invoker)),
      wrapper_(
          facebook::react::CallbackWrapper::createWeak(std::move(function), runtime, invoker_)) {}

JsCallback::~JsCallback() {
  invoker_->invokeAsync([weakWrapper = wrapper_](jsi::Runtime&) {
    if (const auto wrapper = weakWrapper.lock()) {
      wrapper->destroy();
    }
  });
}

void JsCallback::call(ValueFactory createArgument) const {
  invoker_->invokeAsync(
      [weakWrapper = wrapper_, createArgument = std::move(createArgument)](jsi::Runtime& runtime) {
        if (const auto wrapper = weakWrapper.lock()) {
          wrapper->callback().call(runtime, createArgument(runtime));
        }
      });
}

}  // namespace sirocco
