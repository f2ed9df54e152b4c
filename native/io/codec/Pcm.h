#pragma once

#include <bit>

#include "io/bytes/ByteStream.h"
#include "io/codec/StereoStream.h"

namespace sirocco {

struct PcmEncoding {
  enum class Type { kSigned, kUnsigned, kFloat, kALaw, kMuLaw };

  Type type = Type::kSigned;
  // Integer samples with fewer bits than these bytes hold are left-justified.
  uint32_t sampleSize = 0;
  std::endian byteOrder = std::endian::little;
};

// Decodes all of `source` as interleaved samples. See Decoders.h.
FileResult<> decodePcm(const ByteSource& source, const PcmEncoding& encoding, StreamFormat format,
                       StereoStream& stream);

}  // namespace sirocco
