#pragma once

#include <cstdint>
#include <limits>
#include <string>
#include <string_view>
#include <vector>

#include "binding/Dynamic.h"
#include "engine/Result.h"
#include "engine/state/ParameterInfo.h"

namespace sirocco {

// Reads a command's argument, or a part of it. A read of an invalid value returns a default and
// stores the first failure, which names the value, in `status`, so that callers check once.
class Argument {
 public:
  Argument(const Dynamic& value, std::string name, Result& status)
      : value_(value), name_(std::move(name)), status_(status) {}

  bool isUndefined() const { return value_.getType() == Dynamic::Type::kUndefined; }
  bool isNull() const { return value_.getType() == Dynamic::Type::kNull; }

  // A field of an object.
  Argument operator[](std::string_view key) const;
  // An element of an array.
  Argument getElement(size_t index) const;

  bool readBool() const;
  std::string readString() const;
  double readNumber(double minValue = std::numeric_limits<double>::lowest(),
                    double maxValue = std::numeric_limits<double>::max()) const;
  int readInteger(int minValue = std::numeric_limits<int>::min(),
                  int maxValue = std::numeric_limits<int>::max()) const;
  // Returns the engine's number: 0 or 1 for a bool, and the index of an option.
  float readValue(const ParameterInfo& info) const;

  // Reads an array of integers from 0 to 255.
  std::vector<std::uint8_t> readBytes() const;

  // Calls `readElement(const Argument&)` for each element of an array.
  template <typename ReadElement>
  auto readArray(ReadElement readElement) const {
    std::vector<decltype(readElement(*this))> elements;
    if (requireType(Dynamic::Type::kArray, "an array")) {
      for (size_t index = 0; index < value_.getItems().size() && status_.isOk(); ++index) {
        elements.push_back(readElement(getElement(index)));
      }
    }
    return elements;
  }

  // Fails with "<name> must be <requirement>, but is <value>".
  void reject(std::string_view requirement) const;

 private:
  bool requireType(Dynamic::Type type, std::string_view requirement) const;
  double readValidatedNumber(Result validation) const;
  int readOptionIndex(std::span<const OptionValue> options) const;

  const Dynamic& value_;
  std::string name_;
  Result& status_;
};

}  // namespace sirocco
