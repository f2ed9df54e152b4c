#include "io/codec/DeclaredRoot.h"

#include <algorithm>
#include <array>

#include "io/bytes/ByteOrder.h"
#include "io/codec/ChunkList.h"
#include "io/codec/Decoders.h"

namespace sirocco {
namespace {

std::optional<float> combineRoot(uint64_t note, float semitones) {
  constexpr uint64_t kHighestNote = 127;
  // Writers leave the note at 0 when they have none.
  if (note == 0 || note > kHighestNote) {
    return std::nullopt;
  }
  return std::min<float>(static_cast<float>(note) + semitones, kHighestNote);
}

std::optional<float> readSamplerRoot(const ByteSource& chunk, std::endian byteOrder) {
  std::array<uint8_t, 20> bytes{};
  if (!chunk.readExactly(0, bytes)) {
    return std::nullopt;
  }
  const auto fraction = static_cast<float>(readUnsigned(&bytes[16], 4, byteOrder));
  return combineRoot(readUnsigned(&bytes[12], 4, byteOrder), fraction * 0x1p-32f);
}

// Both formats start with the note, then the cents by which to retune the sound to reach it.
std::optional<float> readInstrumentRoot(const ByteSource& chunk) {
  std::array<uint8_t, 2> bytes{};
  if (!chunk.readExactly(0, bytes)) {
    return std::nullopt;
  }
  const float cents = std::clamp<float>(static_cast<int8_t>(bytes[1]), -50, 50);
  return combineRoot(bytes[0], -cents / 100);
}

}  // namespace

std::optional<float> readDeclaredRoot(const ByteSource& source) {
  const SliceSource file(source, skipId3Tags(source, 0));
  const std::vector<uint8_t> header = file.readRange(0, 12);
  const bool isAiff = hasTag(header, 8, "AIF");
  if (!isAiff && !hasTag(header, 8, "WAVE")) {
    return std::nullopt;
  }
  const std::endian byteOrder =
      isAiff || hasTag(header, 0, "RIFX") ? std::endian::big : std::endian::little;
  const ChunkList chunks(file, byteOrder);
  if (const auto* chunk = chunks.find("smpl")) {
    if (const auto root =
            readSamplerRoot(SliceSource(file, chunk->offset, chunk->size), byteOrder)) {
      return root;
    }
  }
  const auto* chunk = chunks.find(isAiff ? "INST" : "inst");
  return chunk == nullptr ? std::nullopt
                          : readInstrumentRoot(SliceSource(file, chunk->offset, chunk->size));
}

}  // namespace sirocco
