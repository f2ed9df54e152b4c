#include "react/JsPromise.h"

#include <string>
#include <utility>

namespace sirocco {
namespace {

jsi::Object createJsError(jsi::Runtime& runtime, const std::string& message) {
  return runtime.global()
      .getPropertyAsFunction(runtime, "Error")
      .callAsConstructor(runtime, jsi::String::createFromUtf8(runtime, message))
      .asObject(runtime);
}

}  // namespace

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

JsPromise::~JsPromise() { reject("The instrument does not exist or has been destroyed"); }

void JsPromise::resolve() const {
  resolve([](jsi::Runtime&) { return jsi::Value::undefined(); });
}

void JsPromise::resolve(ValueFactory createValue) const {
  settle(resolve_, std::move(createValue));
}

void JsPromise::reject(const char* message) const {
  settle(reject_, [message](jsi::Runtime& runtime) { return createJsError(runtime, message); });
}

void JsPromise::reject(const FileError& error) const {
  settle(reject_, [error](jsi::Runtime& runtime) {
    jsi::Object object = createJsError(runtime, error.getMessage());
    object.setProperty(runtime, "code", error.getCodeName());
    object.setProperty(runtime, "detail", jsi::String::createFromUtf8(runtime, error.detail));
    return object;
  });
}

// React Native orders tasks by timestamp alone, so a second outcome could overtake the first.
void JsPromise::settle(const JsCallback& callback, ValueFactory createArgument) const {
  if (!isSettled_.exchange(true)) {
    callback.call(std::move(createArgument));
  }
}

}  // namespace sirocco
