#include "engine/state/BlobEncoding.h"

#include <array>

namespace sirocco {
namespace {

constexpr size_t kCrcSliceCount = 8;

// Table N holds the CRC of a byte followed by N zero bytes.
constexpr auto kCrcSliceTables = [] {
  std::array<std::array<std::uint32_t, 256>, kCrcSliceCount> tables{};
  for (std::uint32_t byte = 0; byte < 256; ++byte) {
    std::uint32_t crc = byte;
    for (auto& table : tables) {
      for (int bit = 0; bit < 8; ++bit) {
        crc = (crc >> 1) ^ ((crc & 1) != 0 ? 0xEDB88320U : 0);
      }
      table[byte] = crc;
    }
  }
  return tables;
}();

}  // namespace

// Eight bytes a step, since hosts save a sample of up to 24 MB on their main thread.
std::uint32_t computeCrc32(std::span<const std::uint8_t> bytes) {
  std::uint32_t crc = ~0U;
  for (; bytes.size() >= kCrcSliceCount; bytes = bytes.subspan(kCrcSliceCount)) {
    std::uint64_t word = 0;
    std::memcpy(&word, bytes.data(), sizeof(word));
    word ^= crc;
    crc = 0;
    for (size_t slice = 0; slice < kCrcSliceCount; ++slice) {
      crc ^= kCrcSliceTables[kCrcSliceCount - 1 - slice][(word >> (8 * slice)) & 0xFF];
    }
  }
  for (const std::uint8_t byte : bytes) {
    crc = (crc >> 8) ^ kCrcSliceTables[0][(crc ^ byte) & 0xFF];
  }
  return ~crc;
}

}  // namespace sirocco
