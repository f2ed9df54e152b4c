#pragma once

#include <string>

#include "binding/Command.h"
#include "react/JsCallback.h"

// Conversions to and from JSI values. JavaScript thread.
namespace sirocco {

// Throws, into JavaScript, for a value of another type.
std::string readJsString(jsi::Runtime& runtime, const jsi::Value& value);
// Throws, into JavaScript, for a value that contains itself.
Dynamic readJsValue(jsi::Runtime& runtime, const jsi::Value& value, int depth = 0);

jsi::Value createJsValue(jsi::Runtime& runtime, const Dynamic& value);
jsi::Value createJsError(jsi::Runtime& runtime, const CommandError& error);

}  // namespace sirocco
