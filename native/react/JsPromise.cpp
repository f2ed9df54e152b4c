#include "react/JsPromise.h"

#include <utility>

#include "react/JsValues.h"

namespace sirocco {

jsi::Value JsPromise::create(jsi::Runtime& runtime, const JsInvoker& invoker,
                             const std::function<void(Pointer)>& start) {
  // A promise runs its executor before its constructor returns, so the references stay valid.
  const auto execute = [&](jsi::Runtime&, const jsi::Value&, const jsi::Value* arguments, size_t) {
    start(std::make_shared<JsPromise>(runtime, arguments[0].asObject(runtime).asFunction(runtime),
                                      arguments[1].asObject(runtime).asFunction(runtime), invoker));
    return jsi::Value::undefined();
  };
  const auto name = jsi::PropNameID::forAscii(runtime, "execute");
  return runtime.global()
      .getPropertyAsFunction(runtime, "Promise")
      .callAsConstructor(runtime, jsi::Function::createFromHostFunction(runtime, name, 2, execute));
}

JsPromise::JsPromise(jsi::Runtime& runtime, jsi::Function resolve, jsi::Function reject,
                     const JsInvoker& invoker)
    : resolve_(runtime, std::move(resolve), invoker),
      reject_(runtime, std::move(reject), invoker) {}

JsPromise::~JsPromise() {
  settle(Result::failure("The instrument does not exist or has been destroyed"));
}

void JsPromise::settle(CommandResult result) const {
  // React Native orders tasks by timestamp alone, so a second outcome could overtake the first.
  if (isSettled_.exchange(true)) {
    return;
  }
  if (result.error) {
    reject_.call(
        [error = *result.error](jsi::Runtime& runtime) { return createJsError(runtime, error); });
  } else {
    resolve_.call([value = std::move(result.value)](jsi::Runtime& runtime) {
      return createJsValue(runtime, value);
    });
  }
}

}  // namespace sirocco
