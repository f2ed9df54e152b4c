#pragma once

#include <span>
#include <string_view>

#include "engine/Result.h"
#include "engine/state/Patch.h"

// Checks of everything that enters the engine. Any thread but the audio thread.
namespace sirocco {

// Each failure message starts with `name`.
Result validateRange(std::string_view name, double value, double minValue, double maxValue);
Result validateValue(std::string_view name, const ParameterInfo& info, double value);

Result validateEnvelope(int index, const EnvelopeShape& envelope);
Result validateModSlots(std::span<const ModSlot> modSlots);
Result validatePatch(const Patch& patch);
Result validateSettings(const SettingValues& values);
Result validateTuning(std::span<const double> cents);
Result validateState(const EngineState& state);

// Writes a number as the failure messages do.
std::string formatValidatedNumber(double value);

// Returns the first failure, or success.
Result combineResults(std::initializer_list<Result> results);

}  // namespace sirocco
