#pragma once

#include <span>

#include "io/codec/StereoStream.h"

namespace sirocco {

// The "fLaC" signature and the STREAMINFO block that follows it.
inline constexpr size_t kFlacHeaderSize = 42;

struct FlacStreamInfo {
  StreamFormat format;
  uint64_t maxBlockFrameCount = 0;
};

// Fails for a stream that miniaudio cannot decode. Any thread but the audio thread.
FileResult<FlacStreamInfo> parseFlacHeader(std::span<const uint8_t> header);

}  // namespace sirocco
