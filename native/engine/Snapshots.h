#pragma once

#include "engine/Status.h"
#include "engine/voice/VoicePool.h"

// Describes the voices for the interface. Audio thread.
namespace sirocco {

// Fills the fields that come from the voices and the modulators.
Status createVoiceStatus(const RenderContext& context, const VoicePool& voices,
                         const ModulatedValues& globalValues, bool isHoldOn);

// Gives every active voice an equal share of the markers.
GrainSnapshot createGrainSnapshot(const VoicePool& voices);

}  // namespace sirocco
