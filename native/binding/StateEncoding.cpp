#include "binding/StateEncoding.h"

#include <charconv>
#include <cmath>
#include <limits>

namespace sirocco {
namespace {

constexpr const ParameterInfo& kSourceInfo = kParameters[param::kShSource];

// Follows a path such as "filters.0.cutoff" into nested objects and arrays.
Argument findAtPath(const Argument& parent, std::string_view path) {
  const std::string_view key = path.substr(0, path.find('.'));
  size_t index = 0;
  const bool isIndex =
      std::from_chars(key.data(), key.data() + key.size(), index).ec == std::errc();
  const Argument child = isIndex ? parent.getElement(index) : parent[key];
  return key.size() == path.size() ? child : findAtPath(child, path.substr(key.size() + 1));
}

template <size_t Count>
std::array<float, Count> readValues(const Argument& object,
                                    const std::array<ParameterInfo, Count>& table) {
  std::array<float, Count> values{};
  for (size_t index = 0; index < Count; ++index) {
    values[index] = findAtPath(object, table[index].path).readValue(table[index]);
  }
  return values;
}

template <size_t Count>
Dynamic encodeValues(const std::array<float, Count>& values,
                     const std::array<ParameterInfo, Count>& table) {
  Dynamic object = Dynamic::createObject();
  for (size_t index = 0; index < Count; ++index) {
    object.addField(table[index].path, encodeValue(table[index], values[index]));
  }
  return object;
}

EnvelopeStep readEnvelopeStep(const Argument& step) {
  const auto values = readValues(step, kStepFields);
  return {.level = values[stepField::kLevel],
          .curve = values[stepField::kCurve],
          .durationMs = values[stepField::kDurationMs],
          .division = static_cast<int>(values[stepField::kDivision])};
}

Dynamic encodeEnvelopeStep(const EnvelopeStep& step) {
  std::array<float, kStepFields.size()> values{};
  values[stepField::kLevel] = step.level;
  values[stepField::kCurve] = step.curve;
  values[stepField::kDurationMs] = step.durationMs;
  values[stepField::kDivision] = static_cast<float>(step.division);
  return encodeValues(values, kStepFields);
}

int readLoopPoint(const Argument& point) {
  return point.isNull() ? kNoLoop : point.readInteger(0, limits::kMaxEnvelopeSteps - 1);
}

Dynamic encodeEnvelopeShape(const EnvelopeShape& envelope) {
  const bool hasLoop = envelope.loopStart != kNoLoop;
  return Dynamic::createObject({
      {"steps", Dynamic::createArray(envelope.steps, encodeEnvelopeStep)},
      {"loopStart", hasLoop ? Dynamic(envelope.loopStart) : nullptr},
      {"loopEnd", hasLoop ? Dynamic(envelope.loopEnd) : nullptr},
  });
}

ModSlot readModSlot(const Argument& slot) {
  const std::optional<int> destination = findParameterAddress(slot["destination"].readString());
  if (!destination) {
    slot["destination"].reject("a parameter path");
  }
  return {.source = static_cast<int>(slot["source"].readValue(kSourceInfo)),
          .destination = destination.value_or(0),
          .amount = static_cast<float>(slot["amount"].readNumber(-kMaxModAmount, kMaxModAmount))};
}

Dynamic encodeModSlot(const ModSlot& slot) {
  return Dynamic::createObject({
      {"source", encodeValue(kSourceInfo, static_cast<float>(slot.source))},
      {"destination", kParameters[slot.destination].path},
      {"amount", roundToShortestDecimal(slot.amount)},
  });
}

}  // namespace

EnvelopeShape readEnvelopeShape(const Argument& envelope) {
  return {.steps = envelope["steps"].readArray(readEnvelopeStep),
          .loopStart = readLoopPoint(envelope["loopStart"]),
          .loopEnd = readLoopPoint(envelope["loopEnd"])};
}

std::vector<ModSlot> readModSlots(const Argument& modSlots) {
  return modSlots.readArray(readModSlot);
}

Patch readPatch(const Argument& patch) {
  Patch result;
  result.values = readValues(patch["params"], kParameters);
  for (size_t index = 0; index < result.envelopes.size(); ++index) {
    result.envelopes[index] = readEnvelopeShape(patch["params"]["envelopes"].getElement(index));
  }
  result.modSlots = readModSlots(patch["modSlots"]);
  return result;
}

Settings readSettings(const Argument& settings) {
  return createSettings(readValues(settings, kSettings));
}

double roundToShortestDecimal(float number) {
  double scale = 1;
  for (int decimalCount = 0; decimalCount <= std::numeric_limits<double>::digits10;
       ++decimalCount) {
    const double rounded = std::round(number * scale) / scale;
    if (static_cast<float>(rounded) == number) {
      return rounded;
    }
    scale *= 10;
  }
  return number;
}

Dynamic encodeValue(const ParameterInfo& info, float value) {
  if (info.isNullable && value == 0) {
    return nullptr;
  }
  if (info.type == ParameterType::kBool) {
    return value != 0;
  }
  if (info.type == ParameterType::kEnum) {
    return std::visit([](auto option) { return Dynamic(option); },
                      info.optionValues[static_cast<size_t>(value)]);
  }
  return roundToShortestDecimal(value);
}

Dynamic encodeEngineState(const EngineState& state) {
  return Dynamic::createObject({
      {"valuesByPath", encodeValues(state.patch.values, kParameters)},
      {"envelopeShapes", Dynamic::createArray(state.patch.envelopes, encodeEnvelopeShape)},
      {"modSlots", Dynamic::createArray(state.patch.modSlots, encodeModSlot)},
      {"settings", encodeValues(getSettingValues(state.settings), kSettings)},
      {"tuningCents",
       state.tuningCents.empty() ? nullptr : Dynamic::createArray(state.tuningCents)},
      {"viewState", state.viewState},
  });
}

}  // namespace sirocco
