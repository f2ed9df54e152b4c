#pragma once

#include <algorithm>
#include <bit>
#include <cstddef>
#include <cstdint>
#include <span>
#include <string_view>

namespace sirocco {

static_assert(std::endian::native == std::endian::little, "Float samples are stored as they are");

// `bytes` holds at least `byteCount` bytes, which is at most 8.
inline uint64_t readUnsigned(const uint8_t* bytes, size_t byteCount, std::endian order) {
  uint64_t value = 0;
  for (size_t index = 0; index < byteCount; ++index) {
    value = value << 8 | bytes[order == std::endian::big ? index : byteCount - 1 - index];
  }
  return value;
}

template <typename Unsigned>
Unsigned readLittleEndian(const uint8_t* bytes) {
  return static_cast<Unsigned>(readUnsigned(bytes, sizeof(Unsigned), std::endian::little));
}

template <typename Unsigned>
Unsigned readBigEndian(const uint8_t* bytes) {
  return static_cast<Unsigned>(readUnsigned(bytes, sizeof(Unsigned), std::endian::big));
}

// Whether `bytes` contains `tag` at `offset`.
inline bool hasTag(std::span<const uint8_t> bytes, size_t offset, std::string_view tag) {
  return bytes.size() >= offset + tag.size() &&
         std::equal(tag.begin(), tag.end(), bytes.data() + offset, [](char expected, uint8_t byte) {
           return static_cast<uint8_t>(expected) == byte;
         });
}

}  // namespace sirocco
