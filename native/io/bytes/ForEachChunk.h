#pragma once

#include <algorithm>
#include <vector>

#include "io/bytes/ByteStream.h"
#include "io/bytes/FileResult.h"

namespace sirocco {

// A multiple of both the base64 group (3 bytes) and the SHA-256 block (64 bytes).
inline constexpr size_t kStreamChunkSize = size_t{192} * 1024;

// Passes all of `source` to `consume(std::span<const uint8_t>)`, which returns false on a write
// error. Every chunk but the last has kStreamChunkSize bytes.
template <typename Consumer>
FileResult<> forEachChunk(const ByteSource& source, Consumer consume) {
  std::vector<uint8_t> chunk;
  for (uint64_t offset = 0; offset < source.getSize(); offset += chunk.size()) {
    chunk.resize(
        static_cast<size_t>(std::min<uint64_t>(kStreamChunkSize, source.getSize() - offset)));
    if (!source.readExactly(offset, chunk)) {
      return createDamagedError();
    }
    if (!consume(std::span<const uint8_t>(chunk))) {
      return createWriteError();
    }
  }
  return {};
}

}  // namespace sirocco
