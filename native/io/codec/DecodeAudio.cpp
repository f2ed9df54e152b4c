#include <algorithm>
#include <array>
#include <string_view>

#include "engine/state/ParameterTable.h"
#include "io/bytes/ByteOrder.h"
#include "io/codec/Decoders.h"

namespace sirocco {
namespace {

struct Container {
  size_t tagOffset;
  std::string_view tag;
  const char* name;
  // Null for a format that is recognized only to name it in the rejection.
  FileResult<> (*decode)(const ByteSource&, StereoStream&) = nullptr;
};

constexpr auto kContainers = std::to_array<Container>({
    {8, "WAVE", "wav", decodeWav},
    {8, "AIFF", "aiff", decodeAiff},
    {8, "AIFC", "aiff", decodeAiff},
    {0, "fLaC", "flac", decodeFlac},
    {0, "OggS", "ogg", decodeOgg},
    {4, "ftyp", "AAC or M4A audio"},
    {4, "moov", "QuickTime audio"},
    {4, "mdat", "QuickTime audio"},
    {4, "wide", "QuickTime audio"},
    {8, "AVI ", "AVI audio"},
    {0, "\xFF\xF0", "AAC audio"},
    {0, "\xFF\xF1", "AAC audio"},
    {0, "\xFF\xF8", "AAC audio"},
    {0, "\xFF\xF9", "AAC audio"},
    {0, "caff", "CAF audio"},
    {0, "riff", "Wave64 audio"},
    {0, "wvpk", "WavPack audio"},
    {0, ".snd", "AU audio"},
    {0, "#!AMR", "AMR audio"},
    {0, "\x30\x26\xB2\x75", "WMA audio"},
    {0, "\x1A\x45\xDF\xA3", "WebM or Matroska audio"},
});

FileResult<> decodeContainer(const ByteSource& source, StereoStream& stream) {
  const std::vector<uint8_t> header = source.readRange(0, 12);
  const auto container = std::ranges::find_if(kContainers, [&](const Container& candidate) {
    return hasTag(header, candidate.tagOffset, candidate.tag);
  });
  const bool isRecognized = container != kContainers.end();
  // Before the size check: the system's decoder takes a video of any size.
  if (isRecognized && container->decode == nullptr) {
    return createUnsupportedError(container->name);
  }
  if (source.getSize() > limits::kMaxSampleFileBytes) {
    return FileError{isRecognized ? FileErrorCode::kUnreadable : FileErrorCode::kUnsupported,
                     "The file is larger than the 2 GB limit."};
  }
  if (isRecognized) {
    stream.containerName = container->name;
    return container->decode(source, stream);
  }
  // MP3 has no signature, so it is the last candidate.
  stream.containerName = "mp3";
  FileResult<> result = decodeMp3(source, stream);
  if (result.isOk() && stream.getFormat().sampleRate == 0) {
    return FileError{FileErrorCode::kUnsupported,
                     "It isn't a WAV, AIFF, FLAC, MP3 or Ogg Vorbis file."};
  }
  return result;
}

}  // namespace

uint64_t skipId3Tags(const ByteSource& source, uint64_t offset) {
  constexpr size_t kHeaderSize = 10;
  constexpr int kMaxTagCount = 16;
  for (int tagIndex = 0; tagIndex < kMaxTagCount; ++tagIndex) {
    const std::vector<uint8_t> header = source.readRange(offset, kHeaderSize);
    if (header.size() < kHeaderSize || !hasTag(header, 0, "ID3")) {
      break;
    }
    uint64_t bodySize = 0;
    for (size_t index = 6; index < kHeaderSize; ++index) {
      bodySize = bodySize << 7 | (header[index] & 0x7F);
    }
    const bool hasFooter = (header[5] & 0x10) != 0;
    offset += kHeaderSize + bodySize + (hasFooter ? kHeaderSize : 0);
  }
  return offset;
}

FileResult<> decodeAudio(const ByteSource& source, StereoStream& stream) {
  if (source.getSize() == 0) {
    return createUnreadableError("The file is empty.");
  }
  FileResult<> result = decodeContainer(SliceSource(source, skipId3Tags(source, 0)), stream);
  if (const auto& error = stream.getError()) {
    return *error;
  }
  if (result.isOk() && stream.getFrameCount() == 0) {
    return createUnreadableError("The file contains no audio.");
  }
  return result;
}

}  // namespace sirocco
