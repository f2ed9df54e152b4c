#include "binding/Argument.h"

#include <algorithm>
#include <cmath>

#include "engine/state/Validation.h"

namespace sirocco {
namespace {

std::string formatDynamic(const Dynamic& value) {
  switch (value.getType()) {
    case Dynamic::Type::kNull:
      return "null";
    case Dynamic::Type::kBool:
      return value.getNumber() != 0 ? "true" : "false";
    case Dynamic::Type::kNumber:
      return formatValidatedNumber(value.getNumber());
    case Dynamic::Type::kString:
      return '"' + value.getString() + '"';
    case Dynamic::Type::kArray:
      return "an array";
    case Dynamic::Type::kObject:
      return "an object";
    default:
      return "undefined";
  }
}

bool equalsOption(const Dynamic& value, const OptionValue& option) {
  if (const int* number = std::get_if<int>(&option)) {
    return value.getType() == Dynamic::Type::kNumber && value.getNumber() == *number;
  }
  return value.getString() == *std::get_if<const char*>(&option);
}

}  // namespace

Argument Argument::operator[](std::string_view key) const {
  requireType(Dynamic::Type::kObject, "an object");
  return {value_.getField(key), name_ + "." + std::string(key), status_};
}

Argument Argument::getElement(size_t index) const {
  requireType(Dynamic::Type::kArray, "an array");
  return {value_.getItem(index), name_ + "." + std::to_string(index), status_};
}

bool Argument::readBool() const {
  return requireType(Dynamic::Type::kBool, "true or false") && value_.getNumber() != 0;
}

std::string Argument::readString() const {
  requireType(Dynamic::Type::kString, "a string");
  return value_.getString();
}

double Argument::readNumber(double minValue, double maxValue) const {
  if (!std::isfinite(value_.getNumber())) {
    reject("finite");
  }
  return readValidatedNumber(validateRange(name_, value_.getNumber(), minValue, maxValue));
}

int Argument::readInteger(int minValue, int maxValue) const {
  if (value_.getNumber() != std::round(value_.getNumber())) {
    reject("an integer");
  }
  return static_cast<int>(readNumber(minValue, maxValue));
}

float Argument::readValue(const ParameterInfo& info) const {
  if (info.isNullable && isNull()) {
    return 0;
  }
  if (info.type == ParameterType::kBool) {
    return readBool() ? 1 : 0;
  }
  if (info.type == ParameterType::kEnum) {
    return static_cast<float>(readOptionIndex(info.optionValues));
  }
  return static_cast<float>(readValidatedNumber(validateValue(name_, info, value_.getNumber())));
}

std::vector<std::uint8_t> Argument::readBytes() const {
  return readArray([](const Argument& byte) {
    return static_cast<std::uint8_t>(byte.readInteger(0, UINT8_MAX));
  });
}

void Argument::reject(std::string_view requirement) const {
  if (status_.isOk()) {
    status_ = Result::failure(name_ + " must be " + std::string(requirement) + ", but is " +
                              formatDynamic(value_));
  }
}

bool Argument::requireType(Dynamic::Type type, std::string_view requirement) const {
  if (value_.getType() != type) {
    reject(requirement);
  }
  return value_.getType() == type;
}

double Argument::readValidatedNumber(Result validation) const {
  requireType(Dynamic::Type::kNumber, "a number");
  if (status_.isOk()) {
    status_ = std::move(validation);
  }
  return status_.isOk() ? value_.getNumber() : 0;
}

int Argument::readOptionIndex(std::span<const OptionValue> options) const {
  const auto option = std::ranges::find_if(
      options, [this](const OptionValue& candidate) { return equalsOption(value_, candidate); });
  if (option == options.end()) {
    reject("one of its options");
    return 0;
  }
  return static_cast<int>(option - options.begin());
}

}  // namespace sirocco
