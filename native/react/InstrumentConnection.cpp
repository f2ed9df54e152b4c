#include "react/InstrumentConnection.h"

#include <array>
#include <functional>
#include <utility>

#include "binding/Replies.h"
#include "react/JsValues.h"

namespace sirocco {

jsi::Value InstrumentConnection::createJsModule(jsi::Runtime& runtime,
                                                const std::string& instanceId, JsInvoker invoker) {
  struct Method {
    const char* name;
    unsigned argumentCount;
    jsi::Value (InstrumentConnection::*function)(Arguments);
  };
  static constexpr auto kMethods = std::to_array<Method>({
      {"runCommand", 2, &InstrumentConnection::runCommand},
      {"postCommand", 2, &InstrumentConnection::postCommand},
      {"setListener", 1, &InstrumentConnection::setListener},
      {"startAudio", 0, &InstrumentConnection::startAudio},
  });

  const auto connection =
      std::make_shared<InstrumentConnection>(runtime, instanceId, std::move(invoker));
  jsi::Object object(runtime);
  for (const Method& method : kMethods) {
    const auto call = [connection, method](jsi::Runtime& runtime, const jsi::Value&,
                                           const jsi::Value* arguments, size_t count) {
      if (count < method.argumentCount) {
        throw jsi::JSError(runtime, std::string(method.name) + " needs " +
                                        std::to_string(method.argumentCount) + " arguments");
      }
      return std::invoke(method.function, connection, Arguments(arguments, count));
    };
    const auto name = jsi::PropNameID::forAscii(runtime, method.name);
    object.setProperty(
        runtime, name,
        jsi::Function::createFromHostFunction(runtime, name, method.argumentCount, call));
  }
  return object;
}

InstrumentConnection::InstrumentConnection(jsi::Runtime& runtime, const std::string& instanceId,
                                           JsInvoker invoker)
    : runtime_(runtime), invoker_(std::move(invoker)), instrument_(Instrument::find(instanceId)) {}

InstrumentConnection::~InstrumentConnection() {
  // With a listener still set, the runtime has shut down before its view could clean up.
  if (const auto instrument = instrument_.lock(); instrument && listenerId_) {
    instrument->withEngine([](AudioEngine& engine) { engine.releaseViewControls(); });
    instrument->setPendingSound(nullptr);
  }
  removeListener();
}

jsi::Value InstrumentConnection::runCommand(Arguments arguments) {
  const std::string name = readJsString(runtime_, arguments[0]);
  const auto instrument = instrument_.lock();
  InstrumentCore& target = instrument ? *instrument : getDetachedCore();
  const CommandResult result =
      sirocco::runCommand(name, readJsValue(runtime_, arguments[1]), target, *samples_);
  if (result.error) {
    throw jsi::JSError(runtime_, createJsError(runtime_, *result.error));
  }
  return createJsValue(runtime_, result.value);
}

jsi::Value InstrumentConnection::postCommand(Arguments arguments) {
  const std::string name = readJsString(runtime_, arguments[0]);
  const Dynamic values = readJsValue(runtime_, arguments[1]);
  return JsPromise::create(runtime_, invoker_, [&](const JsPromise::Pointer& promise) {
    if (const auto instrument = instrument_.lock()) {
      // The instrument waits for a running task before it is destroyed.
      instrument->postTask([name, values, promise, target = instrument.get(), samples = samples_] {
        promise->settle(sirocco::runCommand(name, values, *target, *samples));
      });
    }
  });
}

jsi::Value InstrumentConnection::setListener(Arguments arguments) {
  removeListener();
  const auto instrument = instrument_.lock();
  if (instrument && !arguments[0].isNull()) {
    const auto listener = std::make_shared<JsCallback>(
        runtime_, arguments[0].asObject(runtime_).asFunction(runtime_), invoker_);
    listenerId_ = instrument->getEvents().addListener([listener](const InstrumentEvent& event) {
      if (!std::holds_alternative<ViewParametersEvent>(event)) {
        listener->call(
            [event](jsi::Runtime& runtime) { return createJsValue(runtime, encodeEvent(event)); });
      }
    });
  }
  return jsi::Value::undefined();
}

jsi::Value InstrumentConnection::startAudio(Arguments) {
  return JsPromise::create(runtime_, invoker_, [this](const JsPromise::Pointer& promise) {
    if (const auto instrument = instrument_.lock()) {
      instrument->startAudio([promise](bool isRunning) {
        promise->settle(isRunning ? Result::success()
                                  : Result::failure("The audio device cannot start"));
      });
    }
  });
}

InstrumentCore& InstrumentConnection::getDetachedCore() {
  if (!detachedCore_) {
    detachedCore_ = std::make_unique<InstrumentCore>(InstrumentCoreOptions{});
  }
  return *detachedCore_;
}

void InstrumentConnection::removeListener() {
  const auto instrument = instrument_.lock();
  if (instrument && listenerId_) {
    instrument->getEvents().removeListener(*listenerId_);
  }
  listenerId_.reset();
}

}  // namespace sirocco
