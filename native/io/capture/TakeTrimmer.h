#pragma once

#include "io/bytes/ByteStream.h"
#include "io/bytes/FileResult.h"

namespace sirocco {

inline constexpr uint32_t kTakeBitDepth = 24;

// Writes `take` to an empty sink as WAV without the silence at its ends, with its peak at -3 dBFS,
// and in mono if it has one signal. A silent take yields no frames. Not on the audio thread.
FileResult<> trimTake(const ByteSource& take, ByteSink& sink);

}  // namespace sirocco
