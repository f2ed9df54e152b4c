#include "io/codec/WavWriter.h"

#include <string_view>
#include <vector>

#include "io/bytes/ByteOrder.h"

namespace sirocco {
namespace {

constexpr uint32_t kWavHeaderSize = 58;
constexpr uint32_t kWavFrameSize = 2 * sizeof(float);

}  // namespace

bool WavWriter::appendFrames(std::span<const float> samples) {
  if (sink_.getSize() == 0 && !writeHeader()) {
    return false;
  }
  const bool areFramesWritten =
      sink_.append({reinterpret_cast<const uint8_t*>(samples.data()), samples.size_bytes()});
  return writeHeader() && areFramesWritten;
}

uint64_t WavWriter::getFrameCount() const {
  return (std::max<uint64_t>(sink_.getSize(), kWavHeaderSize) - kWavHeaderSize) / kWavFrameSize;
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
  const uint32_t dataSize = frameCount * kWavFrameSize;

  appendTag("RIFF");
  appendNumber(kWavHeaderSize - 8 + dataSize, 4);
  appendTag("WAVEfmt ");
  appendNumber(18, 4);  // Chunk size
  appendNumber(3, 2);   // IEEE float
  appendNumber(2, 2);   // Channel count
  appendNumber(sampleRate_, 4);
  appendNumber(sampleRate_ * kWavFrameSize, 4);
  appendNumber(kWavFrameSize, 2);
  appendNumber(32, 2);  // Bits per sample
  appendNumber(0, 2);   // Extension size
  appendTag("fact");
  appendNumber(4, 4);
  appendNumber(frameCount, 4);
  appendTag("data");
  appendNumber(dataSize, 4);
  return sink_.write(0, header);
}

}  // namespace sirocco
