#include "io/codec/WavWriter.h"

#include <algorithm>
#include <cmath>
#include <string_view>
#include <vector>

#include "io/bytes/ByteOrder.h"

namespace sirocco {
namespace {

constexpr uint32_t kWavHeaderSize = 58;
constexpr uint32_t kFloatBitDepth = 32;

std::vector<uint8_t> encodeIntegerSamples(std::span<const float> samples, uint32_t bitDepth) {
  const auto fullScale = static_cast<float>(1 << (bitDepth - 1));
  std::vector<uint8_t> bytes(samples.size() * bitDepth / 8);
  auto output = bytes.begin();
  for (const float sample : samples) {
    const long value = std::lrint(std::clamp(sample * fullScale, -fullScale, fullScale - 1));
    for (uint32_t shift = 0; shift < bitDepth; shift += 8) {
      *output++ = static_cast<uint8_t>(value >> shift);
    }
  }
  return bytes;
}

}  // namespace

bool WavWriter::appendFrames(std::span<const float> samples) {
  if (sink_.getSize() == 0 && !writeHeader()) {
    return false;
  }
  const bool areFramesWritten =
      format_.bitDepth == kFloatBitDepth
          ? sink_.append({reinterpret_cast<const uint8_t*>(samples.data()), samples.size_bytes()})
          : sink_.append(encodeIntegerSamples(samples, format_.bitDepth));
  return writeHeader() && areFramesWritten;
}

uint64_t WavWriter::getFrameCount() const {
  return (std::max<uint64_t>(sink_.getSize(), kWavHeaderSize) - kWavHeaderSize) / getFrameSize();
}

bool WavWriter::writeHeader() {
  std::vector<uint8_t> header;
  const auto appendTag = [&](std::string_view tag) {
    for (const char character : tag) {
      header.push_back(character);
    }
  };
  const auto appendNumber = [&](uint32_t value, int byteCount) {
    for (int index = 0; index < byteCount; ++index) {
      header.push_back(static_cast<uint8_t>(value >> 8 * index));
    }
  };
  const auto frameCount = static_cast<uint32_t>(getFrameCount());
  const uint32_t dataSize = frameCount * getFrameSize();

  appendTag("RIFF");
  appendNumber(kWavHeaderSize - 8 + dataSize, 4);
  appendTag("WAVEfmt ");
  appendNumber(18, 4);                                          // Chunk size
  appendNumber(format_.bitDepth == kFloatBitDepth ? 3 : 1, 2);  // IEEE float, or integer PCM
  appendNumber(format_.channelCount, 2);
  appendNumber(format_.sampleRate, 4);
  appendNumber(format_.sampleRate * getFrameSize(), 4);
  appendNumber(getFrameSize(), 2);
  appendNumber(format_.bitDepth, 2);
  appendNumber(0, 2);  // Extension size
  appendTag("fact");
  appendNumber(4, 4);
  appendNumber(frameCount, 4);
  appendTag("data");
  appendNumber(dataSize, 4);
  return sink_.write(0, header);
}

}  // namespace sirocco
