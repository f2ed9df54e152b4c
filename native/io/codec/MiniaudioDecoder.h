#pragma once

#include "io/bytes/ByteStream.h"
#include "io/codec/StereoStream.h"

namespace sirocco {

enum class MiniaudioCodec { kFlac, kMp3 };

// Decodes `source` into a stream that has begun, and returns the offset that decoding reached.
// miniaudio answers damage by skipping audio or ending early, never with an error, so the caller
// must check the stream's frame count. Not on the audio thread.
uint64_t decodeWithMiniaudio(const ByteSource& source, MiniaudioCodec codec, StereoStream& stream);

}  // namespace sirocco
