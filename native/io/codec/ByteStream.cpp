#include "io/codec/ByteStream.h"

#include <algorithm>

namespace sirocco {

size_t MemorySource::read(uint64_t offset, std::span<uint8_t> output) const {
  if (offset >= bytes_.size()) {
    return 0;
  }
  const auto available = std::span(bytes_).subspan(static_cast<size_t>(offset));
  const size_t byteCount = std::min(available.size(), output.size());
  std::copy_n(available.begin(), byteCount, output.begin());
  return byteCount;
}

bool MemorySink::write(uint64_t offset, std::span<const uint8_t> bytes) {
  const auto start = static_cast<size_t>(offset);
  bytes_.resize(std::max(bytes_.size(), start + bytes.size()));
  std::copy(bytes.begin(), bytes.end(), bytes_.data() + start);
  return true;
}

}  // namespace sirocco
