// miniaudio finds "frames" in arbitrary data, skips damage, and misreads a change of format. So the
// frame headers are walked first, and it receives only unbroken runs of one format.
#include <array>
#include <optional>

#include "engine/state/ParameterTable.h"
#include "io/bytes/ByteOrder.h"
#include "io/codec/Decoders.h"
#include "io/codec/MiniaudioDecoder.h"

namespace sirocco {
namespace {

// The encoder's delay and padding, and the first frames of a cut stream, yield no audio.
constexpr uint64_t kMaxUndecodedFrameCount = uint64_t{8} * 1152;

struct Mp3Header {
  uint32_t sampleRate = 0;
  uint32_t channelCount = 0;
  uint32_t frameCount = 0;
  uint32_t size = 0;
  // A Xing or Info frame, which describes the file that it starts.
  bool isFileHeader = false;
};

// Consecutive MPEG frames of one format. `frameCount` counts PCM frames.
struct Mp3Run {
  StreamFormat format;
  uint64_t offset = 0;
  uint64_t size = 0;
  uint64_t frameCount = 0;
  size_t headerCount = 0;
};

// Accepts layers II and III of MPEG 1, 2 and 2.5.
std::optional<Mp3Header> parseMp3Header(std::span<const uint8_t> bytes) {
  using Bitrates = std::array<uint16_t, 16>;
  static constexpr Bitrates kMpeg1Layer2 = {0,   32,  48,  56,  64,  80,  96,  112,
                                            128, 160, 192, 224, 256, 320, 384, 0};
  static constexpr Bitrates kMpeg1Layer3 = {0,   32,  40,  48,  56,  64,  80,  96,
                                            112, 128, 160, 192, 224, 256, 320, 0};
  static constexpr Bitrates kMpeg2 = {0,  8,  16, 24,  32,  40,  48,  56,
                                      64, 80, 96, 112, 128, 144, 160, 0};
  static constexpr std::array<uint32_t, 4> kMpeg1Rates = {44100, 48000, 32000, 0};
  static constexpr std::array<uint32_t, 4> kRateDivisorByVersion = {4, 0, 2, 1};

  if (bytes.size() < 4 || bytes[0] != 0xFF || bytes[1] < 0xE0) {
    return std::nullopt;
  }
  const uint32_t rateDivisor = kRateDivisorByVersion[bytes[1] >> 3 & 3];
  const bool isMpeg1 = rateDivisor == 1;
  const int layer = 4 - (bytes[1] >> 1 & 3);
  const Bitrates& mpeg1Bitrates = layer == 2 ? kMpeg1Layer2 : kMpeg1Layer3;
  const uint32_t bitrate = (isMpeg1 ? mpeg1Bitrates : kMpeg2)[bytes[2] >> 4] * 1000;
  const uint32_t mpeg1Rate = kMpeg1Rates[bytes[2] >> 2 & 3];
  if (rateDivisor == 0 || (layer != 2 && layer != 3) || bitrate == 0 || mpeg1Rate == 0) {
    return std::nullopt;
  }

  Mp3Header header;
  header.sampleRate = mpeg1Rate / rateDivisor;
  header.channelCount = bytes[3] >> 6 == 3 ? 1 : 2;
  header.frameCount = layer == 3 && !isMpeg1 ? 576 : 1152;
  header.size = header.frameCount / 8 * bitrate / header.sampleRate + (bytes[2] >> 1 & 1);
  // The tag follows the side information, which has one of three sizes.
  for (const size_t offset : {13, 21, 36}) {
    header.isFileHeader |= hasTag(bytes, offset, "Xing") || hasTag(bytes, offset, "Info");
  }
  return header;
}

// The run is empty when no whole frame starts at `offset`. It ends just past the length limit.
Mp3Run measureMp3Run(const ByteSource& source, uint64_t offset) {
  Mp3Run run{.format = {}, .offset = offset};
  while (const auto header = parseMp3Header(source.readRange(offset + run.size, 40))) {
    if (run.headerCount == 0) {
      run.format = {header->sampleRate, header->channelCount};
    } else if (header->isFileHeader || header->sampleRate != run.format.sampleRate ||
               header->channelCount != run.format.channelCount) {
      break;
    }
    const uint64_t maxFrameCount =
        uint64_t{header->sampleRate} * limits::kMaxSampleSeconds + 2 * kMaxUndecodedFrameCount;
    if (offset + run.size + header->size > source.getSize() || run.frameCount > maxFrameCount) {
      break;
    }
    run.size += header->size;
    run.frameCount += header->frameCount;
    ++run.headerCount;
  }
  run.format.knownFrameCount = run.frameCount - std::min(run.frameCount, kMaxUndecodedFrameCount);
  return run;
}

// Returns the first run at or shortly after `offset` that is too long to be a coincidence.
std::optional<Mp3Run> findMp3Run(const ByteSource& source, uint64_t offset) {
  constexpr size_t kSearchSize = size_t{256} * 1024;
  const std::vector<uint8_t> bytes = source.readRange(offset, kSearchSize);
  for (size_t index = 0; index < bytes.size(); ++index) {
    if (parseMp3Header(std::span(bytes).subspan(index))) {
      const Mp3Run run = measureMp3Run(source, offset + index);
      if (run.headerCount >= (index == 0 ? 2 : 4)) {
        return run;
      }
    }
  }
  return std::nullopt;
}

// Returns the offset after the ID3 tags between two joined files.
uint64_t skipTagsBetweenFiles(const ByteSource& source, uint64_t offset) {
  constexpr uint64_t kId3v1Size = 128;
  return skipId3Tags(source,
                     offset + (hasTag(source.readRange(offset, 3), 0, "TAG") ? kId3v1Size : 0));
}

}  // namespace

FileResult<> decodeMp3(const ByteSource& source, StereoStream& stream) {
  std::optional<Mp3Run> run = findMp3Run(source, 0);
  while (run && stream.begin(run->format)) {
    const uint64_t minFrameCount = stream.getFrameCount() + run->format.knownFrameCount;
    decodeWithMiniaudio(SliceSource(source, run->offset, run->size), MiniaudioCodec::kMp3, stream);
    if (stream.isStopped()) {
      break;
    }
    const uint64_t nextOffset = skipTagsBetweenFiles(source, run->offset + run->size);
    run = findMp3Run(source, nextOffset);
    if (stream.getFrameCount() < minFrameCount || (run && run->offset != nextOffset)) {
      return createDamagedError();
    }
  }
  return {};
}

}  // namespace sirocco
