#include "react/JsValues.h"

#include <array>
#include <variant>

#include "binding/PatchMessages.h"
#include "binding/StatusMessages.h"

namespace sirocco {
namespace {

template <typename Element, typename ReadElement>
std::vector<Element> readJsArray(jsi::Runtime& runtime, const jsi::Value& value,
                                 ReadElement readElement) {
  const jsi::Array array = value.asObject(runtime).asArray(runtime);
  std::vector<Element> elements(array.size(runtime));
  for (size_t index = 0; index < elements.size(); ++index) {
    elements[index] = readElement(runtime, array.getValueAtIndex(runtime, index));
  }
  return elements;
}

template <typename Element>
jsi::Value createJsArray(jsi::Runtime& runtime, const std::vector<Element>& elements) {
  jsi::Array array(runtime, elements.size());
  for (size_t index = 0; index < elements.size(); ++index) {
    array.setValueAtIndex(runtime, index, toJsValue(runtime, elements[index]));
  }
  return array;
}

const char* getName(MidiPermission permission) {
  if (permission == MidiPermission::kGranted) {
    return "granted";
  }
  return permission == MidiPermission::kDenied ? "denied" : "unsupported";
}

const char* getName(AudioState state) {
  if (state == AudioState::kRunning) {
    return "running";
  }
  return state == AudioState::kInterrupted ? "interrupted" : "failed";
}

const char* getName(RecordingStopReason reason) {
  if (reason == RecordingStopReason::kLimit) {
    return "limit";
  }
  return reason == RecordingStopReason::kWriteFailed ? "writeFailed" : "rateChanged";
}

struct EventConverter {
  jsi::Runtime& runtime;

  JsProperty createText(const char* name, const char* text) const {
    return {name, jsi::String::createFromAscii(runtime, text)};
  }

  jsi::Value operator()(const AudioStateEvent& event) const {
    return createJsObject(
        runtime, {createText("type", "audioState"), createText("state", getName(event.state))});
  }

  jsi::Value operator()(const HostParametersEvent& event) const {
    Message message;
    message.addNumbers(event.changes.size());
    for (const ParameterChange& change : event.changes) {
      message.addNumbers(change.address, change.value);
    }
    return createJsObject(
        runtime, {createText("type", "hostParameters"), {"message", toJsValue(runtime, message)}});
  }

  // Addressed to the host; InstrumentConnection never forwards it.
  jsi::Value operator()(const ViewParametersEvent&) const { return jsi::Value::undefined(); }

  jsi::Value operator()(const StateRestoredEvent&) const {
    return createJsObject(runtime, {createText("type", "stateRestored")});
  }

  jsi::Value operator()(const MpeConfiguredEvent& event) const {
    return createJsObject(runtime,
                          {createText("type", "mpeConfigured"), {"isEnabled", event.isEnabled}});
  }

  jsi::Value operator()(const MidiInputsChangedEvent&) const {
    return createJsObject(runtime, {createText("type", "midiInputsChanged")});
  }

  jsi::Value operator()(const RecordingStoppedEvent& event) const {
    return createJsObject(runtime, {createText("type", "recordingStopped"),
                                    createText("reason", getName(event.reason))});
  }
};

}  // namespace

std::string readJsString(jsi::Runtime& runtime, const jsi::Value& value) {
  return value.asString(runtime).utf8(runtime);
}

std::vector<std::string> readJsStrings(jsi::Runtime& runtime, const jsi::Value& value) {
  return readJsArray<std::string>(runtime, value, readJsString);
}

Message readJsMessage(jsi::Runtime& runtime, const jsi::Value& value) {
  const jsi::Object object = value.asObject(runtime);
  const auto readNumber = [](jsi::Runtime&, const jsi::Value& number) { return number.asNumber(); };
  return {readJsArray<double>(runtime, object.getProperty(runtime, "numbers"), readNumber),
          readJsStrings(runtime, object.getProperty(runtime, "strings"))};
}

jsi::Value createJsObject(jsi::Runtime& runtime, std::initializer_list<JsProperty> properties) {
  jsi::Object object(runtime);
  for (const JsProperty& property : properties) {
    object.setProperty(runtime, property.name, property.value);
  }
  return object;
}

jsi::Value toJsValue(jsi::Runtime&, double number) { return number; }

jsi::Value toJsValue(jsi::Runtime& runtime, const std::string& text) {
  return jsi::String::createFromUtf8(runtime, text);
}

jsi::Value toJsValue(jsi::Runtime& runtime, const Message& message) {
  return createJsObject(runtime, {{"numbers", createJsArray(runtime, message.numbers)},
                                  {"strings", createJsArray(runtime, message.strings)}});
}

jsi::Value toJsValue(jsi::Runtime& runtime, const MidiInput& input) {
  return createJsObject(runtime, {{"id", toJsValue(runtime, input.id)},
                                  {"name", toJsValue(runtime, input.name)},
                                  {"isEnabled", input.isEnabled}});
}

jsi::Value toJsValue(jsi::Runtime& runtime, const MidiInputList& list) {
  return createJsObject(runtime,
                        {{"permission", toJsValue(runtime, std::string(getName(list.permission)))},
                         {"inputs", createJsArray(runtime, list.inputs)}});
}

jsi::Value toJsValue(jsi::Runtime& runtime, const InstanceState& state) {
  jsi::Value sample = jsi::Value::null();
  if (state.sample) {
    sample = createJsObject(
        runtime, {{"path", toJsValue(runtime, state.samplePath)},
                  {"description", toJsValue(runtime, describeSample(state.sample->decoded))}});
  }
  return createJsObject(runtime, {{"state", toJsValue(runtime, describeState(state.engineState))},
                                  {"sample", std::move(sample)}});
}

jsi::Value toJsValue(jsi::Runtime& runtime, const InstrumentEvent& event) {
  return std::visit(EventConverter{runtime}, event);
}

}  // namespace sirocco
