#pragma once

#include <optional>
#include <string>

#include "engine/state/ParameterInfo.h"

// Parameter text for hosts, independent of the locale. Any thread but the audio thread.
namespace sirocco {

// Returns an option's label, "On" or "Off", or a number without its unit: hosts add the unit.
std::string formatParameterValue(const ParameterInfo& parameter, float value);

// The inverse of formatParameterValue. Clamps a number, and ignores a unit after it.
std::optional<float> parseParameterValue(const ParameterInfo& parameter, const std::string& text);

}  // namespace sirocco
