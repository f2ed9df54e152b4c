#include <optional>

#include "io/bytes/ByteOrder.h"
#include "io/codec/Decoders.h"
#include "io/codec/FlacStreamInfo.h"
#include "io/codec/MiniaudioDecoder.h"
#include "io/codec/VorbisDecoder.h"

namespace sirocco {
namespace {

// Calls `handlePage(page)` until it returns false. Returns false at a damaged page.
template <typename Handler>
bool forEachOggPage(const ByteSource& source, Handler handlePage) {
  OggPage page;
  for (uint64_t offset = 0;; offset += page.getBytes().size()) {
    const OggPage::ReadResult result = page.read(source, offset);
    if (result != OggPage::ReadResult::kIntact || !handlePage(page)) {
      return result != OggPage::ReadResult::kDamaged;
    }
  }
}

bool startsVorbisStream(const OggPage& page) {
  return page.isFirstOfStream() && hasTag(page.getBody(), 0, "\x01vorbis");
}

// Chained files hold one stream after another. Of simultaneous streams, the first is decoded.
FileResult<> decodeOggVorbis(const ByteSource& source, StereoStream& stream) {
  std::optional<VorbisDecoder> decoder;
  bool canStartStream = true;
  bool isValid = true;
  const bool arePagesIntact = forEachOggPage(source, [&](const OggPage& page) {
    if (canStartStream && startsVorbisStream(page)) {
      decoder.emplace(page.getSerialNumber(), stream);
      canStartStream = false;
    }
    canStartStream = canStartStream || !page.isFirstOfStream();
    isValid = !decoder || decoder->addPage(page);
    return isValid && !stream.isStopped();
  });
  return arePagesIntact && isValid && stream.getPosition() > 0 ? FileResult<>()
                                                               : createDamagedError();
}

FileResult<> decodeOggFlac(const ByteSource& source, std::span<const uint8_t> flacHeader,
                           StereoStream& stream) {
  FileResult<FlacStreamInfo> info = parseFlacHeader(flacHeader);
  if (!info.isOk()) {
    return info.getError();
  }
  if (!stream.begin(info.getValue().format)) {
    return {};
  }
  const uint64_t endOffset = decodeWithMiniaudio(source, MiniaudioCodec::kFlac, stream);
  // miniaudio skips a damaged page.
  const bool arePagesIntact =
      !stream.needsIntegrityCheck() ||
      forEachOggPage(SliceSource(source, 0, endOffset), [](const OggPage&) { return true; });
  const bool hasEnded = stream.isStopped() || endOffset == source.getSize();
  return arePagesIntact && hasEnded ? FileResult<>() : createDamagedError();
}

}  // namespace

FileResult<> decodeOgg(const ByteSource& source, StereoStream& stream) {
  // The first pages of all simultaneous streams, such as video and audio, precede any other page.
  std::vector<uint8_t> audioHeader;
  const bool arePagesIntact = forEachOggPage(source, [&](const OggPage& page) {
    for (const char* tag : {"\x01vorbis", "\177FLAC", "OpusHead", "Speex"}) {
      if (hasTag(page.getBody(), 0, tag)) {
        audioHeader.assign(page.getBody().begin(), page.getBody().end());
      }
    }
    return audioHeader.empty() && page.isFirstOfStream();
  });

  constexpr size_t kVorbisChannelCountOffset = 11;
  constexpr size_t kFlacMappingSize = 9;
  if (hasTag(audioHeader, 1, "vorbis")) {
    // Encoders couple the channels of 5.1 audio, and stb_vorbis turns more than two coupled
    // channels into noise. Other counts above two are stored uncoupled.
    if (hasTag(audioHeader, kVorbisChannelCountOffset, "\x06")) {
      return createUnsupportedError("5.1 surround Ogg Vorbis");
    }
    return decodeOggVorbis(source, stream);
  }
  if (hasTag(audioHeader, kFlacMappingSize, "fLaC")) {
    return decodeOggFlac(source, std::span(audioHeader).subspan(kFlacMappingSize), stream);
  }
  if (hasTag(audioHeader, 0, "OpusHead")) {
    return createUnsupportedError("Opus audio");
  }
  if (hasTag(audioHeader, 0, "Speex")) {
    return createUnsupportedError("Speex audio");
  }
  return arePagesIntact ? createUnreadableError("The file contains no Vorbis or FLAC audio.")
                        : createDamagedError();
}

}  // namespace sirocco
