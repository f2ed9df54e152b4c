#include <array>

#include "io/bytes/ByteOrder.h"
#include "io/bytes/Crc.h"
#include "io/bytes/ForEachChunk.h"
#include "io/codec/Decoders.h"
#include "io/codec/FlacStreamInfo.h"
#include "io/codec/MiniaudioDecoder.h"

namespace sirocco {
namespace {

uint64_t findFirstFlacBlock(const ByteSource& source) {
  uint64_t offset = 4;
  std::array<uint8_t, 4> header{};
  bool isLast = false;
  while (!isLast && source.readExactly(offset, header)) {
    isLast = (header[0] & 0x80) != 0;
    offset += header.size() + readUnsigned(&header[1], 3, std::endian::big);
  }
  return offset;
}

// Counts the audio blocks before the first damaged one. Each block ends with its CRC, so the CRC of
// any run of intact blocks is 0; a block boundary is a zero before a sync code, a tag or the end.
uint64_t countIntactFlacBlocks(const ByteSource& blocks) {
  Crc<uint16_t, 0x8005> crc;
  uint64_t boundaryCount = 0;
  uint8_t previousByte = 0;
  bool wasZeroBeforePrevious = false;
  const FileResult<> result = forEachChunk(blocks, [&](std::span<const uint8_t> chunk) {
    for (const uint8_t byte : chunk) {
      const bool isSync = previousByte == 0xFF && (byte & 0xFE) == 0xF8;
      const bool isId3v1Tag = previousByte == 'T' && byte == 'A';
      boundaryCount += wasZeroBeforePrevious && (isSync || isId3v1Tag) ? 1 : 0;
      wasZeroBeforePrevious = crc.getValue() == 0;
      previousByte = byte;
      crc.update(byte);
    }
    return true;
  });
  boundaryCount += crc.getValue() == 0 || wasZeroBeforePrevious ? 1 : 0;
  return result.isOk() && boundaryCount > 0 ? boundaryCount - 1 : 0;
}

}  // namespace

FileResult<FlacStreamInfo> parseFlacHeader(std::span<const uint8_t> header) {
  if (header.size() < kFlacHeaderSize) {
    return createDamagedError();
  }
  // 20 bits of rate, 3 of channel count - 1, 5 of bit depth - 1, and 36 of frame count.
  const auto fields = readBigEndian<uint64_t>(&header[18]);
  if ((fields >> 36 & 31) + 1 > 24) {
    return createUnsupportedError("32-bit FLAC");
  }
  return FlacStreamInfo{.format = {.sampleRate = static_cast<uint32_t>(fields >> 44),
                                   .channelCount = static_cast<uint32_t>(fields >> 41 & 7) + 1,
                                   .knownFrameCount = fields & ((uint64_t{1} << 36) - 1)},
                        .maxBlockFrameCount = readBigEndian<uint16_t>(&header[10])};
}

FileResult<> decodeFlac(const ByteSource& source, StereoStream& stream) {
  FileResult<FlacStreamInfo> header = parseFlacHeader(source.readRange(0, kFlacHeaderSize));
  if (!header.isOk()) {
    return header.getError();
  }
  const FlacStreamInfo& info = header.getValue();
  if (!stream.begin(info.format)) {
    return {};
  }
  const uint64_t endOffset = decodeWithMiniaudio(source, MiniaudioCodec::kFlac, stream);
  const uint64_t frameCount = stream.getPosition();
  if (stream.getError() || !stream.needsIntegrityCheck() ||
      (frameCount > 0 && frameCount == info.format.knownFrameCount)) {
    return {};
  }
  if (frameCount == 0 || (!stream.isStopped() && endOffset < source.getSize())) {
    return createDamagedError();
  }
  // The file is trimmed, cut short or of unknown length, so only its CRCs can show a skipped block.
  const SliceSource decodedPart(source, 0, endOffset);
  const uint64_t blockCount =
      countIntactFlacBlocks(SliceSource(decodedPart, findFirstFlacBlock(source)));
  return frameCount <= blockCount * info.maxBlockFrameCount ? FileResult<>() : createDamagedError();
}

}  // namespace sirocco
