#pragma once

#include <vector>

#include "binding/Message.h"
#include "engine/state/Patch.h"

// The counterpart of src/services/audioEngine/patchMessages.js. The engine validates the values.
// Any thread but the audio thread.
namespace sirocco {

EnvelopeShape readEnvelope(MessageReader& reader);
std::vector<ModSlot> readModSlots(MessageReader& reader);
Patch readPatch(MessageReader& reader);
Settings readSettings(MessageReader& reader);

Message describeState(const EngineState& state);

}  // namespace sirocco
