#pragma once

#include <vector>

#include "binding/Argument.h"
#include "engine/state/Patch.h"

// A patch and the settings as JavaScript holds them. Any thread but the audio thread.
namespace sirocco {

EnvelopeShape readEnvelopeShape(const Argument& envelope);
std::vector<ModSlot> readModSlots(const Argument& modSlots);
// Reads the fields `params` and `modSlots`.
Patch readPatch(const Argument& patch);
Settings readSettings(const Argument& settings);

// Turns a float that was 0.8 in JavaScript back into 0.8, instead of 0.800000011920929.
double roundToShortestDecimal(float number);
// The inverse of Argument::readValue.
Dynamic encodeValue(const ParameterInfo& info, float value);
// Its `valuesByPath` and `envelopeShapes` together are JavaScript's `params`.
Dynamic encodeEngineState(const EngineState& state);

}  // namespace sirocco
