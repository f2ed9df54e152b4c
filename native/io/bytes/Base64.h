#pragma once

#include "io/bytes/ByteStream.h"
#include "io/bytes/FileResult.h"

namespace sirocco {

// Appends `source` to `sink` as one line of padded base64. Not on the audio thread.
FileResult<> appendBase64(const ByteSource& source, ByteSink& sink);

// Decodes base64 from `offset` into `sink`, skipping whitespace, and returns the offset of the
// first byte that is not part of the text. Padding is optional. Not on the audio thread.
FileResult<uint64_t> extractBase64(const ByteSource& source, uint64_t offset, ByteSink& sink);

}  // namespace sirocco
