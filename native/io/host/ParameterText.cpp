#include "io/host/ParameterText.h"

#include <algorithm>
#include <array>
#include <cmath>
#include <locale>
#include <sstream>

#include "engine/state/ParameterScale.h"

namespace sirocco {
namespace {

constexpr std::array<const char*, 2> kBoolLabels = {"Off", "On"};

std::span<const char* const> getValueLabels(const ParameterInfo& parameter) {
  return parameter.type == ParameterType::kBool ? kBoolLabels : parameter.optionLabels;
}

float constrainValue(const ParameterInfo& parameter, float value) {
  return std::isnan(value) ? parameter.defaultValue : clampToRange(parameter, value);
}

// "1,000" is 1 or 1000, depending on the user's locale. "0,125" and "12,5" can only be fractions.
bool hasThousandsComma(const std::string& number) {
  const size_t commaIndex = number.find(',');
  return commaIndex != std::string::npos && number.find_first_of("123456789") < commaIndex &&
         number.find_last_of("0123456789") == commaIndex + 3;
}

}  // namespace

std::string formatParameterValue(const ParameterInfo& parameter, float value) {
  const float constrained = constrainValue(parameter, value);
  const auto labels = getValueLabels(parameter);
  if (!labels.empty()) {
    return labels[static_cast<size_t>(constrained)];
  }
  std::ostringstream stream;
  stream.imbue(std::locale::classic());
  stream.precision(5);
  // Rounding avoids exponent notation near 0, and adding 0 removes the sign of -0.
  stream << std::round(constrained * 1e3) / 1e3 + 0.0;
  return stream.str();
}

std::optional<float> parseParameterValue(const ParameterInfo& parameter, const std::string& text) {
  const auto labels = getValueLabels(parameter);
  if (!labels.empty()) {
    const auto label = std::find(labels.begin(), labels.end(), text);
    if (label == labels.end()) {
      return std::nullopt;
    }
    return static_cast<float>(label - labels.begin());
  }
  // libc++ reads a unit's letters as hexadecimal digits, so only the number is passed on.
  std::string number = text.substr(0, text.find_first_not_of(" +-.,0123456789"));
  if (hasThousandsComma(number)) {
    return std::nullopt;
  }
  std::replace(number.begin(), number.end(), ',', '.');
  std::istringstream stream(number);
  stream.imbue(std::locale::classic());
  float value = 0;
  if (!(stream >> value)) {
    return std::nullopt;
  }
  return constrainValue(parameter, value);
}

}  // namespace sirocco
