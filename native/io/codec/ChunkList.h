#pragma once

#include <bit>
#include <string>
#include <string_view>
#include <vector>

#include "io/bytes/ByteStream.h"

namespace sirocco {

// The top-level chunks of a RIFF, RF64 or IFF file, in any order. Used on one thread.
class ChunkList {
 public:
  struct Chunk {
    std::string id;
    uint64_t offset = 0;
    // Clamped to the end of the file.
    uint64_t size = 0;
  };

  ChunkList(const ByteSource& source, std::endian byteOrder);

  // Returns the first chunk with this id, or null.
  const Chunk* find(std::string_view id) const;

 private:
  std::vector<Chunk> chunks_;
};

}  // namespace sirocco
