#include "io/codec/ChunkList.h"

#include <algorithm>
#include <array>

#include "io/bytes/ByteOrder.h"

namespace sirocco {
namespace {

constexpr size_t kChunkHeaderSize = 8;
// Bounds the walk through a file of zeros.
constexpr size_t kMaxChunkCount = 4096;

}  // namespace

ChunkList::ChunkList(const ByteSource& source, std::endian byteOrder) {
  std::array<uint8_t, kChunkHeaderSize> header{};
  if (!source.readExactly(0, header)) {
    return;
  }
  uint64_t formSize = readUnsigned(&header[4], 4, byteOrder);
  uint64_t rf64DataSize = UINT32_MAX;

  uint64_t offset = 12;
  while (chunks_.size() < kMaxChunkCount && source.readExactly(offset, header)) {
    offset += kChunkHeaderSize;
    Chunk chunk{
        {header.begin(), header.begin() + 4}, offset, readUnsigned(&header[4], 4, byteOrder)};
    std::array<uint8_t, 16> rf64Sizes{};
    if (chunk.id == "ds64" && source.readExactly(offset, rf64Sizes)) {
      formSize = readLittleEndian<uint64_t>(rf64Sizes.data());
      rf64DataSize = readLittleEndian<uint64_t>(&rf64Sizes[8]);
    }
    if (chunk.id == "data" && chunk.size == UINT32_MAX) {
      chunk.size = rf64DataSize;
    }
    // A writer that streamed or crashed never filled in the sizes: the audio runs to the end.
    const bool isFormSizeUnset = formSize <= offset - kChunkHeaderSize || formSize == UINT32_MAX;
    if ((chunk.id == "data" || chunk.id == "SSND") && chunk.size == 0 && isFormSizeUnset) {
      chunk.size = UINT64_MAX;
    }
    chunk.size = std::min(chunk.size, source.getSize() - offset);
    offset += chunk.size + chunk.size % 2;
    chunks_.push_back(std::move(chunk));
  }
}

const ChunkList::Chunk* ChunkList::find(std::string_view id) const {
  const auto chunk = std::find_if(chunks_.begin(), chunks_.end(),
                                  [id](const Chunk& candidate) { return candidate.id == id; });
  return chunk == chunks_.end() ? nullptr : &*chunk;
}

}  // namespace sirocco
