#pragma once

#include <span>

namespace sirocco {

enum class ParameterType { kFloat, kInt, kBool, kEnum };
enum class ParameterScale { kLinear, kLog, kCubic };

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
  std::span<const char* const> optionLabels;
};

struct EnvelopeStep {
  float level = 0;
  float curve = 0;
  float durationMs = 1;
  int division = 0;  // Index into kDivisionBeats.

  bool operator==(const EnvelopeStep&) const = default;
};

}  // namespace sirocco
