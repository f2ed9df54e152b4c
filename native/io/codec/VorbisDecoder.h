#pragma once

#include <array>
#include <memory>
#include <vector>

#include "io/codec/OggPage.h"
#include "io/codec/StereoStream.h"

struct stb_vorbis;

namespace sirocco {

// Decodes one logical Vorbis stream, page by page, through stb_vorbis. Used on one thread.
class VorbisDecoder {
 public:
  VorbisDecoder(uint32_t serialNumber, StereoStream& stream)
      : serialNumber_(serialNumber), stream_(stream) {}

  // Ignores the pages of other streams. Returns false when the stream is damaged.
  bool addPage(const OggPage& page);

 private:
  struct Closer {
    void operator()(stb_vorbis* decoder) const;
  };

  bool addHeaderPage(const OggPage& page);
  bool skipPage(const OggPage& page);
  bool open();
  bool decodePendingPackets();

  uint32_t serialNumber_;
  StereoStream& stream_;
  // Holds all memory of decoder_.
  std::unique_ptr<char[]> arena_;
  std::unique_ptr<stb_vorbis, Closer> decoder_;
  // Page bytes that stb_vorbis has not consumed.
  std::vector<uint8_t> pendingBytes_;
  // Identification, comment and setup.
  std::array<std::vector<uint8_t>, 3> headerPackets_;
  size_t headerPacketCount_ = 0;
  std::optional<uint32_t> nextSequenceNumber_;
  int64_t granulePosition_ = 0;
  std::vector<float> samples_;
};

}  // namespace sirocco
