#include "io/codec/OggPage.h"

#include <algorithm>
#include <numeric>

#include "io/bytes/ByteOrder.h"
#include "io/bytes/Crc.h"

namespace sirocco {
namespace {

constexpr std::string_view kOggSignature = "OggS";
constexpr size_t kOggCrcOffset = 22;
constexpr size_t kOggHeaderSize = 27;

bool hasLaterOggPage(const ByteSource& source, uint64_t offset) {
  constexpr size_t kSearchSize = size_t{256} * 1024;
  const std::vector<uint8_t> bytes = source.readRange(offset + 1, kSearchSize);
  return std::search(bytes.begin(), bytes.end(), kOggSignature.begin(), kOggSignature.end()) !=
         bytes.end();
}

}  // namespace

OggPage::ReadResult OggPage::read(const ByteSource& source, uint64_t offset) {
  const auto readMore = [&](size_t byteCount) {
    const size_t size = bytes_.size();
    bytes_.resize(size + byteCount);
    return source.readExactly(offset + size, std::span(bytes_).subspan(size));
  };
  const auto getBodySize = [&] {
    const auto sizes = getSegmentSizes();
    return std::accumulate(sizes.begin(), sizes.end(), size_t{0});
  };
  bytes_.clear();
  if (readMore(kOggHeaderSize) && hasTag(bytes_, 0, kOggSignature) && readMore(bytes_.back()) &&
      readMore(getBodySize())) {
    return hasValidCrc() ? ReadResult::kIntact : ReadResult::kDamaged;
  }
  return hasLaterOggPage(source, offset) ? ReadResult::kDamaged : ReadResult::kEnd;
}

std::span<const uint8_t> OggPage::getSegmentSizes() const {
  return getBytes().subspan(kOggHeaderSize, bytes_[kOggHeaderSize - 1]);
}

std::span<const uint8_t> OggPage::getBody() const {
  return getBytes().subspan(kOggHeaderSize + getSegmentSizes().size());
}

int64_t OggPage::getGranulePosition() const {
  return static_cast<int64_t>(readLittleEndian<uint64_t>(&bytes_[6]));
}

uint32_t OggPage::getSerialNumber() const { return readLittleEndian<uint32_t>(&bytes_[14]); }

uint32_t OggPage::getSequenceNumber() const { return readLittleEndian<uint32_t>(&bytes_[18]); }

bool OggPage::hasValidCrc() const {
  Crc<uint32_t, 0x04C11DB7> crc;
  for (size_t index = 0; index < bytes_.size(); ++index) {
    const bool isCrcField = index >= kOggCrcOffset && index < kOggCrcOffset + 4;
    crc.update(isCrcField ? 0 : bytes_[index]);
  }
  return crc.getValue() == readLittleEndian<uint32_t>(&bytes_[kOggCrcOffset]);
}

}  // namespace sirocco
