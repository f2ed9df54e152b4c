#include <algorithm>
#include <array>

#include "io/bytes/ByteOrder.h"
#include "io/codec/Adpcm.h"

namespace sirocco {
namespace {

// The seven standard predictors: the weights of the last two samples, in 256ths.
constexpr std::array<std::array<int, 2>, 7> kMsPredictors = {
    {{256, 0}, {512, -256}, {0, 0}, {192, 64}, {240, 0}, {460, -208}, {392, -232}}};
// The step's scale after each code, in 256ths.
constexpr std::array<int, 16> kMsStepScales = {230, 230, 230, 230, 307, 409, 512, 614,
                                               768, 614, 512, 409, 307, 230, 230, 230};

// The header has a predictor index, a step, the second sample and the first, each per channel.
bool decodeMsChannel(std::span<const uint8_t> block, size_t channel, size_t channelCount,
                     std::vector<float>& samples) {
  if (block[channel] >= kMsPredictors.size()) {
    return false;
  }
  const auto& weights = kMsPredictors[block[channel]];
  const auto readField = [&](size_t index) -> int {
    return readLittleEndian<int16_t>(&block[(1 + 2 * index) * channelCount + 2 * channel]);
  };
  int step = readField(0);
  int last = readField(1);
  int beforeLast = readField(2);
  samples[channel] = static_cast<float>(beforeLast) / 32768;
  samples[channelCount + channel] = static_cast<float>(last) / 32768;

  const auto codes = block.subspan(7 * channelCount);
  for (size_t index = channel; 2 * channelCount + index < samples.size(); index += channelCount) {
    const int code = index % 2 == 0 ? codes[index / 2] >> 4 : codes[index / 2] & 15;
    const int prediction = (last * weights[0] + beforeLast * weights[1]) >> 8;
    beforeLast = last;
    last = std::clamp(prediction + (code < 8 ? code : code - 16) * step, -32768, 32767);
    step = std::clamp(step * kMsStepScales[code] >> 8, 16, 1 << 20);
    samples[2 * channelCount + index] = static_cast<float>(last) / 32768;
  }
  return true;
}

}  // namespace

FileResult<> decodeMsAdpcm(const ByteSource& source, const StreamFormat& format, size_t blockSize,
                           StereoStream& stream) {
  const size_t channelCount = format.channelCount;
  const size_t headerSize = 7 * channelCount;

  const auto decodeBlock = [&](std::span<const uint8_t> block, std::vector<float>& samples) {
    const size_t frameCount =
        block.size() < headerSize ? 0 : 2 + (block.size() - headerSize) * 2 / channelCount;
    samples.resize(frameCount * channelCount);
    for (size_t channel = 0; channel < channelCount && frameCount > 0; ++channel) {
      if (!decodeMsChannel(block, channel, channelCount, samples)) {
        return false;
      }
    }
    return true;
  };
  return decodeBlocks(source, format, blockSize, decodeBlock, stream);
}

}  // namespace sirocco
