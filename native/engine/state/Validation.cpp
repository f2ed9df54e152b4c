#include "engine/state/Validation.h"

#include <array>
#include <cmath>
#include <cstdio>
#include <string>

namespace sirocco {
namespace {

Result rejectValue(std::string_view name, const std::string& requirement, double value) {
  return Result::failure(std::string(name) + " must be " + requirement + ", but is " +
                         formatValidatedNumber(value));
}

// The path is built only on failure, since a state has up to 1,584 step fields.
Result prefixFailure(Result result, std::string_view listPath, size_t index) {
  if (result.isOk()) {
    return result;
  }
  return Result::failure(std::string(listPath) + "." + std::to_string(index) + "." +
                         result.getMessage());
}

Result validateField(const ParameterInfo& info, double value) {
  return validateValue(info.path, info, value);
}

Result validateSteps(const std::vector<EnvelopeStep>& steps) {
  Result result = validateRange("steps.length", static_cast<double>(steps.size()), 1,
                                limits::kMaxEnvelopeSteps);
  for (size_t index = 0; index < steps.size() && result.isOk(); ++index) {
    const EnvelopeStep& step = steps[index];
    result = prefixFailure(
        combineResults({validateField(kStepFields[stepField::kLevel], step.level),
                        validateField(kStepFields[stepField::kCurve], step.curve),
                        validateField(kStepFields[stepField::kDurationMs], step.durationMs),
                        validateField(kStepFields[stepField::kDivision], step.division)}),
        "steps", index);
  }
  return result;
}

Result validateLoop(const EnvelopeShape& envelope) {
  if (envelope.loopStart == kNoLoop && envelope.loopEnd == kNoLoop) {
    return Result::success();
  }
  const double lastIndex = static_cast<double>(envelope.steps.size()) - 1;
  return combineResults(
      {validateRange("loopStart", envelope.loopStart, 0, lastIndex),
       validateRange("loopEnd", envelope.loopEnd, envelope.loopStart, lastIndex)});
}

Result validateModSlot(const ModSlot& slot) {
  Result result =
      combineResults({validateRange("source", slot.source, 0, kSourceCount - 1),
                      validateRange("destination", slot.destination, 0, kParameterCount - 1),
                      validateRange("amount", slot.amount, -kMaxModAmount, kMaxModAmount)});
  if (result.isOk() && !kParameters[slot.destination].isDestination) {
    return Result::failure(std::string("destination is ") + kParameters[slot.destination].path +
                           ", which cannot be modulated");
  }
  return result;
}

}  // namespace

std::string formatValidatedNumber(double value) {
  std::array<char, 32> text{};
  std::snprintf(text.data(), text.size(), "%g", value);
  return std::isnan(value) ? "NaN" : text.data();
}

Result combineResults(std::initializer_list<Result> results) {
  for (const Result& result : results) {
    if (!result.isOk()) {
      return result;
    }
  }
  return Result::success();
}

Result validateRange(std::string_view name, double value, double minValue, double maxValue) {
  if (value >= minValue && value <= maxValue) {
    return Result::success();
  }
  return rejectValue(
      name, "from " + formatValidatedNumber(minValue) + " to " + formatValidatedNumber(maxValue),
      value);
}

Result validateValue(std::string_view name, const ParameterInfo& info, double value) {
  const bool isDiscrete = info.type != ParameterType::kFloat;
  if (isDiscrete && std::isfinite(value) && value != std::round(value)) {
    return rejectValue(name, "an integer", value);
  }
  // The table holds floats, and the double 0.05 is less than the float 0.05.
  return validateRange(name, static_cast<float>(value), info.minValue, info.maxValue);
}

Result validateEnvelope(int index, const EnvelopeShape& envelope) {
  return combineResults(
      {validateRange("envelope index", index, 0, limits::kEnvelopeCount - 1),
       prefixFailure(combineResults({validateSteps(envelope.steps), validateLoop(envelope)}),
                     "envelopes", index)});
}

Result validateModSlots(std::span<const ModSlot> modSlots) {
  Result result = validateRange("modSlots.length", static_cast<double>(modSlots.size()), 0,
                                limits::kMaxModSlots);
  for (size_t index = 0; index < modSlots.size() && result.isOk(); ++index) {
    result = prefixFailure(validateModSlot(modSlots[index]), "modSlots", index);
  }
  return result;
}

Result validatePatch(const Patch& patch) {
  Result result = validateModSlots(patch.modSlots);
  for (int address = 0; address < kParameterCount && result.isOk(); ++address) {
    result = validateField(kParameters[address], patch.values[address]);
  }
  for (int index = 0; index < limits::kEnvelopeCount && result.isOk(); ++index) {
    result = validateEnvelope(index, patch.envelopes[index]);
  }
  return result;
}

Result validateSettings(const SettingValues& values) {
  Result result = Result::success();
  for (size_t id = 0; id < values.size() && result.isOk(); ++id) {
    if (!kSettings[id].isNullable || values[id] != 0) {
      result = validateField(kSettings[id], values[id]);
    }
  }
  return result;
}

Result validateTuning(std::span<const double> cents) {
  if (!cents.empty() && cents.size() != kMidiNoteCount) {
    return rejectValue("cents.length", std::to_string(kMidiNoteCount),
                       static_cast<double>(cents.size()));
  }
  for (size_t note = 0; note < cents.size(); ++note) {
    if (!std::isfinite(cents[note])) {
      return rejectValue("cents." + std::to_string(note), "finite", cents[note]);
    }
  }
  return Result::success();
}

Result validateState(const EngineState& state) {
  for (const std::optional<float> range : state.midiConfiguration.bendRanges) {
    if (Result result = validateRange("An RPN bend range", range.value_or(0), 0,
                                      MidiConfiguration::kMaxBendRange);
        !result.isOk()) {
      return result;
    }
  }
  return combineResults({validatePatch(state.patch),
                         validateSettings(getSettingValues(state.settings)),
                         validateTuning(state.tuningCents)});
}

}  // namespace sirocco
