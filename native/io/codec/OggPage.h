#pragma once

#include <span>
#include <vector>

#include "io/bytes/ByteStream.h"

namespace sirocco {

// One page of an Ogg file. Used on one thread.
class OggPage {
 public:
  enum class ReadResult { kIntact, kEnd, kDamaged };

  // A cut last page, or trailing data with no further page, is the end.
  ReadResult read(const ByteSource& source, uint64_t offset);

  // The whole page. Like the other getters, it requires an intact page.
  std::span<const uint8_t> getBytes() const { return bytes_; }
  // A packet ends with the first segment shorter than 255 bytes.
  std::span<const uint8_t> getSegmentSizes() const;
  std::span<const uint8_t> getBody() const;
  bool isFirstOfStream() const { return (bytes_[5] & 2) != 0; }
  // The audio frames that are complete at the end of the page, or -1 if no packet ends in it.
  int64_t getGranulePosition() const;
  uint32_t getSerialNumber() const;
  uint32_t getSequenceNumber() const;

 private:
  bool hasValidCrc() const;

  std::vector<uint8_t> bytes_;
};

}  // namespace sirocco
