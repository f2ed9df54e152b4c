#pragma once

#include <span>

#include "io/bytes/ByteStream.h"

namespace sirocco {

// Writes stereo 32-bit float WAV to an empty sink. One thread at a time, never the audio thread.
class WavWriter {
 public:
  // The most that the format's 32-bit sizes can describe.
  static constexpr uint64_t kMaxFrameCount = (UINT32_MAX - 64) / (2 * sizeof(float));

  WavWriter(ByteSink& sink, uint32_t sampleRate) : sink_(sink), sampleRate_(sampleRate) {}

  // Appends interleaved frames and updates the header, so the file is valid after every call.
  // Returns false when the sink fails; the header then counts the frames that did fit.
  bool appendFrames(std::span<const float> samples);

  uint64_t getFrameCount() const;

 private:
  bool writeHeader();

  ByteSink& sink_;
  uint32_t sampleRate_;
};

}  // namespace sirocco
