#pragma once

#include <span>

#include "io/bytes/ByteStream.h"

namespace sirocco {

// Writes WAV to an empty sink. One thread at a time, never the audio thread.
class WavWriter {
 public:
  struct Format {
    uint32_t sampleRate;
    uint32_t channelCount = 2;
    // 32 is float. 16 and 24 are integers, which clip at full scale.
    uint32_t bitDepth = 32;
  };

  // The most stereo float frames that the format's 32-bit sizes can describe.
  static constexpr uint64_t kMaxFrameCount = (UINT32_MAX - 64) / (2 * sizeof(float));

  WavWriter(ByteSink& sink, const Format& format) : sink_(sink), format_(format) {}

  // Appends interleaved frames and updates the header, so the file is valid after every call.
  // Returns false when the sink fails; the header then counts the frames that did fit.
  bool appendFrames(std::span<const float> samples);

  uint64_t getFrameCount() const;

 private:
  uint32_t getFrameSize() const { return format_.channelCount * format_.bitDepth / 8; }
  bool writeHeader();

  ByteSink& sink_;
  Format format_;
};

}  // namespace sirocco
