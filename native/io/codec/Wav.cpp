// miniaudio's WAV decoder reports neither the channel mask nor a Broadcast WAV chunk, fails on some
// streamed files, and reads ADPCM one byte at a time, so it is not used.
#include <array>

#include "io/bytes/ByteOrder.h"
#include "io/codec/Adpcm.h"
#include "io/codec/ChunkList.h"
#include "io/codec/Decoders.h"
#include "io/codec/Pcm.h"

namespace sirocco {
namespace {

enum WavFormatTag : uint32_t {
  kWavInteger = 0x01,
  kWavMsAdpcm = 0x02,
  kWavFloat = 0x03,
  kWavALaw = 0x06,
  kWavMuLaw = 0x07,
  kWavImaAdpcm = 0x11,
  kWavMp2 = 0x50,
  kWavMp3 = 0x55,
  kWavExtensible = 0xFFFE,
};

struct WavFormat {
  StreamFormat stream;
  std::endian byteOrder = std::endian::little;
  uint32_t tag = 0;
  uint32_t blockSize = 0;
  uint32_t bitsPerSample = 0;
};

std::string getSidesOfChannelMask(uint32_t mask) {
  // Front left, right and centre, low frequency, back left and right, and so on, from bit 0.
  constexpr std::string_view kSideByBit = "LRCCLRLRCLRCLCRLCR";
  std::string sides;
  for (size_t bit = 0; bit < kSideByBit.size(); ++bit) {
    if ((mask >> bit & 1) != 0) {
      sides += kSideByBit[bit];
    }
  }
  return sides;
}

WavFormat readWavFormat(const ByteSource& chunk, std::endian byteOrder) {
  // A field beyond the end of a short chunk reads as 0.
  std::array<uint8_t, 28> bytes{};
  chunk.read(0, bytes);
  const auto readField = [&](size_t offset, size_t size) {
    return static_cast<uint32_t>(readUnsigned(&bytes[offset], size, byteOrder));
  };
  WavFormat format{.stream = {.sampleRate = readField(4, 4), .channelCount = readField(2, 2)},
                   .byteOrder = byteOrder,
                   .tag = readField(0, 2),
                   .blockSize = readField(12, 2),
                   .bitsPerSample = readField(14, 2)};
  if (format.tag == kWavExtensible) {
    format.tag = readField(24, 2);
    if (format.stream.channelCount > 2) {
      format.stream.channelSides = getSidesOfChannelMask(readField(20, 4));
    }
  }
  return format;
}

FileResult<> decodeWavPcm(const ByteSource& data, const WavFormat& format, PcmEncoding::Type type,
                          StereoStream& stream) {
  const uint32_t sampleSize = (format.bitsPerSample + 7) / 8;
  // When the two sizes disagree, either could be the wrong one.
  if (sampleSize == 0 || format.blockSize != sampleSize * format.stream.channelCount) {
    return createDamagedError();
  }
  if (type == PcmEncoding::Type::kSigned && sampleSize == 1) {
    type = PcmEncoding::Type::kUnsigned;
  }
  return decodePcm(data, {type, sampleSize, format.byteOrder}, format.stream, stream);
}

FileResult<> decodeWavAdpcm(const ByteSource& data, const WavFormat& format, StereoStream& stream) {
  if (format.bitsPerSample != 4 || format.byteOrder != std::endian::little) {
    return createUnsupportedError("This kind of ADPCM audio");
  }
  const auto decode = format.tag == kWavMsAdpcm ? decodeMsAdpcm : decodeWavImaAdpcm;
  return decode(data, format.stream, format.blockSize, stream);
}

}  // namespace

FileResult<> decodeWav(const ByteSource& source, StereoStream& stream) {
  const std::endian byteOrder =
      hasTag(source.readRange(0, 4), 0, "RIFX") ? std::endian::big : std::endian::little;
  const ChunkList chunks(source, byteOrder);
  const auto* formatChunk = chunks.find("fmt ");
  const auto* dataChunk = chunks.find("data");
  if (formatChunk == nullptr || dataChunk == nullptr) {
    return createDamagedError();
  }
  const WavFormat format =
      readWavFormat(SliceSource(source, formatChunk->offset, formatChunk->size), byteOrder);
  if (format.stream.channelCount == 0) {
    return createDamagedError();
  }
  if (chunks.find("bext") != nullptr) {
    stream.containerName = "bwf";
  }

  const SliceSource data(source, dataChunk->offset, dataChunk->size);
  switch (format.tag) {
    case kWavInteger:
      return decodeWavPcm(data, format, PcmEncoding::Type::kSigned, stream);
    case kWavFloat:
      return decodeWavPcm(data, format, PcmEncoding::Type::kFloat, stream);
    case kWavALaw:
      return decodeWavPcm(data, format, PcmEncoding::Type::kALaw, stream);
    case kWavMuLaw:
      return decodeWavPcm(data, format, PcmEncoding::Type::kMuLaw, stream);
    case kWavMsAdpcm:
    case kWavImaAdpcm:
      return decodeWavAdpcm(data, format, stream);
    case kWavMp2:
    case kWavMp3:
      return decodeMp3(data, stream);
    default:
      // Vorbis has six format tags, so it is recognized by its data.
      return hasTag(data.readRange(0, 4), 0, "OggS")
                 ? decodeOgg(data, stream)
                 : createUnsupportedError("This WAV file's compression");
  }
}

}  // namespace sirocco
