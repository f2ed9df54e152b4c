#pragma once

#include <bit>
#include <cstdint>
#include <cstring>
#include <span>
#include <vector>

// The primitives of the state blob. Any thread but the audio thread.
namespace sirocco {

static_assert(std::endian::native == std::endian::little, "The state blob is little-endian");

template <typename Number>
void appendNumber(std::vector<std::uint8_t>& bytes, Number number) {
  bytes.resize(bytes.size() + sizeof(Number));
  std::memcpy(&bytes[bytes.size() - sizeof(Number)], &number, sizeof(Number));
}

// A read past the end yields zeros and sets hasFailed, so that callers check once.
class BlobReader {
 public:
  explicit BlobReader(std::span<const std::uint8_t> bytes) : remaining_(bytes) {}

  std::span<const std::uint8_t> readBytes(size_t byteCount) {
    if (byteCount > remaining_.size()) {
      hasFailed_ = true;
      remaining_ = {};
      return {};
    }
    const auto bytes = remaining_.first(byteCount);
    remaining_ = remaining_.subspan(byteCount);
    return bytes;
  }

  template <typename Number>
  Number readNumber() {
    Number number{};
    const auto bytes = readBytes(sizeof(Number));
    if (!bytes.empty()) {
      std::memcpy(&number, bytes.data(), sizeof(Number));
    }
    return number;
  }

  bool isAtEnd() const { return remaining_.empty(); }
  bool hasFailed() const { return hasFailed_; }

 private:
  std::span<const std::uint8_t> remaining_;
  bool hasFailed_ = false;
};

// CRC-32 as in zlib and PNG.
std::uint32_t computeCrc32(std::span<const std::uint8_t> bytes);

}  // namespace sirocco
