#include "JsHost.h"

#include <ReactCommon/CxxTurboModuleUtils.h>
#include <ReactCommon/TurboModuleBinding.h>
#include <jsc/JSCRuntime.h>

#include <chrono>
#include <fstream>
#include <iterator>
#include <mutex>
#include <thread>
#include <utility>
#include <vector>

#include "react/registerAudioEngineModule.h"

namespace sirocco {

namespace jsi = facebook::jsi;
namespace react = facebook::react;

class JsHost::Invoker final : public react::CallInvoker {
 public:
  void invokeAsync(react::CallFunc&& task) noexcept override {
    const std::lock_guard lock(mutex_);
    if (isOpen_) {
      tasks_.push_back(std::move(task));
    }
  }

  void invokeSync(react::CallFunc&&) override { throw std::logic_error("invokeSync is unused"); }

  std::vector<react::CallFunc> takeTasks() {
    const std::lock_guard lock(mutex_);
    return std::exchange(tasks_, {});
  }

  // As in React Native, tasks are dropped once the runtime shuts down.
  void close() {
    {
      const std::lock_guard lock(mutex_);
      isOpen_ = false;
    }
    takeTasks();
  }

 private:
  std::mutex mutex_;
  std::vector<react::CallFunc> tasks_;
  bool isOpen_ = true;
};

JsHost::JsHost()
    : invoker_(std::make_shared<Invoker>()), runtime_(facebook::jsc::makeJSCRuntime()) {
  registerAudioEngineModule();
  runtime_->global().setProperty(*runtime_, "RN$Bridgeless", true);
  react::TurboModuleBinding::install(*runtime_, [this](jsi::Runtime&, const std::string& name) {
    return react::globalExportedCxxTurboModuleMap().at(name)(invoker_);
  });
  std::ifstream script(SIROCCO_SCRIPT_PATH);
  evaluate({std::istreambuf_iterator<char>(script), {}});
}

JsHost::~JsHost() { invoker_->close(); }

std::string JsHost::runScript(const std::string& body) {
  evaluate("outcome = undefined; (async () => {" + body + R"(})().then(
      result => outcome = JSON.stringify(result ?? null),
      error => outcome = 'error: ' + error.message);)");
  if (!waitUntil("outcome !== undefined")) {
    return "timeout";
  }
  return evaluate("outcome").asString(*runtime_).utf8(*runtime_);
}

bool JsHost::waitUntil(const std::string& expression) {
  using namespace std::chrono_literals;
  const auto deadline = std::chrono::steady_clock::now() + 30s;
  while (!evaluate(expression).asBool()) {
    if (std::chrono::steady_clock::now() > deadline) {
      return false;
    }
    std::this_thread::sleep_for(1ms);
    for (const react::CallFunc& task : invoker_->takeTasks()) {
      task(*runtime_);
    }
  }
  return true;
}

jsi::Value JsHost::evaluate(const std::string& source) {
  return runtime_->evaluateJavaScript(std::make_shared<jsi::StringBuffer>(source), "test.js");
}

}  // namespace sirocco
