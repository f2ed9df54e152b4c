#include "io/codec/VorbisHeaders.h"

#include <bit>
#include <cmath>

#include "io/bytes/ByteOrder.h"

namespace sirocco {
namespace {

// The packet type and "vorbis".
constexpr uint64_t kVorbisSignatureSize = 7;
// Entries times dimensions; far more than encoders use.
constexpr uint64_t kMaxCodebookValueCount = 1 << 20;

// Reads fields from the least significant bit on. Bits past the end read as 0.
class VorbisBitReader {
 public:
  explicit VorbisBitReader(std::span<const uint8_t> bytes) : bytes_(bytes) {}

  uint64_t readBits(uint64_t bitCount) {
    uint64_t value = 0;
    for (uint64_t bit = 0; bit < bitCount; ++bit, ++position_) {
      const uint64_t byte = isAtEnd() ? 0 : bytes_[position_ / 8];
      value |= (byte >> position_ % 8 & 1) << bit;
    }
    return value;
  }

  void skipBits(uint64_t bitCount) { position_ += bitCount; }
  bool isAtEnd() const { return position_ / 8 >= bytes_.size(); }

 private:
  std::span<const uint8_t> bytes_;
  uint64_t position_ = 0;
};

void skipCodewordLengths(VorbisBitReader& reader, uint64_t entryCount) {
  constexpr int kLengthBitCount = 5;
  const bool isOrdered = reader.readBits(1) != 0;
  if (isOrdered) {
    reader.skipBits(kLengthBitCount);
    for (uint64_t entry = 0; entry < entryCount && !reader.isAtEnd();) {
      entry += reader.readBits(std::bit_width(entryCount - entry));
    }
    return;
  }
  const bool isSparse = reader.readBits(1) != 0;
  for (uint64_t entry = 0; entry < entryCount; ++entry) {
    if (!isSparse || reader.readBits(1) != 0) {
      reader.skipBits(kLengthBitCount);
    }
  }
}

// Returns the largest integer whose power `dimensionCount` does not exceed `entryCount`.
uint64_t countLatticeValues(uint64_t entryCount, uint64_t dimensionCount) {
  // The half keeps an exact root from rounding down.
  return static_cast<uint64_t>(std::pow(entryCount + 0.5, 1.0 / dimensionCount));
}

// Skips one codebook, as laid out in section 3.2.1 of the Vorbis I specification.
bool skipCodebook(VorbisBitReader& reader) {
  reader.skipBits(24);  // Sync pattern
  const uint64_t dimensionCount = reader.readBits(16);
  const uint64_t entryCount = reader.readBits(24);
  const uint64_t valueCount = entryCount * dimensionCount;
  if (valueCount > kMaxCodebookValueCount || valueCount < entryCount) {
    return false;
  }
  skipCodewordLengths(reader, entryCount);

  const uint64_t lookupType = reader.readBits(4);
  if (lookupType != 0) {
    if (valueCount == 0) {
      return false;
    }
    reader.skipBits(64);  // Minimum and delta
    const uint64_t bitsPerValue = reader.readBits(4) + 1;
    reader.skipBits(1);  // Sequence flag
    reader.skipBits(bitsPerValue * (lookupType == 1 ? countLatticeValues(entryCount, dimensionCount)
                                                    : valueCount));
  }
  return !reader.isAtEnd();
}

}  // namespace

bool hasValidCommentLengths(std::span<const uint8_t> commentPacket) {
  const size_t size = commentPacket.size();
  uint64_t offset = kVorbisSignatureSize;
  const auto readLength = [&]() -> uint64_t {
    offset += 4;
    return offset <= size ? readLittleEndian<uint32_t>(&commentPacket[offset - 4]) : 0;
  };
  const uint64_t vendorLength = readLength();
  offset += vendorLength;
  for (uint64_t commentCount = readLength(); commentCount > 0 && offset < size; --commentCount) {
    const uint64_t commentLength = readLength();
    offset += commentLength;
  }
  // A framing byte follows the comments.
  return offset < size;
}

bool hasValidCodebookSizes(std::span<const uint8_t> setupPacket) {
  VorbisBitReader reader(setupPacket);
  reader.skipBits(8 * kVorbisSignatureSize);
  for (uint64_t codebookCount = reader.readBits(8) + 1; codebookCount > 0; --codebookCount) {
    if (!skipCodebook(reader)) {
      return false;
    }
  }
  return true;
}

}  // namespace sirocco
