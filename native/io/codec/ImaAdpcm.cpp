#include <algorithm>
#include <array>
#include <cstdlib>

#include "io/bytes/ByteOrder.h"
#include "io/codec/Adpcm.h"

namespace sirocco {
namespace {

constexpr std::array<int, 8> kImaStepIndexChanges = {-1, -1, -1, -1, 2, 4, 6, 8};
constexpr std::array<int, 89> kImaSteps = {
    7,     8,     9,     10,    11,    12,    13,    14,    16,    17,    19,   21,    23,
    25,    28,    31,    34,    37,    41,    45,    50,    55,    60,    66,   73,    80,
    88,    97,    107,   118,   130,   143,   157,   173,   190,   209,   230,  253,   279,
    307,   337,   371,   408,   449,   494,   544,   598,   658,   724,   796,  876,   963,
    1060,  1166,  1282,  1411,  1552,  1707,  1878,  2066,  2272,  2499,  2749, 3024,  3327,
    3660,  4026,  4428,  4871,  5358,  5894,  6484,  7132,  7845,  8630,  9493, 10442, 11487,
    12635, 13899, 15289, 16818, 18500, 20350, 22385, 24623, 27086, 29794, 32767};
constexpr int kMaxImaStepIndex = kImaSteps.size() - 1;

struct ImaState {
  float getSample() const { return static_cast<float>(predictor) / 32768; }

  // Decodes code `index` of `codes`, whose bytes each hold two, the low half first.
  float decode(const uint8_t* codes, size_t index) {
    const int code = codes[index / 2] >> (index % 2 * 4) & 15;
    const int step = kImaSteps[stepIndex];
    int difference = step >> 3;
    for (int bit = 0; bit < 3; ++bit) {
      difference += (code >> bit & 1) * (step >> (2 - bit));
    }
    predictor = std::clamp(predictor + ((code & 8) != 0 ? -difference : difference), -32768, 32767);
    stepIndex = std::clamp(stepIndex + kImaStepIndexChanges[code & 7], 0, kMaxImaStepIndex);
    return getSample();
  }

  int predictor = 0;
  int stepIndex = 0;
};

}  // namespace

// Per channel, a block has a packet of a 2-byte state and 64 codes.
FileResult<> decodeAiffImaAdpcm(const ByteSource& source, const StreamFormat& format,
                                StereoStream& stream) {
  constexpr size_t kPacketSize = 34;
  constexpr size_t kFrameCount = 64;
  const size_t channelCount = format.channelCount;
  std::vector<ImaState> states(channelCount);

  const auto decodeBlock = [&](std::span<const uint8_t> block, std::vector<float>& samples) {
    samples.resize(block.size() == kPacketSize * channelCount ? kFrameCount * channelCount : 0);
    for (size_t channel = 0; channel < channelCount && !samples.empty(); ++channel) {
      const uint8_t* packet = &block[channel * kPacketSize];
      const int header = readBigEndian<int16_t>(packet);
      const ImaState stored{.predictor = header & ~0x7F, .stepIndex = header & 0x7F};
      if (stored.stepIndex > kMaxImaStepIndex) {
        return false;
      }
      // Only 9 bits of the predictor are stored, so a running value that agrees with them is kept.
      ImaState& state = states[channel];
      if (stored.stepIndex != state.stepIndex ||
          std::abs(stored.predictor - state.predictor) > 0x7F) {
        state = stored;
      }
      for (size_t frame = 0; frame < kFrameCount; ++frame) {
        samples[frame * channelCount + channel] = state.decode(packet + 2, frame);
      }
    }
    return true;
  };
  return decodeBlocks(source, format, kPacketSize * channelCount, decodeBlock, stream);
}

// A block interleaves its channels in 4-byte words: first the state, then 8 codes a word.
FileResult<> decodeWavImaAdpcm(const ByteSource& source, const StreamFormat& format,
                               size_t blockSize, StereoStream& stream) {
  const size_t channelCount = format.channelCount;

  const auto decodeBlock = [&](std::span<const uint8_t> block, std::vector<float>& samples) {
    const size_t wordCount = block.size() / (4 * channelCount);
    samples.resize(wordCount == 0 ? 0 : (1 + (wordCount - 1) * 8) * channelCount);
    for (size_t channel = 0; channel < channelCount && !samples.empty(); ++channel) {
      const uint8_t* header = &block[4 * channel];
      ImaState state{.predictor = readLittleEndian<int16_t>(header), .stepIndex = header[2]};
      if (state.stepIndex > kMaxImaStepIndex) {
        return false;
      }
      samples[channel] = state.getSample();
      for (size_t index = 0; index < (wordCount - 1) * 8; ++index) {
        const uint8_t* word = header + (1 + index / 8) * 4 * channelCount;
        samples[(1 + index) * channelCount + channel] = state.decode(word, index % 8);
      }
    }
    return true;
  };
  return decodeBlocks(source, format, blockSize, decodeBlock, stream);
}

}  // namespace sirocco
