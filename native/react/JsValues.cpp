#include "react/JsValues.h"

namespace sirocco {
namespace {

constexpr int kMaxJsValueDepth = 16;

Dynamic readJsArray(jsi::Runtime& runtime, const jsi::Array& array, int depth) {
  Dynamic result = Dynamic::createArray();
  const size_t length = array.size(runtime);
  for (size_t index = 0; index < length; ++index) {
    result.append(readJsValue(runtime, array.getValueAtIndex(runtime, index), depth));
  }
  return result;
}

Dynamic readJsObject(jsi::Runtime& runtime, const jsi::Object& object, int depth) {
  Dynamic result = Dynamic::createObject();
  const jsi::Array keys = object.getPropertyNames(runtime);
  const size_t keyCount = keys.size(runtime);
  for (size_t index = 0; index < keyCount; ++index) {
    const jsi::String key = keys.getValueAtIndex(runtime, index).toString(runtime);
    result.addField(key.utf8(runtime),
                    readJsValue(runtime, object.getProperty(runtime, key), depth));
  }
  return result;
}

jsi::Value createJsArray(jsi::Runtime& runtime, const Dynamic& value) {
  jsi::Array array(runtime, value.getItems().size());
  for (size_t index = 0; index < value.getItems().size(); ++index) {
    array.setValueAtIndex(runtime, index, createJsValue(runtime, value.getItem(index)));
  }
  return array;
}

jsi::Value createJsObject(jsi::Runtime& runtime, const Dynamic& value) {
  jsi::Object object(runtime);
  for (size_t index = 0; index < value.getKeys().size(); ++index) {
    object.setProperty(runtime, value.getKeys()[index].c_str(),
                       createJsValue(runtime, value.getItem(index)));
  }
  return object;
}

}  // namespace

std::string readJsString(jsi::Runtime& runtime, const jsi::Value& value) {
  return value.asString(runtime).utf8(runtime);
}

Dynamic readJsValue(jsi::Runtime& runtime, const jsi::Value& value, int depth) {
  if (depth > kMaxJsValueDepth) {
    throw jsi::JSError(runtime, "An argument is nested more than " +
                                    std::to_string(kMaxJsValueDepth) + " levels deep");
  }
  if (value.isNull()) {
    return nullptr;
  }
  if (value.isBool()) {
    return value.getBool();
  }
  if (value.isNumber()) {
    return value.getNumber();
  }
  if (value.isString()) {
    return readJsString(runtime, value);
  }
  if (!value.isObject()) {
    return {};
  }
  const jsi::Object object = value.getObject(runtime);
  return object.isArray(runtime) ? readJsArray(runtime, object.getArray(runtime), depth + 1)
                                 : readJsObject(runtime, object, depth + 1);
}

jsi::Value createJsValue(jsi::Runtime& runtime, const Dynamic& value) {
  switch (value.getType()) {
    case Dynamic::Type::kNull:
      return jsi::Value::null();
    case Dynamic::Type::kBool:
      return value.getNumber() != 0;
    case Dynamic::Type::kNumber:
      return value.getNumber();
    case Dynamic::Type::kString:
      return jsi::String::createFromUtf8(runtime, value.getString());
    case Dynamic::Type::kArray:
      return createJsArray(runtime, value);
    case Dynamic::Type::kObject:
      return createJsObject(runtime, value);
    default:
      return jsi::Value::undefined();
  }
}

jsi::Value createJsError(jsi::Runtime& runtime, const CommandError& error) {
  jsi::Object object = runtime.global()
                           .getPropertyAsFunction(runtime, "Error")
                           .callAsConstructor(runtime, createJsValue(runtime, error.message))
                           .asObject(runtime);
  object.setProperty(runtime, "code", createJsValue(runtime, error.code));
  object.setProperty(runtime, "detail", createJsValue(runtime, error.detail));
  return object;
}

}  // namespace sirocco
