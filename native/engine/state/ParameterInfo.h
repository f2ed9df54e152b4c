#pragma once

#include <span>
#include <variant>

namespace sirocco {

enum class ParameterType { kFloat, kInt, kBool, kEnum };
enum class ParameterScale { kLinear, kLog, kCubic };

using OptionValue = std::variant<const char*, int>;

// One row of the generated ParameterTable.h. A bool is 0 or 1; an enum is its option index.
struct ParameterInfo {
  const char* path;
  const char* label;
  const char* group;
  const char* unit;
  ParameterType type;
  ParameterScale scale;
  float minValue;
  float maxValue;
  float defaultValue;
  bool isGlobal;
  bool isDestination;
  // JavaScript's null, for a setting that is off, is 0 here.
  bool isNullable;
  // What a host shows, and what JavaScript and presets call each option.
  std::span<const char* const> optionLabels;
  std::span<const OptionValue> optionValues;
};

struct EnvelopeStep {
  float level = 0;
  float curve = 0;
  float durationMs = 1;
  int division = 0;  // Index into kDivisionBeats.

  bool operator==(const EnvelopeStep&) const = default;
};

}  // namespace sirocco
