#include "io/bytes/ByteStream.h"

#include <algorithm>

namespace sirocco {

std::vector<uint8_t> ByteSource::readRange(uint64_t offset, size_t maxSize) const {
  std::vector<uint8_t> bytes(maxSize);
  bytes.resize(read(offset, bytes));
  return bytes;
}

size_t MemorySource::read(uint64_t offset, std::span<uint8_t> output) const {
  return SpanSource(bytes_).read(offset, output);
}

size_t SpanSource::read(uint64_t offset, std::span<uint8_t> output) const {
  if (offset >= bytes_.size()) {
    return 0;
  }
  const auto available = bytes_.subspan(static_cast<size_t>(offset));
  const size_t byteCount = std::min(available.size(), output.size());
  std::copy_n(available.begin(), byteCount, output.begin());
  return byteCount;
}

SliceSource::SliceSource(const ByteSource& source, uint64_t offset, uint64_t size)
    : source_(source),
      offset_(std::min(offset, source.getSize())),
      size_(std::min(size, source.getSize() - offset_)) {}

size_t SliceSource::read(uint64_t offset, std::span<uint8_t> output) const {
  if (offset >= size_) {
    return 0;
  }
  const auto byteCount = static_cast<size_t>(std::min<uint64_t>(output.size(), size_ - offset));
  return source_.read(offset_ + offset, output.first(byteCount));
}

bool MemorySink::write(uint64_t offset, std::span<const uint8_t> bytes) {
  const auto start = static_cast<size_t>(offset);
  bytes_.resize(std::max(bytes_.size(), start + bytes.size()));
  std::copy(bytes.begin(), bytes.end(), bytes_.data() + start);
  return true;
}

}  // namespace sirocco
