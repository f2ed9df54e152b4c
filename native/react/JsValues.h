#pragma once

#include <string>
#include <utility>
#include <vector>

#include "binding/Message.h"
#include "io/Instrument.h"
#include "react/JsCallback.h"

// Conversions between JSI values and the instrument's types. JavaScript thread.
namespace sirocco {

// These throw, into JavaScript, for a value of another type.
std::string readJsString(jsi::Runtime& runtime, const jsi::Value& value);
std::vector<std::string> readJsStrings(jsi::Runtime& runtime, const jsi::Value& value);
Message readJsMessage(jsi::Runtime& runtime, const jsi::Value& value);

jsi::Value toJsValue(jsi::Runtime& runtime, double number);
jsi::Value toJsValue(jsi::Runtime& runtime, const std::string& text);
jsi::Value toJsValue(jsi::Runtime& runtime, const Message& message);
jsi::Value toJsValue(jsi::Runtime& runtime, const MidiInput& input);
jsi::Value toJsValue(jsi::Runtime& runtime, const MidiInputList& list);
jsi::Value toJsValue(jsi::Runtime& runtime, const InstanceState& state);
jsi::Value toJsValue(jsi::Runtime& runtime, const InstrumentEvent& event);

struct JsProperty {
  const char* name;
  jsi::Value value;
};

jsi::Value createJsObject(jsi::Runtime& runtime, std::initializer_list<JsProperty> properties);

}  // namespace sirocco
