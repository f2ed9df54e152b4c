#include "io/codec/Mp3Frames.h"

#include <array>
#include <string_view>

#include "io/bytes/ByteOrder.h"
#include "io/codec/Decoders.h"

namespace sirocco {
namespace {

constexpr size_t kMp3SearchSize = size_t{256} * 1024;
constexpr size_t kApeHeaderSize = 32;
constexpr int kMaxAdjacentTagCount = 16;

// Accepts layers II and III of MPEG 1, 2 and 2.5.
std::optional<Mp3Frame> parseMp3Header(std::span<const uint8_t> bytes) {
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

  Mp3Frame header;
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

// Returns nothing unless a whole frame starts at `offset`.
std::optional<Mp3Frame> readMp3Frame(const ByteSource& source, uint64_t offset) {
  std::array<uint8_t, 40> bytes{};
  std::optional<Mp3Frame> frame =
      parseMp3Header(std::span(bytes).first(source.read(offset, bytes)));
  if (!frame || offset + frame->size > source.getSize()) {
    return std::nullopt;
  }
  frame->offset = offset;
  return frame;
}

bool continuesMp3Stream(const std::optional<Mp3Frame>& frame, const Mp3Frame& previous) {
  return frame && !frame->isFileHeader && frame->sampleRate == previous.sampleRate &&
         frame->channelCount == previous.channelCount;
}

bool startsMp3Run(const ByteSource& source, Mp3Frame frame, int minRunLength) {
  for (int runLength = 1; runLength < minRunLength; ++runLength) {
    const std::optional<Mp3Frame> next = readMp3Frame(source, frame.getEndOffset());
    if (!continuesMp3Stream(next, frame)) {
      return false;
    }
    frame = *next;
  }
  return true;
}

std::string_view viewAsText(const std::vector<uint8_t>& bytes) {
  return {reinterpret_cast<const char*>(bytes.data()), bytes.size()};
}

// Returns the size of the tag that starts at `offset`, or 0.
uint64_t measureMp3Tag(const ByteSource& source, uint64_t offset) {
  constexpr uint64_t kId3v1Size = 128;
  constexpr uint64_t kExtendedId3v1Size = 227;
  const std::vector<uint8_t> header = source.readRange(offset, kApeHeaderSize);
  if (hasTag(header, 0, "TAG")) {
    const bool isExtended = hasTag(header, 3, "+") &&
                            hasTag(source.readRange(offset + kExtendedId3v1Size, 3), 0, "TAG");
    return isExtended ? kExtendedId3v1Size : kId3v1Size;
  }
  if (hasTag(header, 0, "APETAGEX") && header.size() == kApeHeaderSize) {
    const bool isFooter = (header[23] & 0x20) == 0;
    return kApeHeaderSize + (isFooter ? 0 : uint64_t{readLittleEndian<uint32_t>(&header[12])});
  }
  if (hasTag(header, 0, "LYRICSBEGIN")) {
    // Both versions end where an ID3v1 tag starts.
    const std::vector<uint8_t> bytes = source.readRange(offset, kMp3SearchSize);
    const size_t endIndex =
        std::min(viewAsText(bytes).find("LYRICS200"), viewAsText(bytes).find("LYRICSEND"));
    return endIndex == std::string_view::npos ? 0 : endIndex + std::string_view("LYRICS200").size();
  }
  return hasTag(header, 0, "ID3") ? skipId3Tags(source, offset) - offset : 0;
}

// Returns the offset after an APE tag that has only a footer, or else `offset`.
uint64_t skipHeaderlessApeTag(const ByteSource& source, uint64_t offset) {
  const std::vector<uint8_t> bytes = source.readRange(offset, kMp3SearchSize);
  const size_t index = viewAsText(bytes).find("APETAGEX");
  if (index == std::string_view::npos || index + kApeHeaderSize > bytes.size()) {
    return offset;
  }
  const size_t tagSize = index + kApeHeaderSize;
  return offset + (readLittleEndian<uint32_t>(&bytes[index + 12]) == tagSize ? tagSize : 0);
}

}  // namespace

std::optional<Mp3Frame> findFirstMp3Frame(const ByteSource& source, uint64_t offset) {
  const std::vector<uint8_t> bytes = source.readRange(offset, kMp3SearchSize);
  for (size_t index = 0; index < bytes.size(); ++index) {
    if (parseMp3Header(std::span(bytes).subspan(index))) {
      const std::optional<Mp3Frame> frame = readMp3Frame(source, offset + index);
      if (frame && (index == 0 ? findNextMp3Frame(source, *frame).has_value()
                               : startsMp3Run(source, *frame, 4))) {
        return frame;
      }
    }
  }
  return std::nullopt;
}

std::optional<Mp3Frame> findNextMp3Frame(const ByteSource& source, const Mp3Frame& previous) {
  std::optional<Mp3Frame> frame = readMp3Frame(source, previous.getEndOffset());
  if (!frame) {
    const uint64_t offset = skipTagsAfter(source, previous);
    // A lost frame is as large as its neighbours, but for one byte of padding.
    for (uint32_t strayCount = 0; strayCount + 1 < previous.size; ++strayCount) {
      frame = readMp3Frame(source, offset + strayCount);
      if (frame && (frame->isFileHeader || continuesMp3Stream(frame, previous))) {
        break;
      }
    }
  }
  return continuesMp3Stream(frame, previous) ? frame : std::nullopt;
}

uint64_t skipTagsAfter(const ByteSource& source, const Mp3Frame& frame) {
  uint64_t offset = skipHeaderlessApeTag(source, frame.getEndOffset());
  for (int tagIndex = 0; tagIndex < kMaxAdjacentTagCount; ++tagIndex) {
    offset += measureMp3Tag(source, offset);
  }
  return offset;
}

}  // namespace sirocco
