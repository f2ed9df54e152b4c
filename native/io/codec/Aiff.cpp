// miniaudio misreads several kinds of AIFF (A-law, µ-law, IMA4, SSND before COMM) and rejects
// others (in24), so none of them goes through it.
#include <array>
#include <cmath>

#include "io/bytes/ByteOrder.h"
#include "io/codec/Adpcm.h"
#include "io/codec/ChunkList.h"
#include "io/codec/Decoders.h"
#include "io/codec/Pcm.h"

namespace sirocco {
namespace {

struct AiffCompression {
  std::string_view tag;
  // A sampleSize of 0 takes the size from the COMM chunk.
  PcmEncoding encoding;
};

constexpr auto kAiffCompressions = std::to_array<AiffCompression>({
    {"NONE", {PcmEncoding::Type::kSigned, 0, std::endian::big}},
    {"twos", {PcmEncoding::Type::kSigned, 0, std::endian::big}},
    {"sowt", {PcmEncoding::Type::kSigned, 0, std::endian::little}},
    {"in24", {PcmEncoding::Type::kSigned, 3, std::endian::big}},
    {"42ni", {PcmEncoding::Type::kSigned, 3, std::endian::little}},
    {"in32", {PcmEncoding::Type::kSigned, 4, std::endian::big}},
    {"23ni", {PcmEncoding::Type::kSigned, 4, std::endian::little}},
    {"raw ", {PcmEncoding::Type::kUnsigned, 0, std::endian::big}},
    {"fl32", {PcmEncoding::Type::kFloat, 4, std::endian::big}},
    {"FL32", {PcmEncoding::Type::kFloat, 4, std::endian::big}},
    {"fl64", {PcmEncoding::Type::kFloat, 8, std::endian::big}},
    {"FL64", {PcmEncoding::Type::kFloat, 8, std::endian::big}},
    {"alaw", {PcmEncoding::Type::kALaw, 1, std::endian::big}},
    {"ALAW", {PcmEncoding::Type::kALaw, 1, std::endian::big}},
    {"ulaw", {PcmEncoding::Type::kMuLaw, 1, std::endian::big}},
    {"ULAW", {PcmEncoding::Type::kMuLaw, 1, std::endian::big}},
});

struct AiffFormat {
  StreamFormat stream;
  uint64_t frameCount = 0;
  uint32_t bitsPerSample = 0;
  std::string compressionTag;
};

// Reads an 80-bit IEEE float, rounded to 1 Hz. Returns 0 for a value out of range.
uint32_t readExtendedRate(const uint8_t* bytes) {
  const int exponent = readBigEndian<uint16_t>(bytes) - 16383;
  const auto mantissa = static_cast<double>(readBigEndian<uint64_t>(bytes + 2));
  return exponent < 30 ? static_cast<uint32_t>(std::lround(std::ldexp(mantissa, exponent - 63)))
                       : 0;
}

AiffFormat readAiffFormat(const ByteSource& chunk, bool isAifc) {
  // A field beyond the end of a short chunk reads as 0.
  std::array<uint8_t, 22> bytes{};
  const bool hasCompressionTag = chunk.readExactly(0, bytes) && isAifc;
  return {
      .stream = {.sampleRate = readExtendedRate(&bytes[8]),
                 .channelCount = readBigEndian<uint16_t>(bytes.data())},
      .frameCount = readBigEndian<uint32_t>(&bytes[2]),
      .bitsPerSample = readBigEndian<uint16_t>(&bytes[6]),
      .compressionTag = hasCompressionTag ? std::string(bytes.begin() + 18, bytes.end()) : "NONE"};
}

FileResult<> decodeAiffPcm(const ByteSource& data, const AiffFormat& format, PcmEncoding encoding,
                           StereoStream& stream) {
  if (encoding.sampleSize == 0) {
    encoding.sampleSize = (format.bitsPerSample + 7) / 8;
  }
  // A streaming writer leaves the frame count at 0.
  const uint64_t size = format.frameCount == 0
                            ? data.getSize()
                            : format.frameCount * encoding.sampleSize * format.stream.channelCount;
  return decodePcm(SliceSource(data, 0, size), encoding, format.stream, stream);
}

}  // namespace

FileResult<> decodeAiff(const ByteSource& source, StereoStream& stream) {
  const ChunkList chunks(source, std::endian::big);
  const auto* formatChunk = chunks.find("COMM");
  const auto* soundChunk = chunks.find("SSND");
  if (formatChunk == nullptr || soundChunk == nullptr) {
    return createDamagedError();
  }
  const AiffFormat format =
      readAiffFormat(SliceSource(source, formatChunk->offset, formatChunk->size),
                     hasTag(source.readRange(8, 4), 0, "AIFC"));
  const SliceSource sound(source, soundChunk->offset, soundChunk->size);
  // The header holds the offset of the first frame, and an unused block size.
  std::array<uint8_t, 8> soundHeader{};
  if (format.stream.channelCount == 0 || !sound.readExactly(0, soundHeader)) {
    return createDamagedError();
  }

  const uint64_t firstFrameOffset = readBigEndian<uint32_t>(soundHeader.data());
  const SliceSource data(sound, soundHeader.size() + firstFrameOffset);
  if (format.compressionTag == "ima4") {
    return decodeAiffImaAdpcm(data, format.stream, stream);
  }
  for (const auto& [tag, encoding] : kAiffCompressions) {
    if (tag == format.compressionTag) {
      return decodeAiffPcm(data, format, encoding, stream);
    }
  }
  return createUnsupportedError("This AIFF file's compression");
}

}  // namespace sirocco
