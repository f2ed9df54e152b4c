#pragma once

#include <jsi/jsi.h>

#include <memory>
#include <string>

namespace sirocco {

// A JavaScript runtime with the AudioEngine TurboModule and script.js installed, as a React host
// would install them. The thread that creates it is its JavaScript thread.
class JsHost {
 public:
  JsHost();
  ~JsHost();
  JsHost(const JsHost&) = delete;
  JsHost& operator=(const JsHost&) = delete;

  // Runs the body of an async function to its end. Returns its result as JSON, or the message
  // of its error after "error: ".
  std::string runScript(const std::string& body);

  // Evaluates `expression` until it is true. Returns false after a timeout.
  bool waitUntil(const std::string& expression);

 private:
  class Invoker;

  facebook::jsi::Value evaluate(const std::string& source);

  std::shared_ptr<Invoker> invoker_;
  std::unique_ptr<facebook::jsi::Runtime> runtime_;
};

}  // namespace sirocco
