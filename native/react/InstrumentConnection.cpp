#include "react/InstrumentConnection.h"

#include <array>
#include <type_traits>
#include <utility>

#include "binding/EngineCommands.h"
#include "binding/StatusMessages.h"
#include "react/JsValues.h"

namespace sirocco {
namespace {

template <typename Value>
void resolveWith(const JsPromise& promise, Value value) {
  promise.resolve([value](jsi::Runtime& runtime) { return toJsValue(runtime, value); });
}

template <typename Value>
void settle(const JsPromise& promise, FileResult<Value> result) {
  if (!result.isOk()) {
    promise.reject(result.getError());
  } else if constexpr (std::is_same_v<Value, std::monostate>) {
    promise.resolve();
  } else {
    resolveWith(promise, result.getValue());
  }
}

}  // namespace

jsi::Value InstrumentConnection::createJsModule(jsi::Runtime& runtime,
                                                const std::string& instanceId, JsInvoker invoker) {
  struct Method {
    const char* name;
    unsigned argumentCount;
    jsi::Value (InstrumentConnection::*function)(Arguments);
  };
  static constexpr auto kMethods = std::to_array<Method>({
      {"runCommand", 2, &InstrumentConnection::runCommand},
      {"setListener", 1, &InstrumentConnection::setListener},
      {"startAudio", 0, &InstrumentConnection::startAudio},
      {"getInstanceState", 0, &InstrumentConnection::getInstanceState},
      {"decode", 1, &InstrumentConnection::decode},
      {"setSample", 1, &InstrumentConnection::setSample},
      {"releaseSample", 1, &InstrumentConnection::releaseSample},
      {"convertToWav", 2, &InstrumentConnection::convertToWav},
      {"hashFile", 1, &InstrumentConnection::hashFile},
      {"appendBase64", 2, &InstrumentConnection::appendBase64},
      {"extractBase64", 3, &InstrumentConnection::extractBase64},
      {"getMidiInputs", 0, &InstrumentConnection::getMidiInputs},
      {"setDisabledMidiInputs", 1, &InstrumentConnection::setDisabledMidiInputs},
      {"startRecording", 1, &InstrumentConnection::startRecording},
      {"stopRecording", 0, &InstrumentConnection::stopRecording},
      {"getRecordedSeconds", 0, &InstrumentConnection::getRecordedSeconds},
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

jsi::Value InstrumentConnection::runCommand(Arguments arguments) {
  const std::string name = readString(arguments[0]);
  const Message message = readJsMessage(runtime_, arguments[1]);
  const auto instrument = instrument_.lock();
  if (!instrument) {
    return toJsValue(runtime_, name == "getStatus" ? describeStatus({}) : Message());
  }
  Message reply;
  const Result result = instrument->withEngine(
      [&](AudioEngine& engine) { return runEngineCommand(engine, name, message, reply); });
  if (!result.isOk()) {
    throw jsi::JSError(runtime_, result.getMessage());
  }
  return toJsValue(runtime_, reply);
}

jsi::Value InstrumentConnection::setListener(Arguments arguments) {
  removeListener();
  const auto instrument = instrument_.lock();
  if (instrument && !arguments[0].isNull()) {
    const auto listener = std::make_shared<JsCallback>(
        runtime_, arguments[0].asObject(runtime_).asFunction(runtime_), invoker_);
    listenerId_ = instrument->getEvents().addListener([listener](const InstrumentEvent& event) {
      if (!std::holds_alternative<ViewParametersEvent>(event)) {
        listener->call([event](jsi::Runtime& runtime) { return toJsValue(runtime, event); });
      }
    });
  }
  return jsi::Value::undefined();
}

jsi::Value InstrumentConnection::startAudio(Arguments) {
  return JsPromise::create(runtime_, invoker_, [this](const JsPromise::Pointer& promise) {
    if (const auto instrument = instrument_.lock()) {
      instrument->startAudio([promise](bool isRunning) {
        isRunning ? promise->resolve() : promise->reject("The audio device cannot start");
      });
    }
  });
}

jsi::Value InstrumentConnection::getInstanceState(Arguments) {
  return postTask([](Instrument& instrument, const JsPromise& promise) {
    settle(promise, instrument.getInstanceState());
  });
}

jsi::Value InstrumentConnection::decode(Arguments arguments) {
  return postTask([self = shared_from_this(), path = readString(arguments[0])](
                      Instrument&, const JsPromise& promise) {
    auto result = loadSampleFile(path);
    if (!result.isOk()) {
      promise.reject(result.getError());
      return;
    }
    promise.resolve([self, sample = result.getValue()](jsi::Runtime&) {
      return self->createSampleHandle(sample);
    });
  });
}

jsi::Value InstrumentConnection::setSample(Arguments arguments) {
  std::shared_ptr<const LoadedSample> sample;
  if (!arguments[0].isNull()) {
    const auto entry = samplesByHandle_.find(arguments[0].asNumber());
    if (entry == samplesByHandle_.end()) {
      throw jsi::JSError(runtime_, "pcm is not a live sample handle");
    }
    sample = entry->second;
  }
  if (const auto instrument = instrument_.lock()) {
    instrument->setSample(std::move(sample));
  }
  return jsi::Value::undefined();
}

jsi::Value InstrumentConnection::releaseSample(Arguments arguments) {
  if (arguments[0].isNumber()) {
    samplesByHandle_.erase(arguments[0].getNumber());
  }
  return jsi::Value::undefined();
}

jsi::Value InstrumentConnection::convertToWav(Arguments arguments) {
  return postTask([path = readString(arguments[0]), wavPath = readString(arguments[1])](
                      Instrument&, const JsPromise& promise) {
    settle(promise, convertFileToWav(path, wavPath));
  });
}

jsi::Value InstrumentConnection::hashFile(Arguments arguments) {
  return postTask([path = readString(arguments[0])](Instrument&, const JsPromise& promise) {
    settle(promise, sirocco::hashFile(path));
  });
}

jsi::Value InstrumentConnection::appendBase64(Arguments arguments) {
  return postTask([sourcePath = readString(arguments[0]), targetPath = readString(arguments[1])](
                      Instrument&, const JsPromise& promise) {
    settle(promise, appendFileAsBase64(sourcePath, targetPath));
  });
}

jsi::Value InstrumentConnection::extractBase64(Arguments arguments) {
  const auto offset = static_cast<uint64_t>(arguments[1].asNumber());
  return postTask([sourcePath = readString(arguments[0]), offset,
                   targetPath = readString(arguments[2])](Instrument&, const JsPromise& promise) {
    settle(promise, extractBase64ToFile(sourcePath, offset, targetPath));
  });
}

jsi::Value InstrumentConnection::getMidiInputs(Arguments) {
  return postTask([](Instrument& instrument, const JsPromise& promise) {
    resolveWith(promise, instrument.getMidiInputs().getList());
  });
}

jsi::Value InstrumentConnection::setDisabledMidiInputs(Arguments arguments) {
  if (const auto instrument = instrument_.lock()) {
    instrument->getMidiInputs().setDisabledInputs(readJsStrings(runtime_, arguments[0]));
  }
  return jsi::Value::undefined();
}

jsi::Value InstrumentConnection::startRecording(Arguments arguments) {
  return postTask(
      [path = readString(arguments[0])](Instrument& instrument, const JsPromise& promise) {
        settle(promise, instrument.startRecording(path));
      });
}

jsi::Value InstrumentConnection::stopRecording(Arguments) {
  return postTask([](Instrument& instrument, const JsPromise& promise) {
    promise.resolve([seconds = instrument.stopRecording()](jsi::Runtime& runtime) {
      return createJsObject(runtime, {{"durationSeconds", seconds}});
    });
  });
}

jsi::Value InstrumentConnection::getRecordedSeconds(Arguments) {
  const auto instrument = instrument_.lock();
  return instrument ? instrument->getRecordedSeconds() : 0.0;
}

jsi::Value InstrumentConnection::postTask(Task task) {
  return JsPromise::create(runtime_, invoker_, [&](const JsPromise::Pointer& promise) {
    if (const auto instrument = instrument_.lock()) {
      // The instrument waits for a running task before it is destroyed.
      instrument->postTask([target = instrument.get(), task, promise] { task(*target, *promise); });
    }
  });
}

jsi::Value InstrumentConnection::createSampleHandle(
    const std::shared_ptr<const LoadedSample>& sample) {
  const double handle = nextSampleHandle_++;
  samplesByHandle_[handle] = sample;
  return createJsObject(
      runtime_,
      {{"pcm", handle}, {"description", toJsValue(runtime_, describeSample(sample->decoded))}});
}

std::string InstrumentConnection::readString(const jsi::Value& value) {
  return readJsString(runtime_, value);
}

void InstrumentConnection::removeListener() {
  const auto instrument = instrument_.lock();
  if (instrument && listenerId_) {
    instrument->getEvents().removeListener(*listenerId_);
  }
  listenerId_.reset();
}

}  // namespace sirocco
