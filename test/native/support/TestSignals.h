#pragma once

#include <algorithm>
#include <cmath>
#include <numbers>
#include <vector>

#include "io/codec/WavWriter.h"

namespace sirocco {

// Returns an interleaved sine, equal in both channels.
inline std::vector<float> createStereoTone(double seconds, float amplitude = 0.5f,
                                           double frequencyHz = 440, int sampleRate = 48000) {
  std::vector<float> samples;
  for (long frame = 0; frame < std::lround(seconds * sampleRate); ++frame) {
    const double cycles = frequencyHz * static_cast<double>(frame) / sampleRate;
    samples.insert(samples.end(), 2,
                   amplitude * static_cast<float>(std::sin(2 * std::numbers::pi * cycles)));
  }
  return samples;
}

inline std::vector<uint8_t> encodeWav(std::span<const float> samples,
                                      const WavWriter::Format& format) {
  MemorySink sink;
  WavWriter(sink, format).appendFrames(samples);
  return sink.getBytes();
}

// Accepts `capacity` bytes, like a disk that fills in the middle of a write.
class LimitedSink final : public ByteSink {
 public:
  explicit LimitedSink(MemorySink& disk, size_t capacity = SIZE_MAX)
      : disk_(disk), capacity_(capacity) {}

  uint64_t getSize() const override { return disk_.getSize(); }
  bool write(uint64_t offset, std::span<const uint8_t> bytes) override {
    const size_t byteCount = std::min<size_t>(bytes.size(), capacity_ - offset);
    return disk_.write(offset, bytes.first(byteCount)) && byteCount == bytes.size();
  }

 private:
  MemorySink& disk_;
  size_t capacity_;
};

}  // namespace sirocco
