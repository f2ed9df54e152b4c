#pragma once

#include "binding/Message.h"
#include "engine/AudioEngine.h"
#include "io/codec/SampleLoader.h"

// The counterpart of src/services/audioEngine/statusMessages.js.
// Any thread but the audio thread.
namespace sirocco {

Message describeStatus(const Status& status);
Message describeGrains(const GrainSnapshot& grains);
Message describeParameters(const ParameterSet& addresses, const AudioEngine& engine);
Message describeSample(const DecodedSample& decoded);

}  // namespace sirocco
