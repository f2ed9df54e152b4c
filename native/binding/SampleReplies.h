#pragma once

#include "binding/Dynamic.h"
#include "io/codec/SampleLoader.h"

// What JavaScript reads of a sample; docs/audio-engine-api.md lists the fields. Not on the audio
// thread.
namespace sirocco {

Dynamic encodeSample(const DecodedSample& decoded);

// The columns of a null `sample` are silent.
Dynamic encodeWaveform(const Sample* sample, double startSeconds, double endSeconds,
                       int columnCount);

}  // namespace sirocco
