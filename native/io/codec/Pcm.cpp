#include "io/codec/Pcm.h"

#include <algorithm>
#include <array>

#include "io/bytes/ByteOrder.h"

namespace sirocco {
namespace {

using PcmConverter = void (*)(const uint8_t* bytes, std::span<float> samples);

template <size_t kSize, std::endian kOrder>
float readSignedSample(const uint8_t* bytes) {
  const auto value = static_cast<int64_t>(readUnsigned(bytes, kSize, kOrder) << (64 - 8 * kSize));
  return static_cast<float>(static_cast<int32_t>(value >> 32)) * 0x1p-31f;
}

float readUnsignedSample(const uint8_t* bytes) { return static_cast<float>(*bytes - 128) / 128; }

template <std::endian kOrder>
float readFloatSample(const uint8_t* bytes) {
  return std::bit_cast<float>(static_cast<uint32_t>(readUnsigned(bytes, 4, kOrder)));
}

template <std::endian kOrder>
float readDoubleSample(const uint8_t* bytes) {
  return static_cast<float>(std::bit_cast<double>(readUnsigned(bytes, 8, kOrder)));
}

// ITU-T G.711: a sign, a 3-bit exponent and a 4-bit mantissa, with the even bits inverted.
float readALawSample(const uint8_t* bytes) {
  const int code = *bytes ^ 0x55;
  const int exponent = code >> 4 & 7;
  const int mantissa = (code & 15) << 4 | 8;
  const int magnitude = exponent == 0 ? mantissa : (mantissa | 256) << (exponent - 1);
  return static_cast<float>((code & 128) != 0 ? magnitude : -magnitude) / 32768;
}

// ITU-T G.711: the same fields with all bits inverted, and a bias of 132.
float readMuLawSample(const uint8_t* bytes) {
  const int code = *bytes ^ 0xFF;
  const int magnitude = ((((code & 15) << 3) + 132) << (code >> 4 & 7)) - 132;
  return static_cast<float>((code & 128) != 0 ? -magnitude : magnitude) / 32768;
}

template <size_t kSize, float (*kReadSample)(const uint8_t*)>
void convertSamples(const uint8_t* bytes, std::span<float> samples) {
  for (size_t index = 0; index < samples.size(); ++index) {
    samples[index] = kReadSample(bytes + index * kSize);
  }
}

struct PcmConversion {
  PcmEncoding::Type type;
  uint32_t sampleSize;
  PcmConverter convert;
};

template <std::endian kOrder>
PcmConverter findConverter(const PcmEncoding& encoding) {
  using Type = PcmEncoding::Type;
  static constexpr auto kConversions = std::to_array<PcmConversion>({
      {Type::kSigned, 1, convertSamples<1, readSignedSample<1, kOrder>>},
      {Type::kSigned, 2, convertSamples<2, readSignedSample<2, kOrder>>},
      {Type::kSigned, 3, convertSamples<3, readSignedSample<3, kOrder>>},
      {Type::kSigned, 4, convertSamples<4, readSignedSample<4, kOrder>>},
      {Type::kSigned, 5, convertSamples<5, readSignedSample<5, kOrder>>},
      {Type::kSigned, 6, convertSamples<6, readSignedSample<6, kOrder>>},
      {Type::kSigned, 7, convertSamples<7, readSignedSample<7, kOrder>>},
      {Type::kSigned, 8, convertSamples<8, readSignedSample<8, kOrder>>},
      {Type::kUnsigned, 1, convertSamples<1, readUnsignedSample>},
      {Type::kFloat, 4, convertSamples<4, readFloatSample<kOrder>>},
      {Type::kFloat, 8, convertSamples<8, readDoubleSample<kOrder>>},
      {Type::kALaw, 1, convertSamples<1, readALawSample>},
      {Type::kMuLaw, 1, convertSamples<1, readMuLawSample>},
  });
  for (const PcmConversion& conversion : kConversions) {
    if (conversion.type == encoding.type && conversion.sampleSize == encoding.sampleSize) {
      return conversion.convert;
    }
  }
  return nullptr;
}

}  // namespace

FileResult<> decodePcm(const ByteSource& source, const PcmEncoding& encoding, StreamFormat format,
                       StereoStream& stream) {
  const PcmConverter convert = encoding.byteOrder == std::endian::big
                                   ? findConverter<std::endian::big>(encoding)
                                   : findConverter<std::endian::little>(encoding);
  if (convert == nullptr) {
    return createUnsupportedError("This bit depth");
  }
  const size_t frameSize = size_t{encoding.sampleSize} * format.channelCount;
  format.knownFrameCount = source.getSize() / frameSize;
  if (!stream.begin(format)) {
    return {};
  }

  const size_t chunkFrameCount = kDecodeChunkSampleCount / format.channelCount + 1;
  std::vector<uint8_t> bytes;
  std::vector<float> samples;
  stream.skipFrames(std::min(stream.getSkippableFrameCount(), format.knownFrameCount));
  for (uint64_t frame = stream.getPosition(); frame < format.knownFrameCount;
       frame += chunkFrameCount) {
    const auto frameCount =
        static_cast<size_t>(std::min<uint64_t>(chunkFrameCount, format.knownFrameCount - frame));
    bytes.resize(frameCount * frameSize);
    samples.resize(frameCount * format.channelCount);
    if (!source.readExactly(frame * frameSize, bytes)) {
      return createDamagedError();
    }
    convert(bytes.data(), samples);
    if (!stream.write(samples)) {
      break;
    }
  }
  return {};
}

}  // namespace sirocco
