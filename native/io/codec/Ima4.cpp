// Apple's IMA ADPCM: per channel, packets of a 2-byte state and 64 4-bit codes.
#include <algorithm>
#include <array>
#include <cstdlib>

#include "io/codec/ByteOrder.h"
#include "io/codec/Decoders.h"

namespace sirocco {
namespace {

constexpr size_t kIma4PacketSize = 34;
constexpr size_t kIma4PacketFrameCount = 64;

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

class Ima4Channel {
 public:
  /** Writes 64 samples, `stride` apart. Returns false for an invalid packet. */
  bool decodePacket(const uint8_t* packet, float* output, size_t stride) {
    const int header = readBigEndian<int16_t>(packet);
    const int predictor = header & ~0x7F;
    const int stepIndex = header & 0x7F;
    if (stepIndex > kMaxImaStepIndex) {
      return false;
    }
    // The header has only 9 bits of the predictor, so a running value that agrees with it is kept.
    if (stepIndex != stepIndex_ || std::abs(predictor - predictor_) > 0x7F) {
      predictor_ = predictor;
      stepIndex_ = stepIndex;
    }
    for (size_t frame = 0; frame < kIma4PacketFrameCount; ++frame) {
      output[frame * stride] = decodeCode(packet[2 + frame / 2] >> (frame % 2 * 4) & 15);
    }
    return true;
  }

 private:
  float decodeCode(int code) {
    const int step = kImaSteps[stepIndex_];
    int difference = step >> 3;
    for (int bit = 0; bit < 3; ++bit) {
      difference += (code >> bit & 1) * (step >> (2 - bit));
    }
    predictor_ =
        std::clamp(predictor_ + ((code & 8) != 0 ? -difference : difference), -32768, 32767);
    stepIndex_ = std::clamp(stepIndex_ + kImaStepIndexChanges[code & 7], 0, kMaxImaStepIndex);
    return static_cast<float>(predictor_) / 32768;
  }

  int predictor_ = 0;
  int stepIndex_ = 0;
};

}  // namespace

FileResult<> decodeIma4(const ByteSource& source, StreamFormat format, StereoStream& stream) {
  std::vector<uint8_t> packets(kIma4PacketSize * format.channelCount);
  format.knownFrameCount = source.getSize() / packets.size() * kIma4PacketFrameCount;
  if (!stream.begin(format)) {
    return {};
  }
  std::vector<Ima4Channel> channels(format.channelCount);
  std::vector<float> samples(kIma4PacketFrameCount * channels.size());
  for (uint64_t offset = 0; source.readExactly(offset, packets); offset += packets.size()) {
    for (size_t channel = 0; channel < channels.size(); ++channel) {
      if (!channels[channel].decodePacket(&packets[channel * kIma4PacketSize], &samples[channel],
                                          channels.size())) {
        return createDamagedError();
      }
    }
    if (!stream.write(samples)) {
      break;
    }
  }
  return {};
}

}  // namespace sirocco
