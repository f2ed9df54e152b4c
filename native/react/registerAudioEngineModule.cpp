#include "react/registerAudioEngineModule.h"

#include <ReactCommon/CxxTurboModuleUtils.h>
#include <ReactCommon/TurboModule.h>

#include <memory>
#include <utility>

#include "react/InstrumentConnection.h"
#include "react/JsValues.h"

namespace sirocco {
namespace {

constexpr const char* kModuleName = "AudioEngine";

// One React host serves every plug-in instance, so the module itself holds no instrument.
class AudioEngineModule final : public facebook::react::TurboModule {
 public:
  explicit AudioEngineModule(JsInvoker invoker) : TurboModule(kModuleName, std::move(invoker)) {
    methodMap_["connect"] = {1, connect};
  }

 private:
  static jsi::Value connect(jsi::Runtime& runtime, TurboModule& turboModule,
                            const jsi::Value* arguments, size_t count) {
    if (count < 1) {
      throw jsi::JSError(runtime, "connect needs an instanceId");
    }
    return InstrumentConnection::createJsModule(
        runtime, readJsString(runtime, arguments[0]),
        static_cast<AudioEngineModule&>(turboModule).jsInvoker_);
  }
};

}  // namespace

void registerAudioEngineModule() {
  facebook::react::registerCxxModuleToGlobalModuleMap(kModuleName, [](JsInvoker invoker) {
    return std::make_shared<AudioEngineModule>(std::move(invoker));
  });
}

}  // namespace sirocco
