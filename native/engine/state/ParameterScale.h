#pragma once

#include <algorithm>
#include <cmath>

#include "engine/state/ParameterInfo.h"

// Conversions between a parameter's value and its knob position. Any thread.
namespace sirocco {

// Limits `value` to the range, and rounds it for every type but float.
inline float clampToRange(const ParameterInfo& info, float value) {
  const float clamped = std::clamp(value, info.minValue, info.maxValue);
  return info.type == ParameterType::kFloat ? clamped : std::round(clamped);
}

inline float normalizeValue(const ParameterInfo& info, float value) {
  if (info.scale == ParameterScale::kLog) {
    return std::log2(value / info.minValue) / std::log2(info.maxValue / info.minValue);
  }
  const float fraction = (value - info.minValue) / (info.maxValue - info.minValue);
  return info.scale == ParameterScale::kCubic ? std::cbrt(fraction) : fraction;
}

inline float denormalizeValue(const ParameterInfo& info, float position) {
  if (info.scale == ParameterScale::kLog) {
    return clampToRange(info, info.minValue * std::pow(info.maxValue / info.minValue, position));
  }
  const float fraction =
      info.scale == ParameterScale::kCubic ? position * position * position : position;
  return clampToRange(info, info.minValue + (info.maxValue - info.minValue) * fraction);
}

}  // namespace sirocco
